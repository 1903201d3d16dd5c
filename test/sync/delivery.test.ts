import { millisecondsInDay } from "date-fns/constants";
import { once, range } from "es-toolkit";

import { getBody } from "@/lib/api/api-client";
import { getCall } from "@/lib/call-history/call-history";
import { countPendingChanges } from "@/lib/database/pending-changes";
import { getActivity } from "@/lib/progress/activity";
import { recordReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { buildStudyQueue, getStudyCounts } from "@/lib/review/study-queue";
import { getInitialSyncState } from "@/lib/sync/initial-sync";
import { findRejection } from "@/lib/sync/rejections";
import { syncDatabase } from "@/lib/sync/sync-database";
import { setEnrollment } from "@/lib/words/collection-mutations";
import { listCollections } from "@/lib/words/collection-queries";
import { countOwnWords, findWordsByTerms, getWord } from "@/lib/words/word-queries";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";

import {
  createTestAccount,
  createTestDevice,
  readSnapshot,
  setSubscriptionStatus,
  syncInOrder,
  type TestAccount,
  type TestDevice,
} from "./test-device";

let account: TestAccount;
let deviceA: TestDevice;
let deviceB: TestDevice;

beforeEach(async () => {
  account = await createTestAccount();
  deviceA = await createTestDevice(account);
  deviceB = await createTestDevice(account);
});

afterEach(() => account.api.DELETE("/me"));

const gradeGood = ({ database }: TestDevice, wordId: string) =>
  recordReview(database, { wordId, grade: GRADES.good, mechanic: "flip" });

const importWords = ({ database }: TestDevice, wordCount: number) =>
  seedCollection(database, { source: "import", words: range(wordCount).map((index) => ({ term: `word ${index}` })) });

async function addTestWord({ database }: TestDevice): Promise<string> {
  return (await seedCollection(database, { words: [{ term: "el vuelo" }] })).words[0].id;
}

test("a reinstall gets the same words, schedule and streak", async () => {
  let dayOffset = 0;
  const oldDevice = await createTestDevice(account, () => Date.now() + dayOffset * millisecondsInDay);
  await oldDevice.sync();
  const builtinCollections = await listCollections(oldDevice.database, SUBSCRIBER_SCOPE);
  for (const { id } of builtinCollections.slice(0, 2))
    await setEnrollment(oldDevice.database, SUBSCRIBER_SCOPE, id, true);
  await importWords(oldDevice, 5);
  for (dayOffset of [-2, -1, 0]) {
    for (const word of await buildStudyQueue(oldDevice.database, SUBSCRIBER_SCOPE)) await gradeGood(oldDevice, word.id);
  }

  await syncInOrder(oldDevice, deviceA);

  expect(await readSnapshot(deviceA)).toEqual(await readSnapshot(oldDevice));
  expect((await getActivity(deviceA.database)).streak.currentDays).toBe(3);
});

test("an interrupted sync never shows a reviewed word as new", async () => {
  await gradeGood(deviceA, await addTestWord(deviceA));
  await deviceA.sync();
  const dropReviewRequests = (request: Request) =>
    request.url.endsWith("/reviews/sync") ? Promise.reject(new TypeError("connection lost")) : fetch(request);

  await expect(deviceB.sync(dropReviewRequests)).rejects.toThrow();

  expect(await buildStudyQueue(deviceB.database, SUBSCRIBER_SCOPE)).toEqual([]);
});

describe("a reinstall that has not pulled its history", () => {
  let dueWordId: string;

  beforeEach(async () => {
    let daysAgo = 0;
    const oldDevice = await createTestDevice(account, () => Date.now() - daysAgo * millisecondsInDay);
    dueWordId = await addTestWord(oldDevice);
    const { words } = await importWords(oldDevice, 30);
    for (daysAgo of [5, 4]) await gradeGood(oldDevice, dueWordId);
    daysAgo = 0;
    for (const word of words.slice(0, 5)) await gradeGood(oldDevice, word.id);
    await oldDevice.sync();

    const dropHistoryRequest = (request: Request) =>
      request.url.endsWith("/reviews/logs") ? Promise.reject(new TypeError("connection lost")) : fetch(request);
    await expect(deviceA.sync(dropHistoryRequest)).rejects.toThrow();
  });

  test("counts only the words that were started today toward the limit of new words", async () => {
    await gradeGood(deviceA, dueWordId);

    expect(await getStudyCounts(deviceA.database, SUBSCRIBER_SCOPE)).toEqual({ dueCount: 0, newCount: 15 });
  });

  test("keeps a review that it records meanwhile", async () => {
    const { state } = await gradeGood(deviceA, dueWordId);

    await deviceA.sync();

    expect(await getInitialSyncState(deviceA.database)).toBe("complete");
    expect(await getWord(deviceA.database, dueWordId)).toMatchObject({ state: { ...state, intervalDays: 6.25 } });
  });
});

test("another account receives none of the first account's words", async () => {
  const otherAccount = await createTestAccount();
  const otherDevice = await createTestDevice(otherAccount);
  await addTestWord(deviceA);

  await syncInOrder(deviceA, otherDevice);
  await otherAccount.api.DELETE("/me");

  expect(await countOwnWords(otherDevice.database)).toBe(0);
});

test("a review that is recorded while its previous version uploads also syncs", async () => {
  const wordId = await addTestWord(deviceA);
  await gradeGood(deviceA, wordId);
  const gradeOnce = once(() => gradeGood(deviceA, wordId));

  await deviceA.sync(async (request) => {
    if (request.url.endsWith("/reviews/sync")) await gradeOnce();
    return fetch(request);
  });
  await syncInOrder(deviceA, deviceB);

  expect(await getWord(deviceB.database, wordId)).toMatchObject({ state: { reps: 2 } });
});

test("a review that is recorded during a 2,000-word import syncs with all of the words", async () => {
  const wordId = await addTestWord(deviceA);

  await Promise.all([importWords(deviceA, 2000), gradeGood(deviceA, wordId), deviceA.sync()]);
  await syncInOrder(deviceA, deviceB);

  expect(await countOwnWords(deviceB.database)).toBe(2001);
  expect(await getWord(deviceB.database, wordId)).toMatchObject({ state: { reps: 1 } });
});

describe("a word over the free limit", () => {
  let wordId: string;

  beforeEach(async () => {
    await importWords(deviceA, 3);
    wordId = await addTestWord(deviceA);
    await gradeGood(deviceA, wordId);
    await setSubscriptionStatus(account, "expired");
    await syncInOrder(deviceA, deviceB);
  });

  test("is the only rejected row", async () => {
    expect(await countOwnWords(deviceB.database)).toBe(3);
    expect(await findRejection(deviceA.database)).toEqual({ cause: "wordLimit", count: 1 });
  });

  test("syncs with its review after renewal", async () => {
    await setSubscriptionStatus(account, "active");

    await syncInOrder(deviceA, deviceB);

    expect(await getWord(deviceB.database, wordId)).toMatchObject({ state: { reps: 1 } });
    expect(await deviceA.database.read(countPendingChanges)).toBe(0);
  });
});

test("a finished call reaches every device", async () => {
  const callRequest = { scenario: "cafe", lengthMinutes: 5, inputMode: "text" } as const;
  const { id } = await getBody(account.api.POST("/calls", { body: { ...callRequest, suggestedWordIds: [] } }));
  const finishedCall = await getBody(account.api.POST("/calls/{id}/end", { params: { path: { id } } }));

  await deviceA.sync();

  expect(await getCall(deviceA.database, id)).toEqual(finishedCall);
});

test("another native language replaces the built-in translations", async () => {
  await deviceA.sync();

  await syncDatabase({ database: deviceA.database, api: account.api, nativeLang: "fr" });

  expect(await findWordsByTerms(deviceA.database, "es", ["la leche"])).toMatchObject([{ translationLang: "fr" }]);
});

test("a sync with no changes writes nothing", async () => {
  await gradeGood(deviceA, await addTestWord(deviceA));
  await deviceA.sync();
  const listener = jest.fn();
  deviceA.database.subscribe(listener);

  await deviceA.sync();

  expect(listener).not.toHaveBeenCalled();
});
