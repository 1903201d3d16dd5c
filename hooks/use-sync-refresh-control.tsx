import { useMutation } from "@tanstack/react-query";
import { RefreshControl } from "react-native";

import { useAccount } from "./use-account";
import { useColors } from "./use-colors";
import { useToast } from "./use-toast";

/** Returns the `refreshControl` of a list that syncs when it is pulled down. */
export function useSyncRefreshControl() {
  const { sync } = useAccount();
  const colors = useColors();
  const toast = useToast();
  const refresh = useMutation({ mutationFn: () => sync.syncNow(), onError: toast.showError });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.primary}
      colors={[colors["primary-fill"]]}
    />
  );
}
