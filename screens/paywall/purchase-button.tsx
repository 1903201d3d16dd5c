import { addDays } from "date-fns";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { PurchaseControls } from "@/hooks/use-purchase";
import { useIsOnline } from "@/hooks/use-services";
import type { Product } from "@/services/billing/billing-service";

/** The button that buys `product`, with the amount and date of its first charge. */
export function PurchaseButton({ product, purchase }: { product: Product; purchase: PurchaseControls }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const { id, period, displayPrice: price, trialDays } = product;
  const frequency = t(`paywall.plans.${period}.frequency`);

  return (
    <>
      {!isOnline && !purchase.outcome && <Notice hue="warning" icon="cloud-offline" message={t("paywall.offline")} />}
      <Button
        label={t(trialDays ? "paywall.startTrial" : "paywall.subscribe")}
        isLoading={purchase.isPurchasing}
        isDisabled={!isOnline || purchase.isRestoring || purchase.outcome === "unconfirmed"}
        onPress={() => purchase.purchaseProduct(id)}
      />
      <AppText variant="caption" color="muted" className="-mb-2.5 text-center">
        {trialDays
          ? t("paywall.chargeAfterTrial", { price, frequency, date: addDays(now, trialDays) })
          : t("paywall.chargeToday", { price, frequency })}
      </AppText>
    </>
  );
}
