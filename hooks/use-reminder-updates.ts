import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { watchQuery } from "@/lib/database/watch-query";
import { PLANNED_DAY_COUNT } from "@/lib/reminders/plan-reminders";
import { cancelReminders, scheduleReminders } from "@/lib/reminders/schedule-reminders";
import { listScheduledWords } from "@/lib/review/study-queue";

import { useAccount, useStudyScope, useUser } from "./use-account";
import { useNotificationPermission } from "./use-notification-permission";
import { useServices } from "./use-services";

/** Keeps the pending reminders in step with the words, the reminder time, the permission and the time zone. */
export function useReminderUpdates() {
  const { t } = useTranslation();
  const services = useServices();
  const { database } = useAccount();
  const { reminderTime } = useUser();
  const scope = useStudyScope();
  const permission = useNotificationPermission().data;

  useEffect(() => {
    if (permission === undefined) return;
    if (permission !== "granted" || reminderTime === null) {
      void cancelReminders(services);
      return;
    }
    return watchQuery({
      database,
      lifecycle: services.lifecycle,
      readData: () => listScheduledWords(database, scope, { limit: PLANNED_DAY_COUNT }),
      onData: (words) => scheduleReminders(t, services, words, reminderTime),
    });
  }, [t, services, database, reminderTime, scope, permission]);
}
