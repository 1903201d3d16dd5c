import type { SharingService } from "@/services/sharing/sharing-service";

/** Downloads the file, because a desktop browser has no share sheet. */
export const browserSharing: SharingService = {
  async shareCsvFile({ name, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
