import { and, count, eq, isNull, sql, type SQL } from "drizzle-orm";

import type { Level } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { cards, collections, enrollments } from "@/lib/database/schema";
import { isCardDue } from "@/lib/review/due-cards";

import { collectionColumns, type Collection } from "./collection";
import { isStudyable, selectFreeCollectionId, type StudyScope } from "./study-scope";

export interface CollectionSummary extends Collection {
  minLevel: Level | null;
  maxLevel: Level | null;
  /** Whether the learner picked this built-in collection. */
  isEnrolled: boolean;
  /** Whether studying this built-in collection needs a subscription that the learner lacks. */
  isLocked: boolean;
  wordCount: number;
  dueCount: number;
  /** A whole number from 0 to 100. */
  masteredPercent: number;
}

/** Lists the target language's own collections by title, then its built-in ones. */
export function listCollections(database: Database, scope: StudyScope): Promise<CollectionSummary[]> {
  return database.read((executor) =>
    selectCollectionSummaries(executor, scope, database.getTime(), eq(collections.lang, scope.targetLang)),
  );
}

export async function getCollection(
  database: Database,
  scope: StudyScope,
  collectionId: string,
): Promise<CollectionSummary | null> {
  const [summary] = await database.read((executor) =>
    selectCollectionSummaries(executor, scope, database.getTime(), eq(collections.id, collectionId)),
  );
  return summary ?? null;
}

/** Returns null for a subscriber, and before the first enrollment. */
export async function getFreeCollection(
  database: Database,
  { targetLang, limits }: StudyScope,
): Promise<Collection | null> {
  if (!limits) return null;
  const isFree = eq(collections.id, selectFreeCollectionId(targetLang, limits));
  const collection = await database.read((executor) =>
    executor.select(collectionColumns).from(collections).where(isFree).get(),
  );
  return collection ?? null;
}

export async function selectCollectionSummaries(
  executor: Executor,
  scope: StudyScope,
  now: number,
  condition: SQL,
): Promise<CollectionSummary[]> {
  const isLocked = scope.limits
    ? sql`${collections.isBuiltin} and ${collections.id} != ${selectFreeCollectionId(scope.targetLang, scope.limits)}`
    : sql`false`;
  const rows = await executor
    .select({
      ...collectionColumns,
      minLevel: collections.minLevel,
      maxLevel: collections.maxLevel,
      isEnrolled: sql`coalesce(${enrollments.isEnrolled}, false)`.mapWith(Boolean),
      isLocked: sql`coalesce(${isLocked}, false)`.mapWith(Boolean),
      wordCount: count(cards.stage),
      dueCount: countWhere(and(isCardDue(now), isStudyable(scope))),
      masteredCount: countWhere(eq(cards.stage, "mastered")),
    })
    .from(collections)
    .leftJoin(enrollments, eq(enrollments.collectionId, collections.id))
    .leftJoin(cards, eq(cards.collectionId, collections.id))
    .where(and(isNull(collections.deletedAt), condition))
    .groupBy(collections.id)
    .orderBy(collections.isBuiltin, collections.sortIndex, sql`${collections.title} collate nocase`);

  return rows.map(({ masteredCount, ...row }) => ({
    ...row,
    masteredPercent: row.wordCount === 0 ? 0 : Math.floor((masteredCount * 100) / row.wordCount),
  }));
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
