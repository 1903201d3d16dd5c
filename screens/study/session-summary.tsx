import { StackActions, useNavigation } from "@react-navigation/native";
import { compact, difference, intersection, partition, union } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryContent } from "@/components/query-content";
import { StatTiles } from "@/components/stat-tiles";
import { SummaryHeadline } from "@/components/summary-headline";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { RowText } from "@/components/ui/row-text";
import { Section } from "@/components/ui/section";
import { AudioTile } from "@/components/words/word-row";
import { useUser } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useHasFullHistory } from "@/hooks/use-initial-sync-state";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";
import { isMistake } from "@/lib/mistakes/mistake";
import { getActivity } from "@/lib/progress/activity";
import { MAX_SUGGESTED_WORD_COUNT } from "@/lib/review/suggest-call-words";
import { getSessionResult } from "@/lib/study/session-state";
import type { Word } from "@/lib/words/word";

import { PlanFooter } from "./plan-footer";
import { SessionLayout } from "./session-layout";
import { useStudyAvailability } from "./use-study-availability";
import { useStudySession } from "./use-study-session";

export interface SessionSummaryProps {
  collectionId: string | undefined;
  /** The daily plan decides what follows, so the summary offers neither another session nor a call. */
  isPlanStep: boolean;
  onRestart: () => void;
}

export function SessionSummary({ collectionId, isPlanStep, onRestart }: SessionSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetLang } = useUser();
  const { state } = useStudySession();

  const result = getSessionResult(state);
  const { correctCount } = result;
  const wordCount = result.words.length;
  const [mistakes, words] = partition(result.words, (word): boolean => isMistake(word));
  const missedWords = intersection(result.missedWords, words);
  const newWords = difference(words, missedWords).filter((word) => word.state.stage === "new");
  const headline = selectHeadline(correctCount, wordCount);
  const knownMessage = state.knownCount > 0 && t("study.summary.knownCount", { count: state.knownCount });
  const message = compact([
    words.length > 0 && t("study.summary.reviewedCount", { count: words.length }),
    mistakes.length > 0 && t("mistakes.reviewedCount", { count: mistakes.length }),
    knownMessage,
  ]).join(" ");
  useAnnouncement(wordCount > 0 ? t("study.summary.announcement", { correctCount, wordCount }) : message);

  const footer = isPlanStep ? <PlanFooter /> : <Button label={t("common.done")} onPress={navigation.goBack} />;

  return (
    <SessionLayout footer={footer}>
      <View className="gap-3">
        <SummaryHeadline
          title={t(`study.summary.${headline}`, { lng: targetLang })}
          titleLang={targetLang}
          message={message}
          expression="happy"
          isCelebration={headline !== "difficult"}
        />
        {wordCount > 0 && <ResultTiles correctCount={correctCount} wordCount={wordCount} />}
        <NextReviewCard collectionId={collectionId} isPlanStep={isPlanStep} onRestart={onRestart} />
        {!isPlanStep && <CallOfferCard words={union(missedWords, newWords)} />}
        <WordsSection title={t("study.summary.missedWords")} words={missedWords} />
        <WordsSection title={t("study.summary.newWords")} words={newWords} />
      </View>
    </SessionLayout>
  );
}

function selectHeadline(correctCount: number, wordCount: number) {
  if (correctCount === wordCount) return "perfect";
  return correctCount >= wordCount / 2 ? "finished" : "difficult";
}

function ResultTiles({ correctCount, wordCount }: { correctCount: number; wordCount: number }) {
  const { t } = useTranslation();
  const activityQuery = useDatabaseQuery(["activity"], getActivity);
  const hasFullHistory = useHasFullHistory();
  return (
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
  );
}

/** Shows the next due time, or offers another session if there are already words for one. */
function NextReviewCard({ collectionId, isPlanStep, onRestart }: SessionSummaryProps) {
  const { t } = useTranslation();
  const { query, now } = useStudyAvailability(collectionId);
  const sessionDueState = getSessionResult(useStudySession().state).nextDueState;
  return (
    <QueryContent query={query} skeletonHeights={[70]}>
      {({ availableCount, nextDueState }) => {
        const canRestart = availableCount > 0 && !isPlanStep;
        // The plan leaves part of a backlog for later days, so its steps report only their own words.
        const dueState = isPlanStep ? sessionDueState : nextDueState;
        if (isPlanStep && !dueState) return null;
        const nextDueText = dueState
          ? t("study.nextReview", { duration: formatTimeUntilDue(t, dueState, now) })
          : t("study.empty.nothingDueTitle");
        return (
          <Card className="flex-row flex-wrap items-center gap-3 p-3">
            <IconTile icon={canRestart ? "layers" : "time"} />
            <AppText variant="strong" className="min-w-28 flex-1">
              {canRestart ? t("study.summary.availableCount", { count: availableCount }) : nextDueText}
            </AppText>
            {canRestart && (
              <Button label={t("study.summary.studyMore")} variant="tinted" size="compact" onPress={onRestart} />
            )}
          </Card>
        );
      }}
    </QueryContent>
  );
}

/** The call suggests `words` before any other word. */
function CallOfferCard({ words }: { words: Word[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordIds = words.slice(0, MAX_SUGGESTED_WORD_COUNT).map((word) => word.id);
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="chatbubbles" hue="secondary" />
        <View className="flex-1">
          <AppText role="heading" variant="strong">
            {t("study.summary.callTitle")}
          </AppText>
          <AppText variant="caption">{t("study.summary.callMessage")}</AppText>
        </View>
      </View>
      <Button
        label={t("home.startCall")}
        icon="call"
        variant="tinted"
        className="min-h-11"
        onPress={() => navigation.dispatch(StackActions.replace("CallSetup", { wordIds }))}
      />
    </Card>
  );
}

function WordsSection({ title, words }: { title: string; words: Word[] }) {
  if (words.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {words.map((word) => (
          <View key={word.id} className="-ml-1 flex-row items-center gap-3 py-2.5">
            <AudioTile word={word} />
            <RowText
              title={word.term}
              titleLang={word.collection.lang}
              subtitle={word.translation}
              subtitleLang={word.translationLang ?? undefined}
            />
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
