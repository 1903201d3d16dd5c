import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { useAccount, useUser } from "@/hooks/use-account";
import { appearanceValues, type Appearance } from "@/lib/api/schema.gen";

import { OptionRow } from "./settings-row";

const appearanceIcons: Record<Appearance, IconName> = { system: "phone-portrait", light: "sunny", dark: "moon" };

export function AppearanceRow() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const user = useUser();
  return (
    <OptionRow
      icon="contrast"
      hue="secondary"
      title={t("settings.appearance")}
      options={appearanceValues.map((value) => ({
        value,
        title: t(`settings.appearances.${value}`),
        leading: <IconTile icon={appearanceIcons[value]} size={36} />,
      }))}
      selectedValue={user.appearance}
      onSelect={(appearance) => profile.update({ appearance })}
    />
  );
}
