import { chunk, partition, sumBy } from "es-toolkit";

import { isMistake } from "@/lib/mistakes/mistake";
import { isTricky } from "@/lib/review/tricky-words";
import type { Word } from "@/lib/words/word";

const MAX_GROUP_SIZE = 5;
const TARGET_ROUND_STEP_COUNT = 15;

/** One card of a session, before its mechanic is chosen. */
export interface SessionStep {
  word: Word;
  /** An introduced word has the first three steps, in this order. Any other word has one "review" step. */
  purpose: "teach" | "recognize" | "produce" | "review";
  /** A practice step records no review. */
  isPractice: boolean;
  roundIndex: number;
}

type GroupStep = Omit<SessionStep, "roundIndex">;

/** Plans the due words of `queue`, its mistakes, then its new words. Only calls have reviewed `untaughtIds`. */
export function planSteps(queue: Word[], untaughtIds: string[]): SessionStep[] {
  const needsIntroduction = ({ id, state }: Word) =>
    state.stage === "new" || untaughtIds.includes(id) || (isTricky(state) && state.intervalDays < 1);
  const [mistakes, words] = partition(queue, isMistake);
  const [newWords, dueWords] = partition(words, (word) => word.state.stage === "new");
  const planGroups = (groupedWords: Word[]) =>
    splitIntoGroups(groupedWords).map((group) => planGroup(...partition(group, needsIntroduction)));
  const mistakeGroup = [...createSteps(mistakes, "recognize"), ...createSteps(mistakes, "produce")];
  return assignRounds([...planGroups(dueWords), mistakeGroup, ...planGroups(newWords)]);
}

/** Plans a session that introduces each of `words` again and records no review. */
export function planPracticeSteps(words: Word[]): SessionStep[] {
  const steps = assignRounds(splitIntoGroups(words).map((group) => planGroup(group, [])));
  return steps.map((step) => ({ ...step, isPractice: true }));
}

/** Makes the word of `missedStep` return as practice in the same round. */
export function addRetryStep(steps: SessionStep[], missedStep: SessionStep): SessionStep[] {
  const productionStep = steps.find(({ word, purpose }) => word === missedStep.word && purpose === "produce");
  // A word that was just introduced and not recognized is too difficult to produce.
  if (productionStep) return steps.map((step) => (step === productionStep ? { ...step, purpose: "recognize" } : step));

  const [earlierSteps, laterSteps] = partition(steps, (step) => step.roundIndex <= missedStep.roundIndex);
  return [...earlierSteps, { ...missedStep, isPractice: true }, ...laterSteps];
}

/** Gives the steps of `word` to `replacement`, or removes them if there is none. */
export function replaceWord(steps: SessionStep[], word: Word, replacement: Word | undefined): SessionStep[] {
  if (!replacement) return steps.filter((step) => step.word !== word);
  return steps.map((step) => (step.word === word ? { ...step, word: replacement } : step));
}

/** Balances the groups, so that 6 words form two groups of 3. */
function splitIntoGroups(words: Word[]): Word[][] {
  const groupCount = Math.ceil(words.length / MAX_GROUP_SIZE);
  return groupCount === 0 ? [] : chunk(words, Math.ceil(words.length / groupCount));
}

function createSteps(words: Word[], purpose: SessionStep["purpose"]): GroupStep[] {
  return words.map((word) => ({ word, purpose, isPractice: purpose === "produce" }));
}

function planGroup(introducedWords: Word[], otherWords: Word[]): GroupStep[] {
  // Picking the only word that was just shown would test nothing.
  const isSingleWord = introducedWords.length + otherWords.length === 1;
  return [
    ...createSteps(introducedWords, "teach"),
    ...createSteps(otherWords, "review"),
    ...createSteps(introducedWords, isSingleWord ? "review" : "recognize"),
    ...createSteps(introducedWords, "produce"),
  ];
}

/** Divides the steps into rounds of similar length. A group belongs to the round that contains its middle step. */
function assignRounds(groups: GroupStep[][]): SessionStep[] {
  const stepCount = sumBy(groups, (group) => group.length);
  const roundLength = stepCount / Math.max(1, Math.round(stepCount / TARGET_ROUND_STEP_COUNT));
  const steps: SessionStep[] = [];
  for (const group of groups) {
    const roundIndex = Math.floor((steps.length + group.length / 2) / roundLength);
    steps.push(...group.map((step) => ({ ...step, roundIndex })));
  }
  return steps;
}
