import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColors } from "@/hooks/use-colors";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { TRANSITION_DURATION_MS, type Hue } from "@/theme.config";

interface ProgressBarProps {
  accessibilityLabel: string;
  percent: number;
  hue?: Hue;
  className?: string;
}

export function ProgressBar({ accessibilityLabel, percent, hue = "primary", className }: ProgressBarProps) {
  const color = useColors()[`${hue}-vivid`];
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={mergeClasses("h-1.5 overflow-hidden rounded-full", className)}
    >
      <View className="absolute inset-0 opacity-20" style={{ backgroundColor: color }} />
      <Animated.View style={[{ height: "100%", borderRadius: 8, backgroundColor: color }, widthStyle]} />
    </View>
  );
}
