import type { TFunction } from "i18next";

import type { IconName } from "@/components/ui/icon";
import { formatByteCount, type Download } from "@/lib/downloads/download";
import type { Hue } from "@/theme.config";

export const iconsByStatus: Record<Download["status"], { icon: IconName; hue: Hue }> = {
  downloading: { icon: "cloud-download", hue: "primary" },
  paused: { icon: "pause-circle", hue: "primary" },
  failed: { icon: "alert-circle", hue: "warning" },
  complete: { icon: "checkmark-circle", hue: "success" },
};

export function formatDownloadProgress(t: TFunction, { status, percent, byteCount }: Download): string {
  const size = formatByteCount(t, byteCount);
  return status === "complete" ? size : `${t("downloads.percent", { percent })} · ${size}`;
}
