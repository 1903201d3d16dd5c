import { and, lte, or, sql, type SQL } from "drizzle-orm";

import { cards } from "@/lib/database/schema";

import { getDayIntervalCutoff } from "./schedule-review";

/** Matches the cards whose interval is a day or more. */
export const hasDayInterval = sql`(select interval_days from review_states where word_id = ${cards}.word_id) >= 1`;

/** Matches the cards for which `isDue` is true at `now`. */
export function isCardDue(now: number): SQL | undefined {
  // The first condition bounds the index scan, so the interval is read only for the rest of the local date.
  return and(lte(cards.dueAt, getDayIntervalCutoff(now)), or(lte(cards.dueAt, now), hasDayInterval));
}
