import { and, eq, isNull, sql } from "drizzle-orm";

import type { Executor } from "@/lib/database/database";
import { collections, enrollments } from "@/lib/database/schema";
import { selectCollectionSummaries, type CollectionSummary } from "@/lib/words/collection-queries";
import type { StudyScope } from "@/lib/words/study-scope";

/**
 * Finds the first theme in teaching order, from the learner's level upwards and then downwards, that the learner has
 * neither picked nor dropped.
 */
export async function findNextTheme(
  executor: Executor,
  scope: StudyScope,
  now: number,
): Promise<CollectionSummary | undefined> {
  const hasNewWords = sql`exists (select 1 from cards where collection_id = ${collections.id} and stage = 'new')`;
  const theme = await executor
    .select({ id: collections.id })
    .from(collections)
    .leftJoin(enrollments, eq(enrollments.collectionId, collections.id))
    .where(
      and(
        eq(collections.lang, scope.targetLang),
        eq(collections.isBuiltin, true),
        isNull(enrollments.collectionId),
        hasNewWords,
      ),
    )
    // Levels sort as text, so the first key is equal for every level from the learner's upwards.
    .orderBy(sql`min(${collections.level}, ${scope.level}) desc`, collections.sortIndex)
    .limit(1)
    .get();
  return theme && (await selectCollectionSummaries(executor, scope, now, eq(collections.id, theme.id)))[0];
}

/** Whether the learner has own words and no picked theme in the target language. */
export async function hasOnlyOwnWords(executor: Executor, { targetLang }: StudyScope): Promise<boolean> {
  const isEnrolled = sql`${collections.id} in (select collection_id from enrollments where is_enrolled)`;
  const hasWords = sql`exists (select 1 from cards where collection_id = ${collections.id})`;
  const isInLang = eq(collections.lang, targetLang);
  const themeCount = await executor.$count(collections, and(isInLang, isEnrolled));
  const ownCount = await executor.$count(collections, and(isInLang, eq(collections.isBuiltin, false), hasWords));
  return themeCount === 0 && ownCount > 0;
}
