import type { Database } from "@/lib/database/database";
import { buildBuiltinCollection, buildBuiltinWord, seedBuiltinContent, seedCollection } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import type { Word } from "./word";
import { deleteWord, updateWord } from "./word-mutations";
import { getWord, listWords } from "./word-queries";

let database: Database;
let word: Word;

beforeEach(async () => {
  database = await createTestDatabase();
  [word] = (await seedCollection(database, { words: [{ term: "el vuelo", state: {} }, { term: "la maleta" }] })).words;
});

test("changes only the given fields", async () => {
  await updateWord(database, word.id, { term: "El Vuelo" });

  expect(await getWord(database, word.id)).toEqual({ ...word, term: "El Vuelo" });
});

test("refuses the term of another word in the collection", async () => {
  await expect(updateWord(database, word.id, { term: "La maleta" })).rejects.toMatchObject({ code: "duplicate_term" });
});

test("moves a word with its progress", async () => {
  const { collectionId } = await seedCollection(database, { words: [] });

  await updateWord(database, word.id, { collectionId });

  expect(await listWords(database, collectionId)).toMatchObject([{ id: word.id, state: word.state }]);
});

test("refuses to move a word into a collection that has its term", async () => {
  const { collectionId } = await seedCollection(database, { words: [{ term: "el vuelo" }] });

  await expect(updateWord(database, word.id, { collectionId })).rejects.toMatchObject({ code: "duplicate_term" });
});

test("removes a deleted word from its collection", async () => {
  await deleteWord(database, word.id);

  expect(await listWords(database, word.collection.id)).toMatchObject([{ term: "la maleta" }]);
});

test("refuses to change a built-in word", async () => {
  const builtinWord = buildBuiltinWord();
  await seedBuiltinContent(database, [buildBuiltinCollection({ words: [builtinWord] })]);

  await expect(updateWord(database, builtinWord.id, { term: "otro" })).rejects.toMatchObject({ code: "not_found" });
  await expect(deleteWord(database, builtinWord.id)).rejects.toMatchObject({ code: "not_found" });
});
