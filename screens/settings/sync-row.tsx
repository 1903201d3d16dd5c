import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";
import { useAccount } from "@/hooks/use-account";
import { useIsOnline } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { useUnsyncedCount } from "@/hooks/use-unsynced-count";

import { SettingsRow } from "./settings-row";

/** Shows the sync status, and syncs when pressed. */
export function SyncRow() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { sync } = useAccount();
  const { isSyncing, lastError } = useStore(sync.status);
  const count = useUnsyncedCount();
  const isUpToDate = isOnline && count === 0 && !lastError;

  function describeStatus() {
    if (isSyncing && isOnline) return t("settings.sync.syncing");
    if (count > 0) return t("settings.sync.pending", { count });
    if (!isOnline) return t("settings.sync.offline");
    return t(lastError ? "settings.sync.failed" : "settings.sync.upToDate");
  }

  return (
    <SettingsRow
      icon={isUpToDate ? "cloud-done" : "cloud-upload"}
      hue={isUpToDate ? "success" : "warning"}
      title={t("settings.sync.title")}
      subtitle={describeStatus()}
      trailing={<Icon name="refresh" size={18} color="muted" />}
      onPress={() => void sync.syncNow().catch(toast.showError)}
    />
  );
}
