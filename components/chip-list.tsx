import type { PropsWithChildren, Ref } from "react";
import { ScrollView } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";

interface ChipListProps extends PropsWithChildren {
  isSingleRow: boolean;
  className?: string;
  ref?: Ref<ScrollView>;
}

/** Wraps its chips, or scrolls them horizontally if `isSingleRow` is true. It includes the screen's gutters. */
export function ChipList({ isSingleRow, className, ref, children }: ChipListProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal={isSingleRow}
      showsHorizontalScrollIndicator={false}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className={mergeClasses("grow-0", className)}
      contentContainerClassName={mergeClasses("flex-row gap-x-1.5 px-4", !isSingleRow && "flex-wrap")}
    >
      {children}
    </ScrollView>
  );
}
