import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TintedView } from "@/components/ui/tinted-view";
import type { Streak } from "@/lib/progress/streak";

export function StreakCard({ streak: { currentDays, bestDays } }: { streak: Streak }) {
  const { t } = useTranslation();
  const hasStreak = currentDays > 0;
  return (
    <TintedView accessible hue="warning" className="flex-row items-center gap-4 rounded-card border px-5 py-[18px]">
      <Icon name={hasStreak ? "flame" : "flame-outline"} size={48} color="warning-vivid" />
      <View className="flex-1">
        <AppText variant="title" color="warning">
          {hasStreak ? t("progress.streak", { count: currentDays }) : t("progress.noStreak")}
        </AppText>
        <AppText color="muted">{t("progress.bestStreak", { count: bestDays })}</AppText>
      </View>
    </TintedView>
  );
}
