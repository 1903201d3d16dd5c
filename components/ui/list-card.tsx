import { Children, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardSegment key={row.key} index={index} rowCount={rows.length}>
          {row}
        </ListCardSegment>
      ))}
    </View>
  );
}

/** One row's part of a ListCard, for virtualized lists. */
export function ListCardSegment({ index, rowCount, children }: PropsWithChildren<{ index: number; rowCount: number }>) {
  return (
    <View
      className={mergeClasses(
        "border-x border-border bg-surface px-4",
        index === 0 && "rounded-t-card border-t",
        index === rowCount - 1 && "rounded-b-card border-b",
      )}
    >
      {index > 0 && <View className="h-px bg-border" />}
      {children}
    </View>
  );
}
