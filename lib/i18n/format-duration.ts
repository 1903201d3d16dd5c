import { differenceInCalendarDays } from "date-fns";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import type { TFunction } from "i18next";

import { getDueStart, type ReviewState } from "@/lib/review/schedule-review";

const units = [
  { name: "minutes", sizeMs: millisecondsInMinute, maxCount: 59 },
  { name: "hours", sizeMs: millisecondsInHour, maxCount: 23 },
  { name: "days", sizeMs: millisecondsInDay, maxCount: 99 },
  { name: "months", sizeMs: 30 * millisecondsInDay, maxCount: 23 },
] as const;

/** Formats a duration in one rounded unit: "10 min", "6 days". The minimum is 1 minute. */
export function formatDuration(t: TFunction, durationMs: number): string {
  for (const { name, sizeMs, maxCount } of units) {
    const count = Math.max(1, Math.round(durationMs / sizeMs));
    if (count <= maxCount) return t(`time.${name}`, { count });
  }
  return t("time.years", { count: Math.round(durationMs / (365 * millisecondsInDay)) });
}

/** Formats the time from `now` until a word is due. An interval of a day or more is counted in local dates. */
export function formatTimeUntilDue(t: TFunction, state: ReviewState, now: number): string {
  const dayCount = state.intervalDays >= 1 ? differenceInCalendarDays(state.dueAt, now) : 0;
  return formatDuration(t, dayCount > 0 ? dayCount * millisecondsInDay : getDueStart(state) - now);
}

/** Formats a duration as "m:ss". */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
