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
