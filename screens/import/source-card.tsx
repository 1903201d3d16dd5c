import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import type { ParsedImport } from "@/lib/import/parse-import";

interface SourceCardProps {
  fileName: string | undefined;
  preview: ParsedImport;
  onChange: () => void;
}

export function SourceCard({ fileName, preview, onChange }: SourceCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 py-3 pr-2">
      <IconTile icon={fileName ? "document-text" : "clipboard"} />
      <View accessible className="flex-1">
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {fileName ?? t("importWords.pastedText")}
        </AppText>
        <AppText variant="caption" color="muted">
          {t("importWords.rowCount", { count: preview.rows.length })} ·{" "}
          {t(`importWords.separators.${preview.separator}`)}
        </AppText>
      </View>
      <Button label={t("importWords.change")} variant="plain" size="compact" onPress={onChange} />
    </Card>
  );
}
