import { useNavigation } from "@react-navigation/native";
import { getHours } from "date-fns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/tab-header";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useUser } from "@/hooks/use-account";
import type { TargetLanguage } from "@/lib/api/schema.gen";
import { mergeClasses } from "@/lib/theme/merge-classes";

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOURS: Record<TargetLanguage, number> = { en: 18, es: 20 };

/** Greets the learner in the target language. */
export function HomeHeader({ now, trailing }: { now: number; trailing: ReactNode }) {
  const { t } = useTranslation();
  const { targetLang, level } = useUser();
  return (
    <TabHeader
      overline={`${t(`languages.${targetLang}`)} · ${level}`}
      title={t(`home.${getDayPeriod(getHours(now), targetLang)}Greeting`, { lng: targetLang })}
      titleLang={targetLang}
      trailing={trailing}
    />
  );
}

export function StreakButton({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasStreak = dayCount > 0;
  return (
    <Touchable
      accessibilityLabel={t("home.streak", { count: dayCount })}
      onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
      className={mergeClasses(
        "flex-row items-center gap-1.5 rounded-control border px-3",
        hasStreak ? "border-warning-outline bg-warning-tint" : "border-border bg-surface",
      )}
    >
      <Icon name="flame" color={hasStreak ? "warning-vivid" : "input-border"} />
      <AppText variant="strong" color={hasStreak ? "warning" : "muted"} maxFontSizeMultiplier={1.4}>
        {dayCount}
      </AppText>
    </Touchable>
  );
}

function getDayPeriod(hour: number, lang: TargetLanguage) {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOURS[lang]) return "evening";
  return hour < AFTERNOON_START_HOUR ? "morning" : "afternoon";
}
