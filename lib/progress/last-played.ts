import { desc, eq } from "drizzle-orm";

import type { Database, Executor } from "@/lib/database/database";
import { getMetadata, setMetadata } from "@/lib/database/metadata";
import { reviewLogs, words } from "@/lib/database/schema";
import { getCollection, type CollectionSummary } from "@/lib/words/collection-queries";
import type { StudyScope } from "@/lib/words/study-scope";

/** Remembers, on this device, the collection that Study or Listen has opened. */
export function setLastPlayedCollection(database: Database, collectionId: string): Promise<void> {
  return database.write((executor) => setMetadata(executor, "lastPlayedCollectionId", collectionId));
}

/**
 * Falls back to the collection of the account's latest review when this device has played nothing, or when its
 * collection was deleted or is in the other language.
 */
export async function getLastPlayedCollection(
  database: Database,
  scope: StudyScope,
): Promise<CollectionSummary | null> {
  for (const findCollectionId of [findLastOpenedCollectionId, findLastReviewedCollectionId]) {
    const collectionId = await database.read(findCollectionId);
    const collection = collectionId ? await getCollection(database, scope, collectionId) : null;
    if (collection?.lang === scope.targetLang) return collection;
  }
  return null;
}

function findLastOpenedCollectionId(executor: Executor): Promise<string | undefined> {
  return getMetadata(executor, "lastPlayedCollectionId");
}

async function findLastReviewedCollectionId(executor: Executor): Promise<string | undefined> {
  const [row] = await executor
    .select({ collectionId: words.collectionId })
    .from(reviewLogs)
    .innerJoin(words, eq(words.id, reviewLogs.wordId))
    .orderBy(desc(reviewLogs.localDate), desc(reviewLogs.at))
    .limit(1);
  return row?.collectionId;
}
