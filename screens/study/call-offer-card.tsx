import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Gradient } from "@/components/ui/gradient";

export function CallOfferCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-1 overflow-hidden rounded-card p-4">
      <Gradient name="hero" />
      <AppText role="heading" variant="subheading" color="on-fill">
        {t("study.summary.callTitle")}
      </AppText>
      <AppText color="on-fill">{t("study.summary.callMessage")}</AppText>
      <Button
        label={t("home.startCall")}
        icon="call"
        variant="white"
        className="mt-2 min-h-11"
        onPress={() => navigation.dispatch(StackActions.replace("CallSetup"))}
      />
    </View>
  );
}
