import { useStore } from "zustand";

import { getInitialSyncState } from "@/lib/sync/initial-sync";

import { useAccount } from "./use-account";
import { useDatabaseQuery } from "./use-database-query";

export function useInitialSyncState() {
  return useDatabaseQuery(["initialSyncState"], getInitialSyncState);
}

/** Whether the installation's first sync has finished, or has failed after it stored words to study. */
export function useHasInitialData(): boolean {
  const hasSyncFailed = useStore(useAccount().sync.status, (status) => status.lastError !== null);
  const state = useInitialSyncState().data;
  return state === "complete" || (state === "partial" && hasSyncFailed);
}
