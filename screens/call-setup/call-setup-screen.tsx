import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { loadCallPreferences } from "@/lib/call/call-preferences";

import { CallSetupForm } from "./call-setup-form";

export function CallSetupScreen() {
  const { t } = useTranslation();
  const { settingsStorage } = useServices();
  const { database, userId } = useAccount();
  const preferences = useQuery({
    queryKey: ["callPreferences", userId],
    queryFn: () => loadCallPreferences(settingsStorage, database),
    staleTime: "static",
  });

  const header = <ScreenHeader title={t("common.newCall")} exitKind="close" />;
  if (preferences.data) return <CallSetupForm header={header} preferences={preferences.data} />;
  return (
    <ScreenContainer header={header}>
      <QueryContent query={preferences} skeletonHeights={[100, 100, 100, 54, 120]}>
        {() => null}
      </QueryContent>
    </ScreenContainer>
  );
}
