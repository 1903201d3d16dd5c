import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Sheet } from "@/components/ui/sheet";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { getCollectionTitle, type Collection } from "@/lib/words/collection";

import { DownloadCard } from "./download-card";
import { useDownload } from "./use-download";

/** `handlePress` starts the collection's download, or opens `sheet` for one that exists. */
export function useDownloadControl(collection: Collection) {
  const { t } = useTranslation();
  const title = getCollectionTitle(collection, useInterfaceLang());
  const { download, startDownload } = useDownload(collection.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && !download) setIsSheetOpen(false);

  function resumeDownload() {
    // An open sheet would cover the Paywall.
    setIsSheetOpen(false);
    startDownload();
  }

  const sheet = isSheetOpen && download && (
    <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
      <DownloadCard collectionId={collection.id} download={download} onResume={resumeDownload} />
      <AppText variant="caption" color="muted">
        {t("downloads.removalNote")}
      </AppText>
    </Sheet>
  );
  return { title, download, sheet, handlePress: download ? () => setIsSheetOpen(true) : startDownload };
}
