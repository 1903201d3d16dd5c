import { and, desc, eq, isNotNull, type SQL } from "drizzle-orm";
import { union } from "es-toolkit";

import type { Scenario, TargetLanguage } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { cards, collections, reviewStates } from "@/lib/database/schema";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";

import { isCardDue } from "./due-cards";
import { selectNewWordIds } from "./new-words";

export const MAX_SUGGESTED_WORD_COUNT = 5;

/**
 * Suggests due words, those of the scenario's collection first. Then come the new words of that collection, which
 * needs no enrollment, the learner's other new words, and recently reviewed words. Any built-in word fills the rest,
 * because free talk and custom scenarios have no collection.
 */
export function suggestCallWords(database: Database, scope: StudyScope, scenario: Scenario): Promise<Word[]> {
  return database.read(async (executor) => {
    const now = database.getTime();
    const { level } = scope;
    const limit = MAX_SUGGESTED_WORD_COUNT;
    const isInScenario = eq(cards.collectionId, (await findCollectionId(executor, scope.targetLang, scenario)) ?? "");
    const isDue = and(isStudyable(scope), isCardDue(now));
    const isBuiltin = and(eq(cards.lang, scope.targetLang), eq(cards.source, "builtin"));
    const queries = [
      () => selectWordIds(executor, { where: and(isDue, isInScenario), orderBy: cards.dueAt, limit }),
      () => selectWordIds(executor, { where: isDue, orderBy: cards.dueAt, limit }),
      () => selectNewWordIds(executor, { where: isInScenario, level, limit }),
      () => selectNewWordIds(executor, { where: isStudyable(scope), level, limit }),
      () => selectRecentWordIds(executor, and(isStudyable(scope), isNotNull(cards.dueAt))),
      () => selectNewWordIds(executor, { where: isBuiltin, level, limit }),
    ];

    let wordIds: string[] = [];
    for (const runQuery of queries) {
      if (wordIds.length < limit) wordIds = union(wordIds, await runQuery());
    }
    return loadWords(executor, wordIds.slice(0, limit));
  });
}

async function findCollectionId(
  executor: Executor,
  lang: TargetLanguage,
  scenario: Scenario,
): Promise<string | undefined> {
  const collection = await executor
    .select({ id: collections.id })
    .from(collections)
    .where(and(eq(collections.isBuiltin, true), eq(collections.lang, lang), eq(collections.theme, scenario)))
    .get();
  return collection?.id;
}

async function selectRecentWordIds(executor: Executor, where: SQL | undefined): Promise<string[]> {
  const rows = await executor
    .select({ id: cards.wordId })
    .from(cards)
    .innerJoin(reviewStates, eq(reviewStates.wordId, cards.wordId))
    .where(where)
    .orderBy(desc(reviewStates.updatedAt))
    .limit(MAX_SUGGESTED_WORD_COUNT);
  return rows.map((row) => row.id);
}
