import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";

const benefits = ["calls", "words", "extras"] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-2">
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row gap-2.5">
          <Icon name="checkmark-circle" size={22} color="success-vivid" />
          <AppText variant="bodyStrong" className="flex-1">
            {t(`paywall.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
