import { View } from "react-native";

import type { Hue } from "@/theme.config";

import { AppText } from "./ui/app-text";
import { TintedView } from "./ui/tinted-view";

interface Stat {
  hue: Hue;
  value: string | number;
  label: string;
}

/** The row of figures at the top of a summary. */
export function StatTiles({ stats }: { stats: readonly Stat[] }) {
  return (
    <View className="flex-row gap-2">
      {stats.map(({ hue, value, label }) => (
        <TintedView
          key={label}
          hue={hue}
          accessible
          accessibilityLabel={`${value} ${label}`}
          className="flex-1 items-center rounded-card border px-1 py-3"
        >
          <AppText variant="heading" color={hue} maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="captionStrong" color={hue} maxFontSizeMultiplier={1.2} className="text-center">
            {label}
          </AppText>
        </TintedView>
      ))}
    </View>
  );
}
