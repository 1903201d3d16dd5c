import { memoize } from "es-toolkit";

import { normalizeTerm } from "@/lib/words/normalize-text";
import { parseTerm } from "@/lib/words/parse-term";

/** Removes what does not matter in an answer: case, punctuation and invisible characters. Accents stay. */
export function normalizeAnswer(text: string): string {
  return normalizeTerm(text)
    .replace(/['\p{Cf}]/gu, "")
    .replace(/[\p{P}\s]+/gu, " ")
    .trim();
}

// Every quiz card compares the same few hundred candidates, so each term is parsed once.
const getBaseTermParser = memoize((lang: string) =>
  memoize((term: string) => normalizeAnswer(parseTerm(term, lang).alternatives[0].text)),
);

/** Returns the normalized first alternative without its article: "banco" for "El banco (m.)". */
export function getBaseTerm(term: string, lang: string): string {
  return getBaseTermParser(lang)(term);
}
