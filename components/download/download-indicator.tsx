import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Touchable } from "@/components/ui/touchable";
import type { Download } from "@/lib/downloads/download";
import type { Collection } from "@/lib/words/collection";

import { iconsByStatus } from "./download-appearance";
import { useDownloadControl } from "./use-download-control";

const ICON_SIZE = 26;

/** The download control at the end of a collection's list row. */
export function DownloadIndicator({ collection }: { collection: Collection }) {
  const { t } = useTranslation();
  const { title, download, sheet, handlePress } = useDownloadControl(collection);
  const label = download
    ? `${t(`downloads.status.${download.status}`)}, ${title}`
    : t("downloads.downloadCollection", { title });
  return (
    <>
      <Touchable accessibilityLabel={label} onPress={handlePress} className="items-center justify-center">
        <StatusIcon download={download} />
      </Touchable>
      {sheet}
    </>
  );
}

function StatusIcon({ download }: { download: Download | undefined }) {
  const { t } = useTranslation();
  if (!download) return <Icon name="arrow-down-circle-outline" size={ICON_SIZE} color="muted" />;

  const { icon, hue } = iconsByStatus[download.status];
  if (download.status !== "downloading") return <Icon name={icon} size={ICON_SIZE} color={`${hue}-vivid`} />;
  return (
    <View aria-hidden className="items-center justify-center">
      <ProgressRing accessibilityLabel={t("downloads.progress")} percent={download.percent} size={23} hue={hue} />
      <View className="absolute h-2 w-2 rounded-sm bg-primary-vivid" />
    </View>
  );
}
