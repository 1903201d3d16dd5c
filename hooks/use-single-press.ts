import { isPromise } from "es-toolkit";
import { useRef } from "react";
import type { GestureResponderEvent, NativeTouchEvent } from "react-native";

import { isDoubleTap, type Tap } from "@/lib/touch/double-tap";

type PressHandler = (event: GestureResponderEvent) => unknown;

// All controls share it, because the second tap lands on whichever control the first one put under the finger.
let lastTap: Tap | undefined;

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap, and every press while a promise that it returned
 * is pending. With `isRepeatable`, a tap on this control does not start a double tap.
 */
export function useSinglePress(onPress: PressHandler | null | undefined, isRepeatable = false) {
  const isPendingRef = useRef(false);
  return (event: GestureResponderEvent) => {
    if (isPendingRef.current || !registerTap(getTap(event), isRepeatable)) return;
    const result = onPress?.(event);
    if (!isPromise(result)) return;
    isPendingRef.current = true;
    void result.finally(() => (isPendingRef.current = false));
  };
}

/** Returns false if `tap` completes a double tap. */
function registerTap(tap: Tap | undefined, isRepeatable: boolean): boolean {
  if (tap && lastTap && isDoubleTap(lastTap, tap)) return false;
  lastTap = isRepeatable ? undefined : tap;
  return true;
}

/** Returns undefined for a press without a position, such as one from a keyboard or an accessibility action. */
function getTap(event: GestureResponderEvent | undefined): Tap | undefined {
  const { pageX, pageY, timestamp }: Partial<NativeTouchEvent> = event?.nativeEvent ?? {};
  if (!event || !pageX || !pageY) return undefined;
  // The time of the touch, not of this call: rendering the first tap's result can delay the second tap's event.
  return { x: pageX, y: pageY, timeMs: timestamp ?? event.timeStamp };
}
