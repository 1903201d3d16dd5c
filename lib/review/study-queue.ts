import { and, isNotNull, isNull, lte } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { cards } from "@/lib/database/schema";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";

import { getRemainingNewWordCount, selectNewWordIds } from "./new-words";

/** A longer backlog is studied in several sessions. */
export const MAX_SESSION_WORD_COUNT = 100;

export interface StudyCounts {
  dueCount: number;
  /** The new words that today's limit still allows. */
  newCount: number;
}

// Without `collectionId`, each query in this file covers every collection.

/** Returns the words of one session: due words, oldest first, then new words up to today's limit. */
export function buildStudyQueue(database: Database, scope: StudyScope, collectionId?: string | null): Promise<Word[]> {
  return database.read(async (executor) => {
    const now = database.getTime();
    const where = isStudyable(scope, collectionId);
    const dueIds = await selectWordIds(executor, {
      where: and(where, lte(cards.dueAt, now)),
      orderBy: cards.dueAt,
      limit: MAX_SESSION_WORD_COUNT,
    });
    const limit = Math.min(await getRemainingNewWordCount(executor, now), MAX_SESSION_WORD_COUNT - dueIds.length);
    const newIds = await selectNewWordIds(executor, { where, level: scope.level, limit });
    return loadWords(executor, [...dueIds, ...newIds]);
  });
}

export function getStudyCounts(
  database: Database,
  scope: StudyScope,
  collectionId?: string | null,
): Promise<StudyCounts> {
  return database.read(async (executor) => {
    const now = database.getTime();
    const where = isStudyable(scope, collectionId);
    const dueCount = await executor.$count(cards, and(where, lte(cards.dueAt, now)));
    const unscheduledCount = await executor.$count(cards, and(where, isNull(cards.dueAt)));
    return { dueCount, newCount: Math.min(unscheduledCount, await getRemainingNewWordCount(executor, now)) };
  });
}

/** Lists the scheduled words by `state.dueAt`, starting with the most overdue one. */
export function listScheduledWords(
  database: Database,
  scope: StudyScope,
  { collectionId, limit }: { collectionId?: string | null; limit: number },
): Promise<Word[]> {
  const where = and(isStudyable(scope, collectionId), isNotNull(cards.dueAt));
  return database.read(async (executor) =>
    loadWords(executor, await selectWordIds(executor, { where, orderBy: cards.dueAt, limit })),
  );
}

/** Returns the earliest due time, which is in the past while a word is due, or null if no word is scheduled. */
export async function getNextDueAt(
  database: Database,
  scope: StudyScope,
  collectionId?: string | null,
): Promise<number | null> {
  const [word] = await listScheduledWords(database, scope, { collectionId, limit: 1 });
  return word?.state.dueAt ?? null;
}
