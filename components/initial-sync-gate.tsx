import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useHasFullHistory, useHasInitialData, useInitialSyncState } from "@/hooks/use-initial-sync-state";
import { useIsOverdue } from "@/hooks/use-is-overdue";

import { ErrorState } from "./error-state";
import { QueryContent } from "./query-content";
import { AppText } from "./ui/app-text";
import { Skeleton } from "./ui/skeleton";

const SLOW_SYNC_DELAY_MS = 4000;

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
        if (!syncError || retry.isPending) return <SyncSkeleton blockHeights={skeletonHeights} />;
        return <ErrorState error={syncError} onRetry={() => retry.mutate()} />;
      }}
    </QueryContent>
  );
}

function SyncSkeleton({ blockHeights }: { blockHeights: readonly number[] }) {
  const { t } = useTranslation();
  const isSlow = useIsOverdue(true, SLOW_SYNC_DELAY_MS);
  return (
    <>
      {isSlow && (
        <AppText color="muted" className="px-1">
          {t("common.slowSync")}
        </AppText>
      )}
      <Skeleton blockHeights={blockHeights} />
    </>
  );
}
