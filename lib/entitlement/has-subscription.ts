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
export function hasSubscription(cached: CachedEntitlement, now: number): boolean {
  return isSubscribedStatus(cached.entitlement.status) && now < getCacheExpiryTime(cached);
}

/** Returns the first millisecond at which the cache is more than 7 days old. */
export function getCacheExpiryTime({ checkedAt }: CachedEntitlement): number {
  return checkedAt + millisecondsInWeek + 1;
}
