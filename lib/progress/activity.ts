import { eachDayOfInterval, endOfISOWeek, startOfISOWeek, subDays } from "date-fns";
import { eq, gt } from "drizzle-orm";

import type { Database } from "@/lib/database/database";
import { calls, dailyTotals } from "@/lib/database/schema";
import { formatLocalDate } from "@/lib/review/local-date";

import { calculateStreak, type Streak } from "./streak";

const RECENT_DAY_COUNT = 30;

export interface DayActivity {
  localDate: string;
  reviewCount: number;
  /** Whether the date has a review or a call. */
  isActive: boolean;
}

export interface Activity {
  today: string;
  streak: Streak;
  /** The last 30 days, ending with today. */
  recentDays: DayActivity[];
  /** The current week, from Monday to Sunday. */
  weekDays: DayActivity[];
}

/** Returns the learner's activity in both languages. */
export function getActivity(database: Database): Promise<Activity> {
  return database.read(async (executor) => {
    const totals = await executor.select().from(dailyTotals).where(gt(dailyTotals.reviewCount, 0));
    const callDates = await executor
      .selectDistinct({ localDate: calls.localDate })
      .from(calls)
      .where(eq(calls.hasLearnerInput, true));
    const reviewCounts = new Map(totals.map((total) => [total.localDate, total.reviewCount]));
    const activeDates = new Set([...totals, ...callDates].map((row) => row.localDate));

    function listDays(start: Date, end: Date): DayActivity[] {
      return eachDayOfInterval({ start, end })
        .map(formatLocalDate)
        .map((localDate) => ({
          localDate,
          reviewCount: reviewCounts.get(localDate) ?? 0,
          isActive: activeDates.has(localDate),
        }));
    }

    const now = new Date(database.getTime());
    const today = formatLocalDate(now);
    return {
      today,
      streak: calculateStreak(activeDates, today),
      recentDays: listDays(subDays(now, RECENT_DAY_COUNT - 1), now),
      weekDays: listDays(startOfISOWeek(now), endOfISOWeek(now)),
    };
  });
}
