import { and, asc, desc, eq, isNull, ne, sql, type SQL } from "drizzle-orm";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { isOneOf } from "@/lib/database/bulk-queries";
import type { Database, Executor } from "@/lib/database/database";
import { cards, collections, words } from "@/lib/database/schema";

import { normalizeSearchText, normalizeTerm } from "./normalize-text";
import { loadWords, type Word } from "./word";

const MAX_SEARCH_RESULTS = 50;

interface Page {
  offset: number;
  limit: number;
}

const ALL_ROWS: Page = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

export async function getWord(database: Database, wordId: string): Promise<Word | null> {
  const [word] = await getWords(database, [wordId]);
  return word ?? null;
}

/** Returns the words in the order of `wordIds`, without those that are unknown or deleted. */
export function getWords(database: Database, wordIds: string[]): Promise<Word[]> {
  return database.read((executor) => loadWords(executor, wordIds));
}

/** Lists an own collection newest first, and a built-in one in the order of its content. */
export function listWords(database: Database, collectionId: string, page = ALL_ROWS): Promise<Word[]> {
  return database.read(async (executor) => {
    const collection = await executor.select().from(collections).where(eq(collections.id, collectionId)).get();
    const direction = collection?.isBuiltin ? asc : desc;
    return selectWords(
      executor,
      eq(words.collectionId, collectionId),
      [direction(words.createdAt), direction(words.id)],
      page,
    );
  });
}

/** Finds `query` in terms and translations, ignoring case and accents. Matches at a word's start rank first, then own words. */
export async function searchWords(database: Database, lang: TargetLanguage, query: string): Promise<Word[]> {
  const searchText = normalizeSearchText(query);
  if (searchText === "") return [];
  const matchIndex = sql`instr(${words.searchText}, ${searchText})`;
  const condition = and(eq(collections.lang, lang), sql`${matchIndex} > 0`);
  const isInsideWord = sql`instr(' ' || replace(${words.searchText}, char(10), ' '), ${` ${searchText}`}) = 0`;
  const order = [isInsideWord, asc(collections.isBuiltin), matchIndex, asc(words.normalizedTerm)];
  return database.read((executor) => selectWords(executor, condition, order, { offset: 0, limit: MAX_SEARCH_RESULTS }));
}

/** Finds the words of any collection whose term equals one of `terms` under `normalizeTerm`. */
export function findWordsByTerms(database: Database, lang: TargetLanguage, terms: string[]): Promise<Word[]> {
  const condition = and(eq(collections.lang, lang), isOneOf(words.normalizedTerm, terms.map(normalizeTerm)));
  return database.read((executor) => selectWords(executor, condition, [asc(words.normalizedTerm)], ALL_ROWS));
}

/** Returns `normalizeTerm` of each term in the collection. */
export function listNormalizedTerms(database: Database, collectionId: string): Promise<string[]> {
  return database.read((executor) => selectNormalizedTerms(executor, collectionId));
}

/** Counts the learner's own words in both languages, as the limit for non-subscribers does. */
export function countOwnWords(database: Database): Promise<number> {
  return database.read(selectOwnWordCount);
}

export async function selectOwnWordCount(executor: Executor): Promise<number> {
  return executor.$count(cards, ne(cards.source, "builtin"));
}

export async function selectNormalizedTerms(executor: Executor, collectionId: string): Promise<string[]> {
  const rows = await executor
    .select({ normalizedTerm: words.normalizedTerm })
    .from(words)
    .where(and(eq(words.collectionId, collectionId), isNull(words.deletedAt)));
  return rows.map((row) => row.normalizedTerm);
}

async function selectWords(
  executor: Executor,
  condition: SQL | undefined,
  orderBy: SQL[],
  page: Page,
): Promise<Word[]> {
  const rows = await executor
    .select({ id: words.id })
    .from(words)
    .innerJoin(collections, eq(collections.id, words.collectionId))
    .where(and(isNull(words.deletedAt), condition))
    .orderBy(...orderBy)
    .limit(page.limit)
    .offset(page.offset);
  const wordIds = rows.map((row) => row.id);
  return loadWords(executor, wordIds);
}
