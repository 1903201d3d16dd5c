import type { PickedFile } from "@/services/document-picker/document-picker-service";

/** The user cancels, unless a test sets another result on `pickTextFile`. */
export function createFakeDocumentPicker() {
  return { pickTextFile: jest.fn(async (): Promise<PickedFile | null> => null) };
}

export function buildPickedFile(content: string | Uint8Array, name = "words.csv") {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes) } satisfies PickedFile;
}
