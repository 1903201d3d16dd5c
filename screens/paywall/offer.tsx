import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { useEntitlement } from "@/hooks/use-account";
import type { PaywallReason } from "@/navigation/routes";
import type { Product } from "@/services/billing/billing-service";

import { BenefitList } from "./benefit-list";
import { PlanOptions, type PlanOptionsProps } from "./plan-options";
import { TrialTimeline } from "./trial-timeline";

const MIN_FULL_LAYOUT_HEIGHT = 780;

interface OfferProps extends PlanOptionsProps {
  reason: PaywallReason | undefined;
  /** The footer has a notice. A smaller title and no trial details keep the plans visible above it. */
  hasNotice: boolean;
}

/** On a short screen the plans come first, so that the prices are visible without scrolling. */
export function Offer({ reason, hasNotice, ...props }: OfferProps) {
  const { t } = useTranslation();
  const { freeLimits } = useEntitlement();
  const isCompact = useIsCompactLayout();
  const { trialDays } = props.products[props.period];
  return (
    <>
      <OfferTitle
        title={trialDays ? t("paywall.trialTitle", { trialDays }) : t("paywall.title")}
        isSmall={isCompact || hasNotice}
      />
      {reason && (
        <AppText color="muted" className="-mt-2 text-center">
          {t(`paywall.reasons.${reason}`, freeLimits)}
        </AppText>
      )}
      {isCompact && <PlanOptions {...props} />}
      <BenefitList />
      {!hasNotice && <TrialDetails trialDays={trialDays} />}
      {!isCompact && <PlanOptions {...props} />}
      <AppText variant="caption" color="muted" className="px-2 text-center">
        {t("paywall.freePlan", freeLimits)}
      </AppText>
    </>
  );
}

export function OfferSkeleton() {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <>
      <OfferTitle title={t("paywall.title")} isSmall={isCompact} />
      <Skeleton blockHeights={[142, 74, 108]} />
    </>
  );
}

export function OfferAvatar() {
  return <Luna size={useIsCompactLayout() ? 52 : 88} expression="happy" />;
}

function OfferTitle({ title, isSmall }: { title: string; isSmall: boolean }) {
  return (
    <AppText role="heading" variant={isSmall ? "heading" : "title"} className="text-center">
      {title}
    </AppText>
  );
}

function TrialDetails({ trialDays }: Pick<Product, "trialDays">) {
  const { t } = useTranslation();
  if (trialDays) return <TrialTimeline trialDays={trialDays} />;
  return <Notice hue="primary" icon="information-circle" message={t("paywall.trialUsed")} />;
}

function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
