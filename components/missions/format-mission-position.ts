import type { TFunction } from "i18next";

import type { Mission } from "@/lib/api/schema.gen";
import { listSceneMissions, type MissionProgress } from "@/lib/missions/missions";

/** Returns a text such as "Café · 2 of 3", or only the scene's name when `missions` lacks `mission`. */
export function formatMissionPosition(t: TFunction, missions: MissionProgress[], mission: Mission): string {
  const scene = t(`scenarios.${mission.scenario}`);
  const sceneMissions = listSceneMissions(missions, mission.scenario);
  const position = sceneMissions.findIndex(({ id }) => id === mission.id) + 1;
  return position === 0 ? scene : t("call.missionPosition", { scene, position, missionCount: sceneMissions.length });
}
