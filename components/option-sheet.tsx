import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { OptionCard } from "./ui/option-card";
import { Sheet } from "./ui/sheet";

interface OptionListProps<Value> {
  title: string;
  options: readonly { value: Value; title: string; subtitle?: string; leading?: ReactNode }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one value. It closes after a choice. Children follow the options. */
export function OptionSheet<Value>({ children, ...listProps }: PropsWithChildren<OptionListProps<Value>>) {
  return (
    <Sheet title={listProps.title} onClose={listProps.onClose}>
      <OptionList {...listProps} />
      {children}
    </Sheet>
  );
}

/** The content of OptionSheet, for a sheet with several steps. */
export function OptionList<Value>({ title, options, selectedValue, onSelect, onClose }: OptionListProps<Value>) {
  return (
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
  );
}
