import { eq } from "drizzle-orm";

import type { BuiltinCollection, BuiltinContent } from "@/lib/api/schema.gen";
import { upsertRows } from "@/lib/database/bulk-queries";
import type { Database } from "@/lib/database/database";
import { setMetadata } from "@/lib/database/metadata";
import { collections, sensePictures, words } from "@/lib/database/schema";

import { addSearchColumns } from "./normalize-text";
import { listSensePictureRows } from "./word-pictures";

/** Replaces every built-in collection and word. Enrollments and review states refer to stable IDs, and so remain. */
export function replaceBuiltinContent(database: Database, content: BuiltinContent): Promise<void> {
  return database.write(async (executor) => {
    await executor.delete(words).where(eq(words.source, "builtin"));
    await executor.delete(collections).where(eq(collections.isBuiltin, true));
    await executor.delete(sensePictures);
    await upsertRows(executor, collections, content.collections.map(toCollectionRow));
    await upsertRows(executor, words, content.collections.flatMap(toWordRows));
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
