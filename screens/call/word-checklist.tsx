import { sortBy } from "es-toolkit";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { useStore } from "zustand";

import { ChipList } from "@/components/chip-list";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { IconButton } from "@/components/ui/icon-button";
import { TintedView } from "@/components/ui/tinted-view";
import { Touchable } from "@/components/ui/touchable";
import { WordChip } from "@/components/word-chip";
import type { SuggestedWord } from "@/lib/api/schema.gen";
import type { CallSession } from "@/lib/call/call-session";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { formatForm, parseTerm } from "@/lib/words/parse-term";

import { useRecentEntries } from "./use-recent-entries";

const MAX_FULL_TERM_LENGTH = 20;

interface WordChecklistProps {
  session: CallSession;
  isFromMemory: boolean;
  isSingleRow: boolean;
  onTypeWord: (word: SuggestedWord) => void;
}

/** The suggested words. Pressing one shows its term and translation. */
export function WordChecklist({ session, isFromMemory, isSingleRow, onTypeWord }: WordChecklistProps) {
  const { t } = useTranslation();
  const { suggestedWords: words = [], lang } = session.call;
  const usedWords = useStore(session.state, (state) => state.usedWords);
  const promptedWordId = useStore(session.state, (state) => state.tutorLine?.promptedWordId);
  const [selectedWord, setSelectedWord] = useState<SuggestedWord | null>(null);
  const isUsed = (word: SuggestedWord) => usedWords.some(({ wordId }) => wordId === word.id);

  // One row shows only two or three words: first those that were just used, then the prompted and the unused ones.
  const recentWordIds = useRecentEntries(usedWords).map(({ wordId }) => wordId);
  const orderedWords = isSingleRow
    ? sortBy(words, [({ id }) => !recentWordIds.includes(id), isUsed, ({ id }) => id !== promptedWordId])
    : words;
  const [firstWord] = orderedWords;
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => scrollView.current?.scrollTo({ x: 0 }), [firstWord]);

  function typeWord(word: SuggestedWord) {
    setSelectedWord(null);
    onTypeWord(word);
  }

  function renderChip(word: SuggestedWord) {
    const isTermHidden = isFromMemory && !isUsed(word);
    const term = isTermHidden ? word.translation : shortenTerm(word.term, lang);
    return (
      <Touchable
        key={word.id}
        accessibilityLabel={t(isUsed(word) ? "call.usedChip" : "call.unusedChip", { term })}
        accessibilityLanguage={isTermHidden ? undefined : lang}
        aria-expanded={word === selectedWord}
        onPress={() => setSelectedWord(word === selectedWord ? null : word)}
        className={mergeClasses("justify-center py-1", !isSingleRow && "max-w-full")}
      >
        <WordChip term={term} isUsed={isUsed(word)} isPrompted={word.id === promptedWordId} isCue={isTermHidden} />
      </Touchable>
    );
  }

  return (
    <View>
      <ChipList ref={scrollView} isSingleRow={isSingleRow} className="max-h-[132px]">
        {orderedWords.map(renderChip)}
      </ChipList>
      {selectedWord && (
        <FadeInView key={selectedWord.id} riseDistance={-6}>
          <TintedView hue="primary" className="mx-4 my-1 flex-row items-center gap-1 rounded-option border p-1.5">
            <IconButton
              accessibilityLabel={t("common.playAudio", { text: selectedWord.term })}
              icon="volume-high"
              iconSize={20}
              onPress={() => session.pronounceText(selectedWord.term)}
            />
            <View className="flex-1">
              <AppText variant="bodyStrong" accessibilityLanguage={lang}>
                {selectedWord.term}
              </AppText>
              <AppText variant="caption">{selectedWord.translation}</AppText>
            </View>
            {!isUsed(selectedWord) && (
              <Button label={t("call.typeWord")} icon="keypad" size="compact" onPress={() => typeWord(selectedWord)} />
            )}
          </TintedView>
        </FadeInView>
      )}
    </View>
  );
}

/** Reduces a long term to its first alternative, so that five chips fit in three rows. */
function shortenTerm(term: string, lang: string): string {
  return term.length > MAX_FULL_TERM_LENGTH ? formatForm(parseTerm(term, lang).alternatives[0]) : term;
}
