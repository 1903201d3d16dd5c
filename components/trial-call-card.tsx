import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useEntitlement } from "@/hooks/use-account";

import { AppText } from "./ui/app-text";
import { IconTile } from "./ui/icon-tile";
import { TintedView } from "./ui/tinted-view";

/** Tells a non-subscriber whether the trial call is still available. Children are its actions. */
export function TrialCallCard({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { isTrialCallAvailable, freeLimits } = useEntitlement();
  const textKey = isTrialCallAvailable ? "trial" : "trialSpent";
  return (
    <TintedView hue="secondary" className="gap-3 rounded-card border p-3.5">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={isTrialCallAvailable ? "gift" : "lock-closed"} hue="secondary" />
        <View className="flex-1">
          <AppText variant="strong" color="secondary">
            {t(`call.setup.${textKey}Title`, { minutes: freeLimits.trialCallMinutes })}
          </AppText>
          <AppText variant="caption">{t(`call.setup.${textKey}Message`)}</AppText>
        </View>
      </View>
      {children}
    </TintedView>
  );
}
