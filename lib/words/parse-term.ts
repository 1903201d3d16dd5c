import { uniq } from "es-toolkit";

import { canBeWordChoice, isWordChoice, listAlternatives } from "./term-alternatives";
import {
  collapseSpaces,
  expandMatches,
  getNotation,
  isArticle,
  isFunctionWord,
  isSentence,
  limitExpansions,
  splitWords,
  type Notation,
} from "./term-notation";

const GENDER_LABEL_PATTERN = /\((?:n\.? ?)?(?:(m|masc)|f|fem)\.?(?:,? ?pl\.?)?\)/gi;
const PARENTHETICAL_PATTERN = /\([^()]*\)/;

/** One way to say a term. */
export interface TermForm {
  /** The leading article or the infinitive's "to", in lower case. It can be empty. */
  article: string;
  /** The remainder as written. "..." marks a position for the learner's own words. */
  text: string;
}

export interface Term {
  /** The synonyms and genders that the term lists, without annotations. */
  alternatives: [TermForm, ...TermForm[]];
  /** All forms that count as the term: `alternatives`, with and without optional words and placeholders. */
  variants: TermForm[];
  /** Set by a label such as "(m.)". */
  gender?: "masculine" | "feminine";
  /** The input for speech synthesis. */
  spokenText: string;
}

/**
 * Parses a term or a translation as learners write it on a card: "el/la profesor(a)", "to look sth up".
 * The server's `term.ParseTerm` is its counterpart, and both are tested against one fixture.
 */
export function parseTerm(text: string, lang: string): Term {
  const notation = getNotation(lang);
  const rewrittenText = rewriteText(text, notation);
  const [first = collapseSpaces(text), ...others] = listAlternatives(
    removeAnnotations(rewrittenText, notation),
    isWordChoice,
    notation,
  );
  const readings = expandMatches(rewrittenText, PARENTHETICAL_PATTERN, (match) => listOptionalTexts(match, notation));
  const optionalVariants = readings.flatMap((reading) => [
    ...listAlternatives(reading, isWordChoice, notation),
    ...listAlternatives(reading, canBeWordChoice, notation),
  ]);
  const variants = limitExpansions([first, ...others, ...optionalVariants]).flatMap((variant) =>
    expandPlaceholders(variant, lang),
  );
  return {
    alternatives: [splitArticle(first, lang), ...others.map((alternative) => splitArticle(alternative, lang))],
    variants: uniq([first, ...others, ...variants]).map((variant) => splitArticle(variant, lang)),
    gender: findGender(rewrittenText),
    spokenText: [first, ...others].join(", "),
  };
}

/** Separates a leading article or "to" from `text`, and parses no other notation. */
export function splitArticle(text: string, lang: string): TermForm {
  const [firstWord = "", ...otherWords] = text.split(" ");
  return otherWords.length > 0 && isArticle(firstWord, getNotation(lang))
    ? { article: firstWord.toLowerCase(), text: otherWords.join(" ") }
    : { article: "", text };
}

export function formatForm({ article, text }: TermForm): string {
  return `${article} ${text}`.trim();
}

/** Reduces the many notations to parentheses, semicolons, commas, slashes and "...". */
function rewriteText(text: string, notation: Notation): string {
  return notation.rules.reduce(
    (current, { pattern, replacement }) => current.replace(pattern, replacement),
    collapseSpaces(text.normalize("NFC").replace(/[‘’ʼ´`]/g, "'")),
  );
}

function findGender(text: string): Term["gender"] {
  const [label, secondLabel] = text.matchAll(GENDER_LABEL_PATTERN);
  if (!label || secondLabel) return undefined;
  return label[1] ? "masculine" : "feminine";
}

/** Keeps only the parentheticals that consist of function words: "acordarse (de) (o>ue)". */
function removeAnnotations(text: string, notation: Notation): string {
  return text.replace(new RegExp(PARENTHETICAL_PATTERN, "g"), (parenthetical) => {
    const content = parenthetical.slice(1, -1).replace(/ ?[,/] ?/g, "/");
    if (content === content.toUpperCase()) return ""; // "(US)" is no pronoun.
    return splitWords(content.replaceAll("/", " ")).every((word) => isFunctionWord(word, notation)) ? content : "";
  });
}

/** Returns what an answer can have in the position of `parenthetical`. */
function listOptionalTexts(parenthetical: string, notation: Notation): string[] {
  const content = parenthetical.slice(1, -1);
  return ["", /^[\p{L}' ]+$/u.test(content) ? content : removeAnnotations(parenthetical, notation)];
}

/** Applies only to a verb phrase: "something" is literal in "or something" and "Need something?". */
function expandPlaceholders(variant: string, lang: string): string[] {
  const notation = getNotation(lang);
  const { article, text } = splitArticle(variant, lang);
  if (isFunctionWord(splitWords(text)[0] ?? "", notation) || isSentence(text)) return [variant];

  let texts = [text];
  for (const placeholder of notation.placeholderNames) {
    const substitutes = notation.placeholders.get(placeholder) ?? [];
    const expansions = texts.flatMap((current) =>
      substitutes.map((substitute) => `${current} `.replaceAll(` ${placeholder} `, ` ${substitute} `)),
    );
    texts = limitExpansions([...texts, ...expansions.map(collapseSpaces)]);
  }
  return [variant, ...texts.slice(1).map((expansion) => formatForm({ article, text: expansion }))];
}
