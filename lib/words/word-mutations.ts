import { and, eq, isNull, ne } from "drizzle-orm";

import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { words } from "@/lib/database/schema";
import { getNextUpdatedAt } from "@/lib/database/server-clock";

import { getOwnCollectionRow } from "./collection-mutations";
import { addSearchColumns } from "./normalize-text";
import { VocabularyError } from "./vocabulary-error";
import { selectNormalizedTerms } from "./word-queries";
import { parseWordInput, type WordInput } from "./word-schemas";

/** Changes the given fields. Another `collectionId` moves the word with its progress. */
export function updateWord(
  database: Database,
  wordId: string,
  changes: Partial<WordInput & { collectionId: string }>,
): Promise<void> {
  return database.write(async (executor) => {
    const word = await getOwnWordRow(executor, wordId);
    const { id: collectionId } = await getOwnCollectionRow(executor, changes.collectionId ?? word.collectionId);
    const fields = addSearchColumns(parseWordInput({ ...word, ...changes }));

    // Two offline devices can add the same term. Such a word stays editable while it keeps its term and collection.
    const isKeyChanged = fields.normalizedTerm !== word.normalizedTerm || collectionId !== word.collectionId;
    if (isKeyChanged && (await selectNormalizedTerms(executor, collectionId)).includes(fields.normalizedTerm)) {
      throw new VocabularyError("duplicate_term", `collection ${collectionId} already has the term`);
    }

    const updatedAt = getNextUpdatedAt(database, word.updatedAt);
    await saveLocalRows(executor, words, [{ ...word, ...fields, collectionId, updatedAt }]);
  });
}

export function deleteWord(database: Database, wordId: string): Promise<void> {
  return database.write(async (executor) => {
    const word = await getOwnWordRow(executor, wordId);
    const deletedAt = getNextUpdatedAt(database, word.updatedAt);
    await saveLocalRows(executor, words, [{ ...word, updatedAt: deletedAt, deletedAt }]);
  });
}

async function getOwnWordRow(executor: Executor, wordId: string) {
  const word = await executor
    .select()
    .from(words)
    .where(and(eq(words.id, wordId), ne(words.source, "builtin"), isNull(words.deletedAt)))
    .get();
  if (!word) throw new VocabularyError("not_found", `no own word has ID ${wordId}`);
  return word;
}
