import type { Database } from "@/lib/database/database";
import { getCollection, listCollections, type CollectionSummary } from "@/lib/words/collection-queries";
import type { StudyScope } from "@/lib/words/study-scope";

/** Lists the collections that the widget can show. */
export async function listWidgetCollections(database: Database, scope: StudyScope): Promise<CollectionSummary[]> {
  const collections = await listCollections(database, scope);
  return collections.filter((collection) => isStudied(collection, scope));
}

/** Returns null, which stands for all collections, also if the chosen one is deleted or no longer studied. */
export async function findWidgetCollection(
  database: Database,
  scope: StudyScope,
  widgetCollectionId: string | null,
): Promise<CollectionSummary | null> {
  const collection = widgetCollectionId ? await getCollection(database, scope, widgetCollectionId) : null;
  return collection && isStudied(collection, scope) ? collection : null;
}

function isStudied({ lang, isBuiltin, isEnrolled }: CollectionSummary, { targetLang }: StudyScope): boolean {
  return lang === targetLang && (!isBuiltin || isEnrolled);
}
