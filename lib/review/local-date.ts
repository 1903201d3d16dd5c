import { formatISO } from "date-fns";

/** Returns the calendar date of `time` in the device's time zone, as "2026-10-24". */
export function formatLocalDate(time: number | Date): string {
  return formatISO(time, { representation: "date" });
}
