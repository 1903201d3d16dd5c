import { and, count, eq, isNull, sql } from "drizzle-orm";
import { groupBy, isEqual, keyBy } from "es-toolkit";

import { isOneOf, upsertRows } from "@/lib/database/bulk-queries";
import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { reviewLogs, reviewStates, unverifiedStates } from "@/lib/database/schema";
import { getNextUpdatedAt } from "@/lib/database/server-clock";

import { GRADES, isDue, NEW_REVIEW_STATE, scheduleReview, type Grade, type ReviewState } from "./schedule-review";

/** Keeps each transaction short, because a grade waits for it. */
const WORD_BATCH_SIZE = 1000;

type LogEntry = Pick<typeof reviewLogs.$inferSelect, "grade" | "at">;

/** Returns the state after one more log. A passing review of a word that is not due leaves its schedule unchanged. */
export function applyLog(state: ReviewState, { grade, at }: LogEntry): ReviewState {
  const isEarly = state.stage !== "new" && !isDue(state, at);
  if (isEarly && grade !== GRADES.again) return { ...state, reps: state.reps + 1 };
  return scheduleReview(state, grade as Grade, at);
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
