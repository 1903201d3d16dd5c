import {
  buildBuiltinCollection,
  NON_SUBSCRIBER_SCOPE,
  seedBuiltinContent,
  seedCollection,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { getCollectionTitle } from "./collection";
import { setEnrollment } from "./collection-mutations";
import { getFreeCollection, listCollections } from "./collection-queries";

const cafe = buildBuiltinCollection({ titles: { en: "Café", es: "Cafetería" } });
const airport = buildBuiltinCollection({ titles: { en: "Airport", es: "Aeropuerto" } });

test("lists the target language's own collections by title, then built-in ones in content order", async () => {
  const database = await createTestDatabase();
  await seedBuiltinContent(database, [cafe, airport, buildBuiltinCollection({ lang: "en" })]);
  for (const title of ["Verbs", "food"]) await seedCollection(database, { title, words: [] });

  const collections = await listCollections(database, SUBSCRIBER_SCOPE);

  expect(collections.map((collection) => getCollectionTitle(collection, "es"))).toEqual([
    "food",
    "Verbs",
    "Cafetería",
    "Aeropuerto",
  ]);
});

test("counts all, due and mastered words", async () => {
  const database = await createTestDatabase({ getTime: () => 1000 });
  await seedCollection(database, {
    words: [
      { term: "new" },
      { term: "due", state: { dueAt: 1000 } },
      { term: "mastered", state: { stage: "mastered", dueAt: 1001 } },
    ],
  });

  expect(await listCollections(database, SUBSCRIBER_SCOPE)).toMatchObject([
    { wordCount: 3, dueCount: 1, masteredPercent: 33 },
  ]);
});

test("locks no collection before a non-subscriber picks one", async () => {
  const database = await createTestDatabase();
  await seedBuiltinContent(database, [cafe, airport]);

  expect(await listCollections(database, NON_SUBSCRIBER_SCOPE)).toMatchObject([
    { isLocked: false },
    { isLocked: false },
  ]);
});

test("locks every built-in collection except the free one", async () => {
  const database = await createTestDatabase();
  await seedBuiltinContent(database, [cafe, airport]);
  await seedCollection(database, { words: [] });

  const collections = await listCollections(database, {
    ...SUBSCRIBER_SCOPE,
    limits: { freeCollectionId: airport.id, ownWordCount: 3 },
  });

  expect(collections.filter((collection) => collection.isLocked)).toMatchObject([{ id: cafe.id }]);
});

describe("after expiry, the free collection", () => {
  const buildScope = (freeCollectionId: string) => ({
    ...SUBSCRIBER_SCOPE,
    limits: { freeCollectionId, ownWordCount: 3 },
  });

  test("is an enrolled one rather than a dropped one", async () => {
    const database = await createTestDatabase();
    await seedBuiltinContent(database, [cafe, airport]);
    await setEnrollment(database, SUBSCRIBER_SCOPE, cafe.id, false);
    await setEnrollment(database, SUBSCRIBER_SCOPE, airport.id, true);

    expect(await getFreeCollection(database, buildScope(cafe.id))).toMatchObject({ id: airport.id });
  });

  test("is in the target language if an enrolled one is", async () => {
    const database = await createTestDatabase();
    const englishCafe = buildBuiltinCollection({ lang: "en" });
    await seedBuiltinContent(database, [englishCafe, airport]);
    for (const { id } of [englishCafe, airport]) await setEnrollment(database, SUBSCRIBER_SCOPE, id, true);

    expect(await getFreeCollection(database, buildScope(englishCafe.id))).toMatchObject({ id: airport.id });
  });
});
