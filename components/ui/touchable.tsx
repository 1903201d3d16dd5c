import type { Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";

import { mergeClasses } from "@/lib/theme/merge-classes";

export interface TouchableProps extends PressableProps {
  /** Starts with the visible text, so that voice control can name the control. */
  accessibilityLabel: string;
  ref?: Ref<View>;
}

/** The base of every control: labelled, at least 44 points wide and high, and dimmed while pressed. */
export function Touchable({ className, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={mergeClasses("min-h-11 min-w-11 active:opacity-70", disabled && "opacity-50", className)}
      {...pressableProps}
    />
  );
}
