import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.25;

/** Whether the system's text size is so large that side-by-side labels must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
