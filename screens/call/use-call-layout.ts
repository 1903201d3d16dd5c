import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useIsLargeText } from "@/hooks/use-is-large-text";

const MIN_STAGE_WINDOW_HEIGHT = 740;
const MIN_WRAPPED_WORDS_WINDOW_HEIGHT = 640;
const AVATAR_SIZE = 148;
const EXPANDED_AVATAR_HEIGHT_FRACTION = 0.26;

/** When space is short, the transcript keeps it: Luna moves into the header, and then the words into one row. */
export function useCallLayout(hasCaptions: boolean): { stageAvatarSize: number | null; isSingleRow: boolean } {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible || isLargeText) return { stageAvatarSize: null, isSingleRow: true };
  if (height < MIN_STAGE_WINDOW_HEIGHT)
    return { stageAvatarSize: null, isSingleRow: hasCaptions && height < MIN_WRAPPED_WORDS_WINDOW_HEIGHT };
  return { stageAvatarSize: hasCaptions ? AVATAR_SIZE : height * EXPANDED_AVATAR_HEIGHT_FRACTION, isSingleRow: false };
}
