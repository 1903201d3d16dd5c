import { millisecondsInDay } from "date-fns/constants";
import { and, count, eq, isNull, notInArray, sql } from "drizzle-orm";
import { groupBy, isEqual, keyBy } from "es-toolkit";

import { isOneOf, upsertRows } from "@/lib/database/bulk-queries";
import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { reviewLogs, reviewStates, unverifiedStates } from "@/lib/database/schema";
import { getNextUpdatedAt } from "@/lib/database/server-clock";

import { getDueStart, GRADES, NEW_REVIEW_STATE, scheduleReview, type Grade, type ReviewState } from "./schedule-review";

/** Keeps each transaction short, because a grade waits for it. */
const WORD_BATCH_SIZE = 1000;

/** The minimum interval of a word that is marked as known. */
const KNOWN_INTERVAL_DAYS = 60;

/** The logs that change a word's state and are no reviews. */
export const WORD_ACTIONS = ["known", "pause", "resume", "reset"] as const;

export type WordAction = (typeof WORD_ACTIONS)[number];

export const isReviewLog = notInArray(reviewLogs.mechanic, [...WORD_ACTIONS]);

type LogEntry = Pick<typeof reviewLogs.$inferSelect, "grade" | "mechanic" | "at">;

/** Returns the state after one more log. */
export function applyLog(state: ReviewState, { grade, mechanic, at }: LogEntry): ReviewState {
  const reps = state.reps + 1;
  switch (mechanic) {
    case "known": {
      const intervalDays = Math.max(state.intervalDays, KNOWN_INTERVAL_DAYS);
      const dueAt = at + Math.round(intervalDays * millisecondsInDay);
      return { ...state, reps, stage: "mastered", intervalDays, dueAt, isPaused: false };
    }
    case "pause":
      return { ...state, reps, isPaused: true };
    case "resume":
      return { ...state, reps, isPaused: false };
    case "reset":
      return { ...NEW_REVIEW_STATE, reps };
    default: {
      // A passing review of a word that is not due yet leaves its schedule unchanged.
      const isEarly = state.stage !== "new" && at < getDueStart(state);
      return isEarly && grade !== GRADES.again ? { ...state, reps } : scheduleReview(state, grade as Grade, at);
    }
  }
}

/** Returns the state that follows from a word's standing logs, which are ordered by `at` and then by ID. */
export function replayLogs(logs: LogEntry[]): ReviewState {
  return logs.reduce(applyLog, NEW_REVIEW_STATE);
}

export function markStatesUnverified(executor: Executor, logs: { wordId: string }[]): Promise<void> {
  return upsertRows(executor, unverifiedStates, logs);
}

/**
 * Derives each unverified state that does not account for its word's logs again, and saves it as a local change.
 * The caller must have pulled every log.
 */
export async function deriveOutdatedStates(database: Database): Promise<void> {
  while ((await database.read((executor) => executor.$count(unverifiedStates))) > 0) {
    await database.write(async (executor) => {
      const wordIds = (await executor.select().from(unverifiedStates).limit(WORD_BATCH_SIZE)).map((row) => row.wordId);
      await saveDerivedStates(database, executor, await selectOutdatedWordIds(executor, wordIds));
      await executor.delete(unverifiedStates).where(isOneOf(unverifiedStates.wordId, wordIds));
    }, "sync");
  }
}

/**
 * `reps` counts the logs that a state was computed from. If the word has fewer, its history is incomplete and the state
 * stands. If it has as many and none is undone, the state accounts for all of them.
 */
async function selectOutdatedWordIds(executor: Executor, wordIds: string[]): Promise<string[]> {
  const reps = sql`coalesce(${reviewStates.reps}, 0)`;
  const rows = await executor
    .select({ wordId: reviewLogs.wordId })
    .from(reviewLogs)
    .leftJoin(reviewStates, eq(reviewStates.wordId, reviewLogs.wordId))
    .where(isOneOf(reviewLogs.wordId, wordIds))
    .groupBy(reviewLogs.wordId)
    .having(sql`${count()} > ${reps} or (${count()} = ${reps} and ${count(reviewLogs.deletedAt)} > 0)`);
  return rows.map((row) => row.wordId);
}

async function saveDerivedStates(database: Database, executor: Executor, wordIds: string[]): Promise<void> {
  const states = await executor.select().from(reviewStates).where(isOneOf(reviewStates.wordId, wordIds));
  const logs = await executor
    .select()
    .from(reviewLogs)
    .where(and(isOneOf(reviewLogs.wordId, wordIds), isNull(reviewLogs.deletedAt)))
    .orderBy(reviewLogs.at, reviewLogs.id);
  const statesByWordId = keyBy(states, (state) => state.wordId);
  const logsByWordId = groupBy(logs, (log) => log.wordId);

  const changedStates = wordIds.flatMap((wordId) => {
    const stored = statesByWordId[wordId] ?? { ...NEW_REVIEW_STATE, wordId, updatedAt: 0 };
    const derived = { ...stored, ...replayLogs(logsByWordId[wordId] ?? []) };
    return isEqual(derived, stored) ? [] : [{ ...derived, updatedAt: getNextUpdatedAt(database, stored.updatedAt) }];
  });
  await saveLocalRows(executor, reviewStates, changedStates);
}
