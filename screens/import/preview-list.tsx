import { FlashList } from "@shopify/flash-list";
import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { AppText } from "@/components/ui/app-text";
import { ListCardSegment } from "@/components/ui/list-card";
import type { ParsedImport } from "@/lib/import/parse-import";

import { PreviewRow } from "./preview-row";
import { RowCounts } from "./row-counts";

const MAX_LISTED_LINE_COUNT = 20;

interface PreviewListProps extends PropsWithChildren {
  preview: ParsedImport;
  onConfirmLine: (lineNumber: number) => void;
}

/** Lists the parsed rows, or only the flagged ones. Children come above the list and scroll with it. */
export function PreviewList({ preview, onConfirmLine, children }: PreviewListProps) {
  const { t } = useTranslation();
  const [isFilterSelected, setIsFilterSelected] = useState(false);
  const flaggedRows = preview.rows.filter((row) => row.error);
  const isFiltered = isFilterSelected && flaggedRows.length > 0;
  const rows = isFiltered ? flaggedRows : preview.rows;

  return (
    <FlashList
      data={rows}
      renderItem={({ item, index }) => (
        <ListCardSegment index={index} rowCount={rows.length}>
          <PreviewRow row={item} onConfirm={() => onConfirmLine(item.lineNumber)} />
        </ListCardSegment>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-1.5">
          {children}
          <RowCounts
            validCount={preview.rows.length - flaggedRows.length}
            flaggedCount={flaggedRows.length}
            isFiltered={isFiltered}
            onToggleFilter={() => setIsFilterSelected(!isFiltered)}
          />
        </View>
      }
      ListEmptyComponent={<EmptyState title={t("importWords.noRowsTitle")} message={t("importWords.noRowsMessage")} />}
      ListFooterComponent={<SkippedLines lineNumbers={preview.skippedLineNumbers} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
    />
  );
}

function SkippedLines({ lineNumbers }: { lineNumbers: number[] }) {
  const { t } = useTranslation();
  if (lineNumbers.length === 0) return null;
  const listedNumbers = lineNumbers.slice(0, MAX_LISTED_LINE_COUNT).join(", ");
  return (
    <AppText variant="caption" color="muted" className="mt-2.5 px-1">
      {t("importWords.skippedLines", {
        count: lineNumbers.length,
        lineNumbers: lineNumbers.length > MAX_LISTED_LINE_COUNT ? `${listedNumbers}…` : listedNumbers,
      })}
    </AppText>
  );
}
