import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { LegalLinks } from "@/components/legal-links";
import { PurchaseNotice } from "@/components/purchase-notice";
import { ScreenContainer } from "@/components/screen-container";
import { Button } from "@/components/ui/button";
import { useAccount, useEntitlement, useUser } from "@/hooks/use-account";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePurchase } from "@/hooks/use-purchase";
import { useIsOnline, useServices } from "@/hooks/use-services";
import { loadProducts } from "@/lib/entitlement/products";
import type { PaywallReason, ScreenProps } from "@/navigation/routes";
import type { Product } from "@/services/billing/billing-service";

import { Offer, OfferAvatar, OfferSkeleton } from "./offer";
import { PaywallHeader } from "./paywall-header";
import { PurchaseButton } from "./purchase-button";
import { PurchaseSuccess } from "./purchase-success";

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const { profile } = useAccount();
  const { isOnboarded } = useUser();
  const { isSubscribed } = useEntitlement();

  // As the last step of Onboarding, the Paywall is replaced by Home when isOnboarded changes.
  const closePaywall = () => (isOnboarded ? navigation.goBack() : profile.update({ isOnboarded: true }));

  return isSubscribed ? (
    <PurchaseSuccess onClose={closePaywall} />
  ) : (
    <PurchaseForm reason={route.params?.reason} onClose={closePaywall} />
  );
}

function PurchaseForm({ reason, onClose }: { reason: PaywallReason | undefined; onClose: () => void }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const products = useQuery({ queryKey: ["products"], queryFn: () => loadProducts(billing) });
  const [period, setPeriod] = useState<Product["period"]>("year");
  const purchase = usePurchase();
  const isOnline = useIsOnline();
  const hasNotice = purchase.outcome !== undefined || purchase.error !== null || !isOnline;

  const header = <PaywallHeader onClose={onClose}>{!products.isLoadingError && <OfferAvatar />}</PaywallHeader>;
  const footer = (
    <>
      <PurchaseNotice outcome={purchase.outcome} error={purchase.error} />
      {products.data && <PurchaseButton product={products.data[period]} purchase={purchase} />}
      <LegalLinks>
        <Button
          label={t("paywall.restore")}
          variant="plain"
          size="compact"
          isLoading={purchase.isRestoring}
          isDisabled={purchase.isPurchasing}
          onPress={purchase.restorePurchases}
        />
      </LegalLinks>
    </>
  );

  function renderContent() {
    if (products.data) {
      return (
        <Offer
          reason={reason}
          hasNotice={hasNotice}
          products={products.data}
          period={period}
          onSelectPeriod={setPeriod}
        />
      );
    }
    return products.isError ? <StoreUnavailable onRetry={() => void products.refetch()} /> : <OfferSkeleton />;
  }

  return (
    <ScreenContainer header={header} footer={footer} contentClassName="pb-1">
      {renderContent()}
    </ScreenContainer>
  );
}

function StoreUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t("paywall.unavailableTitle"));
  return (
    <EmptyState expression="concerned" title={t("paywall.unavailableTitle")} message={t("paywall.unavailableMessage")}>
      <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
