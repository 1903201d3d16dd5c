import { View } from "react-native";

import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { FadeInView } from "@/components/ui/fade-in-view";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useHasFullHistory } from "@/hooks/use-initial-sync-state";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import { getHomeSummary, type HomeSummary } from "@/lib/progress/home-summary";

import { CallCard } from "./call-card";
import { HomeHeader } from "./home-header";
import { LastPlayedSection } from "./last-played-section";
import { LearnedCard } from "./learned-card";
import { NoWordsCard } from "./no-words-card";
import { ReviewCard } from "./review-card";

const SKELETON_HEIGHTS = [260, 78, 170];

export function HomeScreen() {
  const now = useCurrentTime();
  const summaryQuery = useDatabaseQuery(["homeSummary", now], getHomeSummary);
  const refreshControl = useSyncRefreshControl();
  const hasFullHistory = useHasFullHistory();
  const streakDays = hasFullHistory ? summaryQuery.data?.streak.currentDays : undefined;

  return (
    <ScreenContainer header={<HomeHeader now={now} streakDays={streakDays} />} refreshControl={refreshControl}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
        <QueryContent query={summaryQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(summary) => <HomeContent summary={summary} now={now} />}
        </QueryContent>
      </InitialSyncGate>
    </ScreenContainer>
  );
}

function HomeContent({ summary, now }: { summary: HomeSummary; now: number }) {
  return (
    <FadeInView>
      <View className="gap-3">
        <CallCard dueCount={summary.dueCount} dueTerms={summary.dueTerms} />
        {summary.wordCount === 0 ? (
          <NoWordsCard />
        ) : (
          <>
            <ReviewCard summary={summary} now={now} />
            <LearnedCard summary={summary} />
            {summary.lastPlayedCollection && <LastPlayedSection collection={summary.lastPlayedCollection} />}
          </>
        )}
      </View>
    </FadeInView>
  );
}
