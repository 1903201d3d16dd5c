import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { range } from "es-toolkit";

import { cards } from "@/lib/database/schema";
import { getHomeSummary } from "@/lib/progress/home-summary";
import { listCollections } from "@/lib/words/collection-queries";
import { selectWordIds } from "@/lib/words/word";
import { AGAIN_STATE, PLAN_SETTINGS, seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";
import { setTimeZone } from "@/test/time-zone";

import { isCardDue } from "./due-cards";
import { getDueStart, GRADES, isDue, NEW_REVIEW_STATE, scheduleReview } from "./schedule-review";
import { buildStudyQueue, listScheduledWords } from "./study-queue";
import { suggestCallWords } from "./suggest-call-words";

const parseLocalTime = (localDateTime: string) => new Date(localDateTime).getTime();
const reviewNewWord = (grade: keyof typeof GRADES, localDateTime: string) =>
  scheduleReview(NEW_REVIEW_STATE, GRADES[grade], parseLocalTime(localDateTime));

beforeEach(() => setTimeZone("Europe/Madrid"));

test.each([
  ["good", "2026-06-01T21:00", "2026-06-02T04:00"],
  ["good", "2026-06-01T23:55", "2026-06-02T04:00"],
  ["good", "2026-06-01T01:00", "2026-06-02T01:00"],
  ["easy", "2026-06-01T21:00", "2026-06-05T03:00"],
  ["again", "2026-06-01T21:00", "2026-06-01T21:10"],
  // Daylight saving starts on 29 March and ends on 25 October.
  ["good", "2026-03-28T21:00", "2026-03-29T04:00"],
  ["good", "2026-10-24T21:00", "2026-10-25T04:00"],
] as const)("a new word that is graded %s at %s is due from %s", (grade, reviewTime, expectedTime) => {
  expect(getDueStart(reviewNewWord(grade, reviewTime))).toBe(parseLocalTime(expectedTime));
});

test("after travel, a word is due from 04:00 in the new time zone", () => {
  const state = reviewNewWord("good", "2026-06-01T21:00");

  setTimeZone("America/New_York");

  expect(getDueStart(state)).toBe(parseLocalTime("2026-06-02T04:00"));
});

test.each([
  ["Europe/Madrid", "2026-03-28T20:00"],
  ["Europe/Helsinki", "2026-10-24T20:00"],
  ["America/Santiago", "2026-04-04T00:00"],
  ["Asia/Kathmandu", "2026-06-01T20:00"],
])("isCardDue agrees with isDue in %s for 36 hours from %s", async (timeZone, startTime) => {
  setTimeZone(timeZone);
  const times = range(72).map((index) => parseLocalTime(startTime) + (index * millisecondsInHour) / 2);
  const states = times.flatMap((dueAt) => [0.5, 1].map((intervalDays) => ({ dueAt, intervalDays })));
  const database = await createTestDatabase();
  const { words } = await seedCollection(database, {
    words: states.map((state, index) => ({ term: `word ${index}`, state })),
  });

  for (const now of times) {
    const query = { where: isCardDue(now), orderBy: cards.dueAt, limit: words.length };
    const dueIds = await database.read((executor) => selectWordIds(executor, query));
    const expectedIds = words.filter(({ state }) => isDue(state, now)).map(({ id }) => id);
    expect(dueIds.sort()).toEqual(expectedIds.sort());
  }
});

describe("at 08:00, a word that was graded Good at 21:00", () => {
  async function createMorningDatabase() {
    const now = parseLocalTime("2026-06-02T08:00");
    const database = await createTestDatabase({ getTime: () => now });
    await seedCollection(database, {
      words: [
        { term: "el vuelo", state: { ...AGAIN_STATE, dueAt: now + 10 * millisecondsInMinute } },
        { term: "la maleta", state: reviewNewWord("good", "2026-06-01T21:00") },
      ],
    });
    return database;
  }

  test("is due on Home", async () => {
    const summary = await getHomeSummary(await createMorningDatabase(), SUBSCRIBER_SCOPE, PLAN_SETTINGS);

    expect(summary.plan.dueCount).toBe(1);
  });

  test("is due in its collection", async () => {
    expect(await listCollections(await createMorningDatabase(), SUBSCRIBER_SCOPE)).toMatchObject([{ dueCount: 1 }]);
  });

  test("is in the study queue", async () => {
    const queue = await buildStudyQueue(await createMorningDatabase(), SUBSCRIBER_SCOPE);

    expect(queue).toMatchObject([{ term: "la maleta" }]);
  });

  test("is the first suggestion for a call", async () => {
    const [word] = await suggestCallWords(await createMorningDatabase(), SUBSCRIBER_SCOPE, "cafe");

    expect(word?.term).toBe("la maleta");
  });

  test("is scheduled before a word with a shorter interval and an earlier dueAt", async () => {
    const words = await listScheduledWords(await createMorningDatabase(), SUBSCRIBER_SCOPE, { limit: 1 });

    expect(words).toMatchObject([{ term: "la maleta" }]);
  });
});
