import { compact, uniq } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import type { Word } from "@/lib/words/word";

import {
  getArticle,
  getBaseTerm,
  normalizeAnswer,
  removeArticle,
  removeParentheticals,
  splitAlternatives,
} from "./answer-text";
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

type Comparator = (actual: string, expected: string, lang: TargetLanguage) => boolean;

/** Checks `text` against the term of `word`. `knownWords` must include every word whose term is `text`. */
export function checkTypedAnswer(text: string, word: Word, knownWords: Word[]): TypedAnswerResult {
  if (matchesTerm(text, word, Object.is)) return { verdict: "correct" };

  const typedWords = knownWords.filter((knownWord) => matchesTerm(text, knownWord, Object.is));
  if (typedWords.some(({ translation }) => isSameMeaning(translation, word.translation))) return { verdict: "synonym" };

  const confusedWord = typedWords[0] ?? findWordIgnoringArticle(text, word, knownWords);
  if (matchesTerm(text, word, isEqualIgnoringAccents)) return { verdict: "accent", confusedWord };
  if (confusedWord) return { verdict: "wrong", confusedWord };
  return { verdict: matchesTerm(text, word, isTypo) ? "typo" : "wrong" };
}

/** Finds "el puerto" for "la puerto", which is one letter from "la puerta" but not a typo. */
function findWordIgnoringArticle(text: string, word: Word, knownWords: Word[]): Word | undefined {
  const baseText = getBaseTerm(text, word.collection.lang);
  if (matchesTerm(baseText, word, Object.is)) return undefined;
  return knownWords.find((knownWord) => matchesTerm(baseText, knownWord, Object.is));
}

function matchesTerm(text: string, { term, collection: { lang } }: Word, isMatch: Comparator): boolean {
  const answers = listSpellings([text]);
  const terms = listSpellings(
    splitAlternatives(term).flatMap((spelling) => [spelling, removeParentheticals(spelling)]),
  );
  return answers.some((actual) =>
    terms.some(
      (expected) =>
        isArticleAccepted(getArticle(actual, lang), getArticle(expected, lang)) &&
        (isMatch(actual, expected, lang) || isMatch(removeArticle(actual, lang), removeArticle(expected, lang), lang)),
    ),
  );
}

/** Normalizes each text twice, with punctuation as a space and as nothing: "e mail" and "email". */
function listSpellings(texts: string[]): string[] {
  const spellings = texts.flatMap((text) => [text, text.replace(/\p{P}/gu, "")]);
  return uniq(compact(spellings.map(normalizeAnswer)));
}

/** "maleta" and "una maleta" are right for "la maleta", but "el maleta" has the wrong gender. */
function isArticleAccepted(actual: string, expected: string): boolean {
  return !actual || !expected || actual === expected || DEFINITE_ARTICLES[actual] === expected;
}

function isEqualIgnoringAccents(actual: string, expected: string): boolean {
  return normalizeSearchText(actual) === normalizeSearchText(expected);
}

function isTypo(actual: string, expected: string, lang: TargetLanguage): boolean {
  const letterCount = removeArticle(expected, lang).replaceAll(" ", "").length;
  return letterCount >= MIN_LETTER_COUNT_FOR_TYPO && isSingleEdit(actual, expected);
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
