import { clamp } from "es-toolkit";

import type { Database } from "./database";

/** A smaller correction is not worth a write, which refreshes every screen. */
const OFFSET_TOLERANCE_MS = 500;

/** Returns `updatedAt` for a local write: the estimated server time, and always later than the previous version. */
export function getNextUpdatedAt(database: Database, previousUpdatedAt = 0): number {
  return Math.max(database.getTime(), previousUpdatedAt + 1);
}

/** Corrects the clock offset with the `serverTime` of a response to a request sent at the device time `requestedAt`. */
export async function updateClockOffset(database: Database, serverTime: number, requestedAt: number): Promise<void> {
  const respondedAt = database.getDeviceTime();
  const storedOffset = database.getTime() - respondedAt;
  // The server read its clock between the request and the response, so any offset in this range can be right.
  const offset = clamp(storedOffset, serverTime - respondedAt, serverTime - requestedAt);
  if (Math.abs(offset - storedOffset) >= OFFSET_TOLERANCE_MS) await database.setClockOffset(offset);
}
