import type { Database } from "@/lib/database/database";
import { recordReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { createCollection, deleteCollection } from "@/lib/words/collection-mutations";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { getLastPlayedCollection, setLastPlayedCollection } from "./last-played";

let database: Database;
let openedCollectionId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  const { words } = await seedCollection(database, { title: "Reviewed", words: [{ term: "el té" }] });
  await recordReview(database, { wordId: words[0].id, grade: GRADES.good, mechanic: "flip" });
  openedCollectionId = await createCollection(database, { lang: "es", title: "Opened" });
  await setLastPlayedCollection(database, openedCollectionId);
});

test("prefers the collection that this device opened", async () => {
  expect(await getLastPlayedCollection(database, SUBSCRIBER_SCOPE)).toMatchObject({ title: "Opened" });
});

test("falls back to the latest review after the opened collection is deleted", async () => {
  await deleteCollection(database, openedCollectionId);

  expect(await getLastPlayedCollection(database, SUBSCRIBER_SCOPE)).toMatchObject({ title: "Reviewed" });
});

test("returns no collection of the other language", async () => {
  expect(await getLastPlayedCollection(database, { ...SUBSCRIBER_SCOPE, targetLang: "en" })).toBeNull();
});
