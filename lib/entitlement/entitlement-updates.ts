import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import type { EntitlementCache } from "./entitlement-cache";
import { getCacheExpiryTime, type CachedEntitlement } from "./has-subscription";

/** A store can report a renewal some minutes after the plan's expiry. */
const DELAYS_AFTER_EXPIRY_MS = [0, millisecondsInMinute, 15 * millisecondsInMinute];

/** Refreshes `cache` when it or its plan expires, and otherwise every hour. Returns the function that stops it. */
export function startEntitlementUpdates(cache: EntitlementCache): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh(cached: CachedEntitlement) {
    clearTimeout(timer);
    timer = setTimeout(() => void Promise.allSettled([cache.refresh()]), getRefreshDelay(cached, Date.now()));
  }

  scheduleRefresh(cache.state.getState());
  // A refresh that fails also sets the state, and thereby schedules the next one.
  const unsubscribe = cache.state.subscribe(scheduleRefresh);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function getRefreshDelay(cached: CachedEntitlement, now: number): number {
  const { expiresAt } = cached.entitlement;
  const planRefreshTimes = expiresAt ? DELAYS_AFTER_EXPIRY_MS.map((delay) => Date.parse(expiresAt) + delay) : [];
  const futureTimes = [...planRefreshTimes, getCacheExpiryTime(cached)].filter((time) => time > now);
  return Math.min(now + millisecondsInHour, ...futureTimes) - now;
}
