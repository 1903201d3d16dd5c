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

/** A suggested word. It scales up briefly when `isUsed` becomes true. */
export function WordChip({ term, isUsed }: { term: string; isUsed: boolean }) {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (isUsed) scale.set(withSequence(withTiming(1.15, { duration: 120 }), withSpring(1)));
  }, [isUsed, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={scaleStyle}>
      <View
        className={mergeClasses(
          "min-h-9 flex-row items-center gap-1.5 rounded-card border py-1 pl-3 pr-3.5",
          isUsed ? "border-success-outline bg-success-tint" : "border-white/20 bg-neutral-fill",
        )}
      >
        <Icon name={isUsed ? "checkmark-circle" : "ellipse-outline"} size={18} color={isUsed ? "success" : "muted"} />
        <AppText variant="bodyStrong" color={isUsed ? "success" : "foreground"} className="shrink">
          {term}
        </AppText>
      </View>
    </Animated.View>
  );
}
