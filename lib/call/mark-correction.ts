import { diffArrays } from "diff";
import { upperFirst } from "es-toolkit";

import type { Correction } from "@/lib/api/schema.gen";

export interface CorrectionSegment {
  text: string;
  change: "none" | "removed" | "added";
}

const OUTER_PUNCTUATION_PATTERN = /^\p{P}+|\p{P}+$/gu;

/** Splits a correction into runs of unchanged, removed and added words, in reading order. */
export function markCorrection({
  originalText,
  correctedText,
}: Pick<Correction, "originalText" | "correctedText">): CorrectionSegment[] {
  // A recognizer writes no capitals, so case is a change only when it is the whole correction.
  const isCaseEdit = originalText.toLowerCase() === correctedText.toLowerCase();
  const normalizeWord = (word: string) =>
    isCaseEdit ? word : word.toLowerCase().replace(OUTER_PUNCTUATION_PATTERN, "");
  const splitWords = (text: string) => upperFirst(text.trim()).split(/\s+/);

  return diffArrays(splitWords(originalText), splitWords(correctedText), {
    comparator: (original, corrected) => normalizeWord(original) === normalizeWord(corrected),
  }).map(({ value, added, removed }) => {
    const text = value.join(" ");
    if (removed) return { text, change: "removed" };
    return { text, change: added ? "added" : "none" };
  });
}
