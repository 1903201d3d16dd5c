import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { isNull } from "drizzle-orm";

import { loadProfile } from "@/lib/account/profile";
import { getBody } from "@/lib/api/api-client";
import { reviewLogs } from "@/lib/database/schema";
import { recordCallReview, recordReview, undoReview } from "@/lib/review/record-review";
import { GRADES, type Grade } from "@/lib/review/schedule-review";
import { buildStudyQueue } from "@/lib/review/study-queue";
import { serializeState } from "@/lib/sync/row-mappers";
import { addWord } from "@/lib/words/add-words";
import type { Word } from "@/lib/words/word";
import { deleteWord, updateWord } from "@/lib/words/word-mutations";
import { countOwnWords, getWord } from "@/lib/words/word-queries";
import { buildUsedWord } from "@/test/builders/history";
import { buildDueState, seedCollection, seedReviewState, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createMemoryStorage } from "@/test/fakes/memory-storage";

import { createTestAccount, createTestDevice, syncInOrder, type TestAccount, type TestDevice } from "./test-device";

let account: TestAccount;
let deviceA: TestDevice;
let deviceB: TestDevice;
let daysAgoOnB: number;
let word: Word;

beforeEach(async () => {
  account = await createTestAccount();
  deviceA = await createTestDevice(account);
  daysAgoOnB = 0;
  deviceB = await createTestDevice(account, () => Date.now() - daysAgoOnB * millisecondsInDay);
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

describe("reviews of one word on two devices", () => {
  /** Reviews the word on B whenever it is due, for an interval of 39 days that has 29 left. */
  async function masterWordOnB() {
    for (daysAgoOnB of [37, 36, 33, 26, 10]) await gradeWord(deviceB, GRADES.good);
    daysAgoOnB = 0;
    await deviceB.sync();
  }

  test("both count, in the order in which they were made", async () => {
    daysAgoOnB = 1;
    await gradeWord(deviceB, GRADES.again);
    daysAgoOnB = 0;
    await gradeWord(deviceA, GRADES.good);

    await syncInOrder(deviceA, deviceB, deviceA);

    await expectOnDevices([deviceA, deviceB], { state: { intervalDays: 1, ease: 2.3, reps: 2, lapses: 1 } });
  });

  test("leave one standing when the other is undone", async () => {
    const { state } = await gradeWord(deviceA, GRADES.good);
    await undoReview(deviceB.database, await gradeWord(deviceB, GRADES.again));

    await syncInOrder(deviceA, deviceB, deviceA);

    await expectOnDevices([deviceA, deviceB], { state, logCount: 1 });
  });

  test("leave one standing when the other is undone after both have synced", async () => {
    const review = await gradeWord(deviceB, GRADES.again);
    const { state } = await gradeWord(deviceA, GRADES.good);
    await syncInOrder(deviceA, deviceB);

    await undoReview(deviceB.database, review);
    await deviceB.sync();

    await expectOnDevices([deviceB], { state, logCount: 1 });
  });

  test("keep a mastered word mastered when a device that had it as new passes it", async () => {
    await masterWordOnB();
    await gradeWord(deviceA, GRADES.good);

    await syncInOrder(deviceA, deviceB);

    await expectOnDevices([deviceA, deviceB], { state: { stage: "mastered", intervalDays: 39.0625 } });
  });

  test("make a mastered word lapse when a device that had it as new fails it", async () => {
    await masterWordOnB();
    await gradeWord(deviceA, GRADES.again);

    await syncInOrder(deviceA, deviceB);

    await expectOnDevices([deviceA, deviceB], { state: { stage: "learning", reps: 6, lapses: 1 } });
  });

  test("do not compound when both pass the same due card", async () => {
    await seedReviewState(deviceA.database, word.id, { intervalDays: 4 });
    await syncInOrder(deviceA, deviceB);
    await gradeWord(deviceB, GRADES.good);
    await syncInOrder(deviceB, deviceA);

    await gradeWord(deviceA, GRADES.good);
    await syncInOrder(deviceA, deviceB);

    await expectOnDevices([deviceA, deviceB], { state: { intervalDays: 10 }, logCount: 2 });
  });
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

test("the deletion of a word wins over a later edit", async () => {
  await deleteWord(deviceA.database, word.id);
  await deviceA.sync();
  await updateWord(deviceB.database, word.id, { translation: "flight" });

  await syncInOrder(deviceB, deviceA);

  expect(await getWord(deviceA.database, word.id)).toBeNull();
  expect(await getWord(deviceB.database, word.id)).toBeNull();
});

test("the later change of a setting wins over one that arrives after it", async () => {
  const user = await getBody(account.api.GET("/me"));
  const profileA = await loadProfile(account.api, createMemoryStorage(), user, () => Date.now() - millisecondsInMinute);
  const profileB = await loadProfile(account.api, createMemoryStorage(), user);
  profileA.update({ level: "A2", appearance: "dark" });
  profileB.update({ level: "C1" });

  for (const profile of [profileB, profileA, profileB]) await profile.sync();

  for (const { state } of [profileA, profileB])
    expect(state.getState().user).toMatchObject({ level: "C1", appearance: "dark" });
});

describe("with a wrong clock", () => {
  test("a device that is a year ahead schedules and studies by the server's time", async () => {
    const fastDevice = await createTestDevice(account, () => Date.now() + 365 * millisecondsInDay);
    await fastDevice.sync();

    const { state } = await gradeWord(fastDevice, GRADES.good);

    expect((state.dueAt - Date.now()) / millisecondsInDay).toBeCloseTo(1);
    expect(await buildStudyQueue(fastDevice.database, SUBSCRIBER_SCOPE)).toEqual([]);
  });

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
