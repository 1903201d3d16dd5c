import { and, eq, isNull, max } from "drizzle-orm";
import { isEqual } from "es-toolkit";

import type { Mechanic, ReviewLog, UsedWord } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { reviewLogs, reviewStates } from "@/lib/database/schema";
import { getNextUpdatedAt } from "@/lib/database/server-clock";

import { applyLog, markStatesUnverified, type WordAction } from "./derive-state";
import { formatLocalDate } from "./local-date";
import { GRADES, NEW_REVIEW_STATE, type Grade, type ReviewState } from "./schedule-review";

interface Review {
  wordId: string;
  grade: Grade;
  mechanic: Exclude<Mechanic, "call" | WordAction>;
}

export interface RecordedReview {
  logId: string;
  previousState: ReviewState;
  state: ReviewState;
}

type CallReview = Pick<UsedWord, "wordId" | "reviewLogId" | "usedAt">;

/** Stores the log and the next state of a review that happens now. */
export function recordReview(database: Database, review: Review): Promise<RecordedReview> {
  return recordLog(database, review);
}

/** Stores `action` as a log, so that it syncs and is undone as a review is. */
export function recordWordAction(database: Database, wordId: string, action: WordAction): Promise<RecordedReview> {
  return recordLog(database, { wordId, grade: GRADES.good, mechanic: action });
}

function recordLog(database: Database, log: Pick<ReviewLog, "wordId" | "grade" | "mechanic">) {
  return database.write(async (executor) => {
    const now = database.getTime();
    // The log must be the last one in a replay, even if the clock was set back.
    const at = Math.max(now, (await getLatestLogTime(executor, log.wordId)) + 1);
    return appendLog(executor, { ...log, id: database.generateId(), at, localDate: formatLocalDate(now) });
  });
}

/** Deletes the log and restores the previous state as a new version. A repeated undo does nothing. */
export function undoReview(database: Database, { logId, previousState, state }: RecordedReview): Promise<void> {
  return database.write(async (executor) => {
    const log = await findLogRow(executor, logId);
    if (!log || log.deletedAt !== null) return;

    const { wordId, updatedAt: previousUpdatedAt, ...currentState } = await getStateRow(executor, log.wordId);
    const updatedAt = getNextUpdatedAt(database, previousUpdatedAt);
    await saveLocalRows(executor, reviewStates, [{ ...previousState, wordId, updatedAt }]);
    await saveLocalRows(executor, reviewLogs, [{ ...log, deletedAt: updatedAt }]);
    // previousState lacks whatever has changed the state since the review.
    if (!isEqual(currentState, state)) await markStatesUnverified(executor, [log]);
  });
}

/** Records the Good review of a `word_used` event. Repeating it, on any device, gives one review. */
export function recordCallReview(database: Database, review: CallReview): Promise<void> {
  return database.write((executor) => applyCallReview(executor, review));
}

export async function applyCallReview(executor: Executor, { wordId, reviewLogId, usedAt }: CallReview): Promise<void> {
  if (await findLogRow(executor, reviewLogId)) return;
  const at = Date.parse(usedAt);
  const log = {
    id: reviewLogId,
    wordId,
    grade: GRADES.good,
    mechanic: "call" as const,
    at,
    localDate: formatLocalDate(at),
  };
  if (at > (await getLatestLogTime(executor, wordId))) {
    await appendLog(executor, log);
  } else {
    await saveLocalRows(executor, reviewLogs, [log]);
    await markStatesUnverified(executor, [log]);
  }
}

/** Stores the latest log of a word and applies it to the state. */
async function appendLog(executor: Executor, log: typeof reviewLogs.$inferInsert): Promise<RecordedReview> {
  const { wordId, updatedAt: previousUpdatedAt, ...previousState } = await getStateRow(executor, log.wordId);
  const state = applyLog(previousState, log);
  // The version has the time of the log, so that a call that is applied late loses to a review made since.
  const updatedAt = Math.max(log.at, previousUpdatedAt + 1);
  await saveLocalRows(executor, reviewStates, [{ ...state, wordId, updatedAt }]);
  await saveLocalRows(executor, reviewLogs, [log]);
  return { logId: log.id, previousState, state };
}

async function getLatestLogTime(executor: Executor, wordId: string): Promise<number> {
  const row = await executor
    .select({ at: max(reviewLogs.at) })
    .from(reviewLogs)
    .where(and(eq(reviewLogs.wordId, wordId), isNull(reviewLogs.deletedAt)))
    .get();
  return row?.at ?? -Infinity;
}

async function getStateRow(executor: Executor, wordId: string): Promise<typeof reviewStates.$inferSelect> {
  const row = await executor.select().from(reviewStates).where(eq(reviewStates.wordId, wordId)).get();
  return row ?? { ...NEW_REVIEW_STATE, wordId, updatedAt: 0 };
}

function findLogRow(executor: Executor, logId: string) {
  return executor.select().from(reviewLogs).where(eq(reviewLogs.id, logId)).get();
}
