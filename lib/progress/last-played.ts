import type { Database } from "@/lib/database/database";
import { getMetadata, setMetadata } from "@/lib/database/metadata";
import { getCollection, type CollectionSummary } from "@/lib/words/collection-queries";
import type { StudyScope } from "@/lib/words/study-scope";

/** Remembers, on this device, the collection that Study or Listen has opened. */
export function setLastPlayedCollection(database: Database, collectionId: string): Promise<void> {
  return database.write((executor) => setMetadata(executor, "lastPlayedCollectionId", collectionId));
}

export async function getLastPlayedCollection(
  database: Database,
  scope: StudyScope,
): Promise<CollectionSummary | null> {
  const collectionId = await database.read((executor) => getMetadata(executor, "lastPlayedCollectionId"));
  const collection = collectionId ? await getCollection(database, scope, collectionId) : null;
  return collection?.lang === scope.targetLang ? collection : null;
}
