import { Mutex } from "async-mutex";
import { subDays } from "date-fns";
import { isEqual, uniq } from "es-toolkit";
import type { TFunction } from "i18next";

import { formatLocalDate } from "@/lib/review/local-date";
import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { Word } from "@/lib/words/word";
import type { AppServices } from "@/services/app-services";
import type { NotificationService } from "@/services/notifications/notification-service";

import { planReminders } from "./plan-reminders";
import { parseLocalDateTime } from "./reminder-time";

type ReminderServices = Pick<AppServices, "notifications" | "settingsStorage">;

// The schedule belongs to the device, so the changes of all accounts run one at a time.
const mutex = new Mutex();
// It is not stored, because a force stop or a restored backup removes the pending notifications between launches.
const appliedPlans = new WeakMap<NotificationService, object>();

/** Replaces the pending reminders, unless they would stay the same. `scheduledWords` is sorted by due time. */
export function scheduleReminders(
  t: TFunction,
  services: ReminderServices,
  scheduledWords: Word[],
  time: string,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const log = await loadDeliveryLog(services);
    const now = Date.now();
    const deliveredDates = listDeliveredDates(log.getState(), now);
    const reminders = planReminders(t, { scheduledWords, time, now, deliveredDates });
    const pendingDeliveries = reminders.map(({ localDate }) => ({
      localDate,
      time,
      deliveryAt: parseLocalDateTime(localDate, time).getTime(),
    }));
    log.setState({ deliveredDates, pendingDeliveries });

    const plan = { reminders, pendingDeliveries };
    if (isEqual(plan, appliedPlans.get(services.notifications))) return;
    // A failure leaves the pending notifications unknown.
    appliedPlans.delete(services.notifications);
    await services.notifications.scheduleDaily(time, reminders);
    appliedPlans.set(services.notifications, plan);
  });
}

export function cancelReminders(services: ReminderServices): Promise<void> {
  return mutex.runExclusive(async () => {
    const log = await loadDeliveryLog(services);
    log.setState({ deliveredDates: listDeliveredDates(log.getState(), Date.now()), pendingDeliveries: [] });
    appliedPlans.delete(services.notifications);
    await services.notifications.cancelAll();
  });
}

function loadDeliveryLog({ settingsStorage }: ReminderServices) {
  return loadPersistentStore<DeliveryLog>(settingsStorage, "reminders", { deliveredDates: [], pendingDeliveries: [] });
}

interface PendingDelivery {
  localDate: string;
  time: string;
  /** Epoch milliseconds, computed in the time zone in which the notification was scheduled. */
  deliveryAt: number;
}

/** The system does not report a delivery to a closed app, so deliveries are inferred from what was scheduled. */
interface DeliveryLog {
  deliveredDates: string[];
  pendingDeliveries: PendingDelivery[];
}

/**
 * Lists the local dates, from yesterday on, that can have had a notification. After a time zone change iOS delivers at
 * the local time and Android at `deliveryAt`, so either one counts.
 */
function listDeliveredDates({ deliveredDates, pendingDeliveries }: DeliveryLog, now: number): string[] {
  const newDates = pendingDeliveries
    .flatMap(({ localDate, time, deliveryAt }) => [parseLocalDateTime(localDate, time).getTime(), deliveryAt])
    .filter((deliveryAt) => deliveryAt <= now)
    .map(formatLocalDate);
  const yesterday = formatLocalDate(subDays(now, 1));
  return uniq([...deliveredDates, ...newDates]).filter((localDate) => localDate >= yesterday);
}
