import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PurchaseNotice } from "@/components/purchase-notice";
import { Icon } from "@/components/ui/icon";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { useEntitlement } from "@/hooks/use-account";
import { usePurchase } from "@/hooks/use-purchase";

import { SettingsRow } from "./settings-row";
import { useSubscriptionManagement } from "./use-subscription-management";

export function SubscriptionSection() {
  const { t } = useTranslation();
  const { status } = useEntitlement();
  const purchase = usePurchase();
  const openManagement = useSubscriptionManagement();
  return (
    <Section title={t("settings.subscription")}>
      <View className="gap-2.5">
        <ListCard>
          {status !== "none" && (
            <SettingsRow
              icon="card"
              title={t("settings.manageSubscription")}
              trailing={<Icon name="open-outline" size={18} color="muted" />}
              onPress={openManagement}
            />
          )}
          <SettingsRow
            icon="receipt"
            hue="cyan"
            title={t("settings.restore")}
            subtitle={purchase.isRestoring ? t("settings.restoring") : undefined}
            trailing={null}
            onPress={purchase.restorePurchases}
          />
        </ListCard>
        <PurchaseNotice outcome={purchase.outcome} error={purchase.error} />
      </View>
    </Section>
  );
}
