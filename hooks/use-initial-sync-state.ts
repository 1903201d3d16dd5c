import { useStore } from "zustand";

import { getInitialSyncState } from "@/lib/sync/initial-sync";

import { useAccount } from "./use-account";
import { useDatabaseQuery } from "./use-database-query";

export function useInitialSyncState() {
  return useDatabaseQuery(["initialSyncState"], getInitialSyncState);
}

/** Whether the installation's first sync has stored every word, or has failed after it stored some. */
export function useHasInitialData(): boolean {
  const hasSyncFailed = useStore(useAccount().sync.status, (status) => status.lastError !== null);
  const state = useInitialSyncState().data;
  return state === "complete" || state === "studyable" || (state === "partial" && hasSyncFailed);
}

/** Whether the installation has every review log and call. Until then, streaks and totals would be too low. */
export function useHasFullHistory(): boolean {
  return useInitialSyncState().data === "complete";
}
