import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring, type DerivedValue } from "react-native-reanimated";

const SPRING_CONFIG = { mass: 1, stiffness: 190, damping: 21 };
const PERSPECTIVE = 1400;
/** Compensates for the perspective, which would push the nearer edge outside the scroll view. */
const EDGE_ON_SCALE_REDUCTION = 0.12;

interface FlipViewProps {
  isFlipped: boolean;
  front: ReactNode;
  /** Mounted only after the flip, so that a screen reader cannot reach it earlier. */
  back: ReactNode;
}

export function FlipView({ isFlipped, front, back }: FlipViewProps) {
  const angle = useDerivedValue<number>(() => withSpring(isFlipped ? Math.PI : 0, SPRING_CONFIG));
  const frontStyle = useFaceStyle(angle, 0);
  const backStyle = useFaceStyle(angle, -Math.PI);
  return (
    <View className="grow">
      <Animated.View aria-hidden={isFlipped} style={[isFlipped ? styles.hiddenFace : styles.visibleFace, frontStyle]}>
        {front}
      </Animated.View>
      <Animated.View style={[isFlipped ? styles.visibleFace : styles.hiddenFace, backStyle]}>
        {isFlipped && back}
      </Animated.View>
    </View>
  );
}

/** `angle` and `angleOffset` are in radians. */
function useFaceStyle(angle: DerivedValue<number>, angleOffset: number) {
  return useAnimatedStyle(() => {
    const faceAngle = angle.get() + angleOffset;
    const scale = 1 - EDGE_ON_SCALE_REDUCTION * Math.abs(Math.sin(faceAngle));
    return {
      opacity: Math.cos(faceAngle) > 0 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${faceAngle}rad` }, { scale }],
    };
  });
}

const styles = StyleSheet.create({
  visibleFace: { flexGrow: 1 },
  hiddenFace: { position: "absolute", inset: 0, pointerEvents: "none" },
});
