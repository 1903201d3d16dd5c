import { intersection, isSubset } from "es-toolkit";

import { formatForm, parseTerm } from "@/lib/words/parse-term";
import type { Word } from "@/lib/words/word";

import { normalizeAnswer } from "./answer-text";

/** The strict comparison, for accepting an answer: "bill" matches "bill, check", but "book" is not "to book". */
export function isSameMeaning(firstWord: Word, secondWord: Word): boolean {
  const first = listMeanings(firstWord);
  const second = listMeanings(secondWord);
  return isSubset(first, second) || isSubset(second, first);
}

/** The loose comparison, for excluding a wrong option: "the bill (UK)" overlaps with "invoice / bill". */
export function hasOverlappingMeaning(firstWord: Word, secondWord: Word): boolean {
  return intersection(listBaseMeanings(firstWord), listBaseMeanings(secondWord)).length > 0;
}

/** Keeps what distinguishes two meanings: an annotation, the "to" of a verb and a Spanish article. */
function listMeanings(word: Word): string[] {
  const lang = getTranslationLang(word);
  const { alternatives } = parseTerm(word.translation.replace(/ \(([^)]*)\)/g, " $1"), lang);
  return alternatives.map((form) =>
    normalizeAnswer(lang === "es" || form.article === "to" ? formatForm(form) : form.text),
  );
}

export function listBaseMeanings(word: Word): string[] {
  return parseTerm(word.translation, getTranslationLang(word)).variants.map(({ text }) => normalizeAnswer(text));
}

/** Assumes the other target language for a word that stores none. */
function getTranslationLang({ translationLang, collection }: Word): string {
  return translationLang ?? (collection.lang === "es" ? "en" : "es");
}
