import { View } from "react-native";
import { useStore } from "zustand";

import { Luna } from "@/components/luna/luna";
import type { LunaExpression } from "@/components/luna/luna-face";
import type { CallSession } from "@/lib/call/call-session";
import { getCallStatus, type CallStatus } from "@/lib/call/call-state";
import { mergeClasses } from "@/lib/theme/merge-classes";

import { CallStatusLabel } from "./call-status-label";
import { useMicrophoneLevel } from "./use-microphone-level";

const expressionsByStatus: Partial<Record<CallStatus, LunaExpression>> = {
  connecting: "thinking",
  thinking: "thinking",
  speaking: "speaking",
};

interface TutorStageProps {
  session: CallSession;
  avatarSize: number;
  /** Takes the free height of the screen. */
  isExpanded: boolean;
}

export function TutorStage({ session, avatarSize, isExpanded }: TutorStageProps) {
  return (
    <View className={mergeClasses("items-center justify-center gap-1 px-4 pb-1", isExpanded && "grow-[4]")}>
      <TutorAvatar session={session} size={avatarSize} />
      <CallStatusLabel session={session} variant="bodyStrong" />
    </View>
  );
}

export function TutorAvatar({ session, size }: { session: CallSession; size: number }) {
  const status = useStore(session.state, getCallStatus);
  const level = useMicrophoneLevel(session);
  return <Luna size={size} expression={expressionsByStatus[status]} microphoneLevel={level} />;
}
