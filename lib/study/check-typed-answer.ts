import { compact, uniq } from "es-toolkit";

import { normalizeSearchText } from "@/lib/words/normalize-text";
import type { Word } from "@/lib/words/word";

import { getArticle, getBaseTerm, normalizeAnswer, removeArticle, removeParentheticals } from "./answer-text";
import { isSameMeaning } from "./compare-meanings";

const MIN_LETTER_COUNT_FOR_TYPO = 5;

const DEFINITE_ARTICLES: Record<string, string> = {
  "a ": "the ",
  "an ": "the ",
  "un ": "el ",
  "una ": "la ",
  "unos ": "los ",
  "unas ": "las ",
};

export interface TypedAnswerResult {
  verdict: "correct" | "synonym" | "accent" | "typo" | "wrong";
  /** The known word with another meaning that the learner typed instead. */
  confusedWord?: Word;
}

type Comparator = (actual: string, expected: string) => boolean;

/** Checks `text` against the term of `word`. `knownWords` must include every word whose term is `text`. */
export function checkTypedAnswer(text: string, word: Word, knownWords: Word[]): TypedAnswerResult {
  if (matchesTerm(text, word, Object.is)) return { verdict: "correct" };

  const typedWords = knownWords.filter((knownWord) => matchesTerm(text, knownWord, Object.is));
  if (typedWords.some(({ translation }) => isSameMeaning(translation, word.translation))) return { verdict: "synonym" };

  const [confusedWord] = typedWords;
  if (matchesTerm(text, word, isEqualIgnoringAccents)) return { verdict: "accent", confusedWord };
  if (confusedWord) return { verdict: "wrong", confusedWord };

  const isTypo = countLetters(word) >= MIN_LETTER_COUNT_FOR_TYPO && matchesTerm(text, word, isSingleEdit);
  return { verdict: isTypo ? "typo" : "wrong" };
}

/** Lists the normalized spellings of `term` that are right. */
function listAcceptedSpellings(term: string): string[] {
  const alternatives = [term, ...term.split(/;| \/ /)];
  const spellings = alternatives.flatMap((text) => [text, removeParentheticals(text), text.replace(/\p{P}/gu, "")]);
  return uniq(compact(spellings.map(normalizeAnswer)));
}

function matchesTerm(text: string, { term, collection: { lang } }: Word, isMatch: Comparator): boolean {
  const actual = normalizeAnswer(text);
  return listAcceptedSpellings(term).some((expected) => {
    if (isMatch(actual, expected)) return true;
    if (!isArticleAccepted(getArticle(actual, lang), getArticle(expected, lang))) return false;
    return isMatch(removeArticle(actual, lang), removeArticle(expected, lang));
  });
}

/** "maleta" and "una maleta" are right for "la maleta", but "el maleta" has the wrong gender. */
function isArticleAccepted(actual: string, expected: string): boolean {
  return !actual || !expected || DEFINITE_ARTICLES[actual] === expected;
}

function isEqualIgnoringAccents(actual: string, expected: string): boolean {
  return normalizeSearchText(actual) === normalizeSearchText(expected);
}

/** Whether one substitution, insertion, deletion or transposition turns `actual` into `expected`. */
function isSingleEdit(actual: string, expected: string): boolean {
  let index = 0;
  while (index < actual.length && actual[index] === expected[index]) index++;

  const hasEqualSuffix = (actualOffset: number, expectedOffset: number) =>
    actual.slice(index + actualOffset) === expected.slice(index + expectedOffset);
  const isTransposed = actual[index] === expected[index + 1] && actual[index + 1] === expected[index];
  return hasEqualSuffix(1, 1) || hasEqualSuffix(1, 0) || hasEqualSuffix(0, 1) || (isTransposed && hasEqualSuffix(2, 2));
}

function countLetters({ term, collection }: Word): number {
  return getBaseTerm(term, collection.lang).replaceAll(" ", "").length;
}
