import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { ScreenContainer } from "@/components/screen-container";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FadeInView } from "@/components/ui/fade-in-view";
import { useEntitlement } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";

import { BenefitList } from "./benefit-list";
import { PaywallHeader } from "./paywall-header";

const AVATAR_HEIGHT_FRACTION = 0.24;

export function PurchaseSuccess({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { status, expiresAt } = useEntitlement();
  const message =
    status === "trial" && expiresAt
      ? t("paywall.trialStarted", { date: new Date(expiresAt) })
      : t("paywall.outcomes.subscribed");
  useAnnouncement(message);

  return (
    <ScreenContainer
      header={<PaywallHeader onClose={onClose} />}
      contentClassName="justify-center"
      footer={<Button label={t("common.continue")} onPress={onClose} />}
    >
      <FadeInView>
        <View className="mb-6 items-center gap-2">
          <Luna size={height * AVATAR_HEIGHT_FRACTION} expression="happy" />
          <AppText role="heading" variant="title" className="mt-2 text-center">
            {t("paywall.successTitle")}
          </AppText>
          <AppText color="muted" className="px-4 text-center">
            {message}
          </AppText>
        </View>
        <BenefitList />
      </FadeInView>
    </ScreenContainer>
  );
}
