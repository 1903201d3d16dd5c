/** From one release to the next: Android's 300 ms between the touches of a double tap, plus the second touch. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** In points. It is below the size of a control, so a tap on the neighboring control is a new tap. */
const DOUBLE_TAP_DISTANCE = 40;

export interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

export function isDoubleTap(first: Tap, second: Tap): boolean {
  const distance = Math.hypot(second.x - first.x, second.y - first.y);
  return second.timeMs - first.timeMs < DOUBLE_TAP_TIMEOUT_MS && distance < DOUBLE_TAP_DISTANCE;
}
