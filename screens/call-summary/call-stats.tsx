import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { TintedView } from "@/components/ui/tinted-view";
import type { Call } from "@/lib/api/schema.gen";
import { formatMinutesAndSeconds } from "@/lib/i18n/format-duration";

export function CallStats({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { durationSec, usedWordIds, suggestedWordIds, corrections } = call;
  const stats = [
    { hue: "primary", value: formatMinutesAndSeconds(durationSec), label: t("call.summary.duration") },
    { hue: "success", value: `${usedWordIds.length} / ${suggestedWordIds.length}`, label: t("call.summary.usedWords") },
    { hue: "warning", value: corrections.length, label: t("call.summary.corrections", { count: corrections.length }) },
  ] as const;
  return (
    <View className="flex-row gap-2">
      {stats.map(({ hue, value, label }) => (
        <TintedView
          key={hue}
          hue={hue}
          accessible
          accessibilityLabel={`${value} ${label}`}
          className="flex-1 items-center rounded-card border px-0.5 py-3"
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
