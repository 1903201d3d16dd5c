import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui/app-text";
import { TintedView } from "@/components/ui/tinted-view";
import type { Grade } from "@/lib/review/schedule-review";
import { mergeClasses } from "@/lib/theme/merge-classes";

import type { GradeOption } from "./grade-buttons";

// An offset is a fraction of the card's width, negative to the left.
const SWIPE_THRESHOLD_OFFSET = 0.35;
const EXIT_OFFSET = 1.3;
const EXIT_DURATION_MS = 160;
/** A release counts as far as the card would travel in this time, so that a short flick is enough. */
const VELOCITY_PROJECTION_SEC = 0.08;
const ACTIVATION_DISTANCE = 12;
const HORIZONTAL_MARGIN = 40;

interface SwipeViewProps extends PropsWithChildren {
  isFlipped: boolean;
  leftOption: GradeOption;
  rightOption: GradeOption;
  /** Receives a swipe on the front of the card, which grades nothing. */
  onFlip: () => void;
  onSwipe: (grade: Grade) => Promise<void>;
}

export function SwipeView({ isFlipped, leftOption, rightOption, onFlip, onSwipe, children }: SwipeViewProps) {
  const cardWidth = useWindowDimensions().width - HORIZONTAL_MARGIN;
  const offset = useSharedValue(0);

  async function completeSwipe(direction: number) {
    await onSwipe((direction < 0 ? leftOption : rightOption).grade);
    // The card is still mounted if its grade was not saved.
    offset.set(withSpring(0));
  }

  const panGesture = Gesture.Pan()
    .withTestId("card-swipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / cardWidth))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const direction = Math.sign(translationX);
      const projectedOffset = (translationX + velocityX * VELOCITY_PROJECTION_SEC) / cardWidth;
      const isSwipe = isReleased && direction * projectedOffset >= SWIPE_THRESHOLD_OFFSET;
      if (isSwipe && isFlipped) {
        const config = { duration: EXIT_DURATION_MS };
        offset.set(withTiming(direction * EXIT_OFFSET, config, () => scheduleOnRN(completeSwipe, direction)));
      } else {
        offset.set(withSpring(0));
        if (isSwipe) scheduleOnRN(onFlip);
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() * cardWidth },
      { rotate: `${offset.get() * 10}deg` },
      { scale: 1 - Math.abs(offset.get()) / 10 },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[{ flexGrow: 1 }, cardStyle]}>
        {children}
        {isFlipped && <GradeOverlay option={leftOption} offset={offset} direction={-1} />}
        {isFlipped && <GradeOverlay option={rightOption} offset={offset} direction={1} />}
      </Animated.View>
    </GestureDetector>
  );
}

interface GradeOverlayProps {
  option: GradeOption;
  offset: SharedValue<number>;
  direction: -1 | 1;
}

/** Shows the grade that a release gives. It is fully opaque from the threshold on. */
function GradeOverlay({ option: { hue, labelKey }, offset, direction }: GradeOverlayProps) {
  const { t } = useTranslation();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (direction * offset.get()) / SWIPE_THRESHOLD_OFFSET)),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, opacityStyle]}>
      <TintedView hue={hue} className="flex-1 rounded-sheet border-2 px-5 pt-16">
        <View
          className={mergeClasses("rounded-control bg-background px-3 py-1", direction > 0 ? "self-start" : "self-end")}
        >
          <AppText variant="title" color={hue}>
            {t(labelKey)}
          </AppText>
        </View>
      </TintedView>
    </Animated.View>
  );
}
