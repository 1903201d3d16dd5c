import type { Database } from "@/lib/database/database";
import { buildBuiltinCollection, buildBuiltinWord, seedBuiltinContent, seedCollection } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import type { Word } from "./word";
import { findWordsByTerms, listWords, searchWords } from "./word-queries";

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const getTerms = (words: Word[]) => words.map((word) => word.term);

test("pages through an own collection, newest word first", async () => {
  const { collectionId } = await seedCollection(database, { words: [..."abcde"].map((term) => ({ term })) });

  expect(getTerms(await listWords(database, collectionId, { offset: 1, limit: 2 }))).toEqual(["d", "c"]);
});

test("lists a built-in collection in the order of its content", async () => {
  const collection = buildBuiltinCollection({ words: [..."bca"].map((term) => buildBuiltinWord({ term })) });
  await seedBuiltinContent(database, [collection]);

  expect(getTerms(await listWords(database, collection.id))).toEqual([..."bca"]);
});

test.each([
  ["AZUCAR", ["el azúcar"]],
  ["cáfe", ["el café"]],
  ["sugar", ["el azúcar"]],
  ["ca", ["el café", "el azúcar"]],
  ["%", []],
  [" ", []],
])("searching for %j finds %j", async (query, expectedTerms) => {
  await seedCollection(database, {
    words: [
      { term: "el azúcar", translation: "sugar" },
      { term: "el café", translation: "coffee" },
    ],
  });
  await seedCollection(database, { lang: "en", words: [{ term: "sugar", translation: "el azúcar" }] });

  expect(getTerms(await searchWords(database, "es", query))).toEqual(expectedTerms);
});

test("ranks a match at the start of a word before one inside a word", async () => {
  await seedCollection(database, { words: [{ term: "cincuenta" }, { term: "la cuenta" }] });

  expect(getTerms(await searchWords(database, "es", "cuen"))).toEqual(["la cuenta", "cincuenta"]);
});

test("ranks an own word before a built-in one", async () => {
  await seedBuiltinContent(database, [buildBuiltinCollection({ words: [buildBuiltinWord({ term: "la leche" })] })]);
  await seedCollection(database, { words: [{ term: "el arroz con leche" }] });

  expect(getTerms(await searchWords(database, "es", "leche"))).toEqual(["el arroz con leche", "la leche"]);
});

test("finds words by their whole term", async () => {
  await seedCollection(database, { words: [{ term: "el puerto" }, { term: "el aeropuerto" }] });

  expect(getTerms(await findWordsByTerms(database, "es", ["puerto", "El Puerto"]))).toEqual(["el puerto"]);
});
