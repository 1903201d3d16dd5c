import { useTranslation } from "react-i18next";

import { listLevelOptions, listNativeLanguageOptions, listTargetLanguageOptions } from "@/components/profile-options";
import { AppText } from "@/components/ui/app-text";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { useAccount, useUser } from "@/hooks/use-account";
import { usePlanSettings } from "@/hooks/use-daily-plan";
import { dailyNewWordCountValues } from "@/lib/api/schema.gen";
import { DAILY_NEW_WORD_LIMIT } from "@/lib/review/new-words";

import { MemoryRow } from "./memory-row";
import { OptionRow } from "./settings-row";
import { VoiceRow } from "./voice-row";

const tilesByDailyWordCount = {
  5: { icon: "walk", hue: "success" },
  10: { icon: "bicycle", hue: "cyan" },
  20: { icon: "rocket", hue: "secondary" },
} as const;

export function LearningSection() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const user = useUser();
  const planSettings = usePlanSettings();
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
        <OptionRow
          icon="sparkles"
          hue="warning"
          title={t("home.dailyNewWords.title")}
          options={dailyNewWordCountValues.map((value) => ({
            value,
            title: String(value),
            subtitle: t(`home.dailyNewWords.pace${value}`),
            leading: <IconTile {...tilesByDailyWordCount[value]} />,
          }))}
          selectedValue={planSettings.dailyNewWordCount}
          onSelect={(dailyNewWordCount) => profile.update({ dailyNewWordCount })}
        >
          <AppText variant="caption" color="muted">
            {t("home.dailyNewWords.note", { limit: DAILY_NEW_WORD_LIMIT })}
          </AppText>
        </OptionRow>
        <VoiceRow />
        <MemoryRow />
      </ListCard>
    </Section>
  );
}
