import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { RadioButton } from "@/components/ui/radio-button";
import { Section } from "@/components/ui/section";
import { mergeClasses } from "@/lib/theme/merge-classes";

interface ChoiceGroupProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({ title, values, selectedValue, onSelect }: ChoiceGroupProps<Value>) {
  return (
    <Section title={title}>
      <View role="radiogroup" accessibilityLabel={title} className="flex-row flex-wrap gap-2">
        {values.map((value) => (
          <RadioButton
            key={value}
            isSelected={value === selectedValue}
            accessibilityLabel={value}
            onSelect={() => onSelect(value)}
            className={mergeClasses(
              "items-center justify-center rounded-control px-3.5",
              value === selectedValue ? "bg-primary-fill" : "bg-neutral-fill",
            )}
          >
            <AppText variant="captionStrong" color={value === selectedValue ? "on-fill" : "foreground"}>
              {value}
            </AppText>
          </RadioButton>
        ))}
      </View>
    </Section>
  );
}
