import { millisecondsInDay } from "date-fns/constants";

import { saveRemoteRows } from "@/lib/database/pending-changes";
import { reviewLogs } from "@/lib/database/schema";
import { getWord } from "@/lib/words/word-queries";
import { seedCollection } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { deriveOutdatedStates, markStatesUnverified, replayLogs } from "./derive-state";
import { formatLocalDate } from "./local-date";
import { GRADES, type Grade } from "./schedule-review";

const START_TIME = new Date(2026, 5, 1, 21).getTime();

const buildLog = (grade: Grade, dayOffset: number) => ({
  grade,
  mechanic: "flip" as const,
  at: START_TIME + dayOffset * millisecondsInDay,
});

describe("a replay", () => {
  const history = [buildLog(GRADES.good, 0), buildLog(GRADES.good, 1), buildLog(GRADES.good, 4)];

  test("schedules each review of a due word", () => {
    expect(replayLogs(history)).toMatchObject({ intervalDays: 6.25, dueAt: START_TIME + 10.25 * millisecondsInDay });
  });

  test("schedules a review on the morning of the due date", () => {
    expect(replayLogs([buildLog(GRADES.good, 0), buildLog(GRADES.good, 0.5)]).intervalDays).toBe(2.5);
  });

  test.each(["hard", "good", "easy"] as const)("only counts %s for a word that is not due", (gradeName) => {
    expect(replayLogs([...history, buildLog(GRADES[gradeName], 5)])).toEqual({ ...replayLogs(history), reps: 4 });
  });

  test("schedules Again for a word that is not due", () => {
    expect(replayLogs([...history, buildLog(GRADES.again, 5)])).toMatchObject({ stage: "learning", lapses: 1 });
  });
});

test.each([
  { reps: 1, expectedDays: 2.5, outcome: "is derived again, because it has missed a log" },
  { reps: 2, expectedDays: 30, outcome: "stands, because it accounts for both" },
  { reps: 3, expectedDays: 30, outcome: "stands, because its history is incomplete" },
])("a state with $reps reps and 2 logs $outcome", async ({ reps, expectedDays }) => {
  const database = await createTestDatabase();
  const [word] = (await seedCollection(database, { words: [{ term: "el té", state: { intervalDays: 30, reps } }] }))
    .words;
  const logs = [buildLog(GRADES.good, 0), buildLog(GRADES.good, 1)].map((log) => ({
    ...log,
    id: database.generateId(),
    wordId: word.id,
    localDate: formatLocalDate(log.at),
  }));
  await database.write(async (executor) => {
    await saveRemoteRows(executor, reviewLogs, logs);
    await markStatesUnverified(executor, logs);
  });

  await deriveOutdatedStates(database);

  expect(await getWord(database, word.id)).toMatchObject({ state: { intervalDays: expectedDays } });
});
