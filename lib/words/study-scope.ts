import { and, eq, sql, type SQL } from "drizzle-orm";

import type { Level, TargetLanguage } from "@/lib/api/schema.gen";
import { cards } from "@/lib/database/schema";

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
    limits ? isWithinLimits(targetLang, limits) : undefined,
  );
}

/**
 * Applies the server's rule to the local enrollments, which can be newer than the entitlement. An enrolled collection
 * comes first, preferably of `targetLang`. Without one, a dropped collection stays the free one.
 */
export function selectFreeCollectionId(targetLang: TargetLanguage, { freeCollectionId }: StudyLimits): SQL {
  return sql`coalesce(
    (select id from enrollments join collections on id = collection_id where is_enrolled
      order by lang != ${targetLang}, id is not ${freeCollectionId}, enrollments.updated_at, enrollments.rowid limit 1),
    ${freeCollectionId},
    (select collection_id from enrollments order by rowid limit 1))`;
}

/** Matches the free collection, the oldest own words and the words used in the trial call. */
function isWithinLimits(targetLang: TargetLanguage, limits: StudyLimits): SQL {
  // Every index contains rowid, so the outer query does not read the table rows that it discards.
  return sql`${cards}.rowid in (
    select rowid from cards where collection_id = ${selectFreeCollectionId(targetLang, limits)}
    union all select * from (
      select rowid from cards where source != 'builtin' order by created_at, word_id limit ${limits.ownWordCount})
    union all select rowid from cards
      where word_id in (select value from calls, json_each(used_word_ids) where is_trial))`;
}
