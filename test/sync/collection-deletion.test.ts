import { range } from "es-toolkit";

import { countPendingChanges } from "@/lib/database/pending-changes";
import { recordReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { addWord } from "@/lib/words/add-words";
import { createCollection, deleteCollection } from "@/lib/words/collection-mutations";
import { updateWord } from "@/lib/words/word-mutations";
import { countOwnWords, getWord, getWords } from "@/lib/words/word-queries";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";

import { createTestAccount, createTestDevice, syncInOrder, type TestAccount, type TestDevice } from "./test-device";

let account: TestAccount;
let deviceA: TestDevice;
let deviceB: TestDevice;
let collectionId: string;
let wordIds: string[];

beforeEach(async () => {
  account = await createTestAccount();
  deviceA = await createTestDevice(account);
  deviceB = await createTestDevice(account);
  const seeds = range(20).map((index) => ({ term: `word ${index}`, state: { intervalDays: 6 } }));
  const collection = await seedCollection(deviceA.database, { title: "Travel", words: seeds });
  collectionId = collection.collectionId;
  wordIds = collection.words.map((word) => word.id);
  await syncInOrder(deviceA, deviceB);
});

afterEach(() => account.api.DELETE("/me"));

describe.each([
  ["first", () => syncInOrder(deviceA, deviceB, deviceA)],
  ["last", () => syncInOrder(deviceB, deviceA, deviceB)],
])("the deletion of a collection that syncs %s", (_, syncDevices) => {
  test("keeps the words that another device moved out, with their progress", async () => {
    const otherId = await createCollection(deviceB.database, { lang: "es", title: "Airport" });
    for (const wordId of wordIds) await updateWord(deviceB.database, wordId, { collectionId: otherId });
    await deleteCollection(deviceA.database, collectionId);

    await syncDevices();

    const expectedWords = wordIds.map((id) => ({ id, collection: { id: otherId }, state: { intervalDays: 6 } }));
    for (const { database } of [deviceA, deviceB])
      expect(await getWords(database, wordIds)).toMatchObject(expectedWords);
  });

  test("keeps only the word that another device added, in a collection with the same title", async () => {
    await deleteCollection(deviceA.database, collectionId);
    const wordId = await addWord(deviceB.database, SUBSCRIBER_SCOPE, {
      collectionId,
      term: "el té",
      translation: "tea",
    });
    await recordReview(deviceB.database, { wordId, grade: GRADES.good, mechanic: "flip" });

    await syncDevices();

    for (const { database } of [deviceA, deviceB]) {
      expect(await getWord(database, wordId)).toMatchObject({ collection: { title: "Travel" }, state: { reps: 1 } });
      expect(await countOwnWords(database)).toBe(1);
    }
  });

  test("removes the words that another device edited but left in it", async () => {
    await deleteCollection(deviceA.database, collectionId);
    for (const wordId of wordIds) await updateWord(deviceB.database, wordId, { translation: "edited" });

    await syncDevices();

    for (const { database } of [deviceA, deviceB]) expect(await countOwnWords(database)).toBe(0);
  });
});

test("a device that syncs between the requests of a deletion recovers none of its words", async () => {
  await deleteCollection(deviceA.database, collectionId);

  await deviceA.sync(async (request) => {
    if (request.method === "PUT") await deviceB.sync();
    return fetch(request);
  });
  await deviceB.sync();

  expect(await countOwnWords(deviceB.database)).toBe(0);
});

test("a collection that is deleted before its first sync leaves nothing pending", async () => {
  const draft = await seedCollection(deviceA.database, { words: [{ term: "el borrador", state: {} }] });
  await deleteCollection(deviceA.database, draft.collectionId);

  await deviceA.sync();

  expect(await deviceA.database.read(countPendingChanges)).toBe(0);
});
