import { millisecondsInWeek } from "date-fns/constants";

import type { Entitlement } from "@/lib/api/schema.gen";

export interface CachedEntitlement {
  entitlement: Entitlement;
  checkedAt: number;
}

/**
 * A subscription counts for 7 days after the server confirmed it. `expiresAt` is not compared, because
 * the store can renew the subscription while the phone is offline.
 */
export function hasSubscription({ entitlement, checkedAt }: CachedEntitlement, now: number): boolean {
  const isSubscribed = entitlement.status === "trial" || entitlement.status === "active";
  return isSubscribed && now - checkedAt <= millisecondsInWeek;
}
