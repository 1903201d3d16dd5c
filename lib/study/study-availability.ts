import { and, isNull, type SQL } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { cards } from "@/lib/database/schema";
import { countDueMistakes } from "@/lib/mistakes/mistakes";
import type { ReviewState } from "@/lib/review/schedule-review";
import { getNextDueState, getStudyCounts } from "@/lib/review/study-queue";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";

export interface StudyAvailability {
  /** The due words, mistakes and new words that can be studied now. */
  availableCount: number;
  nextDueState: ReviewState | null;
  /** Whether there are new words that today's limit excludes. */
  isNewWordLimitReached: boolean;
  /** Whether there are words that only a subscriber can study. */
  hasLockedWords: boolean;
}

export async function getStudyAvailability(
  database: Database,
  scope: StudyScope,
  collectionId?: string,
): Promise<StudyAvailability> {
  const isNew = and(isStudyable(scope, collectionId), isNull(cards.dueAt));
  const { dueCount, newCount } = await getStudyCounts(database, scope, collectionId);
  const mistakeCount = collectionId ? 0 : await countDueMistakes(database, scope.targetLang);
  return {
    availableCount: dueCount + newCount + mistakeCount,
    nextDueState: await getNextDueState(database, scope, collectionId),
    isNewWordLimitReached: newCount === 0 && (await countCards(database, isNew)) > 0,
    hasLockedWords: (await countLockedWords(database, scope, collectionId)) > 0,
  };
}

/** Counts the learner's words that only a subscriber can study. */
export async function countLockedWords(database: Database, scope: StudyScope, collectionId?: string): Promise<number> {
  if (scope.limits === null) return 0;
  const wordCount = await countCards(database, isStudyable({ ...scope, limits: null }, collectionId));
  return wordCount - (await countCards(database, isStudyable(scope, collectionId)));
}

function countCards(database: Database, where: SQL | undefined): Promise<number> {
  return database.read((executor) => executor.$count(cards, where));
}
