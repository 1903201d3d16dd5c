import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColors } from "@/hooks/use-colors";
import { mergeClasses } from "@/lib/theme/merge-classes";
import { TRANSITION_DURATION_MS, type Hue } from "@/theme.config";

interface StepBarProps {
  /** Whether each step is completed. */
  steps: boolean[];
  hue: Hue;
  className?: string;
}

/** One segment per mission or goal. It is decorative: the surrounding control states the count. */
export function StepBar({ steps, hue, className }: StepBarProps) {
  const color = useColors()[`${hue}-vivid`];
  return (
    <View className={mergeClasses("h-[5px] flex-row gap-[3px]", className)}>
      {steps.map((isCompleted, index) => (
        <Segment key={index} color={color} isCompleted={isCompleted} />
      ))}
    </View>
  );
}

function Segment({ color, isCompleted }: { color: string; isCompleted: boolean }) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCompleted ? 1 : 0.28, { duration: TRANSITION_DURATION_MS }),
  }));
  return <Animated.View style={[{ flex: 1, borderRadius: 3, backgroundColor: color }, opacityStyle]} />;
}
