import { useState } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/option-sheet";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";

interface ColumnSelectProps<Value> {
  label: string;
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function ColumnSelect<Value>({ label, options, value, onSelect }: ColumnSelectProps<Value>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedTitle = options.find((option) => option.value === value)?.title ?? t("importWords.noColumn");
  return (
    <>
      <Touchable
        accessibilityLabel={`${label}, ${selectedTitle}`}
        onPress={() => setIsSheetOpen(true)}
        className="flex-1 justify-center rounded-option border border-border bg-surface px-3 py-2"
      >
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {selectedTitle}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
