import { compact, uniq } from "es-toolkit";

import type { CollectionSummary } from "./collection-queries";

/** Returns "A1–B1", "A1" for a single level, or an empty string for an own collection. */
export function formatLevelRange({ minLevel, maxLevel }: CollectionSummary): string {
  return uniq(compact([minLevel, maxLevel])).join("–");
}
