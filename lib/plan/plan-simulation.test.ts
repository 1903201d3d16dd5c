import { addDays, differenceInCalendarDays } from "date-fns";
import { countBy, invariant, range, uniqBy } from "es-toolkit";
import fc from "fast-check";

import type { DailyNewWordCount } from "@/lib/api/schema.gen";
import { createAudioCache } from "@/lib/audio/audio-cache";
import { DAILY_NEW_WORD_LIMIT } from "@/lib/review/new-words";
import { GRADES } from "@/lib/review/schedule-review";
import { getNextDueState, type QueueOptions } from "@/lib/review/study-queue";
import type { StudyCard } from "@/lib/study/study-card";
import { startStudySession } from "@/lib/study/study-session";
import { buildBuiltinCollection, buildBuiltinWord, seedBuiltinContent, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";
import { createTestServices } from "@/test/test-services";

import { getDailyPlan, prepareStudyStep } from "./daily-plan";

const SEED = 15;
const START_DATE = new Date(2026, 0, 5, 18);
const DAY_COUNT = 90;
const BREAK_DAYS = range(35, 49);
/** On these days the learner also takes every extra lesson. */
const EXTRA_LESSON_DAYS = [0, 33, 34];
const MISS_PERCENT = 12;
const MS_PER_CARD = 10_000;
const SIMULATION_TIMEOUT_MS = 120_000;

function buildThemes() {
  return range(20).map((themeIndex) => {
    const words = range(23).map((index) =>
      buildBuiltinWord({ term: `palabra${themeIndex}x${index}`, translation: `word${themeIndex}x${index}` }),
    );
    return buildBuiltinCollection({ theme: `theme${themeIndex}`, level: "A2", words });
  });
}

/** Follows the plan's study steps each day, and returns every card that the sessions showed. */
async function simulateLearner(dailyNewWordCount: DailyNewWordCount) {
  let now = START_DATE.getTime();
  const database = await createTestDatabase({ getTime: () => now });
  await seedBuiltinContent(database, buildThemes());
  const { server, files } = createTestServices();
  const audioCache = { ...createAudioCache(server.api, files, "user"), loadFileUri: async () => "audio.wav" };
  const percentiles = fc.sample(fc.noBias(fc.nat(99)), { seed: SEED, numRuns: 10_000 });
  const shownCards: (StudyCard & { day: number; overdueDayCount: number })[] = [];
  const getPlan = () => getDailyPlan(database, SUBSCRIBER_SCOPE, { dailyNewWordCount, canCall: false });

  async function runSession(day: number, options: QueueOptions) {
    const session = await startStudySession({ database, audioCache }, SUBSCRIBER_SCOPE, options);
    invariant(session.state.getState().card, `the plan opened an empty session on day ${day}`);
    while (session.state.getState().phase !== "summary") {
      await session.startNextRound();
      const { card } = session.state.getState();
      invariant(card && !session.saveFailure.getState(), `the session stopped on day ${day}`);
      const { stage, dueAt } = card.word.state;
      shownCards.push({ ...card, day, overdueDayCount: stage === "new" ? 0 : differenceInCalendarDays(now, dueAt) });
      now += MS_PER_CARD;
      const grade = Number(percentiles[shownCards.length]) < MISS_PERCENT ? GRADES.again : GRADES.good;
      if (card.mechanic === "teach") await session.dismissIntroduction(card);
      else await session.submitResponse(card, { kind: "grade", grade });
    }
  }

  for (const day of range(DAY_COUNT).filter((day) => !BREAK_DAYS.includes(day))) {
    now = addDays(START_DATE, day).getTime();
    let plan = await getPlan();
    while (plan.nextStep && plan.nextStep.kind !== "call") {
      await runSession(day, await prepareStudyStep(database, SUBSCRIBER_SCOPE, plan.nextStep));
      plan = await getPlan();
    }
    while (EXTRA_LESSON_DAYS.includes(day) && plan.extraNewCount > 0) {
      await runSession(day, { dueLimit: 0, newLimit: plan.extraNewCount });
      plan = await getPlan();
    }
  }
  return { shownCards, endTime: now, nextDueState: await getNextDueState(database, SUBSCRIBER_SCOPE) };
}

describe("90 days of the plan with a two-week break", () => {
  let result: Awaited<ReturnType<typeof simulateLearner>>;

  beforeAll(async () => {
    result = await simulateLearner(5);
  }, SIMULATION_TIMEOUT_MS);

  const listFirstAnswers = () =>
    result.shownCards.filter(
      (card) => card.word.state.stage === "new" && card.mechanic !== "teach" && !card.isPractice,
    );

  test("reach the daily limit of new words, and never exceed it", () => {
    const countsByDay = countBy(listFirstAnswers(), (card) => card.day);

    expect(Math.max(...Object.values(countsByDay))).toBe(DAILY_NEW_WORD_LIMIT);
  });

  test("teach each word before asking for it", () => {
    const firstCards = uniqBy(result.shownCards, (card) => card.word.id);

    expect(new Set(firstCards.map((card) => card.mechanic))).toEqual(new Set(["teach"]));
  });

  test("clear the backlog within a week of the break", () => {
    const lateDays = result.shownCards.filter((card) => card.overdueDayCount > 7).map((card) => card.day);

    expect(Math.max(...lateDays) - Math.max(...BREAK_DAYS)).toBeLessThanOrEqual(7);
    expect(lateDays).not.toEqual([]);
  });

  test("end with no overdue word", () => {
    expect(differenceInCalendarDays(result.endTime, Number(result.nextDueState?.dueAt))).toBeLessThanOrEqual(0);
  });

  test("resume new words after the break", () => {
    expect(listFirstAnswers().at(-1)?.day).toBe(DAY_COUNT - 1);
  });
});
