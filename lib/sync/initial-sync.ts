import { eq } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { getMetadata } from "@/lib/database/metadata";
import { cards } from "@/lib/database/schema";

/**
 * The progress of an installation's first sync. "partial" has some words to study, "studyable" has every word and
 * state, and "complete" also has the history, from which streaks and totals follow.
 */
type InitialSyncState = "empty" | "partial" | "studyable" | "complete";

export function getInitialSyncState(database: Database): Promise<InitialSyncState> {
  return database.read(async (executor) => {
    // A sync pulls the vocabulary, then the logs, then the calls.
    if ((await getMetadata(executor, "callCursor")) !== undefined) return "complete";
    if ((await getMetadata(executor, "logCursor")) !== undefined) return "studyable";
    return (await executor.$count(cards, eq(cards.isActive, true))) > 0 ? "partial" : "empty";
  });
}
