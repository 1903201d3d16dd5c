import type { KeepAwakeService } from "@/services/keep-awake/keep-awake-service";

export const browserKeepAwake: KeepAwakeService = {
  acquireLock() {
    // A hidden page and a headless browser refuse the lock.
    const lockRequest = navigator.wakeLock.request("screen").catch(() => null);
    return () => void lockRequest.then((lock) => lock?.release());
  },
};
