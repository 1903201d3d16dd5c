import { attempt } from "es-toolkit";

import type { PickedFile } from "@/services/document-picker/document-picker-service";

export const MAX_FILE_BYTE_COUNT = 1024 * 1024;

type ImportSourceErrorCode = "file_too_large" | "file_empty" | "file_binary" | "file_not_utf8" | "clipboard_empty";

export class ImportSourceError extends Error {
  constructor(
    readonly code: ImportSourceErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "ImportSourceError";
  }
}

const UTF16_BYTE_ORDER_MARK = /^(\xff\xfe|\xfe\xff)/;
// PDF and RTF documents need not contain a NUL byte.
const DOCUMENT_SIGNATURE = /^(%PDF-|\{\\rtf)/;

/** Returns the text of a UTF-8 file. Throws `ImportSourceError` with the cause for any other file. */
export async function readImportFile(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ImportSourceError(
      "file_too_large",
      `file has ${file.byteCount} bytes, maximum is ${MAX_FILE_BYTE_COUNT}`,
    );
  }
  const bytes = await file.readBytes();
  if (isBinary(bytes)) throw new ImportSourceError("file_binary", `file ${file.name} is not plain text`);

  const [, text] = attempt(() => new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  if (text === null) throw new ImportSourceError("file_not_utf8", `file ${file.name} is not valid UTF-8`);
  if (text.trim() === "") throw new ImportSourceError("file_empty", `file ${file.name} has no text`);
  return text;
}

function isBinary(bytes: Uint8Array): boolean {
  const signature = String.fromCharCode(...bytes.subarray(0, 5));
  return DOCUMENT_SIGNATURE.test(signature) || (bytes.includes(0) && !UTF16_BYTE_ORDER_MARK.test(signature));
}
