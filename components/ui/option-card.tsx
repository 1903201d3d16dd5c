import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { RadioButton } from "./radio-button";

interface OptionCardProps {
  title: string;
  isSelected: boolean;
  onSelect: () => void;
  subtitle?: string;
  leading?: ReactNode;
  /** Puts `leading` above the title, for a grid of options. */
  isStacked?: boolean;
  className?: string;
}

/** One choice of a radio group. */
export function OptionCard({ title, isSelected, onSelect, subtitle, leading, isStacked, className }: OptionCardProps) {
  return (
    <RadioButton
      isSelected={isSelected}
      accessibilityLabel={compact([title, subtitle]).join(", ")}
      onSelect={onSelect}
      className={mergeClasses(
        "gap-3 rounded-option border p-3.5",
        isStacked ? "gap-2" : "min-h-14 flex-row items-center",
        isSelected ? "border-primary bg-primary-tint" : "border-border bg-surface",
        className,
      )}
    >
      {leading}
      <View className={isStacked ? undefined : "flex-1"}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className={isStacked ? "absolute right-3.5 top-3.5" : "w-[22px]"}>
        {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      </View>
    </RadioButton>
  );
}
