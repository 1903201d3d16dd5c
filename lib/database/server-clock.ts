import type { Database, Executor } from "./database";
import { getMetadata, setMetadata } from "./metadata";

/** A smaller change of the offset is network latency, and is not worth a write. */
const OFFSET_TOLERANCE_MS = 1000;

/** Returns `updatedAt` for a local write: the estimated server time, and always later than the previous version. */
export async function getNextUpdatedAt(executor: Executor, deviceTime: number, previousUpdatedAt = 0): Promise<number> {
  return Math.max(deviceTime + (await getClockOffset(executor)), previousUpdatedAt + 1);
}

/** Stores the difference between `serverTime`, which a response has just reported, and the device time. */
export async function updateClockOffset(database: Database, serverTime: number): Promise<void> {
  const offset = serverTime - database.getTime();
  if (Math.abs(offset - (await database.read(getClockOffset))) < OFFSET_TOLERANCE_MS) return;
  await database.write((executor) => setMetadata(executor, "clockOffsetMs", String(offset)), "sync");
}

async function getClockOffset(executor: Executor): Promise<number> {
  return Number((await getMetadata(executor, "clockOffsetMs")) ?? 0);
}
