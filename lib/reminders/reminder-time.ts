import { parseISO } from "date-fns";

export const DEFAULT_REMINDER_TIME = "19:00";

/** Returns `time` ("HH:mm") on `localDate` in the device's time zone. A time that daylight saving skips moves forward. */
export function parseLocalDateTime(localDate: string, time: string): Date {
  return parseISO(`${localDate}T${time}`);
}

/** Returns a Date for `time` ("HH:mm"), on a date without a daylight saving change. */
export function parseTime(time: string): Date {
  return parseLocalDateTime("2026-01-01", time);
}

/** Formats `time` ("HH:mm") as `languageTag` does: "19:00" or "7:00 PM". */
export function formatTime(time: string, languageTag: string): string {
  return parseTime(time).toLocaleTimeString(languageTag, { hour: "numeric", minute: "2-digit" });
}
