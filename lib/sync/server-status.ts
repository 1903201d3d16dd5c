import { eq, like, ne } from "drizzle-orm";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { Database, Executor } from "@/lib/database/database";
import { getMetadata, setMetadata } from "@/lib/database/metadata";
import { markRowsPending } from "@/lib/database/pending-changes";
import { collections, enrollments, metadata, reviewLogs, reviewStates, words } from "@/lib/database/schema";
import { updateClockOffset } from "@/lib/database/server-clock";

/** Measures the clock offset, and prepares a full exchange of rows if the server was restored from a backup. */
export async function checkServerStatus(database: Database, api: ApiClient): Promise<void> {
  const requestedAt = database.getDeviceTime();
  const { epoch, serverTime } = await getBody(api.GET("/sync/status"));
  await updateClockOffset(database, Date.parse(serverTime), requestedAt);

  const knownEpoch = await database.read((executor) => getMetadata(executor, "syncEpoch"));
  if (epoch === knownEpoch) return;
  await database.write(async (executor) => {
    if (knownEpoch !== undefined) await resetSyncProgress(executor);
    await setMetadata(executor, "syncEpoch", epoch);
  }, "sync");
}

/** A restored server can lack any row that it has acknowledged, and reuses the change numbers behind the cursors. */
async function resetSyncProgress(executor: Executor): Promise<void> {
  await markRowsPending(executor, collections, eq(collections.isBuiltin, false));
  await markRowsPending(executor, words, ne(words.source, "builtin"));
  for (const table of [enrollments, reviewStates, reviewLogs]) await markRowsPending(executor, table);
  await executor.update(metadata).set({ value: "0" }).where(like(metadata.key, "%Cursor"));
}
