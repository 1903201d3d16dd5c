import { createTestDatabase } from "@/test/fakes/sqljs-database";

import type { Executor } from "./database";
import { getMetadata, setMetadata } from "./metadata";

const readVersion = (executor: Executor) => getMetadata(executor, "builtinVersion");
const writeVersion = (executor: Executor) => setMetadata(executor, "builtinVersion", "1");

async function writeVersionAndFail(executor: Executor) {
  await writeVersion(executor);
  throw new Error("disk is full");
}

test("rolls back a write that throws", async () => {
  const database = await createTestDatabase();

  await expect(database.write(writeVersionAndFail)).rejects.toThrow("disk is full");

  expect(await database.read(readVersion)).toBeUndefined();
});

test("runs concurrent writes one at a time", async () => {
  const database = await createTestDatabase();
  const incrementVersion = async (executor: Executor) =>
    setMetadata(executor, "builtinVersion", String(Number((await readVersion(executor)) ?? 0) + 1));

  await Promise.all(Array.from({ length: 5 }, () => database.write(incrementVersion)));

  expect(await database.read(readVersion)).toBe("5");
});

test("reports the origin of each committed write", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(writeVersion);
  await database.write(writeVersion, "sync");
  await expect(database.write(writeVersionAndFail)).rejects.toThrow();

  expect(listener.mock.calls).toEqual([["local"], ["sync"]]);
});

test("finishes a queued write before it closes", async () => {
  const database = await createTestDatabase();
  const queuedWrite = database.write(writeVersion);

  await database.close();

  await expect(queuedWrite).resolves.toBeUndefined();
});

test("refuses an operation after it has closed", async () => {
  const database = await createTestDatabase();

  await database.close();

  await expect(database.read(readVersion)).rejects.toThrow("database is closed");
});
