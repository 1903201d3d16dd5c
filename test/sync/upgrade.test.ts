import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { sql } from "drizzle-orm";

import { loadProfile } from "@/lib/account/profile";
import { getBody } from "@/lib/api/api-client";
import { createAudioCache } from "@/lib/audio/audio-cache";
import { listCalls } from "@/lib/call-history/call-history";
import { countPendingChanges } from "@/lib/database/pending-changes";
import { loadDownloadManager } from "@/lib/downloads/download-manager";
import { getInitialSyncState } from "@/lib/sync/initial-sync";
import { countOwnWords, findWordsByTerms } from "@/lib/words/word-queries";
import { createFakeFiles } from "@/test/fakes/fake-files";
import { createMemoryStorage } from "@/test/fakes/memory-storage";
import { createSqlJsDatabaseService } from "@/test/fakes/sqljs-database";
import releasedPhone from "@/test/fixtures/release-1.0/phone.json";

import {
  createTestDevice,
  readSnapshot,
  setSubscriptionStatus,
  signInTestAccount,
  syncInOrder,
  type TestAccount,
  type TestDevice,
} from "./test-device";
import { createEmptyDatabase, startServerInstance, type TestServer } from "./test-server";

const USER_ID = "36e21aac-ed13-44ff-8f47-b05f426d960c";
const DUMP_PATH = join(__dirname, "../../server/test/testdata/release-1.0.sql");
const SQLITE_PATH = join(__dirname, "../fixtures/release-1.0/phone.db.gz");

let server: TestServer;
let account: TestAccount;
let device: TestDevice;

beforeAll(async () => {
  const databaseUrl = createEmptyDatabase("_upgrade_test");
  execFileSync("psql", ["--set", "ON_ERROR_STOP=1", "--file", DUMP_PATH, databaseUrl]);
  server = await startServerInstance(databaseUrl);
  account = await signInTestAccount(server.baseUrl, { email: "release@example.com", password: "test-password" });
  await setSubscriptionStatus(account, "active");
});

afterAll(() => server.stop());

beforeEach(async () => {
  const connection = await createSqlJsDatabaseService(gunzipSync(readFileSync(SQLITE_PATH))).openConnection(USER_ID);
  device = await createTestDevice(account, Date.now, connection);
});

function loadReleasedStorage() {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(releasedPhone.settings)) storage.items.set(key, value);
  return storage;
}

const findWord = async ({ database }: TestDevice, term: string) =>
  (await findWordsByTerms(database, "es", [term])).find((word) => word.source !== "builtin");

describe("before any sync, a phone of release 1.0", () => {
  test("has its words and their progress", async () => {
    expect(await getInitialSyncState(device.database)).toBe("complete");
    expect(await countOwnWords(device.database)).toBe(4);
    expect(await findWord(device, "el vuelo")).toMatchObject({
      translation: "flight",
      example: "El vuelo sale a las ocho.",
      state: { intervalDays: 1, reps: 2, lapses: 1 },
    });
  });

  test("has the cards that follow from its rows", async () => {
    const missingCards = await device.database.read((executor) =>
      executor.all(sql`select * from computed_cards except select * from cards`),
    );

    expect(missingCards).toEqual([]);
  });

  test("has its call", async () => {
    expect(await listCalls(device.database, 10)).toMatchObject([
      {
        turns: { length: 7 },
        usedWords: [{ matchedText: "leche" }],
        corrections: [{ correctedText: "Yo quiero una tostada" }, { correctedText: "Yo tengo veinte años" }],
      },
    ]);
  });

  test("has its complete download", async () => {
    const files = createFakeFiles();
    for (const path of releasedPhone.filePaths) await files.writeFile(path, new Uint8Array(1));
    const downloads = await loadDownloadManager({
      audioCache: createAudioCache(account.api, files, USER_ID),
      database: device.database,
      storage: loadReleasedStorage(),
      userId: USER_ID,
      getNativeLang: () => "en",
      // A subscriber's missing files would be downloaded again.
      isSubscribed: () => false,
    });

    await downloads.updateChangedDownloads();

    expect(Object.values(downloads.state.getState())).toMatchObject([{ status: "complete" }]);
  });
});

describe("the sync of a phone and a server of release 1.0", () => {
  test("uploads the pending rows", async () => {
    const otherDevice = await createTestDevice(account);

    await syncInOrder(device, otherDevice);

    expect(await device.database.read(countPendingChanges)).toBe(0);
    expect(await findWord(otherDevice, "la maleta")).toMatchObject({ translation: "suitcase", state: { reps: 1 } });
    expect(await findWord(otherDevice, "el billete")).toMatchObject({ collection: { title: "Trips" } });
    expect(await findWord(otherDevice, "la aduana")).toBeUndefined();
    expect(await findWord(otherDevice, "el borrador")).toBeUndefined();
  });

  test("downloads the pictures, which own words then have too", async () => {
    await syncInOrder(device);

    expect(await findWord(device, "la maleta")).toMatchObject({ picture: "luggage" });
  });

  test("uploads the pending setting", async () => {
    const profile = await loadProfile(account.api, loadReleasedStorage(), await getBody(account.api.GET("/me")));

    await profile.sync();

    expect(await getBody(account.api.GET("/me"))).toMatchObject({ level: "B1", reminderTime: "19:00" });
  });

  test("leaves the phone with the rows and calls of a new installation", async () => {
    const otherDevice = await createTestDevice(account);

    await syncInOrder(device, otherDevice);

    expect(await findWord(device, "la sartén")).toMatchObject({ collection: { title: "Kitchen" } });
    expect(await readSnapshot(device)).toEqual(await readSnapshot(otherDevice));
  });
});
