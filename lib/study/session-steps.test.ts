import { countBy, range } from "es-toolkit";

import type { ReviewState } from "@/lib/review/schedule-review";
import { AGAIN_STATE, buildDueState, buildWord } from "@/test/builders/words";

import { addRetryStep, planSteps, type SessionStep } from "./session-steps";

const buildNewWords = (count: number) => range(count).map((index) => buildWord({ term: `new${index}` }));
const buildDueWords = (count: number, state: Partial<ReviewState> = {}) =>
  range(count).map((index) => buildWord({ term: `due${index}`, state: buildDueState(state) }));
const formatSteps = (steps: SessionStep[]) => steps.map(({ purpose, word }) => `${purpose} ${word.term}`).join(", ");
const listRoundLengths = (steps: SessionStep[]) => Object.values(countBy(steps, (step) => step.roundIndex));

test("new words follow the due ones, and are taught, recognized and produced", () => {
  const steps = planSteps([...buildDueWords(1), ...buildNewWords(2)], []);

  expect(formatSteps(steps)).toBe(
    "review due0, teach new0, teach new1, recognize new0, recognize new1, produce new0, produce new1",
  );
});

test.each([
  [5, 5],
  [6, 3],
  [20, 5],
])("of %i new words, %i are taught before the first exercise", (wordCount, expected) => {
  const steps = planSteps(buildNewWords(wordCount), []);

  expect(steps.findIndex((step) => step.purpose !== "teach")).toBe(expected);
});

test.each([
  { dueCount: 3, newCount: 5, expected: [18] },
  { dueCount: 14, newCount: 5, expected: [14, 15] },
  { dueCount: 0, newCount: 20, expected: [15, 15, 15, 15] },
  { dueCount: 47, newCount: 0, expected: [15, 15, 17] },
])("$dueCount due and $newCount new words form rounds of $expected", ({ dueCount, newCount, expected }) => {
  const steps = planSteps([...buildDueWords(dueCount), ...buildNewWords(newCount)], []);

  expect(listRoundLengths(steps)).toEqual(expected);
});

test.each([
  { description: "that has just had its fourth lapse", state: { ...AGAIN_STATE, lapses: 4 }, expected: "teach" },
  { description: "with three lapses", state: { ...AGAIN_STATE, lapses: 3 }, expected: "review" },
  { description: "that was right since its fourth lapse", state: { intervalDays: 1, lapses: 4 }, expected: "review" },
])("a word $description starts with the step $expected", ({ state, expected }) => {
  expect(planSteps(buildDueWords(1, state), [])[0]?.purpose).toBe(expected);
});

test("a missed word returns in its own round", () => {
  const steps = planSteps(buildDueWords(30), []);

  expect(listRoundLengths(addRetryStep(steps, steps[0]!))).toEqual([16, 15]);
});

test("a missed new word is recognized again instead of produced", () => {
  const steps = planSteps(buildNewWords(2), []);

  expect(formatSteps(addRetryStep(steps, steps[2]!).slice(4))).toBe("recognize new0, produce new1");
});
