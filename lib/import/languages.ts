import type { TargetLanguage } from "@/lib/api/schema.gen";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import { languages as englishNames } from "@/locales/en/languages";
import { languages as spanishNames } from "@/locales/es/languages";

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
const MIN_COUNT_DIFFERENCE = 2;
const MIN_FRACTION_DIFFERENCE = 0.3;

/** Returns the ISO 639-1 code for a name such as "Spanish" or "inglés". */
export function findLanguageCode(name: string): string | undefined {
  return codesByName.get(normalizeSearchText(name).replace(/ \(.*/, ""));
}

/** Returns the language of a column, or undefined when `values` are too few or too mixed to tell. */
export function detectLanguage(values: string[]): TargetLanguage | undefined {
  const countMatches = (lang: TargetLanguage) => values.filter((value) => TYPICAL_SPELLINGS[lang].test(value)).length;
  const difference = countMatches("es") - countMatches("en");
  if (Math.abs(difference) < Math.max(MIN_COUNT_DIFFERENCE, MIN_FRACTION_DIFFERENCE * values.length)) return undefined;
  return difference > 0 ? "es" : "en";
}
