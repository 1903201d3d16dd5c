import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import type { Collection } from "@/lib/words/collection";

import { iconsByStatus } from "./download-appearance";
import { useDownloadControl } from "./use-download-control";

export function DownloadButton({ collection, className }: { collection: Collection; className?: string }) {
  const { t } = useTranslation();
  const { download, sheet, handlePress } = useDownloadControl(collection);
  return (
    <>
      <Button
        label={download ? t(`downloads.status.${download.status}`) : t("downloads.download")}
        icon={download ? iconsByStatus[download.status].icon : "arrow-down"}
        variant="outlined"
        size="compact"
        className={className}
        onPress={handlePress}
      />
      {sheet}
    </>
  );
}
