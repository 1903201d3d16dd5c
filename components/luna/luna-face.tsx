import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";

import { useOscillation } from "@/hooks/use-oscillation";

export type LunaExpression = "listening" | "thinking" | "speaking" | "happy" | "concerned";

// Paths use a 100 x 100 view box.
const VIEW_BOX = "0 0 100 100";
const OPEN_EYES = "M35.5 39.5v8M64.5 39.5v8";
const SMILING_EYES = "M27.5 46q8-13 16 0M56.5 46q8-13 16 0";
const SMILE = "M41 62q9 8 18 0";
const FROWN = "M42.5 68q7.5-6 15 0";
const OPEN_MOUTH = "M39.5 58h21q2 0 2 2v2a12.5 12.5 0 0 1-25 0v-2q0-2 2-2z";
const lineProps = { fill: "none", stroke: "white", strokeLinecap: "round" } as const;

export function LunaFace({ size, expression }: { size: number; expression: LunaExpression }) {
  const isHappy = expression === "happy";
  return (
    <View>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle cx={50} cy={50} r={50} {...lineProps} strokeWidth={2} opacity={0.35} />
        <Ellipse cx={31} cy={18} rx={14} ry={6.5} transform="rotate(-33 31 18)" fill="white" opacity={0.3} />
        <Path d={isHappy ? SMILING_EYES : OPEN_EYES} {...lineProps} strokeWidth={isHappy ? 5 : 9} />
        {isHappy && <Path d={OPEN_MOUTH} fill="white" />}
        {expression === "listening" && <Path d={SMILE} {...lineProps} strokeWidth={4.5} />}
        {expression === "concerned" && <Path d={FROWN} {...lineProps} strokeWidth={4.5} />}
      </Svg>
      {expression === "speaking" && <SpeakingMouth size={size} />}
      {expression === "thinking" && [0, 1, 2].map((index) => <ThinkingDot key={index} index={index} size={size} />)}
    </View>
  );
}

function SpeakingMouth({ size }: { size: number }) {
  const phase = useOscillation(190);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: 1 - phase.get() * 0.55 }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: "50% 60%" }, scaleStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path d={OPEN_MOUTH} fill="white" />
      </Svg>
    </Animated.View>
  );
}

function ThinkingDot({ index, size }: { index: number; size: number }) {
  const phase = useOscillation(320, index * 130);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -phase.get() * size * 0.06 }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, bounceStyle]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle cx={39 + index * 11} cy={68} r={3.5} fill="white" />
      </Svg>
    </Animated.View>
  );
}
