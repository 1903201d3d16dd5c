import { Mutex } from "async-mutex";
import { millisecondsInMinute } from "date-fns/constants";
import { noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Database } from "@/lib/database/database";
import { countPendingChanges } from "@/lib/database/pending-changes";
import type { ReadableStore } from "@/lib/store/readable-store";

/** Local changes within this delay share one sync. */
export const CHANGE_DELAY_MS = 2000;
export const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * millisecondsInMinute;

export interface SyncStatus {
  isSyncing: boolean;
  /** The number of rows that the server has not accepted yet. */
  pendingCount: number;
  /** Null until a sync of this engine succeeds. */
  lastSuccessAt: number | null;
  /** The error of the latest sync, or null if it succeeded. */
  lastError: unknown;
}

export interface SyncEngine {
  status: ReadableStore<SyncStatus>;
  /** Syncs now, after each local change, and with exponential backoff after a failure. */
  start(): void;
  stop(): void;
  /** Starts a sync in the background. A failure is reported in `status`. */
  requestSync(): void;
  /** Resolves after a sync that began after this call, or rejects with its error. */
  syncNow(): Promise<void>;
}

/** Decides when `syncDatabase` runs, and never runs it concurrently. */
export function createSyncEngine(database: Database, syncDatabase: () => Promise<void>): SyncEngine {
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    pendingCount: 0,
    lastSuccessAt: null,
    lastError: null,
  }));
  const mutex = new Mutex();
  let queuedSync: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;
  let failureCount = 0;

  function syncNow(): Promise<void> {
    queuedSync ??= mutex.runExclusive(() => {
      queuedSync = undefined;
      return runSync();
    });
    return queuedSync;
  }

  function requestSync(): void {
    // runSync has already reported the error and scheduled the retry.
    syncNow().catch(noop);
  }

  async function runSync(): Promise<void> {
    cancelTimer();
    status.setState({ isSyncing: true });
    try {
      await updatePendingCount();
      await syncDatabase().finally(updatePendingCount);
      failureCount = 0;
      status.setState({ isSyncing: false, lastSuccessAt: database.getTime(), lastError: null });
    } catch (error) {
      scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
      status.setState({ isSyncing: false, lastError: error });
      throw error;
    }
  }

  async function updatePendingCount(): Promise<void> {
    status.setState({ pendingCount: await database.read(countPendingChanges) });
  }

  function scheduleSync(delayMs: number): void {
    const isStarted = unsubscribe !== undefined;
    if (isStarted) timer ??= setTimeout(requestSync, delayMs);
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    status,
    syncNow,
    requestSync,
    start() {
      unsubscribe ??= database.subscribe((origin) => {
        if (origin !== "local") return;
        scheduleSync(CHANGE_DELAY_MS);
        updatePendingCount().catch((error: unknown) => status.setState({ lastError: error }));
      });
      requestSync();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
      cancelTimer();
    },
  };
}
