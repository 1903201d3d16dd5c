import { runInThisContext } from "node:vm";

// Jest gives a test a copy of process.env, and only the original changes the time zone of Date.
const { env } = runInThisContext("process") as NodeJS.Process;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Sets the device's IANA time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}
