import { useEffect } from "react";
import {
  cancelAnimation,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

/** Returns a value that moves from 0 to 1 in `durationMs` and back, repeatedly. It stays 0 under Reduce Motion. */
export function useOscillation(durationMs: number, delayMs = 0) {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) return;
    phase.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: durationMs }), -1, true)));
    return () => cancelAnimation(phase);
  }, [phase, durationMs, delayMs, isMotionReduced]);
  return phase;
}
