import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { createI18n } from "./create-i18n";
import { formatDuration, formatMinutesAndSeconds } from "./format-duration";

test.each([
  [1000, "1 min"],
  [10 * millisecondsInMinute, "10 min"],
  [60 * millisecondsInMinute, "1 hour"],
  [millisecondsInDay - 1000, "1 day"],
  [6.25 * millisecondsInDay, "6 days"],
  [125 * millisecondsInDay, "4 months"],
  [1100 * millisecondsInDay, "3 years"],
])("formats %d ms as %s", (durationMs, expected) => {
  expect(formatDuration(createI18n("en").t, durationMs)).toBe(expected);
});

test("pads seconds to two digits", () => {
  expect(formatMinutesAndSeconds(185)).toBe("3:05");
});
