import { round } from "es-toolkit";
import type { TFunction } from "i18next";

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(t: TFunction, byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes < 1000) return t("downloads.kilobytes", { size: kilobytes });
  return t("downloads.megabytes", { size: round(kilobytes / 1000, 1) });
}
