import { View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion, withTiming, type SharedValue } from "react-native-reanimated";

import { Gradient } from "@/components/ui/gradient";
import { palettes } from "@/theme.config";

import { LunaFace, type LunaExpression } from "./luna-face";

const ORB_SCALE = 0.64;

interface LunaProps {
  /** The diameter of the outer halo. */
  size: number;
  expression?: LunaExpression;
  /** From 0 to 1. The halos grow with it. */
  microphoneLevel?: SharedValue<number>;
}

/** The tutor's avatar. It is decorative: the screen states what she is doing in text. */
export function Luna({ size, expression = "listening", microphoneLevel }: LunaProps) {
  const orbSize = size * ORB_SCALE;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Halo size={size} opacity={0.12} maxGrowth={0.16} level={microphoneLevel} />
      <Halo size={size * 0.82} opacity={0.2} maxGrowth={0.1} level={microphoneLevel} />
      <View className="overflow-hidden rounded-full" style={{ width: orbSize, height: orbSize }}>
        <Gradient name="orb" />
        <LunaFace size={orbSize} expression={expression} />
      </View>
    </View>
  );
}

interface HaloProps {
  size: number;
  opacity: number;
  maxGrowth: number;
  level?: SharedValue<number>;
}

function Halo({ size, opacity, maxGrowth, level }: HaloProps) {
  const growth = useReducedMotion() ? 0 : maxGrowth;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1 + (level?.get() ?? 0) * growth, { duration: 100 }) }],
  }));
  const circleStyle = { width: size, height: size, borderRadius: size / 2, backgroundColor: palettes.dark.secondary };
  return <Animated.View style={[{ position: "absolute", opacity }, circleStyle, scaleStyle]} />;
}
