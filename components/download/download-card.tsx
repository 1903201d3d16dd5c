import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RowText } from "@/components/ui/row-text";
import { useAccount } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsOnline } from "@/hooks/use-services";
import { getDownloadErrorKey, type Download } from "@/lib/downloads/download";

import { formatDownloadProgress, iconsByStatus } from "./download-appearance";
import { useDownloadRemoval } from "./use-download";

interface DownloadCardProps {
  collectionId: string;
  download: Download;
  onResume: () => void;
}

/** A download's progress, size and error, with the actions that its status allows. */
export function DownloadCard({ collectionId, download, onResume }: DownloadCardProps) {
  const { t } = useTranslation();
  const { downloads } = useAccount();
  const removal = useDownloadRemoval();
  const isOnline = useIsOnline();
  const { status, percent, error } = download;
  const { icon, hue } = iconsByStatus[status];
  const errorMessage = status === "failed" ? t(isOnline ? getDownloadErrorKey(error) : "downloads.offline") : undefined;
  useAnnouncement(errorMessage);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} hue={hue} />
        <RowText accessible title={t(`downloads.heading.${status}`)} subtitle={formatDownloadProgress(t, download)} />
      </View>
      {status !== "complete" && (
        <ProgressBar accessibilityLabel={t("downloads.progress")} percent={percent} hue={hue} />
      )}
      {errorMessage ? <AppText role="alert">{errorMessage}</AppText> : null}
      <View className="flex-row flex-wrap gap-2">
        {(status === "paused" || status === "failed") && (
          <Button
            label={t(status === "paused" ? "downloads.resume" : "common.retry")}
            size="compact"
            className="grow"
            onPress={onResume}
          />
        )}
        <Button
          label={t(status === "downloading" ? "downloads.cancel" : "downloads.remove")}
          variant="neutral"
          size="compact"
          className="grow"
          onPress={() =>
            status === "downloading" ? downloads.cancelDownload(collectionId) : removal.mutate([collectionId])
          }
        />
      </View>
    </Card>
  );
}
