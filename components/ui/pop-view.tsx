import { useEffect, type PropsWithChildren } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

interface PopViewProps extends PropsWithChildren {
  isActive: boolean;
  maxScale?: number;
}

/** Scales its children up briefly when `isActive` becomes true. */
export function PopView({ isActive, maxScale = 1.15, children }: PopViewProps) {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isActive) scale.set(withSequence(withTiming(maxScale, { duration: 120 }), withSpring(1)));
  }, [isActive, maxScale, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
