import { uniq } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { normalizeTerm } from "@/lib/words/normalize-text";

/** The leading words that an answer may omit, each with its trailing space. The infinitive's "to" counts as one. */
export const ARTICLES: Record<TargetLanguage, string[]> = {
  en: ["the ", "a ", "an ", "to "],
  es: ["el ", "la ", "los ", "las ", "un ", "una ", "unos ", "unas "],
};

/** Removes what does not matter in an answer: case, punctuation and invisible characters. Accents stay. */
export function normalizeAnswer(text: string): string {
  return normalizeTerm(text)
    .replace(/['\p{Cf}]/gu, "")
    .replace(/[\p{P}\s]+/gu, " ")
    .trim();
}

/** Returns the entry of `ARTICLES` that `text` starts with, or an empty string. */
export function getArticle(text: string, lang: TargetLanguage): string {
  return ARTICLES[lang].find((article) => text.toLowerCase().startsWith(article)) ?? "";
}

export function removeArticle(text: string, lang: TargetLanguage): string {
  return text.slice(getArticle(text, lang).length);
}

/** Removes annotations such as the one in "usted (formal)". */
export function removeParentheticals(text: string): string {
  return text.replace(/\([^)]*\)/g, "").trim();
}

/** Returns `term` itself, followed by each alternative of a term such as "el coche / el carro". */
export function splitAlternatives(term: string): string[] {
  return uniq([term, ...term.split(/;\s*| \/ /)]);
}

/** Returns the normalized term without its article and annotations: "banco" for "El banco (m.)". */
export function getBaseTerm(term: string, lang: TargetLanguage): string {
  return removeArticle(normalizeAnswer(removeParentheticals(term)), lang);
}
