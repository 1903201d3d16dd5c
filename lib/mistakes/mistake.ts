import { shuffle, upperFirst } from "es-toolkit";

import { markCorrection } from "@/lib/call/mark-correction";
import type { mistakes } from "@/lib/database/schema";
import type { ReviewState } from "@/lib/review/schedule-review";
import { normalizeAnswer } from "@/lib/study/answer-text";
import { CALLS_THEME } from "@/lib/words/collection";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import type { Word } from "@/lib/words/word";

/** A call's correction as a session studies it: `term` is the corrected text, and `translation` its explanation. */
export interface Mistake extends Word {
  incorrectText: string;
}

export function isMistake(word: Word): word is Mistake {
  return "incorrectText" in word;
}

export function buildMistake(row: typeof mistakes.$inferSelect, state: ReviewState): Mistake {
  return {
    id: row.id,
    term: upperFirst(row.correctedText),
    incorrectText: upperFirst(row.originalText),
    translation: row.explanation,
    translationLang: null,
    example: null,
    exampleTranslation: null,
    definition: null,
    picture: null,
    source: "call",
    level: null,
    // A mistake is in no collection. Exercises read its language from this one.
    collection: {
      id: "",
      lang: row.lang,
      title: "",
      titles: null,
      theme: CALLS_THEME,
      isBuiltin: false,
      level: null,
      picture: null,
      hue: null,
      scene: null,
    },
    state,
  };
}

/** Returns the corrected and the incorrect text as terms, in random order. */
export function buildMistakeOptions(mistake: Mistake): Word[] {
  return shuffle([mistake, { ...mistake, id: "incorrect", term: mistake.incorrectText }]);
}

/** Returns the words that the correction adds or, if it only removes some, the corrected text. */
export function getCorrectedPart({ term, incorrectText }: Mistake): string {
  const segments = markCorrection({ originalText: incorrectText, correctedText: term });
  return segments.find(({ change }) => change === "added")?.text ?? term;
}

/** Allows no typo and no missing article, because either can be the mistake itself. */
export function checkTypedCorrection(text: string, { term, incorrectText }: Mistake) {
  const [answer, expected] = [normalizeAnswer(text), normalizeAnswer(term)];
  if (answer === expected) return "correct";
  const differsInAccents = normalizeSearchText(answer) === normalizeSearchText(expected);
  return differsInAccents && answer !== normalizeAnswer(incorrectText) ? "accent" : "wrong";
}
