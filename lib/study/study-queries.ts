import { and, count, eq, gt, inArray, isNull, notInArray, sql } from "drizzle-orm";
import { difference, maxBy, union, uniq } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { isOneOf } from "@/lib/database/bulk-queries";
import type { Database } from "@/lib/database/database";
import { cards, collections, reviewLogs, words } from "@/lib/database/schema";
import { normalizeTerm } from "@/lib/words/normalize-text";
import { splitArticle } from "@/lib/words/parse-term";
import type { StudyScope } from "@/lib/words/study-scope";
import { getNotation } from "@/lib/words/term-notation";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";
import { findWordsByTerms } from "@/lib/words/word-queries";

import { getBaseTerm } from "./answer-text";

const MIN_OPTION_CANDIDATE_COUNT = 60;
const MAX_SIMILAR_WORD_COUNT = 30;

/** Lists the words of `queue` that only calls have reviewed, so that no session has introduced them. */
export async function listUntaughtWordIds(database: Database, queue: Word[]): Promise<string[]> {
  const repsByWordId = new Map(queue.map((word) => [word.id, word.state.reps]));
  const rows = await database.read((executor) =>
    executor
      .select({ wordId: reviewLogs.wordId, logCount: count() })
      .from(reviewLogs)
      .where(
        and(
          isOneOf(reviewLogs.wordId, [...repsByWordId.keys()]),
          isNull(reviewLogs.deletedAt),
          inArray(reviewLogs.mechanic, ["call", "pause", "resume"]),
        ),
      )
      .groupBy(reviewLogs.wordId),
  );
  return rows.filter(({ wordId, logCount }) => logCount === repsByWordId.get(wordId)).map((row) => row.wordId);
}

/**
 * Lists the words that a quiz takes its wrong options from: `queue`, filled up with random words of its collections and
 * then of any collection up to the learner's level. It adds the homonyms of `queue`, whose meanings must not be wrong
 * options.
 */
export function listOptionCandidates(database: Database, scope: StudyScope, queue: Word[]): Promise<Word[]> {
  const { targetLang: lang, level } = scope;
  const queueIds = queue.map((word) => word.id);
  const collectionIds = uniq(queue.map((word) => word.collection.id));
  const spellings = queue.flatMap(({ term }) => listArticleVariants(term, lang));
  return database.read(async (executor) => {
    const harderThemeIds = executor
      .select({ id: collections.id })
      .from(collections)
      .where(gt(collections.level, level));
    const isAtLevel = and(eq(cards.lang, lang), notInArray(cards.collectionId, harderThemeIds));
    let sampleIds = queueIds;
    for (const where of [isOneOf(cards.collectionId, collectionIds), isAtLevel]) {
      if (sampleIds.length >= MIN_OPTION_CANDIDATE_COUNT) break;
      const query = { where, orderBy: sql`random()`, limit: MIN_OPTION_CANDIDATE_COUNT };
      sampleIds = union(sampleIds, await selectWordIds(executor, query));
    }
    const homonyms = await executor
      .select({ id: words.id })
      .from(words)
      .where(isOneOf(words.normalizedTerm, spellings));
    const otherIds = difference(
      union(
        sampleIds,
        homonyms.map((row) => row.id),
      ),
      queueIds,
    );
    return [...queue, ...(await loadWords(executor, otherIds))].filter((word) => word.collection.lang === lang);
  });
}

/** Lists the words of any collection whose term could be the typed `text`. */
export async function listTypedWordCandidates(database: Database, lang: TargetLanguage, text: string): Promise<Word[]> {
  const exactWords = await findWordsByTerms(database, lang, listArticleVariants(text, lang));
  const similarWords = await listSimilarWords(database, splitArticle(normalizeTerm(text), lang).text);
  return [...exactWords, ...similarWords.filter((word) => word.collection.lang === lang)];
}

function listArticleVariants(term: string, lang: TargetLanguage): string[] {
  const baseTerm = getBaseTerm(term, lang);
  return [normalizeTerm(term), baseTerm, ...getNotation(lang).articles.map((article) => `${article} ${baseTerm}`)];
}

/** Matches on the longest token of `text`, which also finds a term with punctuation or an annotation: "¡chao!". */
function listSimilarWords(database: Database, text: string): Promise<Word[]> {
  const longestToken = maxBy(text.split(/[\p{P}\s]/u), (token) => token.length);
  return database.read(async (executor) => {
    const rows = await executor
      .select({ id: words.id })
      .from(words)
      .where(and(sql`instr(${words.normalizedTerm}, ${longestToken}) > 0`, isNull(words.deletedAt)))
      .orderBy(sql`abs(length(${words.normalizedTerm}) - ${text.length})`)
      .limit(MAX_SIMILAR_WORD_COUNT);
    const wordIds = rows.map((row) => row.id);
    return loadWords(executor, wordIds);
  });
}
