import { sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/hooks/use-account";
import { formatByteCount } from "@/lib/downloads/format-byte-count";

import { DownloadsSheet } from "./downloads-sheet";

export function DownloadsRow() {
  const { t } = useTranslation();
  const downloadsById = useStore(useAccount().downloads.state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const collectionIds = Object.keys(downloadsById);
  const totalByteCount = sumBy(Object.values(downloadsById), (download) => download.byteCount);
  return (
    <>
      <ListRow
        title={t("downloads.title")}
        value={collectionIds.length > 0 ? formatByteCount(t, totalByteCount) : t("downloads.none")}
        leading={<IconTile icon="cloud-download" hue="cyan" size={36} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DownloadsSheet collectionIds={collectionIds} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
