import { addDays, set, startOfDay } from "date-fns";
import { millisecondsInDay, minutesInDay } from "date-fns/constants";
import { clamp, round } from "es-toolkit";

import type { Stage } from "@/lib/api/schema.gen";

export const GRADES = { again: 0, hard: 1, good: 2, easy: 3 } as const;

export type Grade = (typeof GRADES)[keyof typeof GRADES];

export interface ReviewState {
  stage: Stage;
  ease: number;
  intervalDays: number;
  /** Epoch milliseconds. It has no meaning while `stage` is "new". */
  dueAt: number;
  reps: number;
  lapses: number;
  /** A paused word keeps its schedule, but is never due. */
  isPaused: boolean;
}

export const NEW_REVIEW_STATE: ReviewState = {
  stage: "new",
  ease: 2.5,
  intervalDays: 0,
  dueAt: 0,
  reps: 0,
  lapses: 0,
  isPaused: false,
};

const AGAIN_INTERVAL_DAYS = 10 / minutesInDay;
const FIRST_INTERVAL_DAYS = 1;
const MASTERED_INTERVAL_DAYS = 21;
const MAX_INTERVAL_DAYS = 36_500;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
const MIN_EASE = 1.3;
const MAX_EASE = 3;
const DAY_START_TIME = { hours: 4, minutes: 0, seconds: 0, milliseconds: 0 };
const EASE_CHANGES = { [GRADES.again]: -0.2, [GRADES.hard]: 0, [GRADES.good]: 0, [GRADES.easy]: 0.15 };

/** Returns the state after a review with `grade` at `now`, in epoch milliseconds. */
export function scheduleReview(state: ReviewState, grade: Grade, now: number): ReviewState {
  const intervalDays = Math.min(getNextInterval(state, grade), MAX_INTERVAL_DAYS);
  return {
    ...state,
    stage: getStage(intervalDays),
    ease: clamp(round(state.ease + EASE_CHANGES[grade], 2), MIN_EASE, MAX_EASE),
    intervalDays,
    dueAt: now + Math.round(intervalDays * millisecondsInDay),
    reps: state.reps + 1,
    lapses: grade === GRADES.again ? state.lapses + 1 : state.lapses,
  };
}

/** Returns the memorization progress of a word, from 0 to 100. */
export function getProgressPercent({ stage, intervalDays }: ReviewState): number {
  return stage === "new" ? 0 : Math.min(100, (intervalDays / MASTERED_INTERVAL_DAYS) * 100);
}

export function isDue(state: ReviewState, now: number): boolean {
  return state.stage !== "new" && !state.isPaused && getDueStart(state) <= now;
}

/**
 * Returns the time from which a word is due. That is `dueAt`, but for an interval of a day or more it is no later than
 * 04:00 on the local date of `dueAt`, so that one session covers the date's reviews.
 */
export function getDueStart({ intervalDays, dueAt }: ReviewState): number {
  return intervalDays >= 1 ? Math.min(dueAt, getDayStart(dueAt)) : dueAt;
}

/** The inverse of `getDueStart`: returns the latest `dueAt` at which an interval of a day or more is due at `now`. */
export function getDayIntervalCutoff(now: number): number {
  // endOfDay omits the repeated hour where daylight saving ends at midnight.
  return now < getDayStart(now) ? now : startOfDay(addDays(now, 1)).getTime() - 1;
}

function getDayStart(time: number): number {
  return set(time, DAY_START_TIME).getTime();
}

function getNextInterval({ intervalDays, ease }: ReviewState, grade: Grade): number {
  switch (grade) {
    case GRADES.again:
      return AGAIN_INTERVAL_DAYS;
    case GRADES.hard:
      return Math.max(intervalDays, AGAIN_INTERVAL_DAYS) * HARD_MULTIPLIER;
    case GRADES.good:
      return Math.max(FIRST_INTERVAL_DAYS, intervalDays * ease);
    case GRADES.easy:
      return Math.max(intervalDays, FIRST_INTERVAL_DAYS) * ease * EASY_MULTIPLIER;
  }
}

function getStage(intervalDays: number): Stage {
  if (intervalDays >= MASTERED_INTERVAL_DAYS) return "mastered";
  return intervalDays > FIRST_INTERVAL_DAYS ? "review" : "learning";
}
