import { shuffle, sortBy } from "es-toolkit";

import { normalizeSearchText } from "@/lib/words/normalize-text";
import { splitArticle } from "@/lib/words/parse-term";
import type { Word } from "@/lib/words/word";

import { getBaseTerm, normalizeAnswer } from "./answer-text";
import { hasOverlappingMeaning, listBaseMeanings } from "./compare-meanings";

const OPTION_COUNT = 4;

type OptionMechanic = "choice" | "listen" | "cloze";

/**
 * Returns `word` and three plausible distractors in random order, or null if `candidates` has too few.
 * The options are the terms of the returned words for "cloze", and otherwise their translations.
 */
export function buildQuizOptions(
  word: Word,
  candidates: Word[],
  mechanic: OptionMechanic,
  shownWords: Word[] = [],
): Word[] | null {
  // Every meaning of a word with the same prompt is a right answer: "el banco" is both "bank" and "bench".
  const getPromptKey = mechanic === "listen" ? getPhoneticKey : getSpellingKey;
  const promptKey = getPromptKey(word);
  const homonyms = candidates.filter((candidate) => getPromptKey(candidate) === promptKey);

  const options = [word];
  for (const candidate of rankCandidates(word, candidates, mechanic, shownWords)) {
    if (mechanic === "cloze" && isInExample(candidate, word)) continue;
    const isAmbiguous = [...options, ...homonyms].some((option) => hasOverlappingMeaning(option, candidate));
    if (!isAmbiguous && !homonyms.includes(candidate)) options.push(candidate);
    if (options.length === OPTION_COUNT) return shuffle(options);
  }
  return null;
}

/** Whether the example of `word` has the term of `candidate`, or its translation has a meaning of `candidate`. */
function isInExample(candidate: Word, { example, exampleTranslation }: Word): boolean {
  // Only the start of a word must match, which also covers its plural.
  const containsPhrase = (text: string | null, phrase: string) =>
    ` ${normalizeAnswer(text ?? "")}`.includes(` ${phrase}`);
  return (
    containsPhrase(example, getSpellingKey(candidate)) ||
    listBaseMeanings(candidate).some((meaning) => containsPhrase(exampleTranslation, meaning))
  );
}

/**
 * Puts first the candidates that cannot be ruled out without knowing the answer: by their word class, by the gender that
 * a cloze sentence shows, or because the learner has never seen them. Ties are in random order.
 */
function rankCandidates(word: Word, candidates: Word[], mechanic: OptionMechanic, shownWords: Word[]): Word[] {
  const wordClass = getWordClass(word);
  const shownIds = new Set(shownWords.map(({ id }) => id));
  const getArticle = ({ term, collection }: Word) => splitArticle(term, collection.lang).article;
  const entries = shuffle(candidates).map((candidate) => ({
    candidate,
    isOtherClass: getWordClass(candidate) !== wordClass,
    isOtherArticle: mechanic === "cloze" && getArticle(candidate) !== getArticle(word),
    isUnfamiliar: candidate.state.stage === "new" && !shownIds.has(candidate.id),
    isOtherCollection: candidate.collection.id !== word.collection.id,
  }));
  return sortBy(entries, ["isOtherClass", "isOtherArticle", "isUnfamiliar", "isOtherCollection"]).map(
    ({ candidate }) => candidate,
  );
}

/** Estimates the class from the form of the term, because words store no part of speech. */
function getWordClass({ term, translation, collection }: Word): "noun" | "verb" | "phrase" | "other" {
  const [spanish, english] = collection.lang === "es" ? [term, translation] : [translation, term];
  if (splitArticle(normalizeAnswer(spanish), "es").article) return "noun";
  if (splitArticle(english, "en").article === "to" || /^\S+[aeií]r(se)?( |$)/.test(normalizeAnswer(spanish)))
    return "verb";
  return term.includes(" ") ? "phrase" : "other";
}

function getSpellingKey({ term, collection }: Word): string {
  return getBaseTerm(term, collection.lang);
}

/** Reduces a term to its consonant sounds, which homophones share: "hola" and "ola", "right" and "write". */
function getPhoneticKey(word: Word): string {
  return normalizeSearchText(getSpellingKey(word))
    .replace(/gh|ll|k(?=n)|[aeiouhwy ]/g, "")
    .replace(/[cz]/g, "s")
    .replaceAll("v", "b");
}
