import { sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { formatByteCount } from "@/lib/downloads/format-byte-count";

import { DownloadsSheet } from "./downloads-sheet";
import { SettingsRow } from "./settings-row";

export function DownloadsRow() {
  const { t } = useTranslation();
  const downloadsById = useStore(useAccount().downloads.state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const collectionIds = Object.keys(downloadsById);
  const totalByteCount = sumBy(Object.values(downloadsById), (download) => download.byteCount);
  return (
    <>
      <SettingsRow
        icon="cloud-download"
        hue="cyan"
        title={t("downloads.title")}
        value={collectionIds.length > 0 ? formatByteCount(t, totalByteCount) : t("downloads.none")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DownloadsSheet collectionIds={collectionIds} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
