import type { TargetLanguage } from "@/lib/api/schema.gen";
import { buildWord } from "@/test/builders/words";

import { checkClozeAnswer, findBlank } from "./cloze";

function findAnswer(lang: TargetLanguage, term: string, example: string | null) {
  const word = buildWord({ term, example });
  return findBlank({ ...word, collection: { ...word.collection, lang } })?.answer;
}

test("splits the example around the term, and keeps the article visible", () => {
  const word = buildWord({ term: "la ducha", example: "¿La ducha, funciona?" });

  expect(findBlank(word)).toEqual({ before: "¿La ", answer: "ducha", after: ", funciona?" });
});

test.each([
  ["el zumo / el jugo", "Quiero un jugo de naranja.", "jugo"],
  ["la tarjeta de embarque", "Muestren sus tarjetas de embarque.", "tarjetas de embarque"],
  ["la habitación", "No quedan habitaciones.", "habitaciones"],
  ["el lápiz", "Compré dos lápices.", "lápices"],
  ["cansado", "Ellas están cansadas.", "cansadas"],
  ["hablar", "Ayer hablamos con ella.", "hablamos"],
  ["dormir", "Mi gato duerme mucho.", "duerme"],
  ["buscar", "Ya busqué en el coche.", "busqué"],
  ["conocer", "No conozco la ciudad.", "conozco"],
  ["levantarse", "No quiero levantarme.", "levantarme"],
  ["tener hambre", "Tengo hambre otra vez.", "Tengo hambre"],
  ["ir", "Mañana vamos al cine.", "vamos"],
  ["comer", "Como siempre, quiero comer.", "comer"],
])("finds the Spanish %s in “%s”", (term, example, expected) => {
  expect(findAnswer("es", term, example)).toBe(expected);
});

test.each([
  ["to land", "We are going to land soon.", "land"],
  ["city", "I like big cities.", "cities"],
  ["knife", "The knives are sharp.", "knives"],
  ["to stop", "The bus stopped here.", "stopped"],
  ["to write", "She is writing a book.", "writing"],
  ["to give up", "He gave up at last.", "gave up"],
  ["to make up one's mind", "I made up my mind today.", "made up my mind"],
])("finds the English %s in “%s”", (term, example, expected) => {
  expect(findAnswer("en", term, example)).toBe(expected);
});

test.each([
  ["is missing", "la sal", null],
  ["has the term only inside another word", "la sal", "El salón es grande."],
  ["repeats the term", "poco", "Aprendo poco a poco."],
  ["is only the term", "buenos días", "¡Buenos días!"],
  ["separates the words of the term", "tan ... como", "Es tan alto como yo."],
  ["has a function word that looks conjugated", "parar", "Esto es para ti."],
  ["belongs to a term without letters", "?!", "¿Qué?!"],
])("finds no blank when the example %s", (_description, term, example) => {
  expect(findAnswer("es", term, example)).toBeUndefined();
});

test.each([
  { term: "dormir", answer: "duerme", text: "duerme", verdict: "correct" },
  { term: "dormir", answer: "duerme", text: "duermr", verdict: "typo" },
  { term: "dormir", answer: "durmió", text: "durmio", verdict: "accent" },
  { term: "dormir", answer: "duerme", text: "dormir", verdict: "form" },
  { term: "dormir", answer: "duerme", text: "duermo", verdict: "form" },
  { term: "dormir", answer: "duerme", text: "come", verdict: "wrong" },
  { term: "la cama", answer: "cama", text: "la cama", verdict: "correct" },
  { term: "cansado/a", answer: "cansada", text: "cansado", verdict: "form" },
  { term: "el zumo / el jugo", answer: "zumo", text: "jugo", verdict: "synonym" },
])("$text for the blank “$answer” has the verdict $verdict", ({ term, answer, text, verdict }) => {
  const blank = { before: "", answer, after: "" };

  expect(checkClozeAnswer(text, buildWord({ term }), blank, [])).toMatchObject({ verdict });
});

test("another known word is wrong, even if it looks like a form of the answer", () => {
  const door = buildWord({ term: "la puerta", translation: "door" });
  const port = buildWord({ term: "el puerto", translation: "port" });

  const result = checkClozeAnswer("puerta", port, { before: "Veo el ", answer: "puerto", after: "." }, [door]);

  expect(result).toEqual({ verdict: "wrong", confusedWord: door });
});
