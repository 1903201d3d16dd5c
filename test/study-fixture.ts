import { eq, isNull, sql } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { reviewLogs, words } from "@/lib/database/schema";

/** Due words in study order. A session asks for them by flip, choice, type and listen. */
export const DUE_WORD_SEEDS = [
  { term: "la maleta", translation: "suitcase", example: "Mi maleta pesa mucho.", state: { dueAt: 1 } },
  { term: "el equipaje", translation: "luggage", state: { dueAt: 2 } },
  { term: "el año", translation: "year", state: { dueAt: 3 } },
  { term: "el retraso", translation: "delay", state: { dueAt: 4 } },
] as const;

/** Lists the reviews that were not undone, in the order of their recording. */
export function listReviews(database: Database) {
  return database.read((executor) =>
    executor
      .select({ term: words.term, grade: reviewLogs.grade, mechanic: reviewLogs.mechanic })
      .from(reviewLogs)
      .innerJoin(words, eq(words.id, reviewLogs.wordId))
      .where(isNull(reviewLogs.deletedAt))
      .orderBy(sql`${reviewLogs}.rowid`),
  );
}
