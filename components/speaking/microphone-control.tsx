import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import type { Speaking } from "@/hooks/use-speaking";
import { isAttemptRunning, type SpeakingStatus } from "@/lib/speaking/speaking-controller";
import { splitWords } from "@/lib/words/term-notation";
import type { ColorName } from "@/theme.config";

import { LevelMeter, useMicrophoneLevel } from "./level-meter";

const stylesByStatus: Record<SpeakingStatus, { color: ColorName; icon?: IconName }> = {
  idle: { color: "muted" },
  connecting: { color: "muted" },
  listening: { color: "cyan" },
  checking: { color: "muted" },
  accepted: { color: "success", icon: "checkmark-circle" },
  missed: { color: "warning", icon: "refresh" },
  no_speech: { color: "warning", icon: "ear-outline" },
  denied: { color: "warning", icon: "mic-off" },
  unavailable: { color: "warning", icon: "cloud-offline-outline" },
};

/** The button that starts and finishes an attempt, above its status. */
export function MicrophoneControl({ speaking }: { speaking: Speaking }) {
  const { t } = useTranslation();
  const { status, controller, expectation } = speaking;
  const { color, icon } = stylesByStatus[status];
  const isRunning = isAttemptRunning(status);
  const level = useMicrophoneLevel(controller.microphoneLevel);
  const isMotionReduced = useReducedMotion();
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isMotionReduced ? 1 : withTiming(1 + level.get() * 0.16, { duration: 100 }) }],
  }));
  useStatusFeedback(speaking);

  return (
    <View className="items-center gap-2">
      <View className="size-24 items-center justify-center">
        <Animated.View style={[{ position: "absolute" }, haloStyle]}>
          <View className="size-24 rounded-full bg-primary-tint" />
        </Animated.View>
        <IconButton
          accessibilityLabel={t(isRunning ? "speaking.finish" : "speaking.start")}
          icon={status === "listening" ? "stop" : "mic"}
          iconSize={status === "listening" ? 26 : 32}
          color="on-fill"
          className="size-[72px] bg-primary-fill"
          onPress={() => (isRunning ? controller.finishAttempt() : void controller.startAttempt(expectation))}
        />
      </View>
      <View className="max-w-full flex-row items-center gap-1.5">
        {status === "listening" && <LevelMeter microphoneLevel={controller.microphoneLevel} />}
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3} className="shrink">
          {t(`speaking.statuses.${status}`)}
        </AppText>
      </View>
    </View>
  );
}

/** Marks the open microphone by touch, because it would record an announcement, and announces each outcome. */
function useStatusFeedback({ status, wordIndexes, expectation }: Speaking) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  useEffect(() => {
    if (status === "listening") haptics.play("light");
  }, [status, haptics]);

  const missedWords = splitWords(expectation.sentence ?? "").filter((_, index) => !wordIndexes.includes(index));
  const hasMissedWords = status === "missed" && missedWords.length > 0;
  useAnnouncement(stylesByStatus[status].icon && t(`speaking.statuses.${status}`));
  useAnnouncement(hasMissedWords ? t("speaking.missedWords", { words: missedWords.join(" ") }) : undefined);
}
