import { round } from "es-toolkit";
import type { TFunction } from "i18next";

import { getErrorKey } from "@/lib/api/api-error";
import { FileWriteError } from "@/lib/audio/audio-cache";

export interface DownloadProgress {
  /** A whole number, which is 100 only when every file is stored. */
  percent: number;
  /** The size of the stored files. */
  byteCount: number;
}

export interface Download extends DownloadProgress {
  status: "downloading" | "paused" | "failed" | "complete";
  /** Null unless `status` is "failed". */
  error: unknown;
}

/** Returns the translation key of the message for an error of AudioCache. */
export function getDownloadErrorKey(error: unknown) {
  return error instanceof FileWriteError ? "downloads.storageFull" : getErrorKey(error);
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(t: TFunction, byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return t("downloads.kilobytes", { size: kilobytes });
  return t("downloads.megabytes", { size: round(kilobytes / 1000, 1) });
}
