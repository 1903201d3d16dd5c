import { addDays, setHours } from "date-fns";

import { saveCall } from "@/lib/call-history/call-history";
import { cards } from "@/lib/database/schema";
import { DAILY_NEW_WORD_LIMIT, getRemainingNewWordCount } from "@/lib/review/new-words";
import { recordReview, recordWordAction } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { CORRECTION } from "@/test/builders/call-events";
import { buildCall } from "@/test/builders/history";
import { buildWord } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { checkTypedCorrection } from "./mistake";
import { countDueMistakes } from "./mistakes";

const MISTAKE_ID = "mistake-id";
const CALL_TIME = new Date(2026, 2, 10, 21);

/** Stores one call at CALL_TIME. */
async function createFixture(correction = CORRECTION) {
  let now = CALL_TIME;
  const database = await createTestDatabase({ getTime: () => now.getTime() });
  const addCall = () =>
    saveCall(
      database,
      buildCall({ startedAt: now.toISOString(), corrections: [{ ...correction, mistakeId: MISTAKE_ID }] }),
    );
  await addCall();
  return {
    database,
    addCall,
    recordEasyReview: () => recordReview(database, { wordId: MISTAKE_ID, grade: GRADES.easy, mechanic: "choice" }),
    advanceToNextMorning: () => void (now = setHours(addDays(now, 1), 8)),
    countDue: () => countDueMistakes(database, "es"),
  };
}

test("a mistake is not due on the day of its call", async () => {
  const { countDue } = await createFixture();

  expect(await countDue()).toBe(0);
});

test("a mistake of two calls is due once on the next morning", async () => {
  const { addCall, advanceToNextMorning, countDue } = await createFixture();
  await addCall();

  advanceToNextMorning();

  expect(await countDue()).toBe(1);
});

test("a reviewed mistake follows the scheduler", async () => {
  const { recordEasyReview, advanceToNextMorning, countDue } = await createFixture();
  advanceToNextMorning();
  await recordEasyReview();

  const dueCounts = [];
  for (let day = 1; day <= 3; day++) {
    advanceToNextMorning();
    dueCounts.push(await countDue());
  }

  expect(dueCounts).toEqual([0, 0, 1]);
});

test("a mistake that is made again comes back before its interval ends", async () => {
  const { addCall, recordEasyReview, advanceToNextMorning, countDue } = await createFixture();
  await recordEasyReview();
  advanceToNextMorning();

  await addCall();
  advanceToNextMorning();

  expect(await countDue()).toBe(1);
});

test("a removed mistake stays removed when it is made again", async () => {
  const { database, addCall, advanceToNextMorning, countDue } = await createFixture();
  await recordWordAction(database, MISTAKE_ID, "pause");
  advanceToNextMorning();

  await addCall();
  advanceToNextMorning();

  expect(await countDue()).toBe(0);
});

test("a correction of case is not reviewed", async () => {
  const { advanceToNextMorning, countDue } = await createFixture({ ...CORRECTION, originalText: "Quiero otro Café" });

  advanceToNextMorning();

  expect(await countDue()).toBe(0);
});

test("a reviewed mistake has no card, so no query of words finds it", async () => {
  const { database, recordEasyReview } = await createFixture();

  await recordEasyReview();

  expect(await database.read((executor) => executor.$count(cards))).toBe(0);
});

test("a mistake does not use the daily limit of new words", async () => {
  const { database, recordEasyReview } = await createFixture();

  await recordEasyReview();

  const remainingCount = await database.read((executor) => getRemainingNewWordCount(executor, database.getTime()));
  expect(remainingCount).toBe(DAILY_NEW_WORD_LIMIT);
});

test.each([
  ["el problema", "La problema", "El problema.", "correct"],
  ["problema", "La problema", "El problema.", "wrong"],
  ["otro cafe", "Un otro café", "Otro café", "accent"],
  ["ayer hable", "Ayer hable", "Ayer hablé", "wrong"],
])("typing %j to correct %j to %j is %s", (text, incorrectText, term, verdict) => {
  expect(checkTypedCorrection(text, { ...buildWord({ term }), incorrectText })).toBe(verdict);
});
