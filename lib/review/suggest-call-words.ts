import { and, desc, eq, isNotNull, type SQL } from "drizzle-orm";
import { union, uniq } from "es-toolkit";

import type { Scenario, TargetLanguage } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { cards, collections, reviewStates } from "@/lib/database/schema";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";

import { isCardDue } from "./due-cards";
import { selectNewWordIds } from "./new-words";

export const MAX_SUGGESTED_WORD_COUNT = 5;

const SPARE_WORD_COUNT = 15;

/**
 * Suggests due words, those of the scenario's collection first. Then come the new words of that collection, which
 * needs no enrollment, the learner's other new words, and recently reviewed words. Any built-in word fills the rest,
 * because free talk and custom scenarios have no collection.
 */
export function suggestCallWords(database: Database, scope: StudyScope, scenario: Scenario): Promise<Word[]> {
  return database.read(async (executor) => {
    const query = { scope, scenario, now: database.getTime(), limit: MAX_SUGGESTED_WORD_COUNT };
    return loadWords(executor, await selectSuggestedIds(executor, query));
  });
}

/**
 * Lists `preferredWordIds` and the suggested words, followed by the spare words for `swapCallWord`. The first spare
 * words are the scenario's new ones, so that a swap replaces a due word that does not fit the scene with one that does.
 */
export function listCallWordCandidates(
  database: Database,
  scope: StudyScope,
  scenario: Scenario,
  preferredWordIds: string[] = [],
): Promise<Word[]> {
  return database.read(async (executor) => {
    const limit = SPARE_WORD_COUNT;
    const rankedIds = await selectSuggestedIds(executor, { scope, scenario, now: database.getTime(), limit });
    const isInScenario = await getScenarioFilter(executor, scope.targetLang, scenario);
    const sceneIds = await selectNewWordIds(executor, { where: isInScenario, level: scope.level, limit });
    const suggestedIds = rankedIds.slice(0, MAX_SUGGESTED_WORD_COUNT);
    return loadWords(executor, uniq([...preferredWordIds, ...suggestedIds, ...sceneIds, ...rankedIds]));
  });
}

/** Replaces the suggested word at `index` with the first spare word. The replaced word becomes the last spare one. */
export function swapCallWord<Candidate>(candidates: Candidate[], index: number): Candidate[] {
  const suggestedWords = candidates.slice(0, MAX_SUGGESTED_WORD_COUNT);
  const [replacement, ...spareWords] = candidates.slice(MAX_SUGGESTED_WORD_COUNT);
  if (replacement === undefined) return candidates;
  const replacedWords = suggestedWords.splice(index, 1, replacement);
  return [...suggestedWords, ...spareWords, ...replacedWords];
}

interface SuggestionQuery {
  scope: StudyScope;
  scenario: Scenario;
  now: number;
  limit: number;
}

async function selectSuggestedIds(executor: Executor, { scope, scenario, now, limit }: SuggestionQuery) {
  const { level, targetLang } = scope;
  const isInScenario = await getScenarioFilter(executor, targetLang, scenario);
  const isDue = and(isStudyable(scope), isCardDue(now));
  const isBuiltin = and(eq(cards.lang, targetLang), eq(cards.source, "builtin"));
  const queries = [
    () => selectWordIds(executor, { where: and(isDue, isInScenario), orderBy: cards.dueAt, limit }),
    () => selectWordIds(executor, { where: isDue, orderBy: cards.dueAt, limit }),
    () => selectNewWordIds(executor, { where: isInScenario, level, limit }),
    () => selectNewWordIds(executor, { where: isStudyable(scope), level, limit }),
    () => selectRecentWordIds(executor, and(isStudyable(scope), isNotNull(cards.dueAt)), limit),
    () => selectNewWordIds(executor, { where: isBuiltin, level, limit }),
  ];

  let wordIds: string[] = [];
  for (const runQuery of queries) {
    if (wordIds.length < limit) wordIds = union(wordIds, await runQuery());
  }
  return wordIds.slice(0, limit);
}

/** Matches the cards of the built-in collection whose theme is `scenario`. */
async function getScenarioFilter(executor: Executor, lang: TargetLanguage, scenario: Scenario): Promise<SQL> {
  const collection = await executor
    .select({ id: collections.id })
    .from(collections)
    .where(and(eq(collections.isBuiltin, true), eq(collections.lang, lang), eq(collections.theme, scenario)))
    .get();
  return eq(cards.collectionId, collection?.id ?? "");
}

async function selectRecentWordIds(executor: Executor, where: SQL | undefined, limit: number): Promise<string[]> {
  const rows = await executor
    .select({ id: cards.wordId })
    .from(cards)
    .innerJoin(reviewStates, eq(reviewStates.wordId, cards.wordId))
    .where(where)
    .orderBy(desc(reviewStates.updatedAt))
    .limit(limit);
  return rows.map((row) => row.id);
}
