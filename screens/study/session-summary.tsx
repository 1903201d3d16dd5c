import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { QueryContent } from "@/components/query-content";
import { StatTiles } from "@/components/stat-tiles";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { useUser } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useHasFullHistory } from "@/hooks/use-initial-sync-state";
import { getActivity } from "@/lib/progress/activity";
import { listMissedWords } from "@/lib/study/session-state";

import { CallOfferCard } from "./call-offer-card";
import { MissedWordsSection } from "./missed-words-section";
import { NextReviewCard } from "./next-review-card";
import { SessionLayout } from "./session-layout";
import { useStudySession } from "./use-study-session";

export interface SessionSummaryProps {
  collectionId: string | undefined;
  onRestart: () => void;
}

export function SessionSummary({ collectionId, onRestart }: SessionSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetLang } = useUser();
  const { state } = useStudySession();
  const activityQuery = useDatabaseQuery(["activity"], getActivity);
  const hasFullHistory = useHasFullHistory();

  const missedWords = listMissedWords(state);
  const wordCount = state.queue.length;
  const correctCount = wordCount - missedWords.length;
  useAnnouncement(t("study.summary.announcement", { correctCount, wordCount }));

  return (
    <SessionLayout footer={<Button label={t("common.done")} onPress={navigation.goBack} />}>
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <Luna size={92} expression="happy" />
          <View className="flex-1">
            <AppText role="heading" variant="title" accessibilityLanguage={targetLang}>
              {t(`study.summary.${selectHeadline(correctCount / wordCount)}`, { lng: targetLang })}
            </AppText>
            <AppText color="muted">{t("study.summary.reviewedCount", { count: wordCount })}</AppText>
          </View>
        </View>
        <QueryContent query={activityQuery} skeletonHeights={[74]}>
          {({ streak: { currentDays } }) => (
            <StatTiles
              stats={compact([
                { hue: "success", value: `${correctCount} / ${wordCount}`, label: t("study.summary.correct") },
                hasFullHistory && {
                  hue: "warning",
                  value: currentDays,
                  label: t("study.summary.streak", { count: currentDays }),
                },
              ])}
            />
          )}
        </QueryContent>
        <NextReviewCard collectionId={collectionId} onRestart={onRestart} />
        <CallOfferCard />
        {missedWords.length > 0 && <MissedWordsSection words={missedWords} />}
      </View>
    </SessionLayout>
  );
}

function selectHeadline(correctFraction: number) {
  if (correctFraction === 1) return "perfect";
  return correctFraction >= 0.5 ? "finished" : "difficult";
}
