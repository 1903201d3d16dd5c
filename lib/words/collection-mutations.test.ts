import { ZodError } from "zod";

import type { Database } from "@/lib/database/database";
import {
  buildBuiltinCollection,
  buildBuiltinWord,
  NON_SUBSCRIBER_SCOPE,
  seedBuiltinContent,
  seedCollection,
  seedReviewState,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { createCollection, deleteCollection, renameCollection, setEnrollment } from "./collection-mutations";
import { getCollection } from "./collection-queries";
import { countOwnWords } from "./word-queries";

const milk = buildBuiltinWord();
const cafe = buildBuiltinCollection({ words: [milk] });
const airport = buildBuiltinCollection({ theme: "airport" });

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await seedBuiltinContent(database, [cafe, airport]);
});

test.each([" ", "a".repeat(51)])("refuses the title %j", async (title) => {
  await expect(createCollection(database, { lang: "es", title })).rejects.toBeInstanceOf(ZodError);
});

test("renames a collection and keeps its words", async () => {
  const { collectionId } = await seedCollection(database, { words: [{ term: "el vuelo" }] });

  await renameCollection(database, collectionId, " Trips ");

  expect(await getCollection(database, SUBSCRIBER_SCOPE, collectionId)).toMatchObject({ title: "Trips", wordCount: 1 });
});

test("deletes a collection with its words", async () => {
  const { collectionId } = await seedCollection(database, { words: [{ term: "el vuelo", state: {} }] });

  await deleteCollection(database, collectionId);

  expect(await getCollection(database, SUBSCRIBER_SCOPE, collectionId)).toBeNull();
  expect(await countOwnWords(database)).toBe(0);
});

test("refuses to change a built-in collection", async () => {
  await expect(renameCollection(database, cafe.id, "Mine")).rejects.toMatchObject({ code: "not_found" });
  await expect(deleteCollection(database, cafe.id)).rejects.toMatchObject({ code: "not_found" });
});

test("keeps the progress of a dropped collection, whose words are no longer due", async () => {
  await setEnrollment(database, SUBSCRIBER_SCOPE, cafe.id, true);
  await seedReviewState(database, milk.id, { stage: "mastered" });

  await setEnrollment(database, SUBSCRIBER_SCOPE, cafe.id, false);

  expect(await getCollection(database, SUBSCRIBER_SCOPE, cafe.id)).toMatchObject({
    isEnrolled: false,
    dueCount: 0,
    masteredPercent: 100,
  });
});

test("refuses a non-subscriber's second collection, even after the first was dropped", async () => {
  await setEnrollment(database, NON_SUBSCRIBER_SCOPE, cafe.id, true);
  await setEnrollment(database, NON_SUBSCRIBER_SCOPE, cafe.id, false);

  await expect(setEnrollment(database, NON_SUBSCRIBER_SCOPE, airport.id, true)).rejects.toMatchObject({
    code: "subscription_required",
  });
});
