import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

import { CollectionBadge } from "./collection-badge";
import { PromptText } from "./prompt-text";

interface PromptPanelProps extends PropsWithChildren {
  /** Leaves space for the feedback, so that the options below do not move. It does not apply to large text. */
  maxHeight?: number;
  className?: string;
}

/** Centers an exercise's question in the free height. Its tint is constant, because red, amber and green are verdicts. */
export function PromptPanel({ maxHeight, className, children }: PromptPanelProps) {
  const isLargeText = useIsLargeText();
  return (
    <View
      style={isLargeText ? undefined : { maxHeight }}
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
