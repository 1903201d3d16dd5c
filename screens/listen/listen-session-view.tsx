import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useDownload } from "@/components/download/use-download";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { useAccount } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import { getDownloadErrorKey } from "@/lib/downloads/download";
import type { ListenSession } from "@/lib/listen/listen-session";

import { CoverCard } from "./cover-card";
import { MusicPicker } from "./music-picker";
import { PlaybackControls } from "./playback-controls";
import { SettingsCard } from "./settings-card";

export function ListenSessionView({ session, collectionId }: { session: ListenSession; collectionId: string }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { wordPlayer } = useAccount();
  const { status, wordIndex, error } = useStore(session.state);
  const word = session.getWord(wordIndex);
  const finishedMessage = status === "finished" ? t("listen.finishedMessage", { count: session.wordCount }) : undefined;
  useAnnouncement(finishedMessage);

  useEffect(() => {
    wordPlayer.stop();
    // Automatic playback would mask the screen reader.
    if (!screenReader.isEnabled.getState()) void session.play();
  }, [session, screenReader, wordPlayer]);
  // A screen that opens on top, such as a call, needs the audio session.
  useFocusEffect(useCallback(() => session.releasePlayer, [session]));

  return (
    <>
      {finishedMessage ? (
        <CoverCard title={t("listen.finishedTitle")} subtitle={finishedMessage} />
      ) : (
        <CoverCard
          title={word.term}
          titleLang={word.collection.lang}
          subtitle={word.translation}
          picture={word.picture}
        />
      )}
      <SessionProgress session={session} collectionId={collectionId} />
      {error ? (
        <Notice hue="warning" message={t(getDownloadErrorKey(error))}>
          <Button label={t("common.retry")} variant="neutral" size="compact" onPress={() => void session.play()} />
        </Notice>
      ) : null}
      <PlaybackControls session={session} />
      <MusicPicker settings={session.settings} />
      <SettingsCard settings={session.settings} />
    </>
  );
}

function SessionProgress({ session, collectionId }: { session: ListenSession; collectionId: string }) {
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
