import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import { useAccount } from "@/hooks/use-account";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useIsOnline } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { useUnsyncedCount } from "@/hooks/use-unsynced-count";
import { findRejection } from "@/lib/sync/rejections";

import { SettingsRow } from "./settings-row";

/** Shows the sync status, and syncs when pressed. If a free limit keeps rows from syncing, it opens the Paywall. */
export function SyncRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { sync, entitlement } = useAccount();
  const { isSyncing, lastError } = useStore(sync.status);
  const count = useUnsyncedCount();
  const rejection = useDatabaseQuery(["syncRejection"], findRejection).data;
  const isOverFreeLimit = rejection?.cause === "wordLimit" || rejection?.cause === "collectionLimit";
  const isUpToDate = isOnline && count === 0 && !lastError;

  function describeStatus() {
    if (rejection) return t(`settings.sync.rejected.${rejection.cause}`, { count: rejection.count });
    if (isSyncing && isOnline) return t("settings.sync.syncing");
    if (count > 0) return t("settings.sync.pending", { count });
    if (!isOnline) return t("settings.sync.offline");
    return t(lastError ? "settings.sync.failed" : "settings.sync.upToDate");
  }

  function handlePress() {
    if (isOverFreeLimit) {
      // The rejection can be the first sign that the subscription has ended.
      entitlement.refresh().catch(toast.showError);
      navigation.navigate("Paywall");
    } else {
      sync.syncNow().catch(toast.showError);
    }
  }

  return (
    <SettingsRow
      icon={isUpToDate ? "cloud-done" : "cloud-upload"}
      hue={isUpToDate ? "success" : "warning"}
      title={t("settings.sync.title")}
      subtitle={describeStatus()}
      trailing={<Icon name={isOverFreeLimit ? "chevron-forward" : "refresh"} size={18} color="muted" />}
      onPress={handlePress}
    />
  );
}
