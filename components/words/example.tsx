import { View } from "react-native";

import { SpeakButton } from "@/components/speak-button";
import { HighlightedText } from "@/components/transcript/highlighted-text";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { findBlank } from "@/lib/study/cloze";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

interface ExampleProps {
  word: Word;
  className?: string;
}

/** The example of `word` with its term in bold, above its translation. It renders nothing without an example. */
export function ExampleText({ word, className }: ExampleProps) {
  if (!word.example) return null;
  return (
    <View className="shrink gap-0.5">
      <AppText accessibilityLanguage={word.collection.lang} className={className}>
        <HighlightedText
          text={word.example}
          terms={[findBlank(word)?.answer ?? word.term]}
          className="font-inter-bold"
        />
      </AppText>
      {word.exampleTranslation ? (
        <AppText
          variant="caption"
          color="muted"
          accessibilityLanguage={word.translationLang ?? undefined}
          className={className}
        >
          {word.exampleTranslation}
        </AppText>
      ) : null}
    </View>
  );
}

/** `ExampleText` on a card, with a button that plays it. */
export function ExampleCard({ word, className }: ExampleProps) {
  if (!word.example) return null;
  return (
    <Card className={mergeClasses("flex-row items-center justify-between gap-2 rounded-option p-3", className)}>
      <ExampleText word={word} />
      <SpeakButton text={word.example} lang={word.collection.lang} />
    </Card>
  );
}
