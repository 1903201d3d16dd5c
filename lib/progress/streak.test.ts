import { calculateStreak } from "./streak";

const TODAY = "2026-03-02";

test.each([
  ["is zero without activity", [], 0, 0],
  ["continues across the end of a month", ["2026-03-02", "2026-02-28", "2026-03-01"], 3, 3],
  ["stands while today has no activity yet", ["2026-02-28", "2026-03-01"], 2, 2],
  ["ends after a date without activity", ["2026-02-27", "2026-02-28"], 0, 2],
  ["remembers a longer earlier run", ["2026-01-01", "2026-01-02", "2026-03-02"], 1, 2],
  ["includes a date that began in a later time zone", ["2026-03-02", "2026-03-03"], 2, 2],
])("a streak %s", (_, activeDates, currentDays, bestDays) => {
  expect(calculateStreak(activeDates, TODAY)).toEqual({ currentDays, bestDays });
});
