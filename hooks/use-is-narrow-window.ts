import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_WIDTH = 375;

/** Whether the window is so narrow that titles and details need their compact form. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
