import truncate from "es-toolkit/compat/truncate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OptionSheet } from "@/components/option-sheet";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useUser } from "@/hooks/use-account";
import { assignColumn, swapColumns, type ColumnMapping } from "@/lib/import/columns";
import type { ParsedImport } from "@/lib/import/parse-import";

const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 70;

interface ColumnControlsProps {
  preview: ParsedImport;
  onChange: (columns: ColumnMapping) => void;
}

export function ColumnControls({ preview: { columns, availableColumns }, onChange }: ColumnControlsProps) {
  const { t } = useTranslation();
  const { targetLang } = useUser();
  if (availableColumns.length < 2) return null;

  const options = availableColumns.map(({ index, name, values }) => ({
    value: index,
    title: name || t("importWords.column", { number: index + 1 }),
    subtitle: truncate(values.slice(0, SAMPLE_VALUE_COUNT).join(" · "), { length: MAX_SAMPLE_LENGTH, omission: "…" }),
  }));
  const exampleOptions = options.filter(({ value }) => value !== columns.term && value !== columns.translation);

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <ColumnSelect
          label={t(`wordEditor.term.${targetLang}`)}
          options={options}
          value={columns.term}
          onSelect={(index) => onChange(assignColumn(columns, "term", index))}
        />
        <IconButton
          accessibilityLabel={t("importWords.swap")}
          icon="swap-horizontal"
          iconSize={20}
          isTinted
          className="self-center rounded-control"
          onPress={() => onChange(swapColumns(columns))}
        />
        <ColumnSelect
          label={t("wordEditor.translation")}
          options={options}
          value={columns.translation}
          onSelect={(index) => onChange(assignColumn(columns, "translation", index))}
        />
      </View>
      {exampleOptions.length > 0 && (
        <View className="flex-row">
          <ColumnSelect<number | null>
            label={t("wordEditor.example")}
            options={[{ value: null, title: t("importWords.noColumn") }, ...exampleOptions]}
            value={columns.example}
            onSelect={(example) => onChange({ ...columns, example })}
          />
        </View>
      )}
    </View>
  );
}

interface ColumnSelectProps<Value> {
  label: string;
  options: { value: Value; title: string; subtitle?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
}

function ColumnSelect<Value>({ label, options, value, onSelect }: ColumnSelectProps<Value>) {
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
