import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";

export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View className={mergeClasses("rounded-card border border-border bg-surface p-4", className)} {...viewProps} />
  );
}
