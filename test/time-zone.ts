import { runInThisContext } from "node:vm";

// Jest gives a test a copy of process.env, and only the original changes the time zone of Date.
const { env } = runInThisContext("process") as NodeJS.Process;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Sets the device's IANA time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

/** Sets a time zone, without daylight saving, in which the current time is within `hour`. */
export function setLocalHour(hour: number): void {
  const offsetHours = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc zone's name is the opposite of its UTC offset.
  setTimeZone(`Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`);
}
