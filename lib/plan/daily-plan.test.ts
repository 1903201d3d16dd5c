import { randomUUID } from "node:crypto";

import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { range } from "es-toolkit";

import type { Call, Level } from "@/lib/api/schema.gen";
import { saveCall } from "@/lib/call-history/call-history";
import type { Database } from "@/lib/database/database";
import { setMetadata } from "@/lib/database/metadata";
import { recordCallReview, recordReview } from "@/lib/review/record-review";
import { GRADES, type Grade } from "@/lib/review/schedule-review";
import { setEnrollment } from "@/lib/words/collection-mutations";
import { buildCall, buildUsedWord } from "@/test/builders/history";
import { buildCompletedCall, LUNCH, SCENES, WRONG_ORDER } from "@/test/builders/missions";
import {
  buildBuiltinCollection,
  buildBuiltinWord,
  PLAN_SETTINGS,
  seedBuiltinContent,
  seedCollection,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { getDailyPlan, type PlanStep } from "./daily-plan";

const CAFE = buildBuiltinCollection({ theme: "cafe", level: "A2" });
const THEMES = [
  buildBuiltinCollection({ theme: "basics", level: "A1" }),
  CAFE,
  buildBuiltinCollection({ theme: "weather", level: "A2" }),
  buildBuiltinCollection({ theme: "debate", level: "B2" }),
];

let database: Database;
let now: number;

beforeEach(async () => {
  now = new Date(2026, 5, 3, 9).getTime();
  database = await createTestDatabase({ getTime: () => now });
  await seedBuiltinContent(database, THEMES);
  await database.write((executor) => setMetadata(executor, "scenes", JSON.stringify(SCENES)));
});

const getPlan = (scope = SUBSCRIBER_SCOPE) => getDailyPlan(database, scope, PLAN_SETTINGS);

async function getStep(kind: PlanStep["kind"], scope = SUBSCRIBER_SCOPE) {
  return (await getPlan(scope)).steps.find((step) => step.kind === kind);
}

async function seedWords(count: number, kind: "due" | "new") {
  const seeds = range(count).map((index) => ({ term: `${kind} ${index}`, state: kind === "due" ? {} : undefined }));
  return (await seedCollection(database, { title: kind, words: seeds })).words;
}

async function reviewWords(words: { id: string }[], grade: Grade = GRADES.good) {
  for (const { id } of words) await recordReview(database, { wordId: id, grade, mechanic: "flip" });
}

function saveYesterdaysCall(overrides: Partial<Call>) {
  const startedAt = new Date(now - millisecondsInDay).toISOString();
  return saveCall(database, buildCompletedCall(WRONG_ORDER, { startedAt, ...overrides }));
}

describe("the review step", () => {
  test("stays done when a missed word becomes due again", async () => {
    await reviewWords(await seedWords(2, "due"), GRADES.again);

    now += millisecondsInHour;

    expect(await getStep("review")).toMatchObject({ isDone: true, reviewedCount: 2 });
    expect((await getPlan()).dueCount).toBe(2);
  });

  test("subtracts today's reviews from the day's share of a backlog", async () => {
    const words = await seedWords(60, "due");

    await reviewWords(words.slice(0, 15));

    expect(await getStep("review")).toMatchObject({ isDone: false, remainingCount: 25, deferredCount: 20 });
  });

  test("is open when only a mistake is due", async () => {
    const correction = {
      turnId: randomUUID(),
      mistakeId: randomUUID(),
      originalText: "Soy veinte años",
      correctedText: "Tengo veinte años",
      explanation: "",
    };

    await saveYesterdaysCall({ corrections: [correction] });

    expect(await getStep("review")).toMatchObject({ isDone: false, remainingCount: 0, dueMistakeCount: 1 });
  });
});

describe("the learn step", () => {
  test("keeps its words while they are learned", async () => {
    const words = await seedWords(8, "new");

    await reviewWords(words.slice(0, 2));

    const expectedWords = words.slice(0, 5).map(({ id }) => ({ id }));
    expect(await getStep("learn")).toMatchObject({ words: expectedWords, remainingCount: 3 });
  });

  test("takes its words from one theme when several are picked", async () => {
    const themes = range(2).map(() => buildBuiltinCollection({ words: range(5).map(() => buildBuiltinWord()) }));
    await seedBuiltinContent(database, themes);

    for (const { id } of themes) await setEnrollment(database, SUBSCRIBER_SCOPE, id, true);

    expect(await getStep("learn")).toMatchObject({ words: themes[0]?.words.map(({ id }) => ({ id })) });
  });

  test("does not count a word that a call started", async () => {
    const [word] = await seedWords(8, "new");

    await recordCallReview(database, buildUsedWord(String(word?.id), now));

    expect(await getStep("learn")).toMatchObject({ remainingCount: 5 });
  });

  test("is left out all day when the backlog takes more than two days", async () => {
    await seedWords(5, "new");
    const dueWords = await seedWords(81, "due");

    await reviewWords(dueWords.slice(0, 40));

    expect(await getStep("learn")).toBeUndefined();
  });

  test("leaves extra words only up to the daily limit", async () => {
    const words = await seedWords(30, "new");

    await reviewWords(words.slice(0, 18));

    expect((await getPlan()).extraNewCount).toBe(2);
  });
});

describe("the next theme", () => {
  test.each<[Level, string]>([
    ["A1", "basics"],
    ["A2", "cafe"],
    ["B1", "debate"],
    ["C2", "debate"],
  ])("at level %s is %s", async (level, theme) => {
    expect(await getStep("learn", { ...SUBSCRIBER_SCOPE, level })).toMatchObject({ newTheme: { theme } });
  });

  test("does not start on the day on which a theme runs out", async () => {
    await setEnrollment(database, SUBSCRIBER_SCOPE, CAFE.id, true);

    await reviewWords(CAFE.words);

    expect(await getStep("learn")).toMatchObject({ isDone: true });
  });

  test("starts on the day after a theme runs out", async () => {
    await setEnrollment(database, SUBSCRIBER_SCOPE, CAFE.id, true);
    await reviewWords(CAFE.words);

    now += millisecondsInDay;

    expect(await getStep("learn")).toMatchObject({ isDone: false, newTheme: { theme: "weather" } });
  });

  test("is never a dropped one", async () => {
    await setEnrollment(database, SUBSCRIBER_SCOPE, CAFE.id, false);

    expect((await getPlan()).nextTheme?.theme).toBe("weather");
  });

  test("is no step for a learner who studies only own words", async () => {
    await seedWords(1, "due");

    expect(await getStep("learn")).toBeUndefined();
  });
});

describe("the call step", () => {
  test("has the first open mission of the new words' scene", async () => {
    await saveYesterdaysCall({});

    expect(await getStep("call")).toMatchObject({ mission: { id: LUNCH.id }, wordIds: [CAFE.words[0]?.id] });
  });

  test("is about the words themselves when no mission fits them", async () => {
    expect(await getStep("call", { ...SUBSCRIBER_SCOPE, level: "A1" })).toMatchObject({ scenario: "my_words" });
  });

  test.each<[string, Partial<Call>]>([
    ["without a learner turn", { turns: [] }],
    ["in the other language", { lang: "en" }],
  ])("stays open after a call %s", async (_, overrides) => {
    await saveCall(database, buildCall({ startedAt: new Date(now).toISOString(), ...overrides }));

    expect(await getStep("call")).toMatchObject({ isDone: false });
  });
});
