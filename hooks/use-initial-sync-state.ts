import { getInitialSyncState } from "@/lib/sync/initial-sync";

import { useDatabaseQuery } from "./use-database-query";

export function useInitialSyncState() {
  return useDatabaseQuery(["initialSyncState"], getInitialSyncState);
}
