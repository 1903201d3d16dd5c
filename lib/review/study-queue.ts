import { and, isNotNull, isNull } from "drizzle-orm";
import { sortBy, union } from "es-toolkit";

import type { Database } from "@/lib/database/database";
import { cards } from "@/lib/database/schema";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";

import { hasDayInterval, isCardDue } from "./due-cards";
import { getRemainingNewWordCount, selectNewWordIds } from "./new-words";
import { getDueStart, type ReviewState } from "./schedule-review";

/** A longer backlog is studied in several sessions. */
export const MAX_SESSION_WORD_COUNT = 100;

interface StudyCounts {
  dueCount: number;
  /** The new words that today's limit still allows. */
  newCount: number;
}

export interface QueueOptions {
  collectionId?: string;
  dueLimit?: number;
  /** Today's limit applies too. */
  newLimit?: number;
  /** The words to practice, instead of the due and new ones. */
  wordIds?: string[];
}

// Without `collectionId`, each query in this file covers every collection.

/** Returns the words of one session: due words, oldest first, then new words up to today's limit. */
export function buildStudyQueue(database: Database, scope: StudyScope, options: QueueOptions = {}): Promise<Word[]> {
  const { collectionId, dueLimit = Infinity, newLimit = Infinity, wordIds } = options;
  return database.read(async (executor) => {
    if (wordIds) return loadWords(executor, wordIds.slice(0, MAX_SESSION_WORD_COUNT));
    const now = database.getTime();
    const where = isStudyable(scope, collectionId);
    const dueIds = await selectWordIds(executor, {
      where: and(where, isCardDue(now)),
      orderBy: cards.dueAt,
      limit: Math.min(dueLimit, MAX_SESSION_WORD_COUNT),
    });
    const maxNewCount = Math.min(newLimit, MAX_SESSION_WORD_COUNT - dueIds.length);
    if (maxNewCount <= 0) return loadWords(executor, dueIds);

    const limit = Math.min(maxNewCount, await getRemainingNewWordCount(executor, now));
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
    const dueCount = await executor.$count(cards, and(where, isCardDue(now)));
    const unscheduledCount = await executor.$count(cards, and(where, isNull(cards.dueAt)));
    return { dueCount, newCount: Math.min(unscheduledCount, await getRemainingNewWordCount(executor, now)) };
  });
}

/** Lists the scheduled words in the order in which they become due, starting with the most overdue one. */
export function listScheduledWords(
  database: Database,
  scope: StudyScope,
  { collectionId, limit }: { collectionId?: string | null; limit: number },
): Promise<Word[]> {
  const where = and(isStudyable(scope, collectionId), isNotNull(cards.dueAt));
  const orderBy = cards.dueAt;
  return database.read(async (executor) => {
    const earliestIds = await selectWordIds(executor, { where, orderBy, limit });
    // An interval of a day or more can become due before a shorter one that has an earlier dueAt.
    const dayIntervalIds = await selectWordIds(executor, { where: and(where, hasDayInterval), orderBy, limit });
    const words = await loadWords(executor, union(earliestIds, dayIntervalIds));
    return sortBy(words, [({ state }) => getDueStart(state)]).slice(0, limit);
  });
}

/** Returns the state of the word that is or becomes due first, or null if no word is scheduled. */
export async function getNextDueState(
  database: Database,
  scope: StudyScope,
  collectionId?: string | null,
): Promise<ReviewState | null> {
  const [word] = await listScheduledWords(database, scope, { collectionId, limit: 1 });
  return word?.state ?? null;
}
