import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharingService } from "./sharing-service";

export const deviceSharing: SharingService = {
  async shareCsvFile({ name, text }) {
    // The file stays in the cache, because the receiving app can read it after the share sheet has closed.
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};
