import { range, uniq } from "es-toolkit";

import type { Word } from "@/lib/words/word";
import { buildDueState, buildWord } from "@/test/builders/words";

import { buildQuizOptions } from "./quiz-options";

function buildWords(translationsByTerm: Record<string, string>, overrides: Partial<Word> = {}): Word[] {
  return Object.entries(translationsByTerm).map(([term, translation]) =>
    buildWord({ term, translation, ...overrides }),
  );
}

function listTranslations(options: Word[] | null) {
  return options?.map((option) => option.translation).sort();
}

const suitcase = buildWord({ term: "la maleta", translation: "suitcase" });
const nouns = buildWords({ "el vuelo": "flight", "la puerta": "gate", "el retraso": "delay" });
const twoNouns = nouns.slice(0, 2);

test("offers the word and three others", () => {
  const options = buildQuizOptions(suitcase, [suitcase, ...nouns], "choice");

  expect(listTranslations(options)).toEqual(["delay", "flight", "gate", "suitcase"]);
});

test("returns null with fewer than three other words", () => {
  expect(buildQuizOptions(suitcase, [suitcase, ...twoNouns], "choice")).toBeNull();
});

test("puts the right answer at every index", () => {
  const indexes = range(200).map(() => buildQuizOptions(suitcase, nouns, "choice")?.indexOf(suitcase));

  expect(uniq(indexes).sort()).toEqual([0, 1, 2, 3]);
});

test("prefers words of the same class", () => {
  const verbs = buildWords({ volar: "to fly", subir: "to board", quedarse: "to stay" });

  const options = buildQuizOptions(
    buildWord({ term: "aterrizar", translation: "to land" }),
    [...nouns, ...verbs],
    "choice",
  );

  expect(listTranslations(options)).toEqual(["to board", "to fly", "to land", "to stay"]);
});

test("prefers words that the learner has studied or just seen", () => {
  const shownWords = buildWords({ "la cama": "bed", "la llave": "key" });
  const studiedWord = buildWord({ term: "el pan", translation: "bread", state: buildDueState() });

  const options = buildQuizOptions(suitcase, [...nouns, ...shownWords, studiedWord], "choice", shownWords);

  expect(listTranslations(options)).toEqual(["bed", "bread", "key", "suitcase"]);
});

test("prefers words of the same collection", () => {
  const collection = { ...suitcase.collection, id: "food" };
  const foodNouns = buildWords({ "el pan": "bread", "la sal": "salt", "el queso": "cheese" }, { collection });

  const options = buildQuizOptions(suitcase, [...foodNouns, ...nouns], "choice");

  expect(listTranslations(options)).toEqual(["delay", "flight", "gate", "suitcase"]);
});

test.each([
  ["the same translation", "la valija", "Suitcase"],
  ["the translation with an article", "la valija", "a suitcase"],
  ["the translation among others", "el equipaje", "luggage / suitcase (large)"],
  ["another meaning of the term", "maleta", "clumsy person"],
  ["the translation of another option", "la demora", "flight"],
])("does not offer a word with %s", (_description, term, translation) => {
  expect(buildQuizOptions(suitcase, [...twoNouns, buildWord({ term, translation })], "choice")).toBeNull();
});

test.each([
  ["hola", "la ola"],
  ["la vaca", "la baca"],
  ["casar", "cazar"],
  ["right", "write"],
  ["night", "knight"],
])("offers the homophones %s and %s together only in writing", (term, otherTerm) => {
  const word = buildWord({ term, translation: "first meaning" });
  const candidates = [...twoNouns, buildWord({ term: otherTerm, translation: "second meaning" })];

  expect(buildQuizOptions(word, candidates, "choice")).toHaveLength(4);
  expect(buildQuizOptions(word, candidates, "listen")).toBeNull();
});

describe("the options of a cloze card", () => {
  test("leave out words that its sentence or its translation contains", () => {
    const word = { ...suitcase, example: "Mi maleta está en el taxi.", exampleTranslation: "My bags are in the cab." };
    const fittingWords = buildWords({ "la bolsa": "bag", "el taxi": "taxi", "la valija": "suitcase" });

    const options = buildQuizOptions(word, [...fittingWords, ...nouns], "cloze");

    expect(listTranslations(options)).toEqual(["delay", "flight", "gate", "suitcase"]);
  });

  test("prefer the gender of the answer", () => {
    const feminineNouns = buildWords({ "la cama": "bed", "la llave": "key" });

    const options = buildQuizOptions(suitcase, [...nouns, ...feminineNouns], "cloze");

    expect(listTranslations(options)).toEqual(["bed", "gate", "key", "suitcase"]);
  });
});
