import { View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useColors } from "@/hooks/use-colors";
import { TRANSITION_DURATION_MS, type Hue } from "@/theme.config";

import { AppText } from "./app-text";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  accessibilityLabel: string;
  percent: number;
  centerText?: string;
  size?: number;
  hue?: Hue;
}

export function ProgressRing({
  accessibilityLabel,
  percent,
  centerText,
  size = 68,
  hue = "success",
}: ProgressRingProps) {
  const colors = useColors();
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: "none", stroke: colors[`${hue}-vivid`], strokeWidth };

  const fraction = useDerivedValue(() => withTiming(percent / 100, { duration: TRANSITION_DURATION_MS }));
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="items-center justify-center"
    >
      <View style={{ transform: [{ rotate: "-90deg" }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} opacity={0.2} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.1} className="absolute font-inter-bold">
        {centerText}
      </AppText>
    </View>
  );
}
