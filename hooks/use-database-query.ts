import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Database } from "@/lib/database/database";
import type { StudyScope } from "@/lib/words/study-scope";

import { useAccount, useStudyScope } from "./use-account";

/** Reads from the local database, and again after each write. `key` names the query and lists its arguments. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (database: Database, scope: StudyScope) => Promise<Data>,
) {
  const { database, userId } = useAccount();
  const scope = useStudyScope();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ["database", userId, scope, ...key],
    queryFn: () => readData(database, scope),
    // A covered screen reloads when it is shown again, so that it does not delay the visible one.
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });
}

/** Reloads the results of useDatabaseQuery after each write. */
export function useDatabaseInvalidation() {
  const { database } = useAccount();
  const queryClient = useQueryClient();
  useEffect(() => {
    const filters = { queryKey: ["database"] };
    // Invalidation alone does not restart a query that is loading for the first time.
    return database.subscribe(
      () => void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters)),
    );
  }, [database, queryClient]);
}
