import { and, eq, inArray, ne, or, sql, type SQL } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/sqlite-core";

import type { Level, TargetLanguage } from "@/lib/api/schema.gen";
import { calls, cards, enrollments } from "@/lib/database/schema";

export interface StudyLimits {
  /** Null until the server has seen the first enrollment. */
  freeCollectionId: string | null;
  ownWordCount: number;
}

/** Selects the words that a learner studies. */
export interface StudyScope {
  targetLang: TargetLanguage;
  level: Level;
  /** Null for a subscriber. */
  limits: StudyLimits | null;
}

/** Matches the cards that can be studied, in every collection or only in `collectionId`. */
export function isStudyable({ targetLang, limits }: StudyScope, collectionId?: string | null): SQL | undefined {
  return and(
    eq(cards.lang, targetLang),
    eq(cards.isActive, true),
    collectionId ? eq(cards.collectionId, collectionId) : undefined,
    limits ? isWithinLimits(limits) : undefined,
  );
}

/** Offline, the first local enrollment is the one that the server will record as free. */
export function selectFreeCollectionId({ freeCollectionId }: StudyLimits): SQL {
  return sql`coalesce(${freeCollectionId}, (select collection_id from ${enrollments} order by rowid limit 1))`;
}

function isWithinLimits(limits: StudyLimits): SQL | undefined {
  const oldestOwnWordIds = new QueryBuilder()
    .select({ wordId: cards.wordId })
    .from(cards)
    .where(ne(cards.source, "builtin"))
    .orderBy(cards.createdAt, cards.wordId)
    .limit(limits.ownWordCount);
  const trialCallWordIds = sql`(select value from ${calls}, json_each(${calls.usedWordIds}) where ${calls.isTrial})`;

  return or(
    eq(cards.collectionId, selectFreeCollectionId(limits)),
    inArray(cards.wordId, oldestOwnWordIds),
    inArray(cards.wordId, trialCallWordIds),
  );
}
