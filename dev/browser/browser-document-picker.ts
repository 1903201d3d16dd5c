import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPickerService } from "@/services/document-picker/document-picker-service";

/** Reads through the browser's File, because expo-file-system has no web implementation. */
export const browserDocumentPicker: DocumentPickerService = {
  async pickTextFile() {
    const { output } = await getDocumentAsync({ type: ["text/*", ".csv"] });
    const file = output?.[0];
    if (!file) return null;
    return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
