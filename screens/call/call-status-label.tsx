import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import type { CallSession } from "@/lib/call/call-session";
import { getCallStatus, type CallStatus } from "@/lib/call/call-state";
import type { ColorName } from "@/theme.config";

import { useMicrophoneLevel } from "./use-microphone-level";

const BAR_HEIGHTS = [8, 14, 20, 12, 17, 8];

const stylesByStatus: Record<CallStatus, { icon?: IconName; color: ColorName }> = {
  connecting: { icon: "call", color: "secondary" },
  speaking: { icon: "volume-high", color: "cyan" },
  waiting: { icon: "mic-outline", color: "cyan" },
  listening: { color: "cyan" },
  thinking: { icon: "sparkles", color: "secondary" },
  typing: { icon: "keypad", color: "cyan" },
  muted: { icon: "mic-off", color: "warning" },
  paused: { icon: "pause", color: "warning" },
  ended: { icon: "call", color: "muted" },
};

interface CallStatusLabelProps {
  session: CallSession;
  variant: "bodyStrong" | "captionStrong";
}

export function CallStatusLabel({ session, variant }: CallStatusLabelProps) {
  const { t } = useTranslation();
  const state = useStore(session.state);
  const status = getCallStatus(state);
  const isRetry = state.isRetry && (status === "listening" || status === "waiting");
  const { icon, color } = stylesByStatus[status];
  return (
    <View className="max-w-full flex-row items-center gap-2">
      {icon ? <Icon name={icon} size={18} color={color} /> : <LevelMeter session={session} />}
      <AppText variant={variant} color={color} maxFontSizeMultiplier={1.3} className="shrink">
        {t(`call.statuses.${isRetry ? "retry" : status}`)}
      </AppText>
    </View>
  );
}

function LevelMeter({ session }: { session: CallSession }) {
  const level = useMicrophoneLevel(session);
  const isMotionReduced = useReducedMotion();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: isMotionReduced ? 1 : withTiming(0.5 + level.get() * 0.7, { duration: 100 }) }],
  }));
  return (
    <Animated.View style={scaleStyle}>
      <View className="flex-row items-center gap-[3px]">
        {BAR_HEIGHTS.map((height, index) => (
          <View key={index} className="w-[3px] rounded-full bg-cyan" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
