import { isNull } from "drizzle-orm";
import { array, assert, asyncProperty, constantFrom, nat, oneof, record } from "fast-check";

import { countPendingChanges } from "@/lib/database/pending-changes";
import { reviewLogs } from "@/lib/database/schema";

import { actions, createSimulatedDevice } from "./simulation";
import { createTestAccount, readSnapshot, syncInOrder, type TestDevice } from "./test-device";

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

async function listLogIds({ database }: TestDevice): Promise<string[]> {
  const logs = await database.read((executor) =>
    executor.select().from(reviewLogs).where(isNull(reviewLogs.deletedAt)),
  );
  return logs.map((log) => log.id).sort();
}

test("two devices and a reinstall end up identical, with no review lost, after random edits and faults", async () => {
  const convergence = asyncProperty(stepSequences, async (steps) => {
    const account = await createTestAccount();
    const devices = [await createSimulatedDevice(account), await createSimulatedDevice(account)] as const;
    const reinstalledDevice = await createSimulatedDevice(account);
    for (const device of devices) await actions.addWords(device);
    await syncInOrder(...devices, devices[0]);

    for (const { deviceIndex, actionName, choice } of steps) await actions[actionName](devices[deviceIndex], choice);
    await syncInOrder(...devices, devices[0], reinstalledDevice);
    await account.api.DELETE("/me");

    const expectedLogIds = devices.flatMap((device) => device.reviews.map((review) => review.logId)).sort();
    expect(await listLogIds(reinstalledDevice)).toEqual(expectedLogIds);
    for (const device of devices) {
      expect(await readSnapshot(device)).toEqual(await readSnapshot(reinstalledDevice));
      expect(await device.database.read(countPendingChanges)).toBe(0);
    }
  });

  await assert(convergence, { seed: 1, numRuns: 20, endOnFailure: true });
});
