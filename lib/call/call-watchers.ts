import type { ReadableStore } from "@/lib/store/readable-store";
import type { AppServices } from "@/services/app-services";

import { getCallStatus, type CallControls, type CallState, type CallStatus } from "./call-state";

export const REPLY_TIMEOUT_MS = 25_000;
/** The server closes an open turn after 60 s of speech or of silence. */
export const OPEN_TURN_TIMEOUT_MS = 60_000 + REPLY_TIMEOUT_MS;

const timeoutsByStatus: Partial<Record<CallStatus, number>> = {
  connecting: REPLY_TIMEOUT_MS,
  thinking: REPLY_TIMEOUT_MS,
  listening: OPEN_TURN_TIMEOUT_MS,
};

/**
 * Detects a dead socket by an overdue event, since JavaScript cannot see the server's pings.
 * Returns the function that stops watching.
 */
export function watchServerTimeout(state: ReadableStore<CallState>, onTimeout: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = observeStore(state, (current) => {
    clearTimeout(timer);
    const timeoutMs = timeoutsByStatus[getCallStatus(current)];
    if (timeoutMs) timer = setTimeout(onTimeout, timeoutMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Pauses the call in the background, and makes turns manual while a screen reader could speak into the microphone.
 * Returns the function that stops watching.
 */
export function watchDeviceState(
  { lifecycle, screenReader }: Pick<AppServices, "lifecycle" | "screenReader">,
  isManualPreferred: boolean,
  setControls: (controls: Partial<CallControls>) => void,
) {
  const unsubscribeFunctions = [
    observeStore(lifecycle.isForeground, (isForeground) => {
      if (!isForeground) setControls({ pauseReason: "background" });
    }),
    observeStore(screenReader.isEnabled, (isEnabled) => setControls({ isManual: isManualPreferred || isEnabled })),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` with the current state and with each later one. */
function observeStore<State>(store: ReadableStore<State>, listener: (state: State) => void) {
  listener(store.getState());
  return store.subscribe(listener);
}
