import type { Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";

import { useSinglePress } from "@/hooks/use-single-press";
import { mergeClasses } from "@/lib/theme/merge-classes";

export interface TouchableProps extends PressableProps {
  /** Starts with the visible text, so that voice control can name the control. */
  accessibilityLabel: string;
  /** Takes both taps of a double tap, as a key or a skip button does. */
  isRepeatable?: boolean;
  ref?: Ref<View>;
}

/** The base of every control: labelled, at least 44 points, dimmed while pressed, and pressed once by a double tap. */
export function Touchable({ className, disabled, isRepeatable, onPress, ...pressableProps }: TouchableProps) {
  const handlePress = useSinglePress(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      className={mergeClasses("min-h-11 min-w-11 active:opacity-70", disabled && "opacity-50", className)}
      {...pressableProps}
    />
  );
}
