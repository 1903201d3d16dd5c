import { clamp } from "es-toolkit";

import type { Database, Executor } from "./database";
import { getMetadata, setMetadata } from "./metadata";

/** A smaller correction is not worth a write, which refreshes every screen. */
const OFFSET_TOLERANCE_MS = 500;

/** Returns `updatedAt` for a local write: the estimated server time, and always later than the previous version. */
export async function getNextUpdatedAt(executor: Executor, deviceTime: number, previousUpdatedAt = 0): Promise<number> {
  return Math.max(deviceTime + (await getClockOffset(executor)), previousUpdatedAt + 1);
}

/** Corrects the stored clock offset with the `serverTime` of a response to a request sent at `requestedAt`. */
export async function updateClockOffset(database: Database, serverTime: number, requestedAt: number): Promise<void> {
  // The server read its clock between the request and the response, so any offset in this range can be right.
  const minOffset = serverTime - database.getTime();
  const maxOffset = serverTime - requestedAt;
  const storedOffset = await database.read(getClockOffset);
  const offset = clamp(storedOffset, minOffset, maxOffset);
  if (Math.abs(offset - storedOffset) < OFFSET_TOLERANCE_MS) return;
  await database.write((executor) => setMetadata(executor, "clockOffsetMs", String(offset)), "sync");
}

async function getClockOffset(executor: Executor): Promise<number> {
  return Number((await getMetadata(executor, "clockOffsetMs")) ?? 0);
}
