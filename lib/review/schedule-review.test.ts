import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { array, assert, constantFrom, property } from "fast-check";

import { buildDueState } from "@/test/builders/words";

import { getProgressPercent, GRADES, NEW_REVIEW_STATE, scheduleReview, type Grade } from "./schedule-review";

const { again, hard, good, easy } = GRADES;
const NOW = Date.UTC(2026, 5, 1);

const replayGrades = (grades: Grade[]) =>
  grades.reduce((state, grade) => scheduleReview(state, grade, NOW), NEW_REVIEW_STATE);

test.each([
  { grades: [again], intervalMs: 10 * millisecondsInMinute, ease: 2.3, stage: "learning" },
  { grades: [hard], intervalMs: 12 * millisecondsInMinute, ease: 2.5, stage: "learning" },
  { grades: [good], intervalMs: millisecondsInDay, ease: 2.5, stage: "learning" },
  { grades: [easy], intervalMs: 3.25 * millisecondsInDay, ease: 2.65, stage: "review" },
  { grades: [good, hard], intervalMs: 1.2 * millisecondsInDay, ease: 2.5, stage: "review" },
  { grades: [good, good, good, good], intervalMs: 15.625 * millisecondsInDay, ease: 2.5, stage: "review" },
  { grades: [good, good, good, good, good], intervalMs: 39.0625 * millisecondsInDay, ease: 2.5, stage: "mastered" },
  { grades: [easy, easy, easy, again, good], intervalMs: millisecondsInDay, ease: 2.75, stage: "learning" },
])("grades $grades lead to stage $stage and ease $ease", ({ grades, intervalMs, ease, stage }) => {
  expect(replayGrades(grades)).toMatchObject({ dueAt: NOW + intervalMs, ease, stage });
});

test("counts every review as a repetition, and only Again as a lapse", () => {
  expect(replayGrades([again, hard, good, easy, again])).toMatchObject({ reps: 5, lapses: 2 });
});

test("masters a word at exactly 21 days", () => {
  expect(scheduleReview(buildDueState({ intervalDays: 7, ease: 3 }), good, NOW).stage).toBe("mastered");
});

test.each([
  { state: NEW_REVIEW_STATE, expectedPercent: 0 },
  { state: buildDueState({ intervalDays: 10.5 }), expectedPercent: 50 },
  { state: buildDueState({ intervalDays: 50 }), expectedPercent: 100 },
])("an interval of $state.intervalDays days is $expectedPercent percent progress", ({ state, expectedPercent }) => {
  expect(getProgressPercent(state)).toBe(expectedPercent);
});

describe("for every reachable state", () => {
  const reachableStates = array(constantFrom<Grade>(again, hard, good, easy), { maxLength: 60, size: "max" }).map(
    replayGrades,
  );
  const parameters = { seed: 1, numRuns: 2000 };

  test("ease stays between 1.3 and 3", () => {
    assert(
      property(reachableStates, ({ ease }) => ease >= 1.3 && ease <= 3),
      parameters,
    );
  });

  test("a higher grade never gives a shorter interval", () => {
    assert(
      property(reachableStates, (state) => {
        const intervals = [again, hard, good, easy].map((grade) => scheduleReview(state, grade, NOW).intervalDays);
        expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
      }),
      parameters,
    );
  });
});

test("stops the interval at 100 years", () => {
  expect(replayGrades(Array<Grade>(50).fill(easy)).intervalDays).toBe(36_500);
});
