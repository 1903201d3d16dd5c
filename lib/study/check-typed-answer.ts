import { compact, uniq } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import { formatForm, parseTerm, splitArticle, type Term, type TermForm } from "@/lib/words/parse-term";
import { standardizeSpelling } from "@/lib/words/standardize-spelling";
import { getNotation } from "@/lib/words/term-notation";
import type { Word } from "@/lib/words/word";

import { getBaseTerm, normalizeAnswer } from "./answer-text";
import { isSameMeaning } from "./compare-meanings";

const MIN_LETTER_COUNT_FOR_TYPO = 5;

export interface TypedAnswerResult {
  /** Only `checkClozeAnswer` returns "form": the right word in a form that the sentence does not have. */
  verdict: "correct" | "synonym" | "form" | "accent" | "typo" | "wrong";
  /** The known word with another meaning that the learner typed instead. */
  confusedWord?: Word;
}

type Comparator = (actual: string, expected: string, lang: TargetLanguage) => boolean;

/** Checks `text` against the term of `word`. `knownWords` must include every word whose term is `text`. */
export function checkTypedAnswer(text: string, word: Word, knownWords: Word[]): TypedAnswerResult {
  if (matchesTerm(text, word, Object.is)) return { verdict: "correct" };

  const typedWords = knownWords.filter((knownWord) => matchesTerm(text, knownWord, Object.is));
  if (typedWords.some((typedWord) => isSameMeaning(typedWord, word))) return { verdict: "synonym" };

  // Without its article, "la puerto" is the known word "el puerto", and so no typo for "la puerta".
  const baseText = getBaseTerm(text, word.collection.lang);
  const hasRightBase = matchesTerm(baseText, word, Object.is);
  const confusedWord =
    typedWords[0] ?? knownWords.find((knownWord) => !hasRightBase && matchesTerm(baseText, knownWord, Object.is));
  if (matchesTerm(text, word, isEqualIgnoringAccents)) return { verdict: "accent", confusedWord };
  if (confusedWord) return { verdict: "wrong", confusedWord };
  return { verdict: !hasRightBase && matchesVariants(text, word, isTypo) ? "typo" : "wrong" };
}

/** Also accepts the whole term without its punctuation: "go went gone". */
function matchesTerm(text: string, word: Word, isMatch: Comparator): boolean {
  const answer = normalizeAnswer(text);
  const isWholeTerm = answer !== "" && isMatch(answer, normalizeAnswer(word.term), word.collection.lang);
  return isWholeTerm || matchesVariants(text, word, isMatch);
}

/** An answer can use notation too, and then each of its alternatives must be right: "large, big". */
function matchesVariants(text: string, { term, collection: { lang } }: Word, isMatch: Comparator): boolean {
  const { variants, gender } = parseTerm(term, lang);
  const matchesSpelling = (actual: TermForm, expected: TermForm) =>
    isArticleAccepted(actual, expected, gender, lang) &&
    (isMatch(formatForm(actual), formatForm(expected), lang) || isMatch(actual.text, expected.text, lang));
  const isVariant = (answer: string) => {
    const expectedTexts = variants.map(formatForm).filter((expected) => areDigitsAccepted(answer, expected));
    const expectedSpellings = expectedTexts.flatMap((expected) => listSpellings(expected, lang));
    return listSpellings(answer, lang).some((actual) =>
      expectedSpellings.some((expected) => matchesSpelling(actual, expected)),
    );
  };
  return isVariant(text) || parseTerm(text, lang).alternatives.map(formatForm).every(isVariant);
}

/** Normalizes `text` with punctuation as a space, as nothing ("e mail", "email"), and in standard spelling. */
function listSpellings(text: string, lang: TargetLanguage): TermForm[] {
  const spellings = [text, text.replace(/\p{P}/gu, ""), standardizeSpelling(text, lang)];
  return uniq(compact(spellings.map(normalizeAnswer))).map((spelling) => splitArticle(spelling, lang));
}

/** A different number is no typo, and "2" alone does not show that the learner knows "dos". */
function areDigitsAccepted(answer: string, expected: string): boolean {
  const [answerDigits, expectedDigits] = [answer, expected].map((text) => text.replace(/\D/g, ""));
  return !answerDigits || (expectedDigits ? answerDigits === expectedDigits : /\p{L}/u.test(answer));
}

/** "maleta" and "una maleta" are right for "la maleta" and for "maleta (f.)", but "el maleta" has the wrong gender. */
function isArticleAccepted(
  actual: TermForm,
  expected: TermForm,
  gender: Term["gender"],
  lang: TargetLanguage,
): boolean {
  if (!actual.article) return true;
  const { definiteArticles, feminineArticles } = getNotation(lang);
  if (expected.article) return [actual.article, definiteArticles.get(actual.article)].includes(expected.article);
  // A feminine noun can take a masculine article before the sound "a": "el agua".
  if (!gender || lang === "en" || (gender === "feminine" && /^h?[aá]/.test(expected.text))) return true;
  return feminineArticles.has(actual.article) === (gender === "masculine");
}

function isEqualIgnoringAccents(actual: string, expected: string): boolean {
  return normalizeSearchText(actual) === normalizeSearchText(expected);
}

function isTypo(actual: string, expected: string, lang: TargetLanguage): boolean {
  const letterCount = splitArticle(expected, lang).text.replaceAll(" ", "").length;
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
