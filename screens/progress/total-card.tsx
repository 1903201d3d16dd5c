import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import type { Hue } from "@/theme.config";

interface TotalCardProps {
  icon: IconName;
  hue: Hue;
  label: string;
  total: number;
}

export function TotalCard({ icon, hue, label, total }: TotalCardProps) {
  const { i18n } = useTranslation();
  return (
    <Card accessible accessibilityLabel={`${label}, ${total}`} className="flex-1">
      <IconTile icon={icon} hue={hue} />
      <AppText variant="title" className="mt-2">
        {total.toLocaleString(i18n.language)}
      </AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Card>
  );
}
