import type { Call } from "@/lib/api/schema.gen";
import { saveCall } from "@/lib/call-history/call-history";
import { buildCall } from "@/test/builders/history";
import { buildCompletedCall, LUNCH, SORE_THROAT, WRONG_ORDER } from "@/test/builders/missions";
import { createFakeServer } from "@/test/fakes/fake-server";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import { findNextMission, listMissions, refreshScenes } from "./missions";

async function listMissionsAfter(calls: Call[]) {
  const database = await createTestDatabase();
  await refreshScenes(database, createFakeServer().api);
  for (const call of calls) await saveCall(database, call);
  return listMissions(database, "es");
}

test.each([
  { description: "reached every goal", call: buildCompletedCall(WRONG_ORDER), isCompleted: true },
  {
    description: "missed a goal",
    call: buildCompletedCall(WRONG_ORDER, { completedGoalIds: ["pay"] }),
    isCompleted: false,
  },
  {
    description: "was in the other language",
    call: buildCompletedCall(WRONG_ORDER, { lang: "en" }),
    isCompleted: false,
  },
  { description: "had no mission", call: buildCall(), isCompleted: false },
])("after a call that $description, isCompleted is $isCompleted", async ({ call, isCompleted }) => {
  const [firstMission] = await listMissionsAfter([call]);

  expect(firstMission).toEqual({ ...WRONG_ORDER, isCompleted });
});

test.each([
  { description: "in the same scene", completed: [WRONG_ORDER], expected: LUNCH },
  { description: "in the following scene", completed: [WRONG_ORDER, LUNCH], expected: SORE_THROAT },
  { description: "in the first scene after the last", completed: [SORE_THROAT], expected: WRONG_ORDER },
  {
    description: "undefined when all are completed",
    completed: [WRONG_ORDER, LUNCH, SORE_THROAT],
    expected: undefined,
  },
])("the next mission is $description", async ({ completed, expected }) => {
  const missions = await listMissionsAfter(completed.map((mission) => buildCompletedCall(mission)));

  expect(findNextMission(missions, completed.at(-1)?.scenario)?.id).toBe(expected?.id);
});

test("unchanged scenes cause no write", async () => {
  const database = await createTestDatabase();
  const { api } = createFakeServer();
  const listener = jest.fn();
  database.subscribe(listener);

  await refreshScenes(database, api);
  await refreshScenes(database, api);

  expect(listener).toHaveBeenCalledTimes(1);
});
