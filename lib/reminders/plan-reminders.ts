import { addDays } from "date-fns";
import { range } from "es-toolkit";
import type { TFunction } from "i18next";

import { formatLocalDate } from "@/lib/review/local-date";
import { isDue } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";
import type { DailyNotification } from "@/services/notifications/notification-service";

import { parseLocalDateTime } from "./reminder-time";

/** Reminders continue for this many days after the app was last open. */
export const PLANNED_DAY_COUNT = 21;

export interface ReminderPlanOptions {
  /** Sorted by due time. */
  scheduledWords: Word[];
  time: string;
  now: number;
  /** The local dates that already had a notification. */
  deliveredDates: string[];
}

/** Plans one notification for each day on which a word is due at `time`. Successive days rotate through the due words. */
export function planReminders(t: TFunction, options: ReminderPlanOptions): DailyNotification[] {
  const { scheduledWords, time, now, deliveredDates } = options;
  return range(PLANNED_DAY_COUNT).flatMap((dayIndex) => {
    const localDate = formatLocalDate(addDays(now, dayIndex));
    const deliveryAt = parseLocalDateTime(localDate, time).getTime();
    if (deliveryAt <= now || deliveredDates.includes(localDate)) return [];

    const dueWords = scheduledWords.filter(({ state }) => isDue(state, deliveryAt));
    const word = dueWords[dayIndex % dueWords.length];
    return word ? [{ localDate, ...formatReminder(t, word) }] : [];
  });
}

export function formatReminder(t: TFunction, { term, translation }: Pick<Word, "term" | "translation">) {
  return { title: t("reminders.notificationTitle", { term }), body: translation };
}
