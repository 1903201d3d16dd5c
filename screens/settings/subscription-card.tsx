import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Gradient } from "@/components/ui/gradient";
import { useEntitlement } from "@/hooks/use-account";
import { isSubscribedStatus } from "@/lib/entitlement/has-subscription";

export function SubscriptionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, expiresAt, isSubscribed, freeLimits } = useEntitlement();
  const isCacheExpired = isSubscribedStatus(status) && !isSubscribed;
  const textKey = `settings.statuses.${isCacheExpired ? "unconfirmed" : status}` as const;

  return (
    <View className="gap-3.5 overflow-hidden rounded-card p-4">
      <Gradient name="hero" />
      <View accessible className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <AppText variant="subheading" color="on-fill">
            {t(`${textKey}.title`)}
          </AppText>
          <AppText color="on-fill">
            {t(`${textKey}.message`, { ...freeLimits, date: expiresAt && new Date(expiresAt) })}
          </AppText>
        </View>
        <Luna size={72} expression={isSubscribed ? "happy" : "listening"} />
      </View>
      {!isSubscribedStatus(status) && (
        <Button
          label={t("settings.seePlans")}
          icon="sparkles"
          variant="white"
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
    </View>
  );
}
