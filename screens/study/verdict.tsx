import { useEffect, type PropsWithChildren } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import type { IconName } from "@/components/ui/icon";
import type { Verdict } from "@/lib/study/evaluate-response";
import type { Hue } from "@/theme.config";

export const VERDICT_STYLES: Record<Verdict, { hue: Hue; icon: IconName }> = {
  correct: { hue: "success", icon: "checkmark-circle" },
  synonym: { hue: "success", icon: "checkmark-circle" },
  accepted: { hue: "success", icon: "checkmark-circle" },
  accent: { hue: "warning", icon: "alert-circle" },
  typo: { hue: "warning", icon: "alert-circle" },
  form: { hue: "warning", icon: "alert-circle" },
  wrong: { hue: "error", icon: "close-circle" },
  skipped: { hue: "primary", icon: "bulb" },
};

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
