import { Children, isValidElement, type PropsWithChildren } from "react";
import { FlatList } from "react-native";

import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";

/** A scrolling column that mounts only the children near the viewport. Each element of an array is one child. */
export function VirtualizedColumn({ children }: PropsWithChildren) {
  const refreshControl = useSyncRefreshControl();
  return (
    <FlatList
      data={Children.toArray(children).filter(isValidElement)}
      renderItem={({ item }) => item}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
