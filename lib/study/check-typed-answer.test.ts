import fc from "fast-check";

import { buildWord } from "@/test/builders/words";
import { readTermFixture } from "@/test/term-fixtures";

import { checkTypedAnswer } from "./check-typed-answer";

function getVerdict(lang: "en" | "es", term: string, text: string) {
  const word = buildWord({ term, collection: { ...buildWord().collection, lang } });
  return checkTypedAnswer(text, word, [word]).verdict;
}

test.each([
  ["a typographic apostrophe", "en", "you're welcome", "you\u2019re welcome"],
  ["a straight apostrophe", "en", "I\u2019d like", "i'd like"],
  ["an acute accent as the apostrophe", "en", "don't", "don\u00b4t"],
  ["no apostrophe", "en", "don't", "dont"],
  ["a combining accent", "es", "café", "cafe\u0301"],
  ["a combining tilde", "es", "el año", "an\u0303o"],
  ["another case", "es", "el avión", "EL AVIÓN"],
  ["extra spaces", "es", "por favor", "  por\u00a0 favor "],
  ["an invisible character", "es", "hola", "ho\u200bla"],
  ["no punctuation", "es", "¿Cuánto cuesta?", "cuánto cuesta"],
  ["extra punctuation", "es", "hola", "¡Hola!"],
  ["a space for a hyphen", "en", "check-in", "check in"],
  ["no hyphen", "en", "e-mail", "email"],
  ["an extra hyphen", "en", "email", "e-mail"],
  ["no article", "es", "la maleta", "maleta"],
  ["an extra article", "en", "suitcase", "the suitcase"],
  ["the indefinite article", "es", "la maleta", "una maleta"],
  ["no infinitive marker", "en", "to land", "land"],
  ["no annotation", "es", "usted (formal)", "usted"],
  ["one of two alternatives", "es", "el coche / el carro", "carro"],
  ["both alternatives in another order", "es", "el zumo / el jugo", "el jugo, el zumo"],
  ["its own notation", "es", "alto, -a", "alto/a"],
  ["all principal parts", "en", "go, went, gone", "go went gone"],
  ["digits", "en", "twenty-four hours", "24 hours"],
  ["a masculine article before a stressed a", "es", "agua (f.)", "el agua"],
] as const)("accepts an answer with %s", (_description, lang, term, text) => {
  expect(getVerdict(lang, term, text)).toBe("correct");
});

test.each([
  ["año", "ano"],
  ["el té", "te"],
  ["el pingüino", "el pinguino"],
  ["la compañía", "compania"],
  ["el examen", "exámen"],
  ["el café", "el cafè"],
])("reports an accent mistake for %s typed as %s", (term, text) => {
  expect(getVerdict("es", term, text)).toBe("accent");
});

test.each([
  ["a substitution", "la maleda"],
  ["an insertion", "malleta"],
  ["a deletion", "la malet"],
  ["a transposition", "la amleta"],
  ["a missing space", "lamaleta"],
])("reports %s as a typo", (_description, text) => {
  expect(getVerdict("es", "la maleta", text)).toBe("typo");
});

test.each([
  ["two typos", "la maleta", "la meleda"],
  ["a typo in four letters", "la casa", "la cosa"],
  ["a typo in a short alternative", "el bus / el autobús", "bis"],
  ["the wrong gender", "la maleta", "el maleta"],
  ["the wrong gender in the plural", "las gafas", "los gafas"],
  ["another gender than the label's", "mapa (m.)", "la mapa"],
  ["an article that does not agree", "el/la camarero/a", "la camarero"],
  ["one wrong alternative", "el zumo / el jugo", "el zumo / el vino"],
  ["only the annotation", "usted (formal)", "formal"],
  ["only the noun of a verb phrase", "tener frío/calor", "calor"],
  ["half of a proverb", "de tal palo, tal astilla", "de tal palo"],
  ["another number", "las 24 horas", "las 25 horas"],
  ["only digits for a numeral", "veinticuatro", "24"],
  ["only the article", "la maleta", "la"],
  ["only punctuation", "la maleta", "?!"],
])("rejects an answer with %s", (_description, term, text) => {
  expect(getVerdict("es", term, text)).toBe("wrong");
});

test.each(readTermFixture("answers.tsv"))("checks the %s term %s typed as %s", (lang, term, text, isAccepted) => {
  expect(getVerdict(lang === "es" ? "es" : "en", term, text)).toBe(isAccepted === "true" ? "correct" : "wrong");
});

test("does not take the first word of a phrase as its synonym", () => {
  const word = buildWord({ term: "sí, por favor", translation: "yes, please" });

  expect(checkTypedAnswer("sí", word, [buildWord({ term: "sí", translation: "yes" })]).verdict).toBe("wrong");
});

test("accepts every term that is typed exactly, in either Unicode form", () => {
  const terms = fc.string({ unit: fc.constantFrom("la ", "ñ", "é", "s", "¿", "'", "-", "(", ")", " / ", ";", "1") });
  fc.assert(
    fc.property(terms, fc.constantFrom("NFC", "NFD"), (suffix, form) => {
      const term = `a${suffix}`;
      expect(getVerdict("es", term, term.normalize(form))).toBe("correct");
    }),
    { seed: 1 },
  );
});
