import { eq } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { getMetadata } from "@/lib/database/metadata";
import { cards } from "@/lib/database/schema";

/** "partial" means that no sync has finished on this installation, although it already has words to study. */
type InitialSyncState = "empty" | "partial" | "complete";

export function getInitialSyncState(database: Database): Promise<InitialSyncState> {
  return database.read(async (executor) => {
    // Calls are the last table that a sync pulls.
    if ((await getMetadata(executor, "callCursor")) !== undefined) return "complete";
    return (await executor.$count(cards, eq(cards.isActive, true))) > 0 ? "partial" : "empty";
  });
}
