import { useEffect, type PropsWithChildren } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import type { Verdict } from "@/lib/study/evaluate-response";

const SHAKE_OFFSETS = [-9, 8, -6, 4, 0];
const SHAKE_STEP_MS = 55;

/** Shakes its children when `verdict` becomes "wrong", and scales them up briefly when it becomes right. */
export function VerdictAnimation({ verdict, children }: PropsWithChildren<{ verdict: Verdict | null }>) {
  const translateX = useSharedValue(0);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (verdict === "wrong") {
      translateX.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }))));
    } else if (verdict === "correct" || verdict === "synonym") {
      scale.set(withSequence(withTiming(1.035, { duration: 110 }), withSpring(1)));
    }
  }, [verdict, translateX, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { scale: scale.get() }],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
