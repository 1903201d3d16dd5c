import { millisecondsInDay } from "date-fns/constants";

import type { Database } from "@/lib/database/database";
import { getActivity } from "@/lib/progress/activity";
import { getWord } from "@/lib/words/word-queries";
import {
  buildBuiltinCollection,
  buildBuiltinWord,
  seedBuiltinContent,
  seedCollection,
  seedReviewState,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import type { WordAction } from "./derive-state";
import { DAILY_NEW_WORD_LIMIT, getRemainingNewWordCount } from "./new-words";
import { recordReview, recordWordAction, undoReview } from "./record-review";
import { GRADES, NEW_REVIEW_STATE } from "./schedule-review";
import { getStudyCounts, listScheduledWords } from "./study-queue";
import { suggestCallWords } from "./suggest-call-words";

let now: number;
let database: Database;
let wordId: string;

beforeEach(async () => {
  now = new Date(2026, 5, 1, 12).getTime();
  database = await createTestDatabase({ getTime: () => now });
  wordId = (await seedCollection(database, { words: [{ term: "la leche" }] })).words[0].id;
});

const recordAction = (action: WordAction) => recordWordAction(database, wordId, action);
const gradeGood = () => recordReview(database, { wordId, grade: GRADES.good, mechanic: "flip" });
const getStoredState = async () => (await getWord(database, wordId))?.state;
const getCounts = () => getStudyCounts(database, SUBSCRIBER_SCOPE);
const getRemainingCount = () => database.read((executor) => getRemainingNewWordCount(executor, now));

describe.each(["known", "pause", "resume", "reset"] as const)("the action %s", (action) => {
  test("is no review, so it starts no streak", async () => {
    await recordAction(action);

    expect((await getActivity(database)).streak.currentDays).toBe(0);
  });

  test("does not use the daily limit", async () => {
    await recordAction(action);

    expect(await getRemainingCount()).toBe(DAILY_NEW_WORD_LIMIT);
  });

  test("can be undone", async () => {
    await seedReviewState(database, wordId, { isPaused: action === "resume" });
    const previousState = await getStoredState();

    await undoReview(database, await recordAction(action));

    expect(await getStoredState()).toEqual(previousState);
  });
});

describe("a word marked as known", () => {
  test("is mastered, and due in 60 days", async () => {
    await recordAction("known");

    expect(await getStoredState()).toMatchObject({ stage: "mastered", dueAt: now + 60 * millisecondsInDay });
  });

  test("keeps a longer interval", async () => {
    await seedReviewState(database, wordId, { stage: "mastered", intervalDays: 200 });

    await recordAction("known");

    expect(await getStoredState()).toMatchObject({ intervalDays: 200 });
  });
});

describe("a paused word", () => {
  test("is not offered as a new word", async () => {
    await recordAction("pause");

    expect(await getCounts()).toMatchObject({ newCount: 0 });
  });

  test("is neither due nor scheduled for reminders and the widget", async () => {
    await seedReviewState(database, wordId);

    await recordAction("pause");

    expect(await getCounts()).toMatchObject({ dueCount: 0 });
    expect(await listScheduledWords(database, SUBSCRIBER_SCOPE, { limit: 5 })).toEqual([]);
  });

  test("is not suggested for a call of its theme", async () => {
    const builtinWord = buildBuiltinWord();
    await seedBuiltinContent(database, [buildBuiltinCollection({ words: [builtinWord] })]);

    await recordWordAction(database, builtinWord.id, "pause");

    expect(await suggestCallWords(database, SUBSCRIBER_SCOPE, "cafe")).toMatchObject([{ id: wordId }]);
  });

  test("stays paused after another device's review", async () => {
    await recordAction("pause");

    await gradeGood();

    expect(await getStoredState()).toMatchObject({ intervalDays: 1, isPaused: true });
  });

  test("is due again when it is resumed", async () => {
    await seedReviewState(database, wordId);
    await recordAction("pause");

    await recordAction("resume");

    expect(await getCounts()).toMatchObject({ dueCount: 1 });
  });
});

describe("a reset word", () => {
  test("is new again", async () => {
    await seedReviewState(database, wordId, { ease: 1.3, reps: 9, lapses: 6 });

    await recordAction("reset");

    expect(await getStoredState()).toEqual({ ...NEW_REVIEW_STATE, reps: 10 });
  });

  test("uses the daily limit when it is started again", async () => {
    await gradeGood();
    now += millisecondsInDay;
    await recordAction("reset");

    await gradeGood();

    expect(await getRemainingCount()).toBe(DAILY_NEW_WORD_LIMIT - 1);
  });
});
