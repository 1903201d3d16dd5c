import { and, eq, isNull, max } from "drizzle-orm";
import { uniqBy } from "es-toolkit";

import type { TargetLanguage, WordSource } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { cards, collections, words } from "@/lib/database/schema";
import { getNextUpdatedAt } from "@/lib/database/server-clock";

import { CALLS_THEME } from "./collection";
import { getOwnCollectionRow, insertCollection } from "./collection-mutations";
import { addSearchColumns } from "./normalize-text";
import type { StudyScope } from "./study-scope";
import { VocabularyError } from "./vocabulary-error";
import { selectNormalizedTerms, selectOwnWordCount } from "./word-queries";
import { parseWordInput, type WordInput } from "./word-schemas";

/** An existing collection, a new one, or "From my calls", which is created with the given title if it is missing. */
export type WordDestination =
  { collectionId: string } | { newCollectionTitle: string } | { callsCollectionTitle: string };

interface WordBatch {
  destination: WordDestination;
  source: Exclude<WordSource, "builtin">;
  words: WordInput[];
}

interface AddedWords {
  collectionId: string;
  wordIds: string[];
}

/** Adds a manual word and returns its ID. A duplicate term is an error. */
export async function addWord(
  database: Database,
  scope: StudyScope,
  { collectionId, ...word }: WordInput & { collectionId: string },
): Promise<string> {
  const { wordIds } = await addWords(database, scope, {
    destination: { collectionId },
    source: "manual",
    words: [word],
  });
  if (!wordIds[0]) throw new VocabularyError("duplicate_term", `collection ${collectionId} already has the term`);
  return wordIds[0];
}

/** Adds the batch in one transaction, and skips each duplicate term. */
export function addWords(database: Database, scope: StudyScope, batch: WordBatch): Promise<AddedWords> {
  return database.write(async (executor) => {
    const collectionId = await resolveDestination(database, executor, scope.targetLang, batch.destination);
    const newWords = await parseNewWords(executor, collectionId, batch.words);
    await checkOwnWordLimit(executor, scope, newWords.length);

    const updatedAt = getNextUpdatedAt(database);
    // Consecutive values of createdAt keep the order of the words on every device.
    const firstCreatedAt = Math.max(updatedAt, (await getLatestCreatedAt(executor)) + 1);
    const rows = newWords.map((word, index) => ({
      ...word,
      id: database.generateId(),
      collectionId,
      source: batch.source,
      createdAt: firstCreatedAt + index,
      updatedAt,
    }));
    await saveLocalRows(executor, words, rows);
    return { collectionId, wordIds: rows.map((row) => row.id) };
  });
}

async function resolveDestination(
  database: Database,
  executor: Executor,
  lang: TargetLanguage,
  destination: WordDestination,
): Promise<string> {
  if ("collectionId" in destination) return (await getOwnCollectionRow(executor, destination.collectionId)).id;
  if ("newCollectionTitle" in destination) {
    return insertCollection(database, executor, { lang, title: destination.newCollectionTitle });
  }

  const callsCollection = await executor
    .select({ id: collections.id })
    .from(collections)
    .where(and(eq(collections.theme, CALLS_THEME), eq(collections.lang, lang), isNull(collections.deletedAt)))
    .orderBy(collections.id)
    .get();
  if (callsCollection) return callsCollection.id;
  return insertCollection(database, executor, { lang, title: destination.callsCollectionTitle, theme: CALLS_THEME });
}

async function parseNewWords(executor: Executor, collectionId: string, inputs: WordInput[]) {
  const storedTerms = new Set(await selectNormalizedTerms(executor, collectionId));
  const parsedWords = inputs.map((input) => addSearchColumns(parseWordInput(input)));
  return uniqBy(parsedWords, (word) => word.normalizedTerm).filter((word) => !storedTerms.has(word.normalizedTerm));
}

async function checkOwnWordLimit(executor: Executor, { limits }: StudyScope, addedCount: number): Promise<void> {
  if (!limits || addedCount === 0) return;
  const wordCount = (await selectOwnWordCount(executor)) + addedCount;
  if (wordCount > limits.ownWordCount) {
    throw new VocabularyError("subscription_required", `${wordCount} own words, maximum is ${limits.ownWordCount}`);
  }
}

async function getLatestCreatedAt(executor: Executor): Promise<number> {
  const row = await executor
    .select({ createdAt: max(cards.createdAt) })
    .from(cards)
    .get();
  return row?.createdAt ?? 0;
}
