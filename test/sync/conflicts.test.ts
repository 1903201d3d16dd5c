import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { isNull } from "drizzle-orm";

import { countPendingChanges } from "@/lib/database/pending-changes";
import { reviewLogs } from "@/lib/database/schema";
import { recordCallReview, recordReview, undoReview } from "@/lib/review/record-review";
import { GRADES, type Grade } from "@/lib/review/schedule-review";
import { serializeState } from "@/lib/sync/row-mappers";
import { addWord } from "@/lib/words/add-words";
import { deleteCollection } from "@/lib/words/collection-mutations";
import type { Word } from "@/lib/words/word";
import { deleteWord, updateWord } from "@/lib/words/word-mutations";
import { countOwnWords, getWord } from "@/lib/words/word-queries";
import { buildUsedWord } from "@/test/builders/history";
import { buildDueState, seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";

import { createTestAccount, createTestDevice, syncInOrder, type TestAccount, type TestDevice } from "./test-device";

let account: TestAccount;
let deviceA: TestDevice;
let deviceB: TestDevice;
let word: Word;

beforeEach(async () => {
  account = await createTestAccount();
  deviceA = await createTestDevice(account);
  deviceB = await createTestDevice(account);
  [word] = (await seedCollection(deviceA.database, { words: [{ term: "el vuelo" }] })).words;
  await syncInOrder(deviceA, deviceB);
});

afterEach(() => account.api.DELETE("/me"));

const gradeWord = ({ database }: TestDevice, grade: Grade) =>
  recordReview(database, { wordId: word.id, grade, mechanic: "flip" });

const addSecondWord = ({ database }: TestDevice) =>
  addWord(database, SUBSCRIBER_SCOPE, { collectionId: word.collection.id, term: "la maleta", translation: "suitcase" });

async function readWordSummary({ database }: TestDevice) {
  const logCount = await database.read((executor) => executor.$count(reviewLogs, isNull(reviewLogs.deletedAt)));
  return { ...(await getWord(database, word.id)), logCount };
}

async function expectOnDevices(devices: TestDevice[], expectedSummary: object) {
  for (const device of devices) expect(await readWordSummary(device)).toMatchObject(expectedSummary);
}

test("keeps both an offline review and another device's edit of the word", async () => {
  await gradeWord(deviceA, GRADES.good);
  await updateWord(deviceB.database, word.id, { translation: "flight" });

  await syncInOrder(deviceB, deviceA, deviceB);

  await expectOnDevices([deviceA, deviceB], { translation: "flight", state: { intervalDays: 1 }, logCount: 1 });
});

test("gives the winning state to a device whose older review arrives last", async () => {
  await gradeWord(deviceA, GRADES.easy);
  await deviceB.sync();
  const { state } = await gradeWord(deviceB, GRADES.good);

  await syncInOrder(deviceB, deviceA, deviceB);

  await expectOnDevices([deviceA, deviceB], { state, logCount: 2 });
});

test("syncs the undo of a synced review", async () => {
  const review = await gradeWord(deviceA, GRADES.good);
  await syncInOrder(deviceA, deviceB);

  await undoReview(deviceA.database, review);
  await syncInOrder(deviceA, deviceB);

  await expectOnDevices([deviceA, deviceB], { state: { stage: "new" }, logCount: 0 });
});

test("keeps a later review when another device applies the same call afterwards", async () => {
  const usedWord = buildUsedWord(word.id, Date.now() - millisecondsInMinute);
  await recordCallReview(deviceA.database, usedWord);
  await gradeWord(deviceA, GRADES.again);
  await recordCallReview(deviceB.database, usedWord);

  await syncInOrder(deviceA, deviceB, deviceA);

  await expectOnDevices([deviceA, deviceB], { state: { reps: 2, lapses: 1 }, logCount: 2 });
});

test("keeps a term that two offline devices both added", async () => {
  await addSecondWord(deviceA);
  await addSecondWord(deviceB);

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await countOwnWords(deviceA.database)).toBe(3);
});

describe("a deletion", () => {
  test("of a word wins over a later edit", async () => {
    await deleteWord(deviceA.database, word.id);
    await deviceA.sync();
    await updateWord(deviceB.database, word.id, { translation: "flight" });

    await syncInOrder(deviceB, deviceA);

    expect(await getWord(deviceA.database, word.id)).toBeNull();
    expect(await getWord(deviceB.database, word.id)).toBeNull();
  });

  test("of a collection leaves nothing pending on a device that was still using it", async () => {
    await deleteCollection(deviceA.database, word.collection.id);
    await addSecondWord(deviceB);
    await gradeWord(deviceB, GRADES.good);

    await syncInOrder(deviceA, deviceB);

    expect(await countOwnWords(deviceB.database)).toBe(0);
    expect(await deviceB.database.read(countPendingChanges)).toBe(0);
  });
});

describe("with a wrong clock", () => {
  test("a slow device's later review wins", async () => {
    const slowDevice = await createTestDevice(account, () => Date.now() - 5 * millisecondsInMinute);
    await gradeWord(deviceA, GRADES.good);
    await syncInOrder(deviceA, slowDevice);

    await gradeWord(slowDevice, GRADES.again);
    await syncInOrder(slowDevice, deviceA);

    await expectOnDevices([deviceA, slowDevice], { state: { lapses: 1 }, logCount: 2 });
  });

  test("a slow device's later review wins over one that it has not pulled", async () => {
    const slowDevice = await createTestDevice(account, () => Date.now() - 5 * millisecondsInMinute);
    await slowDevice.sync();
    await recordCallReview(deviceA.database, buildUsedWord(word.id, Date.now() - millisecondsInMinute));

    await gradeWord(slowDevice, GRADES.again);
    await syncInOrder(deviceA, slowDevice, deviceA);

    await expectOnDevices([deviceA, slowDevice], { state: { lapses: 1 }, logCount: 2 });
  });

  test("a state dated 2099 loses to a later real review", async () => {
    const futureState = serializeState({ ...buildDueState(), wordId: word.id, updatedAt: Date.UTC(2099, 0) });
    await account.api.POST("/reviews/sync", { body: { states: [futureState], logs: [] } });
    await deviceB.sync();

    await gradeWord(deviceA, GRADES.again);
    await syncInOrder(deviceA, deviceB);

    await expectOnDevices([deviceA, deviceB], { state: { lapses: 1 } });
  });

  test("a fast device pulls a word that was added after its last pull", async () => {
    const fastDevice = await createTestDevice(account, () => Date.now() + millisecondsInHour);
    await fastDevice.sync();

    const wordId = await addSecondWord(deviceB);
    await syncInOrder(deviceB, fastDevice);

    expect(await getWord(fastDevice.database, wordId)).toMatchObject({ term: "la maleta" });
  });
});
