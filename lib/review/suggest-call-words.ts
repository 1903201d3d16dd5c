import { and, desc, eq, inArray, isNotNull, not, type SQL } from "drizzle-orm";
import { difference, partition, uniq } from "es-toolkit";

import type { Scenario, TargetLanguage } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { cards, collections, reviewStates } from "@/lib/database/schema";
import { parseTerm } from "@/lib/words/parse-term";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";
import { getNotation, isFunctionWord } from "@/lib/words/term-notation";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";

import { isCardDue } from "./due-cards";
import { selectNewWordIds } from "./new-words";

export const MAX_SUGGESTED_WORD_COUNT = 5;

/** A scene offers few openings for other words, so some of the suggested words always belong to it. */
const MAX_UNRELATED_WORD_COUNT = 3;

/** Term notation does not list these as function words. */
const SPANISH_COORDINATORS = ["y", "o"];

interface SuggestionOptions {
  /** These words precede all others. */
  preferredWordIds?: string[];
  /** The number of words for `swapCallWord` that follow the suggested ones. */
  spareWordCount?: number;
}

/**
 * Suggests the due and new words of the scene's collections, which need no enrollment, and a few other due words.
 * Then come the remaining due words, the learner's other new words, and recently reviewed words. Any built-in word
 * fills the rest, because free talk and custom scenarios have no collection. Function words come last.
 */
export function suggestCallWords(
  database: Database,
  scope: StudyScope,
  scenario: Scenario,
  { preferredWordIds = [], spareWordCount = 0 }: SuggestionOptions = {},
): Promise<Word[]> {
  return database.read(async (executor) => {
    const { level, targetLang } = scope;
    const limit = MAX_SUGGESTED_WORD_COUNT + spareWordCount;
    const isInScenario = await getScenarioFilter(executor, targetLang, scenario);
    const isDue = and(isStudyable(scope), isCardDue(database.getTime()));
    const isBuiltin = and(eq(cards.lang, targetLang), eq(cards.source, "builtin"));
    const selectDueIds = (where: SQL) =>
      selectWordIds(executor, { where: and(isDue, where), orderBy: cards.dueAt, limit });

    const dueSceneIds = await selectDueIds(isInScenario);
    const sceneIds = [...dueSceneIds, ...(await selectNewWordIds(executor, { where: isInScenario, level, limit }))];
    const otherDueIds = await selectDueIds(not(isInScenario));
    const unrelatedIds = otherDueIds.slice(0, MAX_UNRELATED_WORD_COUNT);
    const sceneWordCount = Math.max(dueSceneIds.length, MAX_SUGGESTED_WORD_COUNT - unrelatedIds.length);
    const wordIds = uniq(
      [preferredWordIds, sceneIds.slice(0, sceneWordCount), unrelatedIds, sceneIds, otherDueIds].flat(),
    );

    const fallbackQueries = [
      () => selectNewWordIds(executor, { where: isStudyable(scope), level, limit }),
      () => selectRecentWordIds(executor, and(isStudyable(scope), isNotNull(cards.dueAt)), limit),
      () => selectNewWordIds(executor, { where: isBuiltin, level, limit }),
    ];
    const words = await loadWords(executor, wordIds);
    for (const runQuery of fallbackQueries) {
      if (words.filter(isContentWord).length >= limit) break;
      const loadedIds = words.map((word) => word.id);
      words.push(...(await loadWords(executor, difference(await runQuery(), loadedIds))));
    }
    return partition(words, isContentWord).flat().slice(0, limit);
  });
}

/** Almost any sentence contains a function word such as "of" or "que", so its use is no evidence of recall. */
function isContentWord({ term, collection: { lang } }: Word): boolean {
  const [{ article, text }] = parseTerm(term, lang).alternatives;
  return article !== "" || !(isFunctionWord(text, getNotation(lang)) || SPANISH_COORDINATORS.includes(text));
}

/** Replaces the suggested word at `index` with the first spare word. The replaced word becomes the last spare one. */
export function swapCallWord<Candidate>(candidates: Candidate[], index: number): Candidate[] {
  const suggestedWords = candidates.slice(0, MAX_SUGGESTED_WORD_COUNT);
  const [replacement, ...spareWords] = candidates.slice(MAX_SUGGESTED_WORD_COUNT);
  if (replacement === undefined) return candidates;
  const replacedWords = suggestedWords.splice(index, 1, replacement);
  return [...suggestedWords, ...spareWords, ...replacedWords];
}

/** Matches the cards of the built-in collections whose scene is `scenario`. */
async function getScenarioFilter(executor: Executor, lang: TargetLanguage, scenario: Scenario): Promise<SQL> {
  const rows = await executor
    .select({ id: collections.id })
    .from(collections)
    .where(and(eq(collections.lang, lang), eq(collections.scene, scenario)));
  const collectionIds = rows.map((row) => row.id);
  return inArray(cards.collectionId, collectionIds);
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
