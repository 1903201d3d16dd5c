import { getTableName } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import type { Database } from "@/lib/database/database";
import { countRejectedChanges } from "@/lib/database/pending-changes";
import { words } from "@/lib/database/schema";

interface Rejection {
  cause: "wordLimit" | "collectionLimit" | "quota" | "unexpected";
  count: number;
}

/** Returns why the server rejects pending changes, or null. A free limit comes first, since the learner can lift it. */
export async function findRejection(database: Database): Promise<Rejection | null> {
  const groups = await database.read(countRejectedChanges);
  const overLimit = groups.find((group) => group.code === "subscription_required");
  if (overLimit) {
    const cause = overLimit.tableName === getTableName(words) ? "wordLimit" : "collectionLimit";
    return { cause, count: overLimit.changeCount };
  }
  // A row with a missing parent is accepted as soon as its parent is.
  const count = sumBy(groups, (group) => (group.code === "missing_parent" ? 0 : group.changeCount));
  const cause = groups.some((group) => group.code === "quota_exceeded") ? "quota" : "unexpected";
  return count > 0 ? { cause, count } : null;
}
