import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** Whether the window is so short that pictures must shrink or be omitted. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
