import { parseISO } from "date-fns";

export const DEFAULT_REMINDER_TIME = "19:00";

/** Returns `time` ("HH:mm") on `localDate` in the device's time zone. A time that daylight saving skips moves forward. */
export function parseLocalDateTime(localDate: string, time: string): Date {
  return parseISO(`${localDate}T${time}`);
}
