import { and, desc, eq, gt, inArray, isNull, lt, notExists, notInArray, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import { uniqBy } from "es-toolkit";

import { levelValues, type Level } from "@/lib/api/schema.gen";
import type { Executor } from "@/lib/database/database";
import { cards, collections, mistakes, reviewLogs, reviewStates } from "@/lib/database/schema";
import { selectWordIds } from "@/lib/words/word";

import { isReviewLog } from "./derive-state";
import { formatLocalDate } from "./local-date";

export const DAILY_NEW_WORD_LIMIT = 20;

const isNotPaused = sql`not exists (select 1 from review_states where word_id = ${cards}.word_id and is_paused)`;

interface NewWordQuery {
  where: SQL | undefined;
  level: Level;
  limit: number;
}

/** Selects new words in study order: manual and call words, imported words, then built-in words nearest `level`. */
export async function selectNewWordIds(executor: Executor, { where, level, limit }: NewWordQuery): Promise<string[]> {
  // An active card is never paused, so its state need not be read.
  const isNew = and(where, eq(cards.stage, "new"), or(cards.isActive, isNotPaused));
  const selectOwnWordIds = (isSource: SQL) =>
    selectWordIds(executor, { where: and(isNew, isSource), orderBy: cards.createdAt, limit });

  const ownIds = [
    ...(await selectOwnWordIds(inArray(cards.source, ["manual", "call"]))),
    ...(await selectOwnWordIds(eq(cards.source, "import"))),
  ];
  if (ownIds.length >= limit) return ownIds.slice(0, limit);
  return [...ownIds, ...(await selectBuiltinWordIds(executor, { where: isNew, level, limit: limit - ownIds.length }))];
}

/** Returns how many more new words the learner can start on the local date of `now`. */
export async function getRemainingNewWordCount(executor: Executor, now: number): Promise<number> {
  return Math.max(0, DAILY_NEW_WORD_LIMIT - (await selectFirstReviews(executor, now)).length);
}

/** Selects, in order, the review that started each new word on the local date of `now`. */
export async function selectFirstReviews(executor: Executor, now: number) {
  const today = formatLocalDate(now);
  const earlierLogs = alias(reviewLogs, "earlier_logs");
  const previousMechanic = executor
    .select({ mechanic: earlierLogs.mechanic })
    .from(earlierLogs)
    .where(
      and(
        eq(earlierLogs.wordId, reviewLogs.wordId),
        isNull(earlierLogs.deletedAt),
        lt(earlierLogs.at, reviewLogs.at),
        notInArray(earlierLogs.mechanic, ["pause", "resume"]),
      ),
    )
    .orderBy(desc(earlierLogs.localDate), desc(earlierLogs.at))
    .limit(1);
  const wasNew = sql`coalesce(${previousMechanic}, 'reset') = 'reset'`;
  // A new installation has today's logs before the earlier ones, which the state has already counted.
  const logCount = sql`(select count(*) from review_logs where word_id = review_states.word_id and deleted_at is null)`;
  const stateWithMissingLogs = executor
    .select({ wordId: reviewStates.wordId })
    .from(reviewStates)
    .where(and(eq(reviewStates.wordId, reviewLogs.wordId), gt(reviewStates.reps, logCount)));
  const mistake = executor.select({ id: mistakes.id }).from(mistakes).where(eq(mistakes.id, reviewLogs.wordId));
  const isStartedToday = and(isReviewLog, notExists(mistake), wasNew, notExists(stateWithMissingLogs));
  const reviews = await executor
    .select({ wordId: reviewLogs.wordId, mechanic: reviewLogs.mechanic })
    .from(reviewLogs)
    .where(and(eq(reviewLogs.localDate, today), isNull(reviewLogs.deletedAt), isStartedToday))
    .orderBy(reviewLogs.at);
  return uniqBy(reviews, (review) => review.wordId);
}

async function selectBuiltinWordIds(executor: Executor, { where, level, limit }: NewWordQuery): Promise<string[]> {
  const distanceCases = levelValues.map(
    (wordLevel, index) => sql`when ${wordLevel} then ${Math.abs(index - levelValues.indexOf(level))}`,
  );
  const rows = await executor
    .select({ id: cards.wordId })
    .from(cards)
    .innerJoin(collections, eq(collections.id, cards.collectionId))
    .where(and(where, eq(cards.source, "builtin")))
    .orderBy(
      sql`case ${cards.level} ${sql.join(distanceCases, sql` `)} end`,
      cards.level,
      collections.sortIndex,
      cards.createdAt,
    )
    .limit(limit);
  return rows.map((row) => row.id);
}
