import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { mergeClasses } from "@/lib/theme/merge-classes";

import { AppText } from "./ui/app-text";
import { Icon } from "./ui/icon";

const stylesByState = {
  unused: { className: "border-white/20 bg-neutral-fill", icon: "ellipse-outline", color: "foreground" },
  prompted: { className: "border-warning-outline bg-warning-tint", icon: "radio-button-on", color: "warning" },
  used: { className: "border-success-outline bg-success-tint", icon: "checkmark-circle", color: "success" },
} as const;

interface WordChipProps {
  term: string;
  isUsed: boolean;
  /** The tutor's current line asks for the word. */
  isPrompted?: boolean;
}

/** A suggested word. It scales up briefly when `isUsed` becomes true. */
export function WordChip({ term, isUsed, isPrompted = false }: WordChipProps) {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isUsed) scale.set(withSequence(withTiming(1.15, { duration: 120 }), withSpring(1)));
  }, [isUsed, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const unusedState = isPrompted ? "prompted" : "unused";
  const { className, icon, color } = stylesByState[isUsed ? "used" : unusedState];

  return (
    <Animated.View style={scaleStyle}>
      <View
        className={mergeClasses(
          "min-h-9 flex-row items-center gap-1.5 rounded-card border py-1 pl-3 pr-3.5",
          className,
        )}
      >
        <Icon name={icon} size={18} color={color} />
        <AppText variant="bodyStrong" color={color} className="shrink">
          {term}
        </AppText>
      </View>
    </Animated.View>
  );
}
