import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { TabHeader } from "@/components/tab-header";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import { getProgressSummary, type ProgressSummary } from "@/lib/progress/progress-summary";
import { formatLocalDate } from "@/lib/review/local-date";

import { PastCallsSection } from "./past-calls-section";
import { ReviewChartCard } from "./review-chart-card";
import { StagesCard } from "./stages-card";
import { StreakCard } from "./streak-card";
import { TotalCard } from "./total-card";

const SKELETON_HEIGHTS = [96, 210, 140, 140];

export function ProgressScreen() {
  const { t } = useTranslation();
  const today = formatLocalDate(useCurrentTime());
  const summaryQuery = useDatabaseQuery(["progressSummary", today], (database, { targetLang }) =>
    getProgressSummary(database, targetLang),
  );
  const refreshControl = useSyncRefreshControl();

  return (
    <ScreenContainer header={<TabHeader title={t("common.progressTab")} />} refreshControl={refreshControl}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS} needsHistory>
        <QueryContent query={summaryQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(summary) => <ProgressContent summary={summary} />}
        </QueryContent>
      </InitialSyncGate>
    </ScreenContainer>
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
        <StagesCard stageCounts={summary.stageCounts} />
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
