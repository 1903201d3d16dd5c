import { range } from "es-toolkit";

import {
  buildBuiltinCollection,
  buildBuiltinWord,
  seedBuiltinContent,
  seedCollection,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { listOptionCandidates } from "./study-queries";

test("a short queue takes more option candidates from its collection, then from its language", async () => {
  const database = await createTestDatabase();
  await seedCollection(database, { title: "Café", words: [{ term: "la cuenta" }] });
  await seedCollection(database, { lang: "en", words: [{ term: "taxi" }] });
  const { words } = await seedCollection(database, { words: [{ term: "el taxi" }, { term: "el vuelo" }] });

  const candidates = await listOptionCandidates(database, SUBSCRIBER_SCOPE, [words[0]]);

  expect(candidates.map((word) => word.term)).toEqual(["el taxi", "el vuelo", "la cuenta"]);
});

test("a long queue takes only its homonyms as more option candidates", async () => {
  const database = await createTestDatabase();
  await seedCollection(database, { title: "Park", words: [{ term: "el banco" }, { term: "el árbol" }] });
  const seeds = [{ term: "Banco" }, ...range(60).map((index) => ({ term: `palabra ${index}` }))];
  const { words } = await seedCollection(database, { words: seeds });

  const candidates = await listOptionCandidates(database, SUBSCRIBER_SCOPE, words);

  expect(candidates.slice(words.length)).toMatchObject([{ term: "el banco" }]);
});

test("a theme above the learner's level gives no option candidates", async () => {
  const database = await createTestDatabase();
  await seedBuiltinContent(database, [
    buildBuiltinCollection({ level: "A2", words: [buildBuiltinWord({ term: "de nada" })] }),
    buildBuiltinCollection({ level: "B1", words: [buildBuiltinWord({ term: "a instancias de" })] }),
  ]);
  const { words } = await seedCollection(database, { words: [{ term: "por favor" }] });

  const candidates = await listOptionCandidates(database, { ...SUBSCRIBER_SCOPE, level: "A2" }, words);

  expect(candidates.map((word) => word.term)).toEqual(["por favor", "de nada"]);
});
