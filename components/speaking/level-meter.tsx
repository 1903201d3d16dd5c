import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";

import type { ReadableStore } from "@/lib/store/readable-store";

const METER_BAR_HEIGHTS = [7, 12, 16, 10, 14, 7];

export function LevelMeter({ microphoneLevel }: { microphoneLevel: ReadableStore<number> }) {
  const level = useMicrophoneLevel(microphoneLevel);
  const isMotionReduced = useReducedMotion();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: isMotionReduced ? 1 : withTiming(0.5 + level.get() * 0.7, { duration: 100 }) }],
  }));
  return (
    <Animated.View style={scaleStyle}>
      <View className="flex-row items-center gap-0.5">
        {METER_BAR_HEIGHTS.map((height, index) => (
          <View key={index} className="w-[2.5px] rounded-full bg-cyan" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}

/** Returns the level as a shared value, because it changes ten times a second and must cause no render. */
export function useMicrophoneLevel(microphoneLevel: ReadableStore<number>) {
  const level = useSharedValue(0);
  useEffect(() => microphoneLevel.subscribe((value) => level.set(value)), [microphoneLevel, level]);
  return level;
}
