import { View } from "react-native";
import { useStore } from "zustand";

import { Luna } from "@/components/luna/luna";
import type { LunaExpression } from "@/components/luna/luna-face";
import type { CallSession } from "@/lib/call/call-session";
import { getCallStatus, type CallStatus } from "@/lib/call/call-state";

import { CallStatusLabel } from "./call-status-label";
import { useMicrophoneLevel } from "./use-microphone-level";

const expressionsByStatus: Partial<Record<CallStatus, LunaExpression>> = {
  connecting: "thinking",
  thinking: "thinking",
  speaking: "speaking",
};

export function TutorStage({ session, isLarge }: { session: CallSession; isLarge: boolean }) {
  return (
    <View className={isLarge ? "items-center gap-2 px-4 py-4" : "items-center gap-1 px-4 pb-1"}>
      <TutorAvatar session={session} size={isLarge ? 216 : 148} />
      <CallStatusLabel session={session} variant="bodyStrong" />
    </View>
  );
}

export function TutorAvatar({ session, size }: { session: CallSession; size: number }) {
  const status = useStore(session.state, getCallStatus);
  const level = useMicrophoneLevel(session);
  return <Luna size={size} expression={expressionsByStatus[status]} microphoneLevel={level} />;
}
