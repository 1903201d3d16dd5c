import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { throttle } from "es-toolkit";
import { useEffect } from "react";

import type { Database } from "@/lib/database/database";
import type { StudyScope } from "@/lib/words/study-scope";

import { useAccount, useStudyScope } from "./use-account";

export const SYNC_RELOAD_INTERVAL_MS = 500;

/** Reads from the local database, and again after each write. `key` names the query and lists its arguments. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (database: Database, scope: StudyScope) => Promise<Data>,
  { reloadsWhileCovered = false } = {},
) {
  const { database, userId } = useAccount();
  const scope = useStudyScope();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ["database", userId, scope, ...key],
    queryFn: () => readData(database, scope),
    // A covered screen reloads when it is shown again, so that it does not delay the visible one.
    enabled: isFocused || reloadsWhileCovered,
    placeholderData: keepPreviousData,
  });
}

/** Reloads the results of useDatabaseQuery after each write. The writes of a running sync share their reloads. */
export function useDatabaseInvalidation() {
  const { database, sync } = useAccount();
  const queryClient = useQueryClient();
  useEffect(() => {
    const filters = { queryKey: ["database"] };
    // Invalidation alone does not restart a query that is loading for the first time.
    const reloadQueries = () =>
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    const scheduleReload = throttle(reloadQueries, SYNC_RELOAD_INTERVAL_MS);

    const unsubscribeFunctions = [
      database.subscribe((origin) => {
        if (origin === "sync" && sync.status.getState().isSyncing) scheduleReload();
        else reloadQueries();
      }),
      sync.status.subscribe(({ isSyncing }) => {
        if (!isSyncing) scheduleReload.flush();
      }),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      scheduleReload.cancel();
    };
  }, [database, sync, queryClient]);
}
