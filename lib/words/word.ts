import { eq, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Level, WordSource } from "@/lib/api/schema.gen";
import { isOneOf } from "@/lib/database/bulk-queries";
import type { Executor } from "@/lib/database/database";
import { cards, collections, reviewStates, words } from "@/lib/database/schema";
import { NEW_REVIEW_STATE, type ReviewState } from "@/lib/review/schedule-review";

import { collectionColumns, type Collection } from "./collection";
import { selectSensePictures } from "./word-pictures";

export interface Word {
  id: string;
  /** In `collection.lang`. */
  term: string;
  translation: string;
  /** Null for an own word, whose translation is in the learner's native language. */
  translationLang: string | null;
  example: string | null;
  exampleTranslation: string | null;
  definition: string | null;
  /** An own word has the picture of a built-in word with the same term and meaning. It may not be bundled. */
  picture: string | null;
  source: WordSource;
  level: Level | null;
  collection: Collection;
  state: ReviewState;
}

const wordColumns = {
  id: words.id,
  term: words.term,
  translation: words.translation,
  translationLang: words.translationLang,
  example: words.example,
  exampleTranslation: words.exampleTranslation,
  definition: words.definition,
  picture: words.picture,
  source: words.source,
  level: words.level,
  collection: collectionColumns,
  state: {
    stage: reviewStates.stage,
    ease: reviewStates.ease,
    intervalDays: reviewStates.intervalDays,
    dueAt: reviewStates.dueAt,
    reps: reviewStates.reps,
    lapses: reviewStates.lapses,
    isPaused: reviewStates.isPaused,
  },
};

interface CardQuery {
  where: SQL | undefined;
  orderBy: SQL | SQLiteColumn;
  limit: number;
}

/** Filters and sorts on `cards` alone, so that `loadWords` joins only the rows of the result. */
export async function selectWordIds(executor: Executor, { where, orderBy, limit }: CardQuery): Promise<string[]> {
  const rows = await executor.select({ id: cards.wordId }).from(cards).where(where).orderBy(orderBy).limit(limit);
  return rows.map((row) => row.id);
}

/** Returns the words in the order of `wordIds`, without those that are unknown or deleted. */
export async function loadWords(executor: Executor, wordIds: string[]): Promise<Word[]> {
  if (wordIds.length === 0) return [];
  const rows = await executor
    .select(wordColumns)
    .from(cards)
    .innerJoin(words, eq(words.id, cards.wordId))
    .innerJoin(collections, eq(collections.id, cards.collectionId))
    .leftJoin(reviewStates, eq(reviewStates.wordId, cards.wordId))
    .where(isOneOf(cards.wordId, wordIds));
  const ownRows = rows.filter((row) => row.source !== "builtin");
  const ownPictures = await selectSensePictures(executor, ownRows);
  const wordsById = new Map(
    rows.map((row) => [
      row.id,
      { ...row, picture: ownPictures.get(row) ?? row.picture, state: row.state ?? NEW_REVIEW_STATE },
    ]),
  );
  return wordIds.flatMap((id) => wordsById.get(id) ?? []);
}
