import { range } from "es-toolkit";

import { loadProfile } from "@/lib/account/profile";
import { getBody } from "@/lib/api/api-client";
import { recordReview, undoReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { deleteWord } from "@/lib/words/word-mutations";
import { countOwnWords, getWord } from "@/lib/words/word-queries";
import { seedCollection } from "@/test/builders/words";
import { createMemoryStorage } from "@/test/fakes/memory-storage";

import { createTestAccount, createTestDevice, syncInOrder, type TestAccount, type TestDevice } from "./test-device";
import { createBackup, createEmptyDatabase, restoreBackup, startServerInstance, type TestServer } from "./test-server";

const DATABASE_SUFFIX = "_restore_test";

let databaseUrl: string;
let server: TestServer;
let account: TestAccount;
let deviceA: TestDevice;
let deviceB: TestDevice;

beforeAll(async () => {
  databaseUrl = createEmptyDatabase(DATABASE_SUFFIX);
  server = await startServerInstance(databaseUrl);
});

afterAll(() => server.stop());

beforeEach(async () => {
  account = await createTestAccount("active", server.baseUrl);
  deviceA = await createTestDevice(account);
  deviceB = await createTestDevice(account);
});

/** The steps of docs/deployment.md. */
async function restoreServer(backup: Buffer) {
  await server.stop();
  restoreBackup(createEmptyDatabase(DATABASE_SUFFIX), backup);
  server = await startServerInstance(databaseUrl, Number(new URL(server.baseUrl).port));
}

const addWords = ({ database }: TestDevice, wordCount: number) =>
  seedCollection(database, { words: range(wordCount).map((index) => ({ term: `word ${index}` })) });

test("words that a backup lacks reach every device after its restore", async () => {
  const reinstalledDevice = await createTestDevice(account);
  await addWords(deviceA, 10);
  await deviceA.sync();
  const backup = createBackup(databaseUrl);
  await addWords(deviceA, 100);
  await syncInOrder(deviceA, deviceB);

  await restoreServer(backup);
  await addWords(deviceA, 21);
  await syncInOrder(deviceA, deviceB, reinstalledDevice);

  for (const { database } of [deviceA, deviceB, reinstalledDevice]) expect(await countOwnWords(database)).toBe(131);
});

test("a deletion and an undo that a backup lacks still hold after its restore", async () => {
  const { words } = await seedCollection(deviceA.database, { words: [{ term: "el vuelo" }, { term: "la maleta" }] });
  const review = await recordReview(deviceA.database, { wordId: words[0].id, grade: GRADES.good, mechanic: "flip" });
  await syncInOrder(deviceA, deviceB);
  const backup = createBackup(databaseUrl);
  await undoReview(deviceA.database, review);
  await deleteWord(deviceA.database, words[1].id);
  await deviceA.sync();

  restoreBackup(databaseUrl, backup);
  await syncInOrder(deviceB, deviceA, deviceB);

  expect(await getWord(deviceB.database, words[0].id)).toMatchObject({ state: { stage: "new" } });
  expect(await getWord(deviceB.database, words[1].id)).toBeNull();
});

test("a setting that a backup lacks is sent again after its restore", async () => {
  const profile = await loadProfile(account.api, createMemoryStorage(), await getBody(account.api.GET("/me")));
  const backup = createBackup(databaseUrl);
  profile.update({ level: "C1" });
  await profile.sync();

  restoreBackup(databaseUrl, backup);
  await profile.sync();

  expect(await getBody(account.api.GET("/me"))).toMatchObject({ level: "C1" });
});
