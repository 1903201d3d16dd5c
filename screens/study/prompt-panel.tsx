import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

import { CollectionBadge } from "./collection-badge";
import { PromptText } from "./prompt-text";

/** Centers an exercise's question in the free height. Its tint is constant, because red, amber and green are verdicts. */
export function PromptPanel({ className, children }: PropsWithChildren<{ className?: string }>) {
  return (
    <View
      className={mergeClasses(
        "mt-2 grow items-center justify-center gap-2 rounded-sheet bg-primary-tint px-3 py-1.5",
        className,
      )}
    >
      {children}
    </View>
  );
}

/** The question of an exercise in which the learner recalls the term. */
export function TranslationPrompt({ word }: { word: Word }) {
  return (
    <PromptPanel>
      <PromptText text={word.translation} lang={word.translationLang} />
      <CollectionBadge collection={word.collection} />
    </PromptPanel>
  );
}
