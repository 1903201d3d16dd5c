import { range } from "es-toolkit";
import { useEffect, type PropsWithChildren } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { palettes, TRANSITION_DURATION_MS } from "@/theme.config";

import { Luna } from "./luna/luna";
import { AppText } from "./ui/app-text";
import { Gradient } from "./ui/gradient";
import { PopView } from "./ui/pop-view";

const CONFETTI_COUNT = 26;
const CONFETTI_DURATION_MS = 1100;
const CONFETTI_COLORS = [palettes.dark.warning, palettes.dark.cyan, palettes.dark.pink, palettes.dark.success];
/** The golden angle in radians, which spreads any number of pieces evenly. */
const CONFETTI_ANGLE_STEP = 2.4;

interface CelebrationCardProps extends PropsWithChildren {
  title: string;
  titleLang: string;
  message: string;
  /** If false, the confetti starts at its final position. */
  isAnimated?: boolean;
}

/** Luna in confetti, for a completed plan, mission or session. Children follow the message. */
export function CelebrationCard({ title, titleLang, message, isAnimated = true, children }: CelebrationCardProps) {
  const progress = useSharedValue(isAnimated ? 0 : 1);
  useEffect(() => {
    // The delay lets the screen transition finish first.
    const burst = withTiming(1, { duration: CONFETTI_DURATION_MS, easing: Easing.out(Easing.exp) });
    progress.set(withDelay(TRANSITION_DURATION_MS, burst));
  }, [progress]);

  return (
    <View className="gap-3.5 overflow-hidden rounded-card p-5 pt-3">
      <Gradient name="hero" />
      <View>
        <View className="items-center justify-center">
          {range(CONFETTI_COUNT).map((index) => (
            <ConfettiPiece key={index} index={index} progress={progress} />
          ))}
          <PopView isActive={isAnimated}>
            <Luna size={116} expression="happy" />
          </PopView>
        </View>
        <AppText
          role="heading"
          variant="title"
          color="on-fill"
          accessibilityLanguage={titleLang}
          className="text-center"
        >
          {title}
        </AppText>
        <AppText color="on-fill" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** Moves from behind Luna to its position on an ellipse around her as `progress` runs from 0 to 1. */
function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const angle = index * CONFETTI_ANGLE_STEP;
  const radius = 0.5 + (0.5 * index) / CONFETTI_COUNT;
  const [x, y] = [Math.cos(angle) * radius * 150, Math.sin(angle) * radius * 52 - 4];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${index * progress.get()}rad` },
    ],
  }));
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];
  const shapeStyle = { width: 6, height: index % 3 === 0 ? 6 : 12, borderRadius: 3, backgroundColor };
  return <Animated.View style={[{ position: "absolute" }, shapeStyle, positionStyle]} />;
}
