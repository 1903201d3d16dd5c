import { parseISO } from "date-fns";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { DayActivity } from "@/lib/progress/activity";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { TRANSITION_DURATION_MS } from "@/theme.config";

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const DAYS_PER_AXIS_LABEL = 15;

export function ReviewChartCard({ days }: { days: DayActivity[] }) {
  const { t, i18n } = useTranslation();
  const maxCount = Math.max(1, ...days.map((day) => day.reviewCount));
  const axisLabels = days
    .filter((_, index) => index % DAYS_PER_AXIS_LABEL === 0)
    .map((day) => t("progress.shortDate", { date: parseISO(day.localDate) }));

  return (
    <Card className="gap-2">
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="strong">
            {t("progress.reviews")}
          </AppText>
          <AppText variant="caption" color="muted">
            {t("progress.last30Days")}
          </AppText>
        </View>
        <AppText variant="subheading">{sumBy(days, (day) => day.reviewCount).toLocaleString(i18n.language)}</AppText>
      </View>
      <View className="mt-1 flex-row gap-[3px]" style={{ height: CHART_HEIGHT }}>
        {days.map((day, index) => (
          <DayBar key={day.localDate} day={day} maxCount={maxCount} isToday={index === days.length - 1} />
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {[...axisLabels, t("time.today")].map((label) => (
          <AppText key={label} variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
            {label}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

/** A screen reader stops only at the days that have reviews. */
function DayBar({ day, maxCount, isToday }: { day: DayActivity; maxCount: number; isToday: boolean }) {
  const { t } = useTranslation();
  const hasReviews = day.reviewCount > 0;
  const height = MIN_BAR_HEIGHT + (day.reviewCount / maxCount) * (CHART_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: TRANSITION_DURATION_MS }) }));

  return (
    <View
      accessible
      role="img"
      aria-hidden={!hasReviews}
      accessibilityLabel={t("progress.chartDay", { date: parseISO(day.localDate), count: day.reviewCount })}
      className="flex-1 justify-end"
    >
      <Animated.View style={heightStyle}>
        <View
          className={mergeClasses(
            "flex-1 rounded-full",
            isToday ? "bg-primary" : "bg-primary-vivid opacity-80",
            !hasReviews && "bg-border",
          )}
        />
      </Animated.View>
    </View>
  );
}
