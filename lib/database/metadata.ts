import { eq } from "drizzle-orm";

import { upsertRows } from "./bulk-queries";
import type { Executor } from "./database";
import { metadata } from "./schema";

export type CursorKey = `${"collection" | "enrollment" | "word" | "review" | "recentLog" | "log" | "call"}Cursor`;

type MetadataKey =
  | CursorKey
  | "builtinVersion"
  | "clockOffsetMs"
  | "syncEpoch"
  | "lastPlayedCollectionId"
  | "scenes"
  | "isStudyAudioEnabled";

export async function getMetadata(executor: Executor, key: MetadataKey): Promise<string | undefined> {
  const row = await executor.select().from(metadata).where(eq(metadata.key, key)).get();
  return row?.value;
}

export function setMetadata(executor: Executor, key: MetadataKey, value: string): Promise<void> {
  return upsertRows(executor, metadata, [{ key, value }]);
}
