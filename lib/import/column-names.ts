import { compact, difference, uniq, words } from "es-toolkit";

import { normalizeSearchText } from "@/lib/words/normalize-text";
import { languages as englishNames } from "@/locales/en/languages";
import { languages as spanishNames } from "@/locales/es/languages";

// A name with several keywords takes the first role, so "word type" is metadata.
const ROLE_KEYWORDS = [
  ["metadata", /^(id|number|numero|rank|frequency|frecuencia|page|pagina|level|nivel)$/],
  ["metadata", /^(unit|unidad|module|modulo|lesson|leccion|chapter|capitulo|category|categoria|topic|tema|deck)$/],
  ["metadata", /^(type|tipo|pos|speech|gender|genero|tags?|notes?|notas?|date|fecha|ipa|pronunciation|pronunciacion)$/],
  ["example", /^(examples?|ejemplos?|sentences?|oracion|context|contexto|usage|exemplo|exemple|esempio|beispiel)$/],
  ["translation", /^(translations?|traduccion(es)?|meanings?|significados?|back|reverso|dorso|answers?|respuestas?)$/],
  ["definition", /^(definitions?|definicion(es)?)$/],
  ["term", /^(terms?|terminos?|words?|palabras?|front|frente|anverso|questions?|preguntas?|vocab(ulary|ulario)?)$/],
  ["term", /^(phrases?|frases?|expressions?|expresion(es)?|verbs?|verbos?|infinitive|infinitivo)$/],
] as const;
const MAX_NAME_LENGTH = 40;
const FILLER_WORD = /^(in|of|the|en|de|al|part|text|texto|side|card|phrasal)$/;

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

export interface ColumnName {
  role?: (typeof ROLE_KEYWORDS)[number][0];
  lang?: string;
}

/** Reads a column name such as "Spanish word". A name with any unknown word gives an empty object. */
export function parseColumnName(name: string): ColumnName {
  if (name.length > MAX_NAME_LENGTH) return {};
  // A filler word in last position stays, because "en" is then a language code.
  const keywords = words(name)
    .map(normalizeSearchText)
    .filter((word, index, allWords) => !FILLER_WORD.test(word) || (word === "en" && index === allWords.length - 1));
  if (!keywords.every((keyword) => findRole([keyword]) ?? findLanguageCode(keyword))) return {};
  return { role: findRole(keywords), lang: compact(keywords.map(findLanguageCode))[0] };
}

/** A header names different things. The card "palabra,word" names the same thing twice. */
export function isHeader(fields: string[]): boolean {
  const meanings = compact(fields)
    .map(parseColumnName)
    .map(({ role, lang }) => lang ?? role);
  const knownMeanings = uniq(compact(meanings));
  const sideCount = difference(knownMeanings, ["metadata", "example"]).length;
  return sideCount >= 2 || knownMeanings.length >= 3;
}

/** Returns the ISO 639-1 code for a name such as "Spanish" or "inglés". */
export function findLanguageCode(name: string): string | undefined {
  return codesByName.get(normalizeSearchText(name).replace(/ \(.*/, ""));
}

function findRole(keywords: string[]): ColumnName["role"] {
  return ROLE_KEYWORDS.find(([, pattern]) => keywords.some((keyword) => pattern.test(keyword)))?.[0];
}
