import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";

import { useOscillation } from "@/hooks/use-oscillation";

import { facePaths } from "./face-paths";

export type LunaExpression = "listening" | "thinking" | "speaking" | "happy" | "concerned";

const VIEW_BOX = "0 0 100 100";
const lineProps = { fill: "none", stroke: "white", strokeLinecap: "round" } as const;

export function LunaFace({ size, expression }: { size: number; expression: LunaExpression }) {
  const isHappy = expression === "happy";
  return (
    <View>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle cx={50} cy={50} r={50} {...lineProps} strokeWidth={2} opacity={0.35} />
        <Ellipse cx={31} cy={18} rx={14} ry={6.5} transform="rotate(-33 31 18)" fill="white" opacity={0.3} />
        <Path d={isHappy ? facePaths.smilingEyes : facePaths.openEyes} {...lineProps} strokeWidth={isHappy ? 5 : 9} />
        {isHappy && <Path d={facePaths.openMouth} fill="white" />}
        {expression === "listening" && <Path d={facePaths.smile} {...lineProps} strokeWidth={4.5} />}
        {expression === "concerned" && <Path d={facePaths.frown} {...lineProps} strokeWidth={4.5} />}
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
        <Path d={facePaths.openMouth} fill="white" />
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
