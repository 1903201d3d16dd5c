/** Simulates taps outside the app. A tap without a subscriber waits for one, like the tap that launches the app. */
export function createTapEmitter() {
  let activeListener: (() => void) | null = null;
  let hasPendingTap = false;
  return {
    emitTap() {
      hasPendingTap = activeListener === null;
      activeListener?.();
    },
    subscribeToTaps(listener: () => void) {
      activeListener = listener;
      if (hasPendingTap) listener();
      hasPendingTap = false;
      return () => void (activeListener = null);
    },
  };
}
