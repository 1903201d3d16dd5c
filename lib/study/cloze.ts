import { sortBy } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { parseTerm, splitArticle } from "@/lib/words/parse-term";
import { findPhrase, tokenizeText, type Token } from "@/lib/words/text-tokens";
import type { Word } from "@/lib/words/word";

import { checkTypedAnswer, type TypedAnswerResult } from "./check-typed-answer";
import { isInflectedForm } from "./inflection";

/** An example, split around the occurrence of its term. */
export interface Blank {
  before: string;
  /** The term as the example writes it, without its article. */
  answer: string;
  after: string;
}

/**
 * Finds the term of `word` in its example, as written or else inflected. Returns null unless it occurs exactly once,
 * as adjacent words and beside other words.
 */
export function findBlank(word: Word): Blank | null {
  const { example } = word;
  if (!example) return null;
  const tokens = tokenizeText(example);

  for (const isMatch of [Object.is, isSameOrInflected]) {
    const [longest, ...others] = sortBy(findOccurrences(tokens, word, isMatch), [({ tokenCount }) => -tokenCount]);
    if (!longest) continue;
    const { start, end, tokenCount } = longest;
    // A second occurrence would reveal the answer, or shows that an inflected match is unreliable.
    if (tokenCount === tokens.length || others.some((other) => other.end <= start || other.start >= end)) return null;
    return { before: example.slice(0, start), answer: example.slice(start, end), after: example.slice(end) };
  }
  return null;
}

/** Returns the text of a cloze option: the dictionary form, because an ending could single out the right option. */
export function formatClozeOption({ term, collection }: Word): string {
  return parseTerm(term, collection.lang).alternatives[0].text;
}

/** `checkTypedAnswer` for the blank in the example of `word`. */
export function checkClozeAnswer(text: string, word: Word, { answer }: Blank, knownWords: Word[]): TypedAnswerResult {
  const result = checkTypedAnswer(text, { ...word, term: answer }, knownWords);
  const isSameSpelling = result.verdict === "correct" || result.verdict === "accent";
  if (isSameSpelling || result.confusedWord || !isFormOfTerm(text, word)) return result;

  // Of the alternatives that a term lists, "jugo" can replace "zumo", but "cansado" cannot replace "cansada".
  const areListed = [text, answer].every((form) => checkTypedAnswer(form, word, []).verdict === "correct");
  const areInflections = isFormOfTerm(text, { ...word, term: answer }) || isFormOfTerm(answer, { ...word, term: text });
  return { verdict: areListed && !areInflections ? "synonym" : "form" };
}

/** Whether all of `text`, after an optional article, is a variant or an inflected form of the term of `word`. */
function isFormOfTerm(text: string, word: Word): boolean {
  const tokens = tokenizeText(splitArticle(text.trim(), word.collection.lang).text);
  return findOccurrences(tokens, word, isSameOrInflected).some(({ tokenCount }) => tokenCount === tokens.length);
}

function isSameOrInflected(form: string, base: string, lang: TargetLanguage): boolean {
  return form === base || isInflectedForm(form, base, lang);
}

function findOccurrences(tokens: Token[], { term, collection: { lang } }: Word, isMatch: typeof isSameOrInflected) {
  return parseTerm(term, lang).variants.flatMap(({ text }) =>
    findPhrase(tokens, text, (form, base) => isMatch(form, base, lang)),
  );
}
