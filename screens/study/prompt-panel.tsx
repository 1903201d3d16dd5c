import type { PropsWithChildren } from "react";

import { getCollectionStyle } from "@/components/collection-tile";
import { TintedView } from "@/components/ui/tinted-view";
import { mergeClasses } from "@/lib/theme/merge-classes";
import type { Word } from "@/lib/words/word";

import { CollectionBadge } from "./collection-badge";
import { PromptText } from "./prompt-text";

/** Centers an exercise's question on the tint of the word's collection. It takes the free height. */
export function PromptPanel({ word, className, children }: PropsWithChildren<{ word: Word; className?: string }>) {
  return (
    <TintedView
      hue={getCollectionStyle(word.collection).hue}
      className={mergeClasses("mt-2 grow items-center justify-center gap-2 rounded-sheet px-3 py-1.5", className)}
    >
      {children}
    </TintedView>
  );
}

/** The question of an exercise in which the learner recalls the term. */
export function TranslationPrompt({ word }: { word: Word }) {
  return (
    <PromptPanel word={word}>
      <PromptText text={word.translation} lang={word.translationLang} />
      <CollectionBadge collection={word.collection} />
    </PromptPanel>
  );
}
