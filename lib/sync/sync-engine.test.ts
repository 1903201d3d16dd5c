import type { Database } from "@/lib/database/database";
import { seedBuiltinContent, seedCollection } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";

import {
  CHANGE_DELAY_MS,
  createSyncEngine,
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
  type SyncEngine,
} from "./sync-engine";

const networkError = new Error("network is unreachable");

let database: Database;
let syncDatabase: jest.Mock<Promise<void>, []>;
let engine: SyncEngine;

beforeEach(async () => {
  database = await createTestDatabase();
  jest.useFakeTimers({ now: 0 });
  syncDatabase = jest.fn(() => Promise.resolve());
  engine = createSyncEngine(database, syncDatabase);
});

async function startEngine() {
  engine.start();
  await jest.advanceTimersByTimeAsync(0);
}

const writeLocalChange = () => seedCollection(database, { words: [] });

test("syncs at start and reports the success", async () => {
  await startEngine();

  expect(syncDatabase).toHaveBeenCalledTimes(1);
  expect(engine.status.getState()).toEqual({ isSyncing: false, pendingCount: 0, lastSuccessAt: 0, lastError: null });
});

test("syncs several local changes together", async () => {
  await startEngine();

  await writeLocalChange();
  await writeLocalChange();
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(syncDatabase).toHaveBeenCalledTimes(2);
});

test("counts a local change as pending before it syncs", async () => {
  await startEngine();

  await writeLocalChange();
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.status.getState().pendingCount).toBe(1);
});

test("does not sync after a change that sync made", async () => {
  await startEngine();

  await seedBuiltinContent(database, []);
  await jest.runAllTimersAsync();

  expect(syncDatabase).toHaveBeenCalledTimes(1);
});

test("doubles the retry delay up to five minutes", async () => {
  const attemptSeconds: number[] = [];
  syncDatabase.mockImplementation(() => {
    attemptSeconds.push(Date.now() / 1000);
    return Promise.reject(networkError);
  });

  await startEngine();
  await jest.advanceTimersByTimeAsync(4 * MAX_RETRY_DELAY_MS);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test("reports a failure", async () => {
  syncDatabase.mockRejectedValueOnce(networkError);

  await startEngine();

  expect(engine.status.getState().lastError).toBe(networkError);
});

test("clears a failure when a retry succeeds", async () => {
  syncDatabase.mockRejectedValueOnce(networkError);
  await startEngine();

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(engine.status.getState().lastError).toBeNull();
});

test("rejects an awaited sync with its error", async () => {
  syncDatabase.mockRejectedValue(networkError);

  await expect(engine.syncNow()).rejects.toBe(networkError);
});

test("answers all requests made during a sync with one further sync", async () => {
  syncDatabase.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await startEngine();

  const finishTimes = Promise.all([engine.syncNow().then(Date.now), engine.syncNow().then(Date.now)]);
  await jest.runAllTimersAsync();

  expect(await finishTimes).toEqual([2000, 2000]);
  expect(syncDatabase).toHaveBeenCalledTimes(2);
});

test("neither retries nor follows changes after stop", async () => {
  syncDatabase.mockRejectedValue(networkError);
  await startEngine();

  engine.stop();
  await writeLocalChange();
  await jest.runAllTimersAsync();

  expect(syncDatabase).toHaveBeenCalledTimes(1);
});
