import { deburr, uniq } from "es-toolkit";

import {
  collapseSpaces,
  expandMatches,
  isArticle,
  isFunctionWord,
  isSentence,
  limitExpansions,
  splitWords,
  type Notation,
} from "./term-notation";

// In a list of synonyms, the word counts of the shortest and the longest item are at most these.
const MAX_SHORTEST_ITEM_LENGTH = 2;
const MAX_LONGEST_ITEM_LENGTH = 4;

const CHOICE_PATTERN = /[\p{L}\p{N}'-]+(?:\/[\p{L}\p{N}'-]+)+/u;
/** Matches a slash that is part of a word: "24/7", "km/h". */
const LITERAL_SLASH_PATTERN = /\d\/\d|(?:^|\/)[b-hj-z](?:\/|$)/i;

/** Whether the slash between `left` and `right` separates two words, and not two phrases. */
type SlashClassifier = (left: string, right: string, notation: Notation) => boolean;

/** Expands the semicolons, commas, genders and slashes of `text`, which has no parentheticals. */
export function listAlternatives(text: string, classifySlash: SlashClassifier, notation: Notation): string[] {
  const steps: ((text: string) => string[])[] = [
    (list) => splitAtCommas(list, notation),
    (item) => expandGenders(item, notation),
    (item) => splitAtSlashes(item, classifySlash, notation),
    (phrase) => expandMatches(phrase, CHOICE_PATTERN, splitWordChoice),
  ];
  return steps.reduce(
    (texts, expandText) => limitExpansions(texts.filter(hasContent).map(collapseSpaces).flatMap(expandText)),
    text.split(";"),
  );
}

