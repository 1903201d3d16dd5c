import { parseISO } from "date-fns";
import { sumBy } from "es-toolkit";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { DayActivity } from "@/lib/progress/activity";
import type { DueForecastDay, SpokenCall } from "@/lib/progress/progress-summary";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { TRANSITION_DURATION_MS } from "@/theme.config";

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const DAYS_PER_AXIS_LABEL = 15;

/** A screen reader stops only at the days that have reviews. */
export function ReviewChartCard({ days }: { days: DayActivity[] }) {
  const { t } = useTranslation();
  const maxCount = Math.max(...days.map((day) => day.reviewCount));
  const axisLabels = days
    .filter((_, index) => index % DAYS_PER_AXIS_LABEL === 0)
    .map((day) => t("progress.shortDate", { date: parseISO(day.localDate) }));

  return (
    <ChartCard
      title={t("progress.reviews")}
      subtitle={t("progress.last30Days")}
      total={sumBy(days, (day) => day.reviewCount)}
    >
      <View className="flex-row gap-[3px]" style={{ height: MAX_BAR_HEIGHT }}>
        {days.map(({ localDate, reviewCount: count }, index) => (
          <View
            key={localDate}
            accessible
            role="img"
            aria-hidden={count === 0}
            accessibilityLabel={t("progress.chartDay", { date: parseISO(localDate), count })}
            className="flex-1 justify-end"
          >
            <Bar
              count={count}
              maxCount={maxCount}
              className={index === days.length - 1 ? "bg-primary" : "bg-primary-vivid opacity-80"}
            />
          </View>
        ))}
      </View>
      <AxisLabels labels={[...axisLabels, t("time.today")]} />
    </ChartCard>
  );
}

export function ForecastCard({ days }: { days: DueForecastDay[] }) {
  const { t } = useTranslation();
  const columns = days.map(({ localDate, dueCount: count }) => ({
    count,
    label: t("progress.weekday", { date: parseISO(localDate) }),
    accessibilityLabel: t("progress.forecastDay", { date: parseISO(localDate), count }),
  }));
  return (
    <ChartCard
      title={t("progress.forecast")}
      subtitle={t("progress.next7Days")}
      total={sumBy(days, (day) => day.dueCount)}
    >
      <Columns columns={columns} barClassName="bg-cyan-vivid" />
    </ChartCard>
  );
}

/** `calls` are ordered from the oldest. */
export function SpokenWordsCard({ calls }: { calls: SpokenCall[] }) {
  const { t } = useTranslation();
  const columns = calls.map(({ localDate, spokenWordCount: count }) => ({
    count,
    label: t("progress.numericDate", { date: parseISO(localDate) }),
    accessibilityLabel: t("progress.spokenCall", { date: parseISO(localDate), count }),
  }));
  return (
    <ChartCard title={t("progress.spokenWords")} subtitle={t("progress.lastCalls", { count: calls.length })}>
      <Columns columns={columns} barClassName="bg-secondary-vivid" />
    </ChartCard>
  );
}

function ChartCard({
  title,
  subtitle,
  total,
  children,
}: PropsWithChildren<{ title: string; subtitle: string; total?: number }>) {
  const { i18n } = useTranslation();
  return (
    <Card className="gap-2">
      <View accessible className="mb-1 flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="strong">
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        </View>
        {total !== undefined && <AppText variant="subheading">{total.toLocaleString(i18n.language)}</AppText>}
      </View>
      {children}
    </Card>
  );
}

interface ColumnsProps {
  columns: { count: number; label: string; accessibilityLabel: string }[];
  barClassName: string;
}

/** A few bars, each with its count above and its label below. */
function Columns({ columns, barClassName }: ColumnsProps) {
  const maxCount = Math.max(...columns.map((column) => column.count));
  return (
    <View className="flex-row items-end">
      {columns.map(({ count, label, accessibilityLabel }, index) => (
        <View
          key={index}
          accessible
          role="img"
          accessibilityLabel={accessibilityLabel}
          className="flex-1 items-center gap-1"
        >
          <AppText variant="captionStrong" color={count > 0 ? "foreground" : "muted"} maxFontSizeMultiplier={1.2}>
            {count}
          </AppText>
          <Bar count={count} maxCount={maxCount} className={mergeClasses("w-6 rounded-lg", barClassName)} />
          <AppText variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit className="text-[12px]">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function Bar({ count, maxCount, className }: { count: number; maxCount: number; className: string }) {
  const height = MIN_BAR_HEIGHT + (count / Math.max(1, maxCount)) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height, { duration: TRANSITION_DURATION_MS }) }));
  return (
    <Animated.View style={heightStyle}>
      <View className={mergeClasses("flex-1 rounded-full", className, count === 0 && "bg-border")} />
    </Animated.View>
  );
}

function AxisLabels({ labels }: { labels: string[] }) {
  return (
    <View aria-hidden className="flex-row justify-between">
      {labels.map((label) => (
        <AppText key={label} variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
      ))}
    </View>
  );
}
