import { and, eq, not } from "drizzle-orm";

import type { BuiltinCollection, BuiltinContent } from "@/lib/api/schema.gen";
import { isOneOf, upsertRows } from "@/lib/database/bulk-queries";
import type { Database } from "@/lib/database/database";
import { setMetadata } from "@/lib/database/metadata";
import { collections, sensePictures, words } from "@/lib/database/schema";

import { addSearchColumns } from "./normalize-text";
import { listSensePictureRows } from "./word-pictures";

/** Replaces every built-in collection and word. Enrollments and review states refer to stable IDs, and so remain. */
export function replaceBuiltinContent(database: Database, content: BuiltinContent): Promise<void> {
  const wordRows = content.collections.flatMap(toWordRows);
  const wordIds = wordRows.map((word) => word.id);
  const collectionIds = content.collections.map((collection) => collection.id);
  const isWithdrawnWord = and(eq(words.source, "builtin"), not(isOneOf(words.id, wordIds)));
  const isWithdrawnCollection = and(eq(collections.isBuiltin, true), not(isOneOf(collections.id, collectionIds)));

  return database.write(async (executor) => {
    await executor.delete(words).where(isWithdrawnWord);
    await executor.delete(collections).where(isWithdrawnCollection);
    await executor.delete(sensePictures);
    await upsertRows(executor, collections, content.collections.map(toCollectionRow));
    await upsertRows(executor, words, wordRows);
    await upsertRows(executor, sensePictures, content.collections.flatMap(listSensePictureRows));
    await setMetadata(executor, "builtinVersion", content.version);
  }, "sync");
}

function toCollectionRow(collection: BuiltinCollection, sortIndex: number): typeof collections.$inferInsert {
  return { ...collection, title: collection.titles.en, isBuiltin: true, updatedAt: 0, sortIndex };
}

function toWordRows(collection: BuiltinCollection): (typeof words.$inferInsert)[] {
  return collection.words.map((word, index) => ({
    ...addSearchColumns(word),
    collectionId: collection.id,
    source: "builtin",
    createdAt: index,
    updatedAt: 0,
  }));
}
