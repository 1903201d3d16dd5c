import { isNull } from "drizzle-orm";
import { compact, difference } from "es-toolkit";
import { array, assert, asyncProperty, constantFrom, nat, oneof, record } from "fast-check";

import { countPendingChanges } from "@/lib/database/pending-changes";
import { reviewLogs, reviewStates } from "@/lib/database/schema";
import { replayLogs } from "@/lib/review/derive-state";

import {
  actions,
  createSimulatedDevice,
  createSimulation,
  listOwnCards,
  type SimulatedDevice,
  type Simulation,
} from "./simulation";
import { createTestAccount, readSnapshot, syncInOrder, type TestDevice } from "./test-device";
import { createEmptyDatabase, startServerInstance, type TestServer } from "./test-server";

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 15);
const RUN_TIMEOUT_MS = 20_000;

type ActionName = keyof typeof actions;

// Reviews and successful syncs are more frequent than the other actions, as they are in real use.
const actionNames = oneof(
  { weight: 2, arbitrary: constantFrom(...(Object.keys(actions) as ActionName[])) },
  { weight: 1, arbitrary: constantFrom<ActionName>("gradeWord", "gradeWord", "sync") },
);
const stepSequences = array(record({ deviceIndex: constantFrom(0, 1), actionName: actionNames, choice: nat(59) }), {
  maxLength: 80,
  size: "max",
});

let databaseUrl: string;
let server: TestServer;

beforeAll(async () => {
  databaseUrl = createEmptyDatabase(`_simulation_${SEED}_test`);
  server = await startServerInstance(databaseUrl);
});

afterAll(() => server.stop());

/** A word that the deleting device had in a deleted collection may be gone, unless every device's last write moved it out. */
function listRequiredWordIds(
  { addedWordIds, deletedWordIds, deletedCollections }: Simulation,
  devices: readonly SimulatedDevice[],
) {
  function isMovedOut(wordId: string) {
    const collectionIds = compact(devices.map((device) => device.collectionIdsByWordId.get(wordId)));
    return collectionIds.length > 0 && collectionIds.every((id) => !deletedCollections.has(id));
  }
  const deletedWithCollection = [...deletedCollections.values()].flat().filter((wordId) => !isMovedOut(wordId));
  return difference(addedWordIds, [...deletedWordIds, ...deletedWithCollection]);
}

async function expectStatesToFollowFromLogs({ database }: TestDevice, expectedLogIds: Set<string>) {
  const states = await database.read((executor) => executor.select().from(reviewStates));
  const logs = await database.read((executor) =>
    executor.select().from(reviewLogs).where(isNull(reviewLogs.deletedAt)).orderBy(reviewLogs.at, reviewLogs.id),
  );
  expect(new Set(logs.map((log) => log.id))).toEqual(expectedLogIds);
  for (const wordId of new Set([...states, ...logs].map((row) => row.wordId))) {
    const expectedState = replayLogs(logs.filter((log) => log.wordId === wordId));
    expect(states.find((state) => state.wordId === wordId)).toMatchObject({ ...expectedState });
  }
}

test(
  "two devices and a reinstall end up identical, with no word or review lost, after random edits and faults",
  async () => {
    const convergence = asyncProperty(stepSequences, async (steps) => {
      const simulation = createSimulation(await createTestAccount("active", server.baseUrl), databaseUrl);
      const devices = [await createSimulatedDevice(simulation), await createSimulatedDevice(simulation)] as const;
      const reinstalledDevice = await createSimulatedDevice(simulation);
      for (const device of devices) await actions.addCollection(device);
      await syncInOrder(...devices, devices[0]);

      for (const { deviceIndex, actionName, choice } of steps) await actions[actionName](devices[deviceIndex], choice);
      await syncInOrder(...devices, ...devices, reinstalledDevice);
      await simulation.account.api.DELETE("/me");

      const wordIds = (await listOwnCards(reinstalledDevice)).map((card) => card.wordId);
      expect(difference(listRequiredWordIds(simulation, devices), wordIds)).toEqual([]);
      expect(difference(wordIds, simulation.deletedWordIds)).toEqual(wordIds);
      await expectStatesToFollowFromLogs(reinstalledDevice, simulation.standingLogIds);
      for (const device of devices) {
        expect(await readSnapshot(device)).toEqual(await readSnapshot(reinstalledDevice));
        expect(await device.database.read(countPendingChanges)).toBe(0);
      }
    });

    await assert(convergence, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
