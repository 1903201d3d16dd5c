import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { useAccount } from "@/hooks/use-account";
import { useHasInitialData } from "@/hooks/use-initial-sync-state";
import { useServices } from "@/hooks/use-services";
import { loadCallPreferences } from "@/lib/call/call-preferences";

import { CallSetupForm } from "./call-setup-form";

const SKELETON_HEIGHTS = [100, 100, 100, 54, 120];

export function CallSetupScreen() {
  const { t } = useTranslation();
  const { settingsStorage } = useServices();
  const { database, userId } = useAccount();
  const hasInitialData = useHasInitialData();
  const preferences = useQuery({
    queryKey: ["callPreferences", userId],
    queryFn: () => loadCallPreferences(settingsStorage, database),
    enabled: hasInitialData,
    staleTime: "static",
  });

  const header = <ScreenHeader title={t("common.newCall")} exitKind="close" />;
  if (preferences.data) return <CallSetupForm header={header} preferences={preferences.data} />;
  return (
    <ScreenContainer header={header}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
        <QueryContent query={preferences} skeletonHeights={SKELETON_HEIGHTS}>
          {() => null}
        </QueryContent>
      </InitialSyncGate>
    </ScreenContainer>
  );
}
