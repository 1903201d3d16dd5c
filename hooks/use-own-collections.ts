import type { TargetLanguage } from "@/lib/api/schema.gen";
import { listCollections, type CollectionSummary } from "@/lib/words/collection-queries";

import { useDatabaseQuery } from "./use-database-query";

/** Returns the collections that accept new words in `lang`. The list is empty while it loads. */
export function useOwnCollections(lang: TargetLanguage): CollectionSummary[] {
  const { data: collections = [] } = useDatabaseQuery(["collections", lang], (database, scope) =>
    listCollections(database, { ...scope, targetLang: lang }),
  );
  return collections.filter(({ isBuiltin }) => !isBuiltin);
}
