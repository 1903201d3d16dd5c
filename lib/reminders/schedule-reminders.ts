import { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit";
import type { TFunction } from "i18next";

import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { Word } from "@/lib/words/word";
import type { AppServices } from "@/services/app-services";
import type { NotificationService } from "@/services/notifications/notification-service";

import { listDeliveredDates, type DeliveryLog } from "./delivery-log";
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
