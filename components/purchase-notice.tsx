import { useTranslation } from "react-i18next";

import type { PurchaseOutcome } from "@/lib/entitlement/purchase";
import type { Hue } from "@/theme.config";

import { ErrorNotice } from "./error-notice";
import type { IconName } from "./ui/icon";
import { Notice } from "./ui/notice";

const noticeStyles: Record<PurchaseOutcome, { hue: Hue; icon: IconName }> = {
  subscribed: { hue: "success", icon: "checkmark-circle" },
  pending: { hue: "warning", icon: "hourglass" },
  cancelled: { hue: "primary", icon: "information-circle" },
  failed: { hue: "error", icon: "alert-circle" },
  delayed: { hue: "primary", icon: "hourglass" },
  unconfirmed: { hue: "warning", icon: "cloud-offline" },
  nothingToRestore: { hue: "primary", icon: "information-circle" },
};

/** The result of a purchase or a restore, or nothing before one. */
export function PurchaseNotice({ outcome, error }: { outcome: PurchaseOutcome | undefined; error: Error | null }) {
  const { t } = useTranslation();
  if (!outcome) return <ErrorNotice error={error} />;
  return <Notice {...noticeStyles[outcome]} message={t(`paywall.outcomes.${outcome}`)} />;
}
