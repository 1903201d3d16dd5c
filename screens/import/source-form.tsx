import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { TextField } from "@/components/ui/text-field";
import { useUser } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { ImportSourceError, readImportFile } from "@/lib/import/read-import-file";

import { ExportGuides } from "./export-guides";

export interface ImportSource {
  text: string;
  /** Undefined for pasted or typed text. */
  fileName?: string;
}

interface SourceFormProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (source: ImportSource) => void;
}

export function SourceForm({ text, onChangeText, onSubmit }: SourceFormProps) {
  const { t } = useTranslation();
  const { targetLang } = useUser();
  const { clipboard, documentPicker } = useServices();
  // Both sources share one mutation, so that only the latest error is shown.
  const { mutate: startLoading, error } = useMutation({
    mutationFn: (loadSource: () => Promise<void>) => loadSource(),
  });
  const errorCode = error instanceof ImportSourceError ? error.code : "unreadable";

  async function loadFile() {
    const file = await documentPicker.pickTextFile();
    if (file) onSubmit({ text: await readImportFile(file), fileName: file.name });
  }

  async function loadClipboard() {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === "") throw new ImportSourceError("clipboard_empty", "the clipboard has no text");
    // Copy the text into the field for later editing, unless that would overwrite its content.
    if (text.trim() === "") onChangeText(clipboardText);
    onSubmit({ text: clipboardText });
  }

  return (
    <ScreenContainer
      header={<ScreenHeader title={t("importWords.title")} />}
      footer={
        <Button label={t("importWords.preview")} isDisabled={text.trim() === ""} onPress={() => onSubmit({ text })} />
      }
    >
      <ListCard>
        <ListRow
          title={t("importWords.chooseFile")}
          subtitle={t("importWords.chooseFileHint")}
          leading={<IconTile icon="document-text" />}
          onPress={() => startLoading(loadFile)}
        />
        <ListRow
          title={t("importWords.paste")}
          subtitle={t("importWords.pasteHint")}
          leading={<IconTile icon="clipboard" hue="secondary" />}
          onPress={() => startLoading(loadClipboard)}
        />
      </ListCard>
      {error && <Notice message={t(`importWords.sourceErrors.${errorCode}`)} />}
      <TextField
        label={t("importWords.textLabel")}
        placeholder={t(`importWords.textPlaceholder.${targetLang}`)}
        value={text}
        onChangeText={onChangeText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        className="h-32"
      />
      <ExportGuides />
    </ScreenContainer>
  );
}
