import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollectionOverview } from "@/components/collection-overview";
import { InitialSyncGate } from "@/components/initial-sync-gate";
import { LockedWordsNotice } from "@/components/locked-words-notice";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FadeInView } from "@/components/ui/fade-in-view";
import { IconButton } from "@/components/ui/icon-button";
import { PictureTile } from "@/components/ui/picture";
import { Section } from "@/components/ui/section";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePlanSettings } from "@/hooks/use-daily-plan";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useHasFullHistory } from "@/hooks/use-initial-sync-state";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useSubscriptionGate } from "@/hooks/use-subscription-gate";
import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";
import type { DailyPlan } from "@/lib/plan/daily-plan";
import { getHomeSummary } from "@/lib/progress/home-summary";
import { getCollectionTitle } from "@/lib/words/collection";
import type { CollectionSummary } from "@/lib/words/collection-queries";

import { CompletedPlanCard } from "./completed-plan-card";
import { ExtraStudyCard } from "./extra-study-card";
import { HomeHeader, StreakButton } from "./home-header";
import { LearnedCard } from "./learned-card";
import { PlanCard } from "./plan-card";

const SKELETON_HEIGHTS = [310, 170, 78];
const SAMPLE_THEMES = [
  { picture: "hot-beverage", hue: "warning" },
  { picture: "airplane", hue: "cyan" },
  { picture: "shopping-bags", hue: "pink" },
  { picture: "house-with-garden", hue: "success" },
] as const;

export function HomeScreen() {
  const now = useCurrentTime();
  const refreshControl = useSyncRefreshControl();
  const hasFullHistory = useHasFullHistory();
  const header = <HomeHeader now={now} trailing={hasFullHistory && <CurrentStreak now={now} />} />;
  return (
    <ScreenContainer header={header} refreshControl={refreshControl}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
        <HomeContent now={now} hasFullHistory={hasFullHistory} />
      </InitialSyncGate>
    </ScreenContainer>
  );
}

/** Its callers mount after the initial sync, because a summary of partial data offers the wrong plan. */
function useHomeSummary(now: number) {
  const settings = usePlanSettings();
  // Reload below a call's summary, so that the plan is already current when the summary closes.
  const reloadsWhileCovered = useIsCallSummaryOpen();
  return useDatabaseQuery(
    ["homeSummary", now, settings],
    (database, scope) => getHomeSummary(database, scope, settings),
    { reloadsWhileCovered },
  );
}

function useIsCallSummaryOpen(): boolean {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const stack = navigation.getParent();
    return stack?.addListener("state", ({ data }) => setIsOpen(data.state.routes.at(-1)?.name === "CallSummary"));
  }, [navigation]);
  return isOpen;
}

function CurrentStreak({ now }: { now: number }) {
  const { data: summary } = useHomeSummary(now);
  return summary ? <StreakButton dayCount={summary.streak.currentDays} /> : null;
}

function HomeContent({ now, hasFullHistory }: { now: number; hasFullHistory: boolean }) {
  const summaryQuery = useHomeSummary(now);
  return (
    <QueryContent query={summaryQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {(summary) => (
        <FadeInView>
          <View className="gap-3">
            <TodaysPlan plan={summary.plan} streakDays={hasFullHistory ? summary.streak.currentDays : undefined} />
            <LockedWordsNotice />
            {summary.wordCount === 0 ? (
              <NoWordsCard />
            ) : (
              <>
                <ExtraStudyCard summary={summary} now={now} />
                <LearnedCard summary={summary} />
                {summary.lastPlayedCollection && <LastPlayedSection collection={summary.lastPlayedCollection} />}
              </>
            )}
          </View>
        </FadeInView>
      )}
    </QueryContent>
  );
}

function TodaysPlan({ plan, streakDays }: { plan: DailyPlan; streakDays: number | undefined }) {
  const isCompleted = plan.steps.length > 0 && !plan.nextStep;
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<"open" | "justCompleted" | "completed">(isCompleted ? "completed" : "open");
  if (!isCompleted && status !== "open") setStatus("open");
  // Delay the celebration until Home is focused. The card animates on mount, so `status` is its key.
  if (isCompleted && status === "open" && isFocused) setStatus("justCompleted");
  if (!isCompleted) return <PlanCard plan={plan} />;
  const isJustCompleted = status === "justCompleted";
  return (
    <CompletedPlanCard key={status} steps={plan.steps} streakDays={streakDays} isJustCompleted={isJustCompleted} />
  );
}

function NoWordsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-1">
      <View className="mb-2.5 mt-1 flex-row justify-center gap-2">
        {SAMPLE_THEMES.map(({ picture, hue }) => (
          <PictureTile key={picture} name={picture} hue={hue} size={56} />
        ))}
      </View>
      <AppText role="heading" variant="strong" className="text-center">
        {t("home.emptyTitle")}
      </AppText>
      <AppText color="muted" className="mb-2 text-center">
        {t("home.emptyMessage")}
      </AppText>
      <Button
        label={t("home.browseCollections")}
        icon="albums"
        variant="tinted"
        onPress={() => navigation.navigate("Tabs", { screen: "Collections" })}
      />
    </Card>
  );
}

function LastPlayedSection({ collection }: { collection: CollectionSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSubscription = useSubscriptionGate();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const collectionId = collection.id;

  return (
    <Section title={t("home.lastPlayed")}>
      <Card className="flex-row items-center gap-3">
        <CollectionOverview collection={collection} />
        <IconButton
          accessibilityLabel={t("home.listenTo", { title })}
          icon="headset"
          iconSize={22}
          isTinted
          onPress={() => requireSubscription(() => navigation.navigate("Listen", { collectionId }), "listen")}
        />
      </Card>
    </Section>
  );
}
