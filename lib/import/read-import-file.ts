import { attempt } from "es-toolkit";

import type { PickedFile } from "@/services/document-picker/document-picker-service";

export const MAX_FILE_BYTE_COUNT = 1024 * 1024;

type ImportSourceErrorCode = "file_too_large" | "file_empty" | "file_not_utf8" | "clipboard_empty";

export class ImportSourceError extends Error {
  constructor(
    readonly code: ImportSourceErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "ImportSourceError";
  }
}

/** Returns the text of a UTF-8 file. Throws `ImportSourceError` with the cause for any other file. */
export async function readImportFile(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportSourceError(
      "file_too_large",
      `file has ${file.byteCount} bytes, maximum is ${MAX_FILE_BYTE_COUNT}`,
    );
  }
  const bytes = await file.readBytes();
  const [, text] = attempt(() => new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  if (text === null || text.includes("\0")) {
    throw new ImportSourceError("file_not_utf8", `file ${file.name} is not UTF-8 text`);
  }
  if (text.trim() === "") throw new ImportSourceError("file_empty", `file ${file.name} has no text`);
  return text;
}
