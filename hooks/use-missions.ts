import { useTranslation } from "react-i18next";

import type { Call } from "@/lib/api/schema.gen";
import { listMissions } from "@/lib/missions/missions";

import { useDatabaseQuery } from "./use-database-query";
import { useInterfaceLang } from "./use-interface-lang";

/** Reads the missions, with their completion in the target language. */
export function useMissions() {
  return useDatabaseQuery(["missions"], (database, { targetLang }) => listMissions(database, targetLang));
}

/** Names a call by its mission, or else by its scenario. */
export function useCallTitle({ mission, customScenario, scenario }: Call): string {
  const { t } = useTranslation();
  const interfaceLang = useInterfaceLang();
  return mission?.title[interfaceLang] ?? customScenario ?? t(`scenarios.${scenario}`);
}
