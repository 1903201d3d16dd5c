import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Luna } from "@/components/luna/luna";
import type { LunaExpression } from "@/components/luna/luna-face";
import { LevelMeter, useMicrophoneLevel } from "@/components/speaking/level-meter";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { useIsOverdue } from "@/hooks/use-is-overdue";
import type { CallSession } from "@/lib/call/call-session";
import { getCallStatus, type CallStatus } from "@/lib/call/call-state";
import type { ColorName } from "@/theme.config";

/** Exceeds the server's default timeout for a language model. */
const REPLY_WARNING_DELAY_MS = 9000;

const stylesByStatus: Record<
  CallStatus | "delayed",
  { icon?: IconName; color: ColorName; expression?: LunaExpression }
> = {
  connecting: { icon: "call", color: "secondary", expression: "thinking" },
  speaking: { icon: "volume-high", color: "cyan", expression: "speaking" },
  pronouncing: { icon: "volume-high", color: "cyan", expression: "speaking" },
  waiting: { icon: "mic-outline", color: "cyan" },
  listening: { color: "cyan" },
  thinking: { icon: "sparkles", color: "secondary", expression: "thinking" },
  typing: { icon: "keypad", color: "cyan" },
  muted: { icon: "mic-off", color: "warning" },
  paused: { icon: "pause", color: "warning" },
  delayed: { icon: "cellular", color: "warning" },
  ended: { icon: "call", color: "muted" },
};

export function TutorAvatar({ session, size }: { session: CallSession; size: number }) {
  const status = useStore(session.state, getCallStatus);
  const level = useMicrophoneLevel(session.microphoneLevel);
  return <Luna size={size} expression={stylesByStatus[status].expression} microphoneLevel={level} />;
}

export function CallStatusLabel({ session }: { session: CallSession }) {
  const { t } = useTranslation();
  const status = useStore(session.state, getCallStatus);
  const isRetry = useStore(session.state, (state) => state.isRetry) && (status === "listening" || status === "waiting");
  const isDelayed = useIsOverdue(status === "connecting" || status === "thinking", REPLY_WARNING_DELAY_MS);
  const shownStatus = isDelayed ? "delayed" : status;
  const { icon, color } = stylesByStatus[shownStatus];
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {icon ? <Icon name={icon} size={16} color={color} /> : <LevelMeter microphoneLevel={session.microphoneLevel} />}
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3} className="shrink">
        {t(`call.statuses.${isRetry ? "retry" : shownStatus}`)}
      </AppText>
    </View>
  );
}
