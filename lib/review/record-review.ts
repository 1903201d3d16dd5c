import { eq } from "drizzle-orm";

import type { Mechanic, UsedWord } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { reviewLogs, reviewStates } from "@/lib/database/schema";
import { getNextUpdatedAt } from "@/lib/database/server-clock";

import { formatLocalDate } from "./local-date";
import { GRADES, isDue, NEW_REVIEW_STATE, scheduleReview, type Grade, type ReviewState } from "./schedule-review";

interface Review {
  wordId: string;
  grade: Grade;
  mechanic: Exclude<Mechanic, "call">;
}

export interface RecordedReview {
  logId: string;
  previousState: ReviewState;
  state: ReviewState;
}

type CallReview = Pick<UsedWord, "wordId" | "reviewLogId" | "usedAt">;

/** Stores the log and the next state of a review that happens now. */
export function recordReview(database: Database, review: Review): Promise<RecordedReview> {
  return database.write(async (executor) => {
    const now = database.getTime();
    const logId = database.generateId();
    const { wordId, updatedAt: previousUpdatedAt, ...previousState } = await getStateRow(executor, review.wordId);
    const state = scheduleReview(previousState, review.grade, now);
    const updatedAt = await getNextUpdatedAt(executor, now, previousUpdatedAt);

    await saveLocalRows(executor, reviewStates, [{ ...state, wordId, updatedAt }]);
    await saveLocalRows(executor, reviewLogs, [{ ...review, id: logId, at: now, localDate: formatLocalDate(now) }]);
    return { logId, previousState, state };
  });
}

/** Deletes the log and restores the previous state as a new version. A repeated undo does nothing. */
export function undoReview(database: Database, { logId, previousState }: RecordedReview): Promise<void> {
  return database.write(async (executor) => {
    const log = await findLogRow(executor, logId);
    if (!log || log.deletedAt !== null) return;

    const current = await getStateRow(executor, log.wordId);
    const updatedAt = await getNextUpdatedAt(executor, database.getTime(), current.updatedAt);
    await saveLocalRows(executor, reviewStates, [{ ...previousState, wordId: log.wordId, updatedAt }]);
    await saveLocalRows(executor, reviewLogs, [{ ...log, deletedAt: updatedAt }]);
  });
}

/** Records the Good review of a `word_used` event. Repeating it, on any device, gives one review. */
export function recordCallReview(database: Database, review: CallReview): Promise<void> {
  return database.write((executor) => applyCallReview(executor, review));
}

export async function applyCallReview(executor: Executor, { wordId, reviewLogId, usedAt }: CallReview): Promise<void> {
  if (await findLogRow(executor, reviewLogId)) return;
  const at = Date.parse(usedAt);
  await saveLocalRows(executor, reviewLogs, [
    { id: reviewLogId, wordId, grade: GRADES.good, mechanic: "call", at, localDate: formatLocalDate(at) },
  ]);

  // A word that was not due at usedAt keeps its interval. That includes a word that was reviewed after the call.
  const current = await getStateRow(executor, wordId);
  if (current.stage !== "new" && !isDue(current, at)) return;

  // The version is dated usedAt, not now, so that a later review on another device still wins.
  const updatedAt = Math.max(at, current.updatedAt + 1);
  await saveLocalRows(executor, reviewStates, [{ ...scheduleReview(current, GRADES.good, at), wordId, updatedAt }]);
}

async function getStateRow(executor: Executor, wordId: string): Promise<typeof reviewStates.$inferSelect> {
  const row = await executor.select().from(reviewStates).where(eq(reviewStates.wordId, wordId)).get();
  return row ?? { ...NEW_REVIEW_STATE, wordId, updatedAt: 0 };
}

function findLogRow(executor: Executor, logId: string) {
  return executor.select().from(reviewLogs).where(eq(reviewLogs.id, logId)).get();
}
