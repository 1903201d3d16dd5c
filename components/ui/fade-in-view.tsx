import { useEffect, type PropsWithChildren } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { TRANSITION_DURATION_MS } from "@/theme.config";

interface FadeInViewProps extends PropsWithChildren {
  riseDistance?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades its children in and moves them up on mount. Reanimated skips the animation under Reduce Motion. */
export function FadeInView({ riseDistance = 12, style, children }: FadeInViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * riseDistance }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
