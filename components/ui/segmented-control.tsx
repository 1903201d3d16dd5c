import { View } from "react-native";

import { useIsLargeText } from "@/hooks/use-is-large-text";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { AppText } from "./app-text";
import { RadioButton } from "./radio-button";

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className={mergeClasses("rounded-control border border-border bg-surface p-1", !isLargeText && "flex-row")}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.label}
            isSelected={isSelected}
            accessibilityLabel={option.label}
            onSelect={() => onChange(option.value)}
            className={mergeClasses(
              "justify-center rounded-[11px] px-1",
              !isLargeText && "flex-1",
              isSelected ? "bg-primary-fill" : "bg-surface",
            )}
          >
            <AppText variant="bodyStrong" color={isSelected ? "on-fill" : "muted"} className="text-center">
              {option.label}
            </AppText>
          </RadioButton>
        );
      })}
    </View>
  );
}
