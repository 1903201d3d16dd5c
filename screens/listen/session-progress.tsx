import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useDownload } from "@/components/download/use-download";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import type { ListenSession } from "@/lib/listen/listen-session";

export function SessionProgress({ session, collectionId }: { session: ListenSession; collectionId: string }) {
  const { t } = useTranslation();
  const { status, wordIndex, loadedWordCount } = useStore(session.state);
  const isDownloaded = useDownload(collectionId).download?.status === "complete";
  const isBuffering = status === "playing" && wordIndex >= loadedWordCount;
  const position = t("listen.position", { number: wordIndex + 1, total: session.wordCount });
  return (
    <View className="gap-2">
      <ProgressBar accessibilityLabel={position} percent={((wordIndex + 1) * 100) / session.wordCount} />
      <View className="flex-row flex-wrap items-center gap-x-1">
        <AppText variant="caption" color="muted" className="grow">
          {position}
        </AppText>
        {isDownloaded && <Icon name="checkmark-circle" size={15} color="muted" />}
        {(isDownloaded || isBuffering) && (
          <AppText variant="caption" color="muted">
            {t(isDownloaded ? "downloads.status.complete" : "listen.loadingAudio")}
          </AppText>
        )}
      </View>
    </View>
  );
}