function hasContent(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/** Whether `text` starts as a dictionary entry does: with an article and a content word, or an infinitive. */
function isHeadword(text: string, notation: Notation): boolean {
  const [firstWord = "", secondWord] = splitWords(text);
  if (secondWord && isArticle(firstWord, notation)) return !isFunctionWord(secondWord, notation);
  return notation.infinitivePattern.test(text);
}

/** Whether `text` has several words, and starts with a pronoun or a conjunction: "I'm hot", "si llueve". */
function isClause(text: string, { pronouns, conjunctions }: Notation): boolean {
  const [firstWord = "", ...otherWords] = splitWords(text.toLowerCase());
  return otherWords.length > 0 && [...pronouns, ...conjunctions].includes(firstWord.replace(/'.*/, ""));
}

/** Splits a list of synonyms ("big, large"), but not a phrase ("yes, please", "easy come, easy go"). */
function splitAtCommas(text: string, notation: Notation): string[] {
  const items = text.split(", ");
  const formulaGroups = items.map((item) =>
    notation.formulas.findIndex((group) => group.includes(item.trim().toLowerCase())),
  );
  if (uniq(formulaGroups).length > 1 || isSentence(text)) return [text];
  return items.every((item) => isHeadword(item, notation)) || areShortSynonyms(items, notation) ? items : [text];
}

/** Rejects a clause ("well, I think so") and the repeated word of a proverb ("no pain, no gain"). */
function areShortSynonyms(items: string[], notation: Notation): boolean {
  const wordsByItem = items.map((item) => splitWords(item.toLowerCase()));
  const hasClause = items.some((item) => isClause(item, notation));
  const lengths = wordsByItem.map((words) => words.length);
  if (hasClause || Math.max(...lengths) > MAX_LONGEST_ITEM_LENGTH) return false;

  const words = wordsByItem.flat();
  const shortestLength = Math.min(...lengths);
  return shortestLength === 1 || (shortestLength <= MAX_SHORTEST_ITEM_LENGTH && uniq(words).length === words.length);
}

/** Returns the masculine and the feminine of a text such as "el/la compañero/a de clase". */
function expandGenders(text: string, notation: Notation): string[] {
  if (notation.feminineArticles.size === 0) return [text];
  const selectGender = (index: 0 | 1) =>
    text.replace(/\p{L}+\/\p{L}+/gu, (pair) => splitGenderPair(pair, notation)[index]);
  const masculine = selectGender(0);
  const feminine = selectGender(1);

  // The article of "el amigo/a" agrees with the next word.
  const [firstWord = "", ...otherWords] = splitWords(feminine);
  const article = notation.feminineArticles.get(firstWord.toLowerCase());
  const needsAgreement = article && otherWords[0] !== splitWords(masculine)[1];
  return [masculine, needsAgreement ? [article, ...otherWords].join(" ") : feminine];
}

/** Returns both genders of "el/la", "alto/a" or "inglés/esa", and any other pair twice. */
function splitGenderPair(pair: string, notation: Notation): [masculine: string, feminine: string] {
  const [word = "", ending = ""] = pair.split("/");
  if (notation.feminineArticles.get(word.toLowerCase()) === ending.toLowerCase()) return [word, ending];

  const stem = word.replace(/[oe]s?$|([áéíóú][ns])$/i, (_match, stressedEnding?: string) =>
    deburr(stressedEnding ?? ""),
  );
  const [, overlap = "", suffix] = /^(\p{L}*)(as?)$/u.exec(ending.toLowerCase()) ?? [];
  const isGenderPair = suffix && stem.toLowerCase().endsWith(overlap) && !notation.prepositions.includes(word);
  return isGenderPair ? [word, stem + suffix] : [pair, pair];
}

/** Splits `text` into phrases. The slash of a word choice stays in its phrase. */
function splitAtSlashes(text: string, classifySlash: SlashClassifier, notation: Notation): string[] {
  const phrases: string[] = [];
  let previous = "";
  let isInChoice = false;
  for (const segment of text.split("/").filter((part) => part.trim())) {
    // A choice continues after a single word: "tener frío/calor/sed".
    const continuesChoice: boolean = isInChoice && !previous.includes(" ");
    isInChoice = previous !== "" && (continuesChoice || classifySlash(previous, segment, notation));
    phrases.push(isInChoice ? [phrases.pop(), segment.trim()].join("/") : segment.trim());
    previous = segment;
  }
  return phrases;
}

/** The `SlashClassifier` for the most probable reading. */
export function isWordChoice(left: string, right: string, notation: Notation): boolean {
  if (left.endsWith(" ") || right.startsWith(" ")) return false;
  const leftWords = splitWords(left);
  const rightWords = splitWords(right);
  const [previous = "", next = ""] = [leftWords.at(-1), rightWords[0]];
  const startsWithArticle = isArticle(leftWords[0] ?? "", notation);

  // "open 24/7", "a/an apple"
  if (LITERAL_SLASH_PATTERN.test(`${previous}/${next}`) || (startsWithArticle && leftWords.length === 1)) return true;
  // "sacar/tomar fotos", not "el coche/el carro"
  if (isHeadword(right, notation)) return isHeadword(previous, notation) && !isArticle(next, notation);
  // "get on/off", not "give up/quit"
  const functionWordCount = [previous, next].filter((word) => isFunctionWord(word, notation)).length;
  if (functionWordCount > 0) return functionWordCount === 2;
  // "tener frío/calor", "el coche/carro"
  if (notation.infinitivePattern.test(left) || (startsWithArticle && leftWords.length === 2)) return true;
  // "I don't drink/smoke", "Tengo calor/frío."
  if (rightWords.length === 1 && (isClause(left, notation) || isSentence(right))) return leftWords.length > 1;
  // "make/take a decision" and "take a bath/shower", not "car park/parking lot"
  const hasInnerArticle = [...leftWords.slice(1), ...rightWords].some((word) => isArticle(word, notation));
  return leftWords.length !== rightWords.length && hasInnerArticle;
}

/** Also accepts one word beside a phrase, which is ambiguous: "mobile/cell phone", "cinema/movie theater". */
export function canBeWordChoice(left: string, right: string, notation: Notation): boolean {
  return isWordChoice(left, right, notation) || splitWords(left).length === 1 || splitWords(right).length === 1;
}

function splitWordChoice(choice: string): string[] {
  return LITERAL_SLASH_PATTERN.test(choice) ? [choice] : choice.split("/");
}
