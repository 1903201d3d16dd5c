import { StackActions, useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { Button } from "@/components/ui/button";
import { Skeleton } from "@/components/ui/skeleton";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";
import { DAILY_NEW_WORD_LIMIT } from "@/lib/review/new-words";
import type { StudyAvailability } from "@/lib/study/study-availability";

import { useStudyAvailability } from "./use-study-availability";

export const SKELETON_HEIGHTS = [380, 52];

interface EmptyQueueProps {
  collectionId: string | undefined;
  /** Called when a sync, a purchase or the passing time gives the learner a word to study. */
  onWordsAvailable: () => void;
}

export function EmptyQueue({ collectionId, onWordsAvailable }: EmptyQueueProps) {
  const { query, now } = useStudyAvailability(collectionId);
  const hasAvailableWords = Boolean(query.data?.availableCount);
  useEffect(() => {
    if (hasAvailableWords) onWordsAvailable();
  }, [hasAvailableWords, onWordsAvailable]);

  if (hasAvailableWords) return <Skeleton blockHeights={SKELETON_HEIGHTS} />;
  return (
    <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(availability) => <EmptyQueueReason availability={availability} now={now} />}
      </QueryContent>
    </InitialSyncGate>
  );
}

function EmptyQueueReason({ availability, now }: { availability: StudyAvailability; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextDueState, isNewWordLimitReached, hasLockedWords } = availability;
  const openCallSetup = () => navigation.dispatch(StackActions.replace("CallSetup"));
  const openCollections = () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Collections" }));

  if (nextDueState !== null || isNewWordLimitReached) {
    const sentences = compact([
      nextDueState !== null && t("study.empty.nextDue", { duration: formatTimeUntilDue(t, nextDueState, now) }),
      isNewWordLimitReached && t("study.empty.newWordLimit", { count: DAILY_NEW_WORD_LIMIT }),
    ]);
    return (
      <EmptyState expression="happy" title={t("study.empty.nothingDueTitle")} message={sentences.join(" ")}>
        <Button label={t("home.startCall")} icon="call" onPress={openCallSetup} />
        {!isNewWordLimitReached && (
          <Button label={t("home.browseCollections")} variant="plain" onPress={openCollections} />
        )}
      </EmptyState>
    );
  }
  if (hasLockedWords) {
    return (
      <EmptyState title={t("study.empty.lockedTitle")} message={t("study.empty.lockedMessage")}>
        <Button label={t("study.empty.seePlans")} icon="lock-open" onPress={() => navigation.navigate("Paywall")} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title={t("study.empty.noWordsTitle")} message={t("home.emptyTitle")}>
      <Button label={t("home.browseCollections")} icon="albums" onPress={openCollections} />
    </EmptyState>
  );
}
