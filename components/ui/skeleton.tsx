import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useOscillation } from "@/hooks/use-oscillation";

/** A column of pulsing blocks, one per entry of `blockHeights`, in the shape of the content that is loading. */
export function Skeleton({ blockHeights }: { blockHeights: readonly number[] }) {
  const { t } = useTranslation();
  const phase = useOscillation(800);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - phase.get() / 2 }));
  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-busy accessibilityLabel={t("common.loading")} className="gap-3">
        {blockHeights.map((height, index) => (
          <View key={index} className="rounded-card bg-neutral-fill" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
