import { and, eq, isNull } from "drizzle-orm";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { collections, enrollments, words } from "@/lib/database/schema";
import { getNextUpdatedAt } from "@/lib/database/server-clock";

import { CUSTOM_THEME } from "./collection";
import { selectCollectionSummaries } from "./collection-queries";
import type { StudyScope } from "./study-scope";
import { VocabularyError } from "./vocabulary-error";
import { collectionSchema } from "./word-schemas";

interface CollectionInput {
  lang: TargetLanguage;
  title: string;
  theme?: string;
}

/** Returns the ID of the new collection. */
export function createCollection(database: Database, input: CollectionInput): Promise<string> {
  return database.write((executor) => insertCollection(database, executor, input));
}

export function renameCollection(database: Database, collectionId: string, title: string): Promise<void> {
  return database.write(async (executor) => {
    const collection = await getOwnCollectionRow(executor, collectionId);
    const updatedAt = getNextUpdatedAt(database, collection.updatedAt);
    await saveLocalRows(executor, collections, [{ ...collection, ...collectionSchema.parse({ title }), updatedAt }]);
  });
}

/** Deletes the collection and its words. Their review logs stay, so the streak is unaffected. */
export function deleteCollection(database: Database, collectionId: string): Promise<void> {
  return database.write(async (executor) => {
    const collection = await getOwnCollectionRow(executor, collectionId);
    const deletedAt = getNextUpdatedAt(database, collection.updatedAt);
    const wordRows = await executor
      .select()
      .from(words)
      .where(and(eq(words.collectionId, collectionId), isNull(words.deletedAt)));
    // A tombstone keeps the updatedAt of its word, so that it loses to a move that this device has not pulled.
    const wordTombstones = wordRows.map((word) => ({ ...word, deletedAt: getNextUpdatedAt(database, word.updatedAt) }));
    await saveLocalRows(executor, collections, [{ ...collection, updatedAt: deletedAt, deletedAt }]);
    await saveLocalRows(executor, words, wordTombstones);
  });
}

/** Picks or drops a built-in collection. Dropping keeps the progress of its words. */
export function setEnrollment(
  database: Database,
  scope: StudyScope,
  collectionId: string,
  isEnrolled: boolean,
): Promise<void> {
  return database.write(async (executor) => {
    const now = database.getTime();
    const [collection] = await selectCollectionSummaries(executor, scope, now, eq(collections.id, collectionId));
    if (!collection?.isBuiltin) throw new VocabularyError("not_found", `no built-in collection has ID ${collectionId}`);
    if (isEnrolled && collection.isLocked) {
      throw new VocabularyError("subscription_required", `collection ${collectionId} is not the free collection`);
    }

    const previous = await executor.select().from(enrollments).where(eq(enrollments.collectionId, collectionId)).get();
    const updatedAt = getNextUpdatedAt(database, previous?.updatedAt);
    await saveLocalRows(executor, enrollments, [{ collectionId, isEnrolled, updatedAt }]);
  });
}

export async function insertCollection(
  database: Database,
  executor: Executor,
  { lang, title, theme = CUSTOM_THEME }: CollectionInput,
): Promise<string> {
  const id = database.generateId();
  const updatedAt = getNextUpdatedAt(database);
  await saveLocalRows(executor, collections, [
    { ...collectionSchema.parse({ title }), id, lang, theme, isBuiltin: false, updatedAt },
  ]);
  return id;
}

export async function getOwnCollectionRow(executor: Executor, collectionId: string) {
  const collection = await executor
    .select()
    .from(collections)
    .where(and(eq(collections.id, collectionId), eq(collections.isBuiltin, false), isNull(collections.deletedAt)))
    .get();
  if (!collection) throw new VocabularyError("not_found", `no own collection has ID ${collectionId}`);
  return collection;
}
