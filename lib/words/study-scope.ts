import { and, eq, sql, type SQL } from "drizzle-orm";

import type { Level, TargetLanguage } from "@/lib/api/schema.gen";
import { cards, enrollments } from "@/lib/database/schema";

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

/** Matches the free collection, the oldest own words and the words used in the trial call. */
function isWithinLimits(limits: StudyLimits): SQL {
  // Every index contains rowid, so the outer query does not read the table rows that it discards.
  return sql`${cards}.rowid in (
    select rowid from cards where collection_id = ${selectFreeCollectionId(limits)}
    union all select * from (
      select rowid from cards where source != 'builtin' order by created_at, word_id limit ${limits.ownWordCount})
    union all select rowid from cards
      where word_id in (select value from calls, json_each(used_word_ids) where is_trial))`;
}
