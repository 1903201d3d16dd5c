import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";

import type { CallSession } from "@/lib/call/call-session";

/** Returns the level as a shared value, because it changes ten times a second and must cause no render. */
export function useMicrophoneLevel({ microphoneLevel }: CallSession) {
  const level = useSharedValue(0);
  useEffect(() => microphoneLevel.subscribe((value) => level.set(value)), [microphoneLevel, level]);
  return level;
}
