import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { TabHeader } from "@/components/tab-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FadeInView } from "@/components/ui/fade-in-view";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { TintedView } from "@/components/ui/tinted-view";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import { getProgressSummary, type ProgressSummary } from "@/lib/progress/progress-summary";
import type { Streak } from "@/lib/progress/streak";
import { formatLocalDate } from "@/lib/review/local-date";
import type { Hue } from "@/theme.config";

import { ForecastCard, ReviewChartCard, SpokenWordsCard } from "./chart-cards";
import { MissionsCard } from "./missions-card";
import { PastCallsSection } from "./past-calls-section";
import { StagesCard } from "./stages-card";

const SKELETON_HEIGHTS = [96, 210, 140, 140];

export function ProgressScreen() {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();

  return (
    <ScreenContainer header={<TabHeader title={t("common.progressTab")} />} refreshControl={refreshControl}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS} needsHistory>
        <ProgressLoader />
      </InitialSyncGate>
    </ScreenContainer>
  );
}

/** Mounts after the initial sync, so that it never shows a summary of partial data. */
function ProgressLoader() {
  const today = formatLocalDate(useCurrentTime());
  const summaryQuery = useDatabaseQuery(["progressSummary", today], getProgressSummary);
  return (
    <QueryContent query={summaryQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {(summary) => <ProgressContent summary={summary} />}
    </QueryContent>
  );
}

function ProgressContent({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const hasActivity = summary.streak.bestDays > 0;
  if (!hasActivity) return <NoActivityState hasNewWords={summary.stageCounts.new > 0} />;

  return (
    <FadeInView>
      <View className="gap-3">
        <StreakCard streak={summary.streak} />
        <ReviewChartCard days={summary.recentDays} />
        <ForecastCard days={summary.dueForecast} />
        <StagesCard stageCounts={summary.stageCounts} />
        <MissionsCard />
        {summary.spokenCalls.length > 0 && <SpokenWordsCard calls={summary.spokenCalls} />}
        <View className="flex-row gap-3">
          <TotalCard icon="call" hue="secondary" label={t("progress.callMinutes")} total={summary.callMinutes} />
          <TotalCard icon="mic" hue="success" label={t("progress.usedWords")} total={summary.usedWordCount} />
        </View>
        <PastCallsSection />
      </View>
    </FadeInView>
  );
}

function NoActivityState({ hasNewWords }: { hasNewWords: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t("progress.emptyTitle")} message={t("progress.emptyMessage")}>
      {hasNewWords ? (
        <Button label={t("progress.startStudying")} icon="layers" onPress={() => navigation.navigate("Study")} />
      ) : (
        <Button
          label={t("home.browseCollections")}
          icon="albums"
          onPress={() => navigation.navigate("Tabs", { screen: "Collections" })}
        />
      )}
    </EmptyState>
  );
}

function StreakCard({ streak: { currentDays, bestDays } }: { streak: Streak }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const hasStreak = currentDays > 0;
  return (
    <TintedView accessible hue="warning" className="flex-row items-center gap-4 rounded-card border px-5 py-[18px]">
      <Icon name={hasStreak ? "flame" : "flame-outline"} size={48} color="warning-vivid" />
      <View className="flex-1">
        <AppText variant={isNarrow ? "subheading" : "title"} color="warning">
          {hasStreak ? t("progress.streak", { count: currentDays }) : t("progress.noStreak")}
        </AppText>
        <AppText color="muted">{t("progress.bestStreak", { count: bestDays })}</AppText>
      </View>
    </TintedView>
  );
}

interface TotalCardProps {
  icon: IconName;
  hue: Hue;
  label: string;
  total: number;
}

function TotalCard({ icon, hue, label, total }: TotalCardProps) {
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
