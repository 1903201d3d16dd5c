import { eq, sql } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { cards } from "@/lib/database/schema";
import { isCardDue } from "@/lib/review/due-cards";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";
import { listWords } from "@/lib/words/word-queries";

/** iOS creates a player item for every queued track in advance. */
const MAX_WORD_COUNT = 200;

export async function selectListenWords(database: Database, collectionId: string): Promise<Word[]> {
  return (await selectCollectionWords(database, collectionId)).filter((word) => !word.state.isPaused);
}

/** Returns a collection's words in list order. Of a larger one it returns the due words, then a random sample. */
async function selectCollectionWords(database: Database, collectionId: string): Promise<Word[]> {
  const where = eq(cards.collectionId, collectionId);
  const wordCount = await database.read((executor) => executor.$count(cards, where));
  if (wordCount <= MAX_WORD_COUNT) return listWords(database, collectionId);

  const orderBy = sql`coalesce(${isCardDue(database.getTime())}, false) desc, random()`;
  return database.read(async (executor) =>
    loadWords(executor, await selectWordIds(executor, { where, orderBy, limit: MAX_WORD_COUNT })),
  );
}
