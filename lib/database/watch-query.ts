import { Mutex } from "async-mutex";

import type { LifecycleService } from "@/services/lifecycle/lifecycle-service";

import type { Database } from "./database";

interface WatchOptions<Data> {
  database: Database;
  lifecycle: LifecycleService;
  readData: () => Promise<Data>;
  onData: (data: Data) => Promise<void>;
}

/**
 * Passes the result of `readData` to `onData` now, after each write, and when the app enters or leaves the foreground.
 * Changes during a run cause one more run. Returns the function that stops it.
 */
export function watchQuery<Data>({ database, lifecycle, readData, onData }: WatchOptions<Data>): () => void {
  const mutex = new Mutex();
  let isQueued = false;
  let isStopped = false;

  async function runQuery() {
    isQueued = false;
    const data = await readData();
    if (!isStopped) await onData(data);
  }

  function queueRun() {
    if (isQueued) return;
    isQueued = true;
    mutex.runExclusive(runQuery).catch((error: unknown) => {
      if (!isStopped) console.warn("watchQuery failed and runs again after the next change", error);
    });
  }

  const unsubscribeFunctions = [database.subscribe(queueRun), lifecycle.isForeground.subscribe(queueRun)];
  queueRun();

  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
