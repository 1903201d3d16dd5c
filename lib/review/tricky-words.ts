import { and, desc, eq, gte, ne, sql } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { cards, reviewStates } from "@/lib/database/schema";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";

import type { ReviewState } from "./schedule-review";

export const MIN_TRICKY_LAPSE_COUNT = 4;

export function isTricky({ lapses, stage }: ReviewState): boolean {
  return lapses >= MIN_TRICKY_LAPSE_COUNT && stage !== "mastered";
}

/** Lists the studyable words for which `isTricky` is true, starting with the one that has the most lapses. */
export function listTrickyWordIds(database: Database, scope: StudyScope): Promise<string[]> {
  const isCardStudyable = and(eq(cards.wordId, reviewStates.wordId), isStudyable(scope));
  return database.read(async (executor) => {
    const rows = await executor
      .select({ id: reviewStates.wordId })
      .from(reviewStates)
      .where(
        and(
          gte(reviewStates.lapses, MIN_TRICKY_LAPSE_COUNT),
          ne(reviewStates.stage, "mastered"),
          sql`exists (select 1 from ${cards} where ${isCardStudyable})`,
        ),
      )
      .orderBy(desc(reviewStates.lapses), reviewStates.dueAt);
    return rows.map((row) => row.id);
  });
}
