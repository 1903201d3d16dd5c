import { debounce } from "es-toolkit";

import type { Account } from "@/lib/account/account";
import type { AppServices } from "@/services/app-services";

/** Database writes within this delay share one check. */
const UPDATE_DELAY_MS = 300;
/** The limit for audio that was played without being part of a download. */
const MAX_CACHE_BYTE_COUNT = 50_000_000;

/** Keeps the downloads current as words, the connection and the entitlement change. Returns the function that stops it. */
export function startDownloadUpdates(account: Account, { lifecycle, network }: AppServices) {
  const { database, downloads, entitlement, profile } = account;
  // A check that cannot read the database is repeated after the next write.
  const scheduleUpdate = debounce(() => void Promise.allSettled([downloads.updateChangedDownloads()]), UPDATE_DELAY_MS);

  function retryIfAvailable(isAvailable: boolean) {
    if (isAvailable) void downloads.retryDownloads();
  }

  const unsubscribeFunctions = [
    database.subscribe(scheduleUpdate),
    profile.state.subscribe(scheduleUpdate),
    lifecycle.isForeground.subscribe(retryIfAvailable),
    network.isOnline.subscribe(retryIfAvailable),
    entitlement.state.subscribe(({ isSubscribed }, previous) =>
      retryIfAvailable(isSubscribed && !previous.isSubscribed),
    ),
  ];
  void Promise.allSettled([downloads.updateChangedDownloads(), downloads.trimCache(MAX_CACHE_BYTE_COUNT)]);

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    scheduleUpdate.cancel();
  };
}
