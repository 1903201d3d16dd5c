import { and, eq, exists, isNotNull, isNull } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { collections, words } from "@/lib/database/schema";
import { insertCollection } from "@/lib/words/collection-mutations";

type CollectionRow = typeof collections.$inferSelect;

/**
 * Moves each word that a deleted collection still holds to a collection with the same title. The device that deleted
 * the collection did not know of such a word. The caller must have pulled the collections and then the words.
 */
export async function recoverOrphanedWords(database: Database): Promise<void> {
  for (const collection of await database.read(selectDeletedCollectionsWithWords)) {
    await database.write(async (executor) => {
      const collectionId =
        (await findReplacementId(executor, collection)) ?? (await insertCollection(database, executor, collection));
      // With the smallest later updatedAt, a move that the learner made on another device still wins.
      const movedWords = (await selectWords(executor, collection.id)).map((word) => ({
        ...word,
        collectionId,
        updatedAt: word.updatedAt + 1,
      }));
      await saveLocalRows(executor, words, movedWords);
    }, "sync");
  }
}

function selectDeletedCollectionsWithWords(executor: Executor): Promise<CollectionRow[]> {
  return executor
    .select()
    .from(collections)
    .where(and(isNotNull(collections.deletedAt), exists(selectWords(executor, collections.id))));
}

function selectWords(executor: Executor, collectionId: string | SQLiteColumn) {
  return executor
    .select()
    .from(words)
    .where(and(eq(words.collectionId, collectionId), isNull(words.deletedAt)));
}

async function findReplacementId(executor: Executor, { lang, title }: CollectionRow): Promise<string | undefined> {
  const isOwn = and(eq(collections.isBuiltin, false), isNull(collections.deletedAt));
  const row = await executor
    .select()
    .from(collections)
    .where(and(isOwn, eq(collections.lang, lang), eq(collections.title, title)))
    .get();
  return row?.id;
}
