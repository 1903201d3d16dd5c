import { and, eq, sql } from "drizzle-orm";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { Call, Mission, Scenario, Scene, TargetLanguage } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { getMetadata, setMetadata } from "@/lib/database/metadata";
import { calls } from "@/lib/database/schema";

export interface MissionProgress extends Mission {
  /** One stored call in the target language reached all of the goals. */
  isCompleted: boolean;
}

/** Stores the server's scenes on the phone, so that missions are listed offline. */
export async function refreshScenes(database: Database, api: ApiClient): Promise<void> {
  const json = JSON.stringify((await getBody(api.GET("/scenes"))).scenes);
  const storedJson = await database.read((executor) => getMetadata(executor, "scenes"));
  if (json !== storedJson) await database.write((executor) => setMetadata(executor, "scenes", json), "sync");
}

/** Lists the missions scene by scene. The list is empty until the first `refreshScenes`. */
export function listMissions(database: Database, lang: TargetLanguage): Promise<MissionProgress[]> {
  return database.read(async (executor) => {
    const scenes = JSON.parse((await getMetadata(executor, "scenes")) ?? "[]") as Scene[];
    const completedIds = await selectCompletedMissionIds(executor, lang);
    return scenes
      .flatMap((scene) => scene.missions)
      .map((mission) => ({ ...mission, isCompleted: completedIds.includes(mission.id) }));
  });
}

/** Returns the first open mission of `scenario`, or else of the scenes that follow it. Undefined when none is open. */
export function findNextMission(missions: MissionProgress[], scenario?: Scenario): MissionProgress | undefined {
  const sceneIndex = missions.findIndex((mission) => mission.scenario === scenario);
  const isOpen = (mission: MissionProgress) => !mission.isCompleted;
  return missions.slice(Math.max(sceneIndex, 0)).find(isOpen) ?? missions.find(isOpen);
}

export function listSceneMissions(missions: MissionProgress[], scenario: Scenario): MissionProgress[] {
  return missions.filter((mission) => mission.scenario === scenario);
}

export function isMissionCompleted({ mission, completedGoalIds = [] }: Pick<Call, "mission" | "completedGoalIds">) {
  return mission?.goals.every((goal) => completedGoalIds.includes(goal.id)) ?? false;
}

/** Filters in SQL, so that no transcript is copied to JavaScript. */
async function selectCompletedMissionIds(executor: Executor, lang: TargetLanguage): Promise<string[]> {
  const { details } = calls;
  const rows = await executor
    .selectDistinct({ id: sql<string>`${details} ->> '$.mission.id'` })
    .from(calls)
    .where(
      and(
        eq(sql`${details} ->> '$.lang'`, lang),
        sql`json_array_length(${details}, '$.completedGoalIds') = json_array_length(${details}, '$.mission.goals')`,
      ),
    );
  return rows.map((row) => row.id);
}
