import type { TargetLanguage } from "@/lib/api/schema.gen";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import { languages as englishNames } from "@/locales/en/languages";
import { languages as spanishNames } from "@/locales/es/languages";

import { getFraction } from "./get-fraction";

// Abbreviations, and names in other languages than English and Spanish.
const OTHER_NAMES = {
  en: ["en", "eng", "anglais", "englisch", "inglese"],
  es: ["es", "esp", "spa", "span", "castellano", "espagnol", "spanisch", "spagnolo", "espanhol"],
  fr: ["fr", "français"],
  de: ["ger", "deutsch"],
  pt: ["pt", "português"],
};

const codesByName = new Map(
  [englishNames, spanishNames, OTHER_NAMES]
    .flatMap((namesByCode) => Object.entries<string | string[]>(namesByCode))
    .flatMap(([code, names]) => [names].flat().map((name) => [normalizeSearchText(name), code] as const)),
);

// Articles, letters and endings that are frequent in one language and rare in the other.
const TYPICAL_SPELLINGS: Record<TargetLanguage, RegExp> = {
  en: /^(to|the|an) |[wk]|th|sh|gh|ee|oo|ou|ss|tt|(ing|\wy|[tpgmfh])$/i,
  es: /^(el|la|los|las|un|una) |[ñáéíóú¿¡]|([ao]s?|[ai]r|rse|dad)$/i,
};
const MIN_SAMPLE_SIZE = 3;
const MIN_FRACTION_DIFFERENCE = 0.3;

/** Returns the ISO 639-1 code for a name such as "Spanish" or "inglés". */
export function findLanguageCode(name: string): string | undefined {
  return codesByName.get(normalizeSearchText(name).replace(/ \(.*/, ""));
}

/** Returns the language of a column, or undefined when `values` are too few or too mixed to tell. */
export function detectLanguage(values: string[]): TargetLanguage | undefined {
  const getScore = (lang: TargetLanguage) => getFraction(values, (value) => TYPICAL_SPELLINGS[lang].test(value));
  const difference = getScore("es") - getScore("en");
  if (values.length < MIN_SAMPLE_SIZE || Math.abs(difference) < MIN_FRACTION_DIFFERENCE) return undefined;
  return difference > 0 ? "es" : "en";
}
