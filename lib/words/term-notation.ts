import { uniq } from "es-toolkit";

// The server embeds the same files. See the README beside them for their fields.
import rewriteRules from "@/server/internal/term/data/rewrite-rules.json";
import wordTables from "@/server/internal/term/data/word-tables.json";

/** Bounds each expansion step, whose output is otherwise exponential in the length of the term. */
const MAX_EXPANSION_COUNT = 32;

/** The word tables and the compiled rewrite rules of one language. */
export type Notation = ReturnType<typeof loadNotation>;

const notations = { en: loadNotation("en"), es: loadNotation("es") };

/** Uses the English notation for a translation into any other language, since it has no gender rules. */
export function getNotation(lang: string): Notation {
  return lang === "es" ? notations.es : notations.en;
}

function loadNotation(lang: keyof typeof wordTables) {
  const tables = wordTables[lang];
  const placeholderNames = Object.keys(tables.placeholders).sort();
  const compilePattern = (source: string) =>
    new RegExp(
      source
        .replaceAll("<article>", tables.articles.join("|"))
        .replaceAll("<placeholder>", placeholderNames.join("|"))
        .replaceAll("<end>", "($|[^\\p{L}])"),
      "giu",
    );
  return {
    ...tables,
    placeholderNames,
    functionWords: new Set([
      ...tables.articles,
      ...tables.prepositions,
      ...tables.pronouns,
      ...tables.conjunctions,
      ...placeholderNames,
    ]),
    infinitivePattern: new RegExp(tables.infinitivePattern, "iu"),
    definiteArticles: new Map<string, string>(Object.entries(tables.definiteArticles)),
    feminineArticles: new Map<string, string>(Object.entries(tables.feminineArticles)),
    placeholders: new Map<string, string[]>(Object.entries(tables.placeholders)),
    contractions: new Map<string, string>(Object.entries(tables.contractions)),
    spellings: new Map<string, string>(Object.entries(tables.spellings)),
    numbers: new Map<string, string>(Object.entries(tables.numbers)),
    rules: rewriteRules
      .filter((rule) => !rule.lang || rule.lang === lang)
      .map(({ pattern, replacement }) => ({ pattern: compilePattern(pattern), replacement })),
  };
}

export function isArticle(word: string, notation: Notation): boolean {
  return notation.articles.includes(word.toLowerCase());
}

export function isFunctionWord(word: string, notation: Notation): boolean {
  return notation.functionWords.has(word.toLowerCase().replace(/[¿?¡!.,]/g, ""));
}

export function isSentence(text: string): boolean {
  return /[¿?¡!]|\.$/.test(text);
}

/** Returns `text` with every combination of replacements for the matches of `pattern`, which must not be global. */
export function expandMatches(text: string, pattern: RegExp, listReplacements: (match: string) => string[]): string[] {
  const match = pattern.exec(text);
  if (!match) return [text];
  const prefixes = listReplacements(match[0]).map((replacement) => text.slice(0, match.index) + replacement);
  const suffixes = expandMatches(text.slice(match.index + match[0].length), pattern, listReplacements);
  return limitExpansions(prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix)));
}

export function limitExpansions(texts: string[]): string[] {
  return uniq(texts).slice(0, MAX_EXPANSION_COUNT);
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function collapseSpaces(text: string): string {
  return splitWords(text).join(" ");
}
