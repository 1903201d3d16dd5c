import { keepPreviousData, useQuery, type QueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipList } from "@/components/chip-list";
import { ErrorNotice } from "@/components/error-notice";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { ListCard } from "@/components/ui/list-card";
import { RowText } from "@/components/ui/row-text";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { Touchable } from "@/components/ui/touchable";
import { AudioTile } from "@/components/words/word-row";
import { useAccount } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useServices } from "@/hooks/use-services";
import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { Scenario } from "@/lib/api/schema.gen";
import { MAX_SUGGESTED_WORD_COUNT, suggestCallWords, swapCallWord } from "@/lib/review/suggest-call-words";
import type { Word } from "@/lib/words/word";

const SPARE_WORD_COUNT = 25;
const CHIP_CLASS_NAME = "min-h-[34px] justify-center rounded-card border border-border bg-background px-3 py-1";

/**
 * Returns the words for a call in `scenario`, starting with `preferredWordIds`, after the learner's swaps.
 * A voice call omits own words that are not in the recognizer's vocabulary, which has every built-in word.
 */
export function useSuggestedWords(scenario: Scenario, isVoiceCall: boolean, preferredWordIds: string[] = []) {
  const { api } = useAccount();
  const { haptics } = useServices();
  const [swappedIndexes, setSwappedIndexes] = useState<Partial<Record<Scenario, number[]>>>({});
  const query = useDatabaseQuery(["callWords", scenario, preferredWordIds], (database, scope) =>
    suggestCallWords(database, scope, scenario, { preferredWordIds, spareWordCount: SPARE_WORD_COUNT }),
  );
  const candidates = query.data ?? [];
  const earlierIndexes = swappedIndexes[scenario] ?? [];

  function selectWords(excludedIds: string[]) {
    const includedWords = candidates.filter((word) => !excludedIds.includes(word.id));
    return earlierIndexes.reduce(swapCallWord, includedWords).slice(0, MAX_SUGGESTED_WORD_COUNT);
  }

  const needsSupportCheck = isVoiceCall && candidates.some((word) => word.source !== "builtin");
  const unsupportedIds = useQuery({
    queryKey: ["unsupportedCallWords", candidates.map(({ id, term }) => [id, term]), earlierIndexes],
    queryFn: ({ client }) => listUnsupportedIds(selectWords, (word) => fetchSpeakingSupport(client, api, word)),
    enabled: needsSupportCheck,
    placeholderData: keepPreviousData,
  });

  return {
    words: selectWords(needsSupportCheck ? (unsupportedIds.data ?? []) : []),
    error: query.error,
    isPending: query.isPending || query.isPlaceholderData || unsupportedIds.isFetching,
    canSwap: candidates.length > MAX_SUGGESTED_WORD_COUNT,
    swapWords(indexes: number[]) {
      haptics.play("light");
      setSwappedIndexes({ ...swappedIndexes, [scenario]: [...earlierIndexes, ...indexes] });
    },
  };
}

async function fetchSpeakingSupport(client: QueryClient, api: ApiClient, { term, collection: { lang } }: Word) {
  const { isSupported } = await client.fetchQuery({
    queryKey: ["speakingSupport", lang, term],
    queryFn: () => getBody(api.GET("/speaking/support", { params: { query: { term, lang } } })),
    staleTime: "static",
    gcTime: Infinity,
  });
  return isSupported;
}

/** Checks the selected own words, then their replacements. If a check fails, the unchecked words count as supported. */
async function listUnsupportedIds(
  selectWords: (excludedIds: string[]) => Word[],
  checkSupport: (word: Word) => Promise<boolean>,
) {
  const checkedIds = new Set<string>();
  const unsupportedIds: string[] = [];
  for (;;) {
    const words = selectWords(unsupportedIds).filter(({ id, source }) => source !== "builtin" && !checkedIds.has(id));
    const results = await Promise.all(words.map(checkSupport)).catch(() => []);
    if (results.length === 0) return unsupportedIds;
    for (const [index, { id }] of words.entries()) {
      checkedIds.add(id);
      if (!results[index]) unsupportedIds.push(id);
    }
  }
}

interface SuggestedWordsProps {
  suggestion: ReturnType<typeof useSuggestedWords>;
  isFromMemory: boolean;
}

/** The words as chips. Pressing one opens the list in which each can be heard and swapped. */
export function SuggestedWords({ suggestion, isFromMemory }: SuggestedWordsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // One row leaves the first situations visible.
  const isSingleRow = useIsShortWindow();
  const { words, error, isPending, canSwap, swapWords } = suggestion;

  if (error) return <ErrorNotice error={error} />;
  if (words.length === 0 && isPending) return <Skeleton blockHeights={[38, 38]} />;
  if (words.length === 0) return <AppText color="muted">{t("call.setup.noWords")}</AppText>;
  return (
    <>
      <ChipList isSingleRow={isSingleRow} className="-mx-4">
        <AppText variant="captionStrong" color="muted" className="mr-0.5 self-center">
          {t("call.setup.wordsPrefix")}
        </AppText>
        {words.map(({ id, term, translation }) => (
          <Touchable
            key={id}
            accessibilityLabel={isFromMemory ? translation : `${term}, ${translation}`}
            accessibilityHint={t("call.setup.words")}
            onPress={() => setIsSheetOpen(true)}
            className="max-w-full justify-center py-1"
          >
            <View className={CHIP_CLASS_NAME}>
              <AppText variant="captionStrong">{isFromMemory ? translation : term}</AppText>
            </View>
          </Touchable>
        ))}
        {canSwap && (
          <Touchable
            accessibilityLabel={t("call.setup.swapWords")}
            isRepeatable
            onPress={() => swapWords(words.map((_, index) => index))}
            className="justify-center"
          >
            <View className={CHIP_CLASS_NAME}>
              <Icon name="shuffle" size={19} />
            </View>
          </Touchable>
        )}
      </ChipList>
      {isSheetOpen && <WordSheet suggestion={suggestion} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function WordSheet({ suggestion, onClose }: Pick<SuggestedWordsProps, "suggestion"> & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("call.setup.words")} onClose={onClose}>
      <AppText color="muted">{t("call.setup.wordsNote")}</AppText>
      <ListCard>
        {suggestion.words.map((word, index) => (
          // The key is the index, so that a screen reader's focus stays on the button after a swap.
          <View key={index} className="-ml-1 flex-row items-center gap-3 py-2">
            <AudioTile word={word} />
            <RowText accessible title={word.term} titleLang={word.collection.lang} subtitle={word.translation} />
            {suggestion.canSwap && (
              <IconButton
                accessibilityLabel={t("call.setup.swapWord", { term: word.term })}
                icon="shuffle"
                isRepeatable
                color="primary"
                className="-mr-2"
                onPress={() => suggestion.swapWords([index])}
              />
            )}
          </View>
        ))}
      </ListCard>
    </Sheet>
  );
}
