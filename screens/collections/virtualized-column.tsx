import { FlashList } from "@shopify/flash-list";
import { Children, isValidElement, type PropsWithChildren } from "react";

import { useSyncRefreshControl } from "@/hooks/use-sync-refresh-control";

/** A scrolling column that mounts only the children near the viewport. Each element of an array is one child. */
export function VirtualizedColumn({ children }: PropsWithChildren) {
  const refreshControl = useSyncRefreshControl();
  return (
    <FlashList
      data={Children.toArray(children).filter(isValidElement)}
      renderItem={({ item }) => item}
      keyExtractor={(item) => String(item.key)}
      // The default would scroll a new first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
