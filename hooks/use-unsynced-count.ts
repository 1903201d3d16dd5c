import { useStore } from "zustand";

import { useAccount } from "./use-account";

/** Counts the rows and user settings that changed on this phone and have not reached the server. */
export function useUnsyncedCount(): number {
  const { sync, profile } = useAccount();
  const rowCount = useStore(sync.status, (status) => status.pendingCount);
  const settingCount = useStore(profile.state, (state) => Object.keys(state.pendingPatch ?? {}).length);
  return rowCount + settingCount;
}
