import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useHasFullHistory, useHasInitialData, useInitialSyncState } from "@/hooks/use-initial-sync-state";

import { ErrorState } from "./error-state";
import { QueryContent } from "./query-content";
import { Skeleton } from "./ui/skeleton";

interface InitialSyncGateProps extends PropsWithChildren {
  skeletonHeights: readonly number[];
  /** Also waits for the review logs and calls, which arrive after the words. */
  needsHistory?: boolean;
}

/** Delays its children until a new installation has synced, so that an existing account never looks empty. */
export function InitialSyncGate({ skeletonHeights, needsHistory = false, children }: InitialSyncGateProps) {
  const { sync } = useAccount();
  const syncError = useStore(sync.status, (status) => status.lastError);
  const stateQuery = useInitialSyncState();
  const hasInitialData = useHasInitialData();
  const hasFullHistory = useHasFullHistory();
  const retry = useMutation({ mutationFn: () => sync.syncNow() });

  return (
    <QueryContent query={stateQuery} skeletonHeights={skeletonHeights}>
      {() => {
        if (needsHistory ? hasFullHistory : hasInitialData) return children;
        if (!syncError || retry.isPending) return <Skeleton blockHeights={skeletonHeights} />;
        return <ErrorState error={syncError} onRetry={() => retry.mutate()} />;
      }}
    </QueryContent>
  );
}
