import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import { GRADES, scheduleReview } from "@/lib/review/schedule-review";
import { buildDueState } from "@/test/builders/words";

import { createI18n } from "./create-i18n";
import { formatDuration, formatMinutesAndSeconds, formatTimeUntilDue } from "./format-duration";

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

test.each([
  ["2026-06-01T09:00", "7 days"],
  ["2026-06-01T15:00", "8 days"],
])("an interval of 7.5 days from %s is %s at the review and 5 minutes later", (reviewTime, expected) => {
  const { t } = createI18n("en");
  const now = new Date(reviewTime).getTime();
  const state = scheduleReview(buildDueState({ intervalDays: 3 }), GRADES.good, now);

  expect(formatTimeUntilDue(t, state, now)).toBe(expected);
  expect(formatTimeUntilDue(t, state, now + 5 * millisecondsInMinute)).toBe(expected);
});

test("counts the hours until 04:00 on the due date", () => {
  const state = buildDueState({ dueAt: new Date("2026-06-02T21:00").getTime() });

  expect(formatTimeUntilDue(createI18n("en").t, state, new Date("2026-06-02T01:00").getTime())).toBe("3 hours");
});

test("pads seconds to two digits", () => {
  expect(formatMinutesAndSeconds(185)).toBe("3:05");
});
