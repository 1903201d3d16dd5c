import { millisecondsInWeek } from "date-fns/constants";

import type { Entitlement, EntitlementStatus } from "@/lib/api/schema.gen";

export interface CachedEntitlement {
  entitlement: Entitlement;
  checkedAt: number;
}

export function isSubscribedStatus(status: EntitlementStatus): boolean {
  return status === "trial" || status === "active";
}

/**
 * A subscription counts for 7 days after the server confirmed it. `expiresAt` is not compared, because
 * the store can renew the subscription while the phone is offline.
 */
export function hasSubscription({ entitlement, checkedAt }: CachedEntitlement, now: number): boolean {
  return isSubscribedStatus(entitlement.status) && now - checkedAt <= millisecondsInWeek;
}
