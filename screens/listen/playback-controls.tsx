import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import type { ListenSession } from "@/lib/listen/listen-session";

const mainButtons = {
  playing: { labelKey: "listen.pause", icon: "pause" },
  paused: { labelKey: "listen.play", icon: "play" },
  finished: { labelKey: "listen.replay", icon: "refresh" },
} as const;

export function PlaybackControls({ session }: { session: ListenSession }) {
  const { t } = useTranslation();
  const { status, wordIndex } = useStore(session.state);
  const isFinished = status === "finished";
  return (
    <View className="flex-row items-center justify-center gap-6">
      <IconButton
        accessibilityLabel={t("listen.previous")}
        icon="play-skip-back"
        iconSize={28}
        disabled={isFinished}
        isRepeatable
        className="h-14 w-14"
        onPress={() => session.skipToWord(wordIndex - 1)}
      />
      <IconButton
        accessibilityLabel={t(mainButtons[status].labelKey)}
        icon={mainButtons[status].icon}
        iconSize={36}
        color="background"
        className="h-[76px] w-[76px] bg-white"
        onPress={() => (status === "playing" ? session.pause() : void session.play())}
      />
      <IconButton
        accessibilityLabel={t("listen.next")}
        icon="play-skip-forward"
        iconSize={28}
        disabled={isFinished}
        isRepeatable
        className="h-14 w-14"
        onPress={() => session.skipToWord(wordIndex + 1)}
      />
    </View>
  );
}
