import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import type { Database } from "@/lib/database/database";
import { reviewLogs } from "@/lib/database/schema";
import { getWord } from "@/lib/words/word-queries";
import { buildUsedWord } from "@/test/builders/history";
import { seedCollection, seedReviewState } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { recordCallReview, recordReview, undoReview } from "./record-review";
import { getProgressPercent, GRADES, NEW_REVIEW_STATE, type Grade } from "./schedule-review";

const NOW = new Date(2026, 5, 1, 12).getTime();

let database: Database;
let wordId: string;

beforeEach(async () => {
  database = await createTestDatabase({ getTime: () => NOW });
  wordId = (await seedCollection(database, { words: [{ term: "la leche" }] })).words[0].id;
});

const gradeWord = (grade: Grade) => recordReview(database, { wordId, grade, mechanic: "flip" });
const getStoredState = async () => (await getWord(database, wordId))?.state;
const listLogs = () => database.read((executor) => executor.select().from(reviewLogs));

describe("a study review", () => {
  test("acceptance check 3: Good makes a new word learning and due in one day", async () => {
    await gradeWord(GRADES.good);

    expect(await getStoredState()).toMatchObject({ stage: "learning", dueAt: NOW + millisecondsInDay });
  });

  test("acceptance check 4: Good masters a word with an interval of 20 days", async () => {
    await seedReviewState(database, wordId, { intervalDays: 20, ease: 2.5 });

    const { state } = await gradeWord(GRADES.good);

    expect(await getStoredState()).toEqual({ ...state, stage: "mastered" });
    expect(getProgressPercent(state)).toBe(100);
  });

  test("follows the word's latest log, even if that is dated in the future", async () => {
    await recordCallReview(database, buildUsedWord(wordId, NOW + millisecondsInHour));

    await gradeWord(GRADES.again);

    expect((await listLogs()).map((log) => log.at - NOW)).toEqual([millisecondsInHour, millisecondsInHour + 1]);
  });

  test("is logged with its local date", async () => {
    await gradeWord(GRADES.hard);

    expect(await listLogs()).toMatchObject([{ wordId, grade: 1, mechanic: "flip", at: NOW, localDate: "2026-06-01" }]);
  });
});

describe("undo", () => {
  test("restores the previous state and deletes the log", async () => {
    await undoReview(database, await gradeWord(GRADES.again));

    expect(await getStoredState()).toEqual(NEW_REVIEW_STATE);
    expect(await listLogs()).toMatchObject([{ deletedAt: expect.any(Number) }]);
  });

  test("does not affect a later review when repeated", async () => {
    const firstReview = await gradeWord(GRADES.again);
    await undoReview(database, firstReview);
    const { state } = await gradeWord(GRADES.easy);

    await undoReview(database, firstReview);

    expect(await getStoredState()).toEqual(state);
  });
});

describe("a call review", () => {
  const usedAt = NOW - millisecondsInHour;

  test("is one Good review dated usedAt, however often it is recorded", async () => {
    const usedWord = buildUsedWord(wordId, usedAt);

    await recordCallReview(database, usedWord);
    await recordCallReview(database, usedWord);

    expect(await getStoredState()).toMatchObject({ reps: 1, dueAt: usedAt + millisecondsInDay });
    expect(await listLogs()).toMatchObject([{ id: usedWord.reviewLogId, grade: 2, mechanic: "call", at: usedAt }]);
  });

  test("keeps the interval of a word that is not due", async () => {
    await seedReviewState(database, wordId, { intervalDays: 6, dueAt: NOW + millisecondsInDay });

    await recordCallReview(database, buildUsedWord(wordId, usedAt));

    expect(await getStoredState()).toMatchObject({ intervalDays: 6, dueAt: NOW + millisecondsInDay });
    expect(await listLogs()).toHaveLength(1);
  });

  test("never overrides a later review", async () => {
    const { state } = await gradeWord(GRADES.again);

    await recordCallReview(database, buildUsedWord(wordId, usedAt));

    expect(await getStoredState()).toEqual(state);
  });
});
