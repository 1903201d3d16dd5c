import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { OptionCard } from "./ui/option-card";
import { Sheet } from "./ui/sheet";

interface OptionSheetProps<Value> extends PropsWithChildren {
  title: string;
  options: readonly { value: Value; title: string; subtitle?: string; leading?: ReactNode }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one value. It closes after a choice. Children follow the options. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" accessibilityLabel={title} className="gap-2">
        {options.map(({ value, ...option }) => (
          <OptionCard
            key={String(value)}
            {...option}
            isSelected={value === selectedValue}
            onSelect={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}
