import { sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { TintedView } from "@/components/ui/tinted-view";
import { Touchable } from "@/components/ui/touchable";
import { WordChip } from "@/components/word-chip";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

interface WordChecklistProps {
  words: Word[];
  usedWordIds: string[];
  promptedWordId: string | null | undefined;
  isTyping: boolean;
  isSingleRow: boolean;
  onTypeWord: (word: Word) => void;
}

/** The suggested words. Pressing one shows its translation. */
export function WordChecklist(props: WordChecklistProps) {
  const { t } = useTranslation();
  const { words, usedWordIds, promptedWordId, isTyping, isSingleRow, onTypeWord } = props;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedWord = words.find((word) => word.id === selectedId);
  const isUsed = (word: Word) => usedWordIds.includes(word.id);
  if (words.length === 0) return null;

  // One row shows only two or three words, so it starts with the prompted one and ends with the used ones.
  const orderedWords = isSingleRow ? sortBy(words, [isUsed, (word) => word.id !== promptedWordId]) : words;
  const instruction = t(isTyping ? "call.useWords" : "call.sayWords");
  const areAllUsed = words.every(isUsed);

  function typeWord(word: Word) {
    setSelectedId(null);
    onTypeWord(word);
  }

  return (
    <View className="pb-1 pt-2.5">
      <View className="mb-1.5 flex-row justify-between gap-3 px-4">
        <AppText
          role="heading"
          variant="label"
          color={areAllUsed ? "success" : "muted"}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {areAllUsed ? t("call.allWordsUsed") : instruction}
        </AppText>
        <AppText variant="label" color={usedWordIds.length > 0 ? "success" : "muted"} maxFontSizeMultiplier={1.3}>
          {t("call.usedCount", { usedCount: usedWordIds.length, wordCount: words.length })}
        </AppText>
      </View>
      <ScrollView
        horizontal={isSingleRow}
        showsHorizontalScrollIndicator={false}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        className="max-h-[154px] grow-0"
        contentContainerClassName={mergeClasses("flex-row gap-x-2 px-4", !isSingleRow && "flex-wrap")}
      >
        {orderedWords.map((word) => (
          <Touchable
            key={word.id}
            accessibilityLabel={t(isUsed(word) ? "call.usedChip" : "call.unusedChip", { term: word.term })}
            accessibilityLanguage={word.collection.lang}
            aria-expanded={word.id === selectedId}
            onPress={() => setSelectedId(word.id === selectedId ? null : word.id)}
            className={mergeClasses("justify-center py-1", !isSingleRow && "max-w-full")}
          >
            <WordChip term={word.term} isUsed={isUsed(word)} isPrompted={word.id === promptedWordId} />
          </Touchable>
        ))}
      </ScrollView>
      {selectedWord && (
        <WordTranslation
          key={selectedWord.id}
          word={selectedWord}
          onType={isUsed(selectedWord) ? undefined : () => typeWord(selectedWord)}
        />
      )}
    </View>
  );
}

function WordTranslation({ word, onType }: { word: Word; onType?: () => void }) {
  const { t } = useTranslation();
  return (
    <FadeInView riseDistance={-6}>
      <TintedView hue="primary" className="mx-4 my-1 flex-row items-center gap-2 rounded-option border p-2 pl-3.5">
        <View className="flex-1">
          <AppText variant="bodyStrong" accessibilityLanguage={word.collection.lang}>
            {word.term}
          </AppText>
          <AppText variant="caption">{word.translation}</AppText>
        </View>
        {onType && <Button label={t("call.typeWord")} icon="keypad" size="compact" onPress={onType} />}
      </TintedView>
    </FadeInView>
  );
}
