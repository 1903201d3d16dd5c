import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPickerService } from "./document-picker-service";

// Some Android document providers report an application/ type for .csv files.
const TEXT_MIME_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel"];

export const deviceDocumentPicker: DocumentPickerService = {
  async pickTextFile() {
    const { assets } = await getDocumentAsync({ type: TEXT_MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    // `asset.size` is optional, whereas the copy in the cache always has a size.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
