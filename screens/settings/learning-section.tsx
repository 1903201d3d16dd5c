import { useTranslation } from "react-i18next";

import { listLevelOptions, listNativeLanguageOptions, listTargetLanguageOptions } from "@/components/profile-options";
import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { useAccount, useUser } from "@/hooks/use-account";

import { MemoryRow } from "./memory-row";
import { OptionRow } from "./settings-row";

export function LearningSection() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const user = useUser();
  return (
    <Section title={t("settings.learning")}>
      <ListCard>
        <OptionRow
          icon="chatbubbles"
          title={t("settings.targetLang")}
          options={listTargetLanguageOptions(t)}
          selectedValue={user.targetLang}
          onSelect={(targetLang) => profile.update({ targetLang })}
        >
          <AppText variant="caption" color="muted">
            {t("settings.targetLangNote")}
          </AppText>
        </OptionRow>
        <OptionRow
          icon="language"
          hue="secondary"
          title={t("settings.nativeLang")}
          options={listNativeLanguageOptions(t, user.targetLang, user.nativeLang)}
          selectedValue={user.nativeLang}
          onSelect={(nativeLang) => profile.update({ nativeLang })}
        />
        <OptionRow
          icon="trending-up"
          hue="success"
          title={t("settings.level")}
          options={listLevelOptions(t)}
          selectedValue={user.level}
          onSelect={(level) => profile.update({ level })}
        />
        <MemoryRow />
      </ListCard>
    </Section>
  );
}
