import { useNavigation } from "@react-navigation/native";
import { differenceInCalendarDays } from "date-fns";
import { partition } from "es-toolkit";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryContent } from "@/components/query-content";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import type { Call, TargetLanguage } from "@/lib/api/schema.gen";
import { isDue, type ReviewState } from "@/lib/review/schedule-review";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";
import type { Word } from "@/lib/words/word";
import { getWords } from "@/lib/words/word-queries";

interface CallWord {
  id: string;
  term: string;
  translation: string;
  /** Undefined for a word that was deleted after the call. */
  state: ReviewState | undefined;
}

/** The used words, then the unused ones that are new or due, each with the time of its next review. */
export function SuggestedWordSections({ call }: { call: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDatabaseQuery(["words", call.suggestedWordIds], (database) =>
    getWords(database, call.suggestedWordIds),
  );
  const now = useCurrentTime();

  function renderSections(words: Word[]) {
    const [usedWords, unusedWords] = partition(listCallWords(call, words), (word) =>
      call.usedWordIds.includes(word.id),
    );
    const pendingWords = unusedWords.filter(({ state }) => state && (state.stage === "new" || isDue(state, now)));
    return (
      <>
        {usedWords.length > 0 && (
          <Section title={t("call.summary.usedWords")}>
            <ListCard>
              {usedWords.map((word) => (
                <WordRow key={word.id} word={word} lang={call.lang} now={now} isUsed />
              ))}
            </ListCard>
          </Section>
        )}
        {pendingWords.length > 0 && (
          <Section title={t("call.summary.unusedWords")}>
            <ListCard>
              {pendingWords.map((word) => (
                <WordRow key={word.id} word={word} lang={call.lang} now={now} isUsed={false} />
              ))}
              {pendingWords.some(({ state }) => state && isDue(state, now)) && (
                <ListRow
                  title={t("call.summary.reviewDue")}
                  titleColor="primary"
                  onPress={() => navigation.navigate("Study", { newLimit: 0 })}
                />
              )}
            </ListCard>
          </Section>
        )}
      </>
    );
  }

  return (
    <QueryContent query={query} skeletonHeights={[172]}>
      {renderSections}
    </QueryContent>
  );
}

/** Lists the terms as they were in the call. A call from release 1.0 did not store them, and gets the current ones. */
function listCallWords({ suggestedWordIds, suggestedWords = [] }: Call, storedWords: Word[]): CallWord[] {
  return suggestedWordIds.flatMap((id) => {
    const storedWord = storedWords.find((word) => word.id === id);
    const word = suggestedWords.find((candidate) => candidate.id === id) ?? storedWord;
    return word ? [{ id, term: word.term, translation: word.translation, state: storedWord?.state }] : [];
  });
}

function WordRow({ word, lang, now, isUsed }: { word: CallWord; lang: TargetLanguage; now: number; isUsed: boolean }) {
  const { t } = useTranslation();
  const { term, translation, state } = word;
  return (
    <View className="flex-row items-center gap-3 py-2">
      <Icon
        name={isUsed ? "checkmark-circle" : "ellipse-outline"}
        size={22}
        color={isUsed ? "success-vivid" : "muted"}
      />
      <View className="flex-1">
        <AppText
          variant="strong"
          accessibilityLabel={t(isUsed ? "call.usedChip" : "call.unusedChip", { term })}
          accessibilityLanguage={lang}
        >
          {term}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {translation}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" className="max-w-[50%] text-right">
        {state ? formatNextReview(t, state, now) : t("call.summary.deleted")}
      </AppText>
    </View>
  );
}

function formatNextReview(t: TFunction, state: ReviewState, now: number): string {
  if (state.isPaused) return t("study.status.paused");
  if (state.stage === "new") return t("call.summary.notStudied");
  if (isDue(state, now)) return t("call.summary.due");
  if (differenceInCalendarDays(state.dueAt, now) === 1) return t("call.summary.nextReviewTomorrow");
  return t("call.summary.nextReview", { duration: formatTimeUntilDue(t, state, now) });
}
