import truncate from "es-toolkit/compat/truncate";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { useUser } from "@/hooks/use-account";
import { assignColumn, swapColumns, type ColumnMapping } from "@/lib/import/columns";
import type { ParsedImport } from "@/lib/import/parse-import";

import { ColumnSelect } from "./column-select";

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
