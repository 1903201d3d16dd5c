import { useNavigation } from "@react-navigation/native";
import { parseISO } from "date-fns";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { RowText } from "@/components/ui/row-text";
import { Touchable } from "@/components/ui/touchable";
import type { DayActivity } from "@/lib/progress/activity";
import type { HomeSummary } from "@/lib/progress/home-summary";
import { mergeClasses } from "@/lib/theme/merge-classes";

export function LearnedCard({ summary: { learnedCount, startedCount, weekDays, today } }: { summary: HomeSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t("home.learnedTitle");
  const subtitle = formatSubtitle(t, learnedCount, startedCount);
  const learnedPercent = startedCount === 0 ? 0 : (learnedCount / startedCount) * 100;

  return (
    <Card className="gap-3.5">
      <Touchable
        accessibilityLabel={`${title}, ${subtitle}`}
        onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
        className="flex-row items-center gap-4"
      >
        <View aria-hidden>
          <ProgressRing accessibilityLabel={title} percent={learnedPercent} centerText={String(learnedCount)} />
        </View>
        <RowText title={title} subtitle={subtitle} />
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      <View
        accessible
        role="img"
        accessibilityLabel={t("home.activeDayCount", { count: weekDays.filter((day) => day.isActive).length })}
        className="flex-row justify-between"
      >
        {weekDays.map((day) => (
          <WeekDay key={day.localDate} day={day} isToday={day.localDate === today} />
        ))}
      </View>
    </Card>
  );
}

function formatSubtitle(t: TFunction, learnedCount: number, startedCount: number): string {
  if (startedCount === 0) return t("home.nothingStarted");
  if (learnedCount === 0) return t("home.nothingLearned", { count: startedCount });
  return t("home.learnedOfStarted", { learnedCount, startedCount });
}

function WeekDay({ day, isToday }: { day: DayActivity; isToday: boolean }) {
  const { i18n } = useTranslation();
  return (
    <View className="items-center gap-1">
      <View
        className={mergeClasses(
          "h-[34px] w-[34px] items-center justify-center rounded-full",
          day.isActive ? "bg-warning-tint" : "bg-neutral-fill",
          isToday && "border-[1.5px] border-warning-vivid",
        )}
      >
        {day.isActive && <Icon name="flame" size={18} color="warning-vivid" />}
      </View>
      <AppText variant="captionStrong" color={isToday ? "foreground" : "muted"}>
        {parseISO(day.localDate).toLocaleDateString(i18n.language, { weekday: "narrow" })}
      </AppText>
    </View>
  );
}
