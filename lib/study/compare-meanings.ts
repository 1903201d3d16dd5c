import { compact, intersection, isSubset } from "es-toolkit";

import { normalizeAnswer, removeArticle, removeParentheticals } from "./answer-text";

/** The strict comparison, for accepting an answer: "bill" matches "bill, check", but "book" is not "to book". */
export function isSameMeaning(firstTranslation: string, secondTranslation: string): boolean {
  const first = listMeanings(firstTranslation);
  const second = listMeanings(secondTranslation);
  return intersection(first, second).length > 0 && (isSubset(first, second) || isSubset(second, first));
}

/** The loose comparison, for excluding a wrong option: "the bill (UK)" overlaps with "invoice / bill". */
export function hasOverlappingMeaning(firstTranslation: string, secondTranslation: string): boolean {
  return intersection(listBaseMeanings(firstTranslation), listBaseMeanings(secondTranslation)).length > 0;
}

function listMeanings(translation: string): string[] {
  return compact(translation.split(/[,;/]/).map((meaning) => normalizeAnswer(meaning).replace(/^(the|an?) /, "")));
}

function listBaseMeanings(translation: string): string[] {
  const meanings = listMeanings(removeParentheticals(translation) || translation);
  return meanings.map((meaning) => removeArticle(removeArticle(meaning, "en"), "es"));
}
