import { getBody } from "@/lib/api/api-client";
import { startDownloadUpdates } from "@/lib/downloads/download-updates";
import { startEntitlementUpdates } from "@/lib/entitlement/entitlement-updates";
import { refreshScenes } from "@/lib/missions/missions";
import type { AppServices } from "@/services/app-services";

import type { Account } from "./account";
import type { SessionStore } from "./session-store";

/**
 * Syncs, and refreshes the token, the entitlement and the scenes, now, on each return to the foreground and on each
 * reconnection. Returns the function that stops it.
 */
export function startBackgroundUpdates(account: Account, services: AppServices, sessionStore: SessionStore) {
  const { sync, profile, entitlement } = account;

  async function renewToken() {
    const session = await getBody(account.api.POST("/auth/refresh"));
    const isSignedIn = account.getToken() !== undefined;
    if (isSignedIn) sessionStore.setState({ session });
  }

  function refreshStoredValues() {
    // After a failure the stored values stay in use until the next attempt.
    void Promise.allSettled([renewToken(), entitlement.refresh(), refreshScenes(account.database, account.api)]);
  }

  function handleAvailabilityChange(isAvailable: boolean) {
    if (!isAvailable) return;
    sync.requestSync();
    refreshStoredValues();
  }

  const unsubscribeFunctions = [
    startDownloadUpdates(account, services),
    startEntitlementUpdates(entitlement),
    services.lifecycle.isForeground.subscribe(handleAvailabilityChange),
    services.network.isOnline.subscribe(handleAvailabilityChange),
    profile.state.subscribe(({ pendingPatch }, previous) => {
      if (pendingPatch && pendingPatch !== previous.pendingPatch) sync.requestSync();
    }),
    // The server accepts the rows that it rejected without a subscription.
    entitlement.state.subscribe(({ isSubscribed }, previous) => {
      if (isSubscribed && !previous.isSubscribed) sync.requestSync();
    }),
  ];
  sync.start();
  refreshStoredValues();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    sync.stop();
  };
}
