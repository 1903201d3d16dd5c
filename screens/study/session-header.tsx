import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { getCardPosition } from "@/lib/study/session-state";

import { useStudySession } from "./use-study-session";

export function SessionHeader() {
  const { t } = useTranslation();
  const { session, state } = useStudySession();
  const { answers, isAudioEnabled } = state;
  const { position, total } = getCardPosition(state);

  const actions = (
    <>
      <IconButton
        accessibilityLabel={t("study.undoLastAnswer")}
        icon="arrow-undo-outline"
        iconSize={22}
        color="muted"
        disabled={answers.length === 0}
        onPress={() => void session.undoAnswer()}
      />
      <IconButton
        accessibilityLabel={t(isAudioEnabled ? "study.turnSoundOff" : "study.turnSoundOn")}
        icon={isAudioEnabled ? "volume-medium-outline" : "volume-mute-outline"}
        color="muted"
        onPress={() => void session.setAudioEnabled(!isAudioEnabled)}
      />
    </>
  );

  return (
    <ScreenHeader exitKind="close" trailing={actions}>
      <View className="flex-row items-center gap-3">
        <ProgressBar
          accessibilityLabel={t("study.position", { position, total })}
          percent={(answers.length / total) * 100}
          className="h-2 flex-1"
        />
        <AppText aria-hidden variant="captionStrong" color="muted" maxFontSizeMultiplier={1.3}>
          {position} / {total}
        </AppText>
      </View>
    </ScreenHeader>
  );
}
