import { and, eq, isNull } from "drizzle-orm";

import { getWordUtterances } from "@/lib/audio/word-utterances";
import type { Database } from "@/lib/database/database";
import { collections, words } from "@/lib/database/schema";
import type { Utterance } from "@/services/speech/speech-service";

/** Lists the term and translation of each word. Returns null for a collection that is unknown or deleted. */
export function listCollectionUtterances(
  database: Database,
  collectionId: string,
  nativeLang: string,
): Promise<Utterance[] | null> {
  return database.read(async (executor) => {
    const collection = await executor
      .select({ lang: collections.lang })
      .from(collections)
      .where(and(eq(collections.id, collectionId), isNull(collections.deletedAt)))
      .get();
    if (!collection) return null;

    const rows = await executor
      .select({ term: words.term, translation: words.translation, translationLang: words.translationLang })
      .from(words)
      .where(and(eq(words.collectionId, collectionId), isNull(words.deletedAt)))
      .orderBy(words.createdAt, words.id);
    return rows.flatMap((row) => getWordUtterances({ ...row, collection }, nativeLang));
  });
}
