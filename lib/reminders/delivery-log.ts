import { subDays } from "date-fns";
import { uniq } from "es-toolkit";

import { formatLocalDate } from "@/lib/review/local-date";

import { parseLocalDateTime } from "./reminder-time";

interface PendingDelivery {
  localDate: string;
  time: string;
  /** Epoch milliseconds, computed in the time zone in which the notification was scheduled. */
  deliveryAt: number;
}

/** The system does not report a delivery to a closed app, so deliveries are inferred from what was scheduled. */
export interface DeliveryLog {
  deliveredDates: string[];
  pendingDeliveries: PendingDelivery[];
}

/**
 * Lists the local dates, from yesterday on, that can have had a notification. After a time zone change iOS delivers at
 * the local time and Android at `deliveryAt`, so either one counts.
 */
export function listDeliveredDates({ deliveredDates, pendingDeliveries }: DeliveryLog, now: number): string[] {
  const newDates = pendingDeliveries
    .flatMap(({ localDate, time, deliveryAt }) => [parseLocalDateTime(localDate, time).getTime(), deliveryAt])
    .filter((deliveryAt) => deliveryAt <= now)
    .map(formatLocalDate);
  const yesterday = formatLocalDate(subDays(now, 1));
  return uniq([...deliveredDates, ...newDates]).filter((localDate) => localDate >= yesterday);
}
