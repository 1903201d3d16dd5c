import { upperFirst } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OptionSheet } from "@/components/option-sheet";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import type { ParsedImport } from "@/lib/import/parse-import";
import { SEPARATORS, type Separator } from "@/lib/import/separators";
import { collectionSchema } from "@/lib/words/word-schemas";

import { ColumnControls } from "./column-controls";
import { DestinationRow } from "./destination-row";
import { PreviewList } from "./preview-list";
import type { ImportSource } from "./source-form";
import { useImport, type ImportDestination } from "./use-import";

interface ImportPreviewProps {
  source: ImportSource;
  defaultCollectionId: string | undefined;
  onChangeSource: () => void;
  onImported: (collectionId: string) => void;
}

export function ImportPreview({ source, defaultCollectionId, onChangeSource, onImported }: ImportPreviewProps) {
  const { t } = useTranslation();
  const defaultTitle = getFileTitle(source) ?? t("importWords.defaultCollectionTitle");
  const [destination, setDestination] = useState<ImportDestination>(
    defaultCollectionId ? { collectionId: defaultCollectionId } : { newCollectionTitle: defaultTitle },
  );
  const { preview, validCount, merge, selectSeparator, selectColumns, confirmLine, submission } = useImport(
    source.text,
    destination,
    onImported,
  );

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={t("importWords.title")}
          trailing={<SeparatorButton separator={preview.separator} onSelect={selectSeparator} />}
        />
      }
      footer={
        <>
          <DestinationRow destination={destination} defaultTitle={defaultTitle} onChange={setDestination} />
          <Button
            label={t("importWords.submit", { count: validCount })}
            isDisabled={validCount === 0}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={() => submission.mutate()}
          />
        </>
      }
    >
      <PreviewList preview={preview} onConfirmLine={confirmLine}>
        <SourceCard fileName={source.fileName} preview={preview} onChange={onChangeSource} />
        <ColumnControls preview={preview} onChange={selectColumns} />
        {merge.rowCount > 0 && <MergeOffer {...merge} />}
      </PreviewList>
      <View className="h-px bg-border" />
    </ScreenContainer>
  );
}

interface MergeOfferProps {
  /** The number of rows that give another meaning of an earlier term. */
  rowCount: number;
  isMerged: boolean;
  onChange: (isMerged: boolean) => void;
}

function MergeOffer({ rowCount, isMerged, onChange }: MergeOfferProps) {
  const { t } = useTranslation();
  return (
    <Notice
      hue={isMerged ? "success" : "primary"}
      icon="git-merge"
      message={t(isMerged ? "importWords.meaningsMerged" : "importWords.otherMeanings", { count: rowCount })}
    >
      <Button
        label={t(isMerged ? "importWords.undoMerge" : "importWords.merge")}
        variant={isMerged ? "neutral" : "primary"}
        size="compact"
        onPress={() => onChange(!isMerged)}
      />
    </Notice>
  );
}

/** Returns the file name without its extension, if that is a valid collection title. */
function getFileTitle({ fileName }: ImportSource): string | undefined {
  return collectionSchema.shape.title.safeParse(fileName?.replace(/\.\w+$/, "").replaceAll("_", " ")).data;
}

interface SeparatorButtonProps {
  separator: Separator;
  onSelect: (separator: Separator) => void;
}

function SeparatorButton({ separator, onSelect }: SeparatorButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        accessibilityLabel={t("importWords.separator")}
        icon="options-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t("importWords.separatorTitle")}
          options={SEPARATORS.map((value) => ({ value, title: upperFirst(t(`importWords.separators.${value}`)) }))}
          selectedValue={separator}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface SourceCardProps {
  fileName: string | undefined;
  preview: ParsedImport;
  onChange: () => void;
}

function SourceCard({ fileName, preview, onChange }: SourceCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 py-3 pr-2">
      <IconTile icon={fileName ? "document-text" : "clipboard"} />
      <View accessible className="flex-1">
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {fileName ?? t("importWords.pastedText")}
        </AppText>
        <AppText variant="caption" color="muted">
          {t("importWords.rowCount", { count: preview.rows.length })} ·{" "}
          {t(`importWords.separators.${preview.separator}`)}
        </AppText>
      </View>
      <Button label={t("importWords.change")} variant="plain" size="compact" onPress={onChange} />
    </Card>
  );
}
