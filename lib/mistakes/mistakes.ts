import { millisecondsInDay } from "date-fns/constants";
import { and, eq, gt, isNull, lt, lte, or } from "drizzle-orm";
import { compact, omit } from "es-toolkit";

import type { Call, TargetLanguage } from "@/lib/api/schema.gen";
import { isOneOf } from "@/lib/database/bulk-queries";
import type { Database, Executor } from "@/lib/database/database";
import { mistakes, reviewLogs, reviewStates } from "@/lib/database/schema";
import { isReviewLog } from "@/lib/review/derive-state";
import { formatLocalDate } from "@/lib/review/local-date";
import { getDayIntervalCutoff, isDue, NEW_REVIEW_STATE } from "@/lib/review/schedule-review";
import { normalizeAnswer } from "@/lib/study/answer-text";

import { buildMistake, type Mistake } from "./mistake";

const DAILY_MISTAKE_LIMIT = 5;

/** Stores the corrections of `call`, except those of case or punctuation, which no answer can show. Safe to repeat. */
export async function applyCallMistakes(executor: Executor, { corrections, lang, startedAt }: Call): Promise<void> {
  const madeAt = Date.parse(startedAt);
  for (const { mistakeId, originalText, correctedText, explanation } of corrections) {
    if (!mistakeId || normalizeAnswer(originalText) === normalizeAnswer(correctedText)) continue;
    const row = { id: mistakeId, lang, originalText, correctedText, explanation, madeAt };
    await executor
      .insert(mistakes)
      .values(row)
      .onConflictDoUpdate({ target: mistakes.id, set: row, setWhere: lt(mistakes.madeAt, madeAt) });
  }
}

/** Lists today's remaining mistakes, oldest first. One is due on the day after it was made, and then as a word is. */
export async function listDueMistakes(database: Database, lang: TargetLanguage): Promise<Mistake[]> {
  const now = database.getTime();
  const cutoff = getDayIntervalCutoff(now);
  const isUnreviewed = or(isNull(reviewStates.wordId), gt(mistakes.madeAt, reviewStates.updatedAt));
  const rows = await database.read((executor) =>
    selectMistakes(executor)
      .where(and(eq(mistakes.lang, lang), or(isUnreviewed, lte(reviewStates.dueAt, cutoff))))
      .orderBy(mistakes.madeAt),
  );
  const dueRows = rows.filter(({ mistake, state }) => {
    const isScheduled = state && state.stage !== "new" && state.updatedAt >= mistake.madeAt;
    return isScheduled ? isDue(state, now) : !state?.isPaused && mistake.madeAt + millisecondsInDay <= cutoff;
  });
  if (dueRows.length === 0) return [];

  const reviewedIds = await listMistakeIdsReviewedToday(database);
  return dueRows
    .filter(({ mistake }) => !reviewedIds.includes(mistake.id))
    .slice(0, Math.max(0, DAILY_MISTAKE_LIMIT - reviewedIds.length))
    .map(({ mistake, state }) =>
      buildMistake(mistake, state ? omit(state, ["wordId", "updatedAt"]) : NEW_REVIEW_STATE),
    );
}

export async function countDueMistakes(database: Database, lang: TargetLanguage): Promise<number> {
  return (await listDueMistakes(database, lang)).length;
}

/** Lists the stored mistakes of `call`. A removed mistake is a paused one. */
export async function listCallMistakes(database: Database, { corrections }: Call) {
  const mistakeIds = compact(corrections.map((correction) => correction.mistakeId));
  const rows = await database.read((executor) => selectMistakes(executor).where(isOneOf(mistakes.id, mistakeIds)));
  return rows.map(({ mistake, state }) => ({ id: mistake.id, isRemoved: state?.isPaused ?? false }));
}

async function listMistakeIdsReviewedToday(database: Database): Promise<string[]> {
  const today = formatLocalDate(database.getTime());
  const rows = await database.read((executor) =>
    executor
      .selectDistinct({ id: mistakes.id })
      .from(reviewLogs)
      .innerJoin(mistakes, eq(mistakes.id, reviewLogs.wordId))
      .where(and(eq(reviewLogs.localDate, today), isNull(reviewLogs.deletedAt), isReviewLog)),
  );
  return rows.map((row) => row.id);
}

function selectMistakes(executor: Executor) {
  return executor
    .select({ mistake: mistakes, state: reviewStates })
    .from(mistakes)
    .leftJoin(reviewStates, eq(reviewStates.wordId, mistakes.id));
}
