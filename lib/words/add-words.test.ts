import { ZodError } from "zod";

import type { Database } from "@/lib/database/database";
import { NON_SUBSCRIBER_SCOPE, seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { addWord, addWords } from "./add-words";
import { createCollection } from "./collection-mutations";
import { listCollections } from "./collection-queries";
import { deleteWord } from "./word-mutations";
import { countOwnWords, getWord, getWords } from "./word-queries";
import type { WordInput } from "./word-schemas";

let database: Database;
let collectionId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  collectionId = await createCollection(database, { lang: "es", title: "Travel" });
});

const buildInputs = (...terms: string[]) => terms.map((term) => ({ term, translation: "translation" }));

function addTestWord(input: Partial<WordInput>, scope = SUBSCRIBER_SCOPE) {
  return addWord(database, scope, { collectionId, term: "el vuelo", translation: "flight", ...input });
}

test("stores cleaned text, and null for an empty example", async () => {
  const wordId = await addTestWord({ term: "  el\tvuelo\0", translation: `"flight"; --`, example: " " });

  expect(await getWord(database, wordId)).toMatchObject({
    term: "el vuelo",
    translation: `"flight"; --`,
    example: null,
  });
});

test.each([
  ["an empty term", { term: " " }],
  ["a term of 61 characters", { term: "a".repeat(61) }],
  ["an empty translation", { translation: "" }],
  ["a translation of 121 characters", { translation: "a".repeat(121) }],
  ["an example of 201 characters", { example: "a".repeat(201) }],
])("refuses %s", async (_, input) => {
  await expect(addTestWord(input)).rejects.toBeInstanceOf(ZodError);
});

test.each([
  ["case", "Ñandú", "ñANDÚ"],
  ["spacing", "ida y vuelta", " ida  y vuelta"],
  ["apostrophe style", "you're welcome", "you\u2019re welcome"],
  ["accent encoding", "café", "cafe\u0301"],
])("refuses a duplicate that differs only in %s", async (_, term, duplicateTerm) => {
  await addTestWord({ term });

  await expect(addTestWord({ term: duplicateTerm })).rejects.toMatchObject({ code: "duplicate_term" });
});

test("accepts a term that differs by an accent", async () => {
  await addTestWord({ term: "año" });
  await addTestWord({ term: "ano" });

  expect(await countOwnWords(database)).toBe(2);
});

test("accepts a term that was deleted or is in another collection", async () => {
  await seedCollection(database, { words: [{ term: "el vuelo" }] });
  await deleteWord(database, await addTestWord({ term: "el vuelo" }));

  await addTestWord({ term: "el vuelo" });

  expect(await countOwnWords(database)).toBe(2);
});

test("refuses a non-subscriber's fourth word, counting every source and language", async () => {
  await seedCollection(database, { lang: "en", source: "call", words: [{ term: "one" }, { term: "two" }] });
  await addTestWord({ term: "tres" }, NON_SUBSCRIBER_SCOPE);

  await expect(addTestWord({ term: "cuatro" }, NON_SUBSCRIBER_SCOPE)).rejects.toMatchObject({
    code: "subscription_required",
  });
});

test("skips the duplicates of a batch", async () => {
  await addTestWord({ term: "uno" });

  const { wordIds } = await addWords(database, SUBSCRIBER_SCOPE, {
    destination: { collectionId },
    source: "import",
    words: buildInputs("Uno", "dos", "DOS"),
  });

  expect(await getWords(database, wordIds)).toMatchObject([{ term: "dos", source: "import" }]);
});

test("stores neither the words nor the new collection of a batch with an invalid word", async () => {
  const result = addWords(database, SUBSCRIBER_SCOPE, {
    destination: { newCollectionTitle: "Numbers" },
    source: "import",
    words: buildInputs("uno", ""),
  });

  await expect(result).rejects.toBeInstanceOf(ZodError);
  expect(await listCollections(database, SUBSCRIBER_SCOPE)).toMatchObject([{ title: "Travel", wordCount: 0 }]);
});

test("creates the collection for call words once, whatever the interface language", async () => {
  const addCallWord = (callsCollectionTitle: string, term: string) =>
    addWords(database, SUBSCRIBER_SCOPE, {
      destination: { callsCollectionTitle },
      source: "call",
      words: buildInputs(term),
    });

  await addCallWord("From my calls", "la propina");
  await addCallWord("De mis llamadas", "descafeinado");

  expect(await listCollections(database, SUBSCRIBER_SCOPE)).toMatchObject([
    { title: "From my calls", wordCount: 2 },
    { title: "Travel" },
  ]);
});
