import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { range } from "es-toolkit";

import { saveCall } from "@/lib/call-history/call-history";
import type { Database } from "@/lib/database/database";
import { setEnrollment } from "@/lib/words/collection-mutations";
import { buildCall, buildUsedWord } from "@/test/builders/history";
import {
  AGAIN_STATE,
  buildBuiltinCollection,
  buildBuiltinWord,
  NON_SUBSCRIBER_SCOPE,
  seedBuiltinContent,
  seedCollection,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { DAILY_NEW_WORD_LIMIT } from "./new-words";
import { recordCallReview, recordReview, undoReview } from "./record-review";
import { GRADES } from "./schedule-review";
import { buildStudyQueue, getNextDueState, getStudyCounts, MAX_SESSION_WORD_COUNT } from "./study-queue";

let now: number;
let database: Database;

beforeEach(async () => {
  now = new Date(2026, 5, 1, 12).getTime();
  database = await createTestDatabase({ getTime: () => now });
});

async function listQueuedTerms(scope = SUBSCRIBER_SCOPE, collectionId?: string) {
  return (await buildStudyQueue(database, scope, { collectionId })).map((word) => word.term);
}

const buildSeeds = (count: number) => range(count).map((index) => ({ term: `word ${index}` }));
const gradeGood = (wordId: string) => recordReview(database, { wordId, grade: GRADES.good, mechanic: "flip" });

describe("order", () => {
  test("puts due words first, oldest first, and leaves out words that are not due", async () => {
    await seedCollection(database, {
      words: [
        { term: "new" },
        { term: "due", state: { dueAt: now } },
        { term: "overdue", state: { dueAt: now - millisecondsInDay } },
        { term: "not due", state: { ...AGAIN_STATE, dueAt: now + 1 } },
      ],
    });

    expect(await listQueuedTerms()).toEqual(["overdue", "due", "new"]);
  });

  test("orders new words by source, and built-in ones by distance from the learner's level", async () => {
    const collection = buildBuiltinCollection({
      words: (["C1", "B1", "A2", "A1"] as const).map((level) => buildBuiltinWord({ level, term: level })),
    });
    await seedBuiltinContent(database, [collection]);
    await setEnrollment(database, SUBSCRIBER_SCOPE, collection.id, true);
    for (const source of ["import", "call", "manual"] as const) {
      await seedCollection(database, { source, words: [{ term: source }] });
    }

    expect(await listQueuedTerms()).toEqual(["call", "manual", "import", "A2", "A1", "B1", "C1"]);
  });

  test("splits a long backlog into sessions", async () => {
    const dueSeeds = buildSeeds(MAX_SESSION_WORD_COUNT + 1).map((seed) => ({ ...seed, state: {} }));
    await seedCollection(database, { words: [...dueSeeds, { term: "new" }] });

    expect(await listQueuedTerms()).toHaveLength(MAX_SESSION_WORD_COUNT);
  });
});

describe("scope", () => {
  test("takes only words of the target language", async () => {
    await seedCollection(database, { lang: "es", words: [{ term: "el vuelo" }] });
    await seedCollection(database, { lang: "en", words: [{ term: "flight", state: {} }] });

    expect(await listQueuedTerms()).toEqual(["el vuelo"]);
  });

  test("takes only words of the given collection", async () => {
    const { collectionId } = await seedCollection(database, { words: [{ term: "el vuelo" }] });
    await seedCollection(database, { words: [{ term: "la cuenta", state: {} }] });

    expect(await listQueuedTerms(SUBSCRIBER_SCOPE, collectionId)).toEqual(["el vuelo"]);
  });

  test("takes a built-in word without enrollment only after it was used in a call", async () => {
    const usedWord = buildBuiltinWord({ term: "la leche" });
    await seedBuiltinContent(database, [
      buildBuiltinCollection({ words: [usedWord, buildBuiltinWord({ term: "el té" })] }),
    ]);

    await recordCallReview(database, buildUsedWord(usedWord.id, now));
    now += millisecondsInDay;

    expect(await listQueuedTerms()).toEqual(["la leche"]);
  });

  test.each([
    { useTime: "before", offsetMs: -millisecondsInHour, expectedTerms: [] },
    { useTime: "after", offsetMs: millisecondsInHour, expectedTerms: ["la leche"] },
  ])("takes $expectedTerms from a call $useTime its collection was dropped", async ({ offsetMs, expectedTerms }) => {
    const word = buildBuiltinWord({ term: "la leche" });
    const collection = buildBuiltinCollection({ words: [word] });
    await seedBuiltinContent(database, [collection]);
    await setEnrollment(database, SUBSCRIBER_SCOPE, collection.id, true);
    await recordCallReview(database, buildUsedWord(word.id, now + offsetMs));

    await setEnrollment(database, SUBSCRIBER_SCOPE, collection.id, false);
    now += millisecondsInDay;

    expect(await listQueuedTerms()).toEqual(expectedTerms);
  });

  test("limits a non-subscriber to the three oldest own words and the first picked collection", async () => {
    const builtinCollections = ["first", "second"].map((term) =>
      buildBuiltinCollection({ words: [buildBuiltinWord({ term })] }),
    );
    await seedBuiltinContent(database, builtinCollections);
    for (const { id } of builtinCollections) await setEnrollment(database, SUBSCRIBER_SCOPE, id, true);
    await seedCollection(database, { words: buildSeeds(4) });

    expect(await listQueuedTerms(NON_SUBSCRIBER_SCOPE)).toEqual(["word 0", "word 1", "word 2", "first"]);
  });

  test.each([
    { isTrial: true, expectedTerms: ["la leche"] },
    { isTrial: false, expectedTerms: [] },
  ])("gives a non-subscriber $expectedTerms from a call with isTrial $isTrial", async ({ isTrial, expectedTerms }) => {
    const word = buildBuiltinWord({ term: "la leche" });
    await seedBuiltinContent(database, [buildBuiltinCollection({ words: [word] })]);

    await saveCall(database, buildCall({ isTrial, usedWords: [buildUsedWord(word.id, now)] }));
    now += millisecondsInDay;

    expect(await listQueuedTerms(NON_SUBSCRIBER_SCOPE)).toEqual(expectedTerms);
  });
});

describe("daily limit of new words", () => {
  const getNewCount = async () => (await getStudyCounts(database, SUBSCRIBER_SCOPE)).newCount;

  beforeEach(() => seedCollection(database, { words: buildSeeds(30) }));

  test("counts a word that was started today once, in any collection", async () => {
    const { words } = await seedCollection(database, { words: [{ term: "el vuelo" }] });

    await gradeGood(words[0].id);
    await gradeGood(words[0].id);

    expect(await listQueuedTerms()).toHaveLength(DAILY_NEW_WORD_LIMIT - 1);
  });

  test("does not count a word that was started before local midnight", async () => {
    const { words } = await seedCollection(database, { words: [{ term: "el vuelo" }] });
    await gradeGood(words[0].id);

    now += 12 * millisecondsInHour;
    await gradeGood(words[0].id);

    expect(await getNewCount()).toBe(DAILY_NEW_WORD_LIMIT);
  });

  test("does not count an undone review", async () => {
    const { words } = await seedCollection(database, { words: [{ term: "el vuelo" }] });

    await undoReview(database, await gradeGood(words[0].id));

    expect(await getNewCount()).toBe(DAILY_NEW_WORD_LIMIT);
  });
});

describe("next due state", () => {
  test("belongs to the word with the earliest due time", async () => {
    await seedCollection(database, {
      words: [
        { term: "new" },
        { term: "later", state: { dueAt: now + 2000 } },
        { term: "sooner", state: { dueAt: now + 1000 } },
      ],
    });

    expect(await getNextDueState(database, SUBSCRIBER_SCOPE)).toMatchObject({ dueAt: now + 1000 });
  });

  test("is null when every word is new", async () => {
    await seedCollection(database, { words: [{ term: "new" }] });

    expect(await getNextDueState(database, SUBSCRIBER_SCOPE)).toBeNull();
  });
});
