import { millisecondsInDay } from "date-fns/constants";

export interface Streak {
  currentDays: number;
  bestDays: number;
}

/** Counts runs of consecutive `activeDates`. A run that ended yesterday stands until the end of `today`. */
export function calculateStreak(activeDates: Iterable<string>, today: string): Streak {
  const dayNumbers = [...new Set(activeDates)].map(toDayNumber).sort((first, second) => first - second);
  const runLengths = new Map<number, number>();
  for (const dayNumber of dayNumbers) runLengths.set(dayNumber, (runLengths.get(dayNumber - 1) ?? 0) + 1);

  // After travel to an earlier time zone, the run can end tomorrow.
  const currentRunLengths = [-1, 0, 1].map((offset) => runLengths.get(toDayNumber(today) + offset) ?? 0);
  return { currentDays: Math.max(...currentRunLengths), bestDays: Math.max(0, ...runLengths.values()) };
}

/** A date without a time parses as midnight in UTC, where every day has 24 hours. */
function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / millisecondsInDay;
}
