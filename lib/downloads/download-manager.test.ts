import { addWords } from "@/lib/words/add-words";
import { deleteCollection } from "@/lib/words/collection-mutations";
import { createAudioFixture, deferAudioResponse, listStoredTexts } from "@/test/audio-fixture";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";

import { getDownloadErrorKey, type Download } from "./download";
import { loadDownloadManager } from "./download-manager";

const ALL_TEXTS = ["customs", "el vuelo", "flight", "la aduana", "la maleta", "suitcase"];
const FIVE_OF_SIX_PERCENT = 83;

async function createFixture({ isSubscribed = true } = {}) {
  const fixture = await createAudioFixture();
  const { services, collectionId } = fixture;
  const loadManager = () =>
    loadDownloadManager({
      ...fixture,
      storage: services.settingsStorage,
      getNativeLang: () => "en",
      isSubscribed: () => isSubscribed,
    });
  const manager = await loadManager();
  const getDownload = (): Download | undefined => manager.state.getState()[collectionId];

  /** Starts the download, and returns when every file but "customs" is stored. */
  async function startPartialDownload() {
    const sendLastResponse = deferAudioResponse(services, "customs");
    const completion = manager.startDownload(collectionId);
    await new Promise((resolve) =>
      manager.state.subscribe(() => getDownload()?.percent === FIVE_OF_SIX_PERCENT && resolve(null)),
    );
    return { sendLastResponse, completion };
  }

  return { ...fixture, manager, loadManager, getDownload, startPartialDownload };
}

test("stores the audio of every term and translation, and reports their size", async () => {
  const { manager, services, collectionId, getDownload } = await createFixture();

  await manager.startDownload(collectionId);

  expect(listStoredTexts(services)).toEqual(ALL_TEXTS);
  expect(getDownload()).toMatchObject({ status: "complete", percent: 100, byteCount: ALL_TEXTS.join("").length });
});

test("is not complete while one file is missing", async () => {
  const { startPartialDownload, getDownload } = await createFixture();

  const { sendLastResponse } = await startPartialDownload();

  expect(getDownload()?.status).toBe("downloading");
  sendLastResponse();
});

test("a canceled download stores no further file", async () => {
  const { manager, services, collectionId, startPartialDownload, getDownload } = await createFixture();
  const { sendLastResponse, completion } = await startPartialDownload();

  manager.cancelDownload(collectionId);
  sendLastResponse();
  await completion;
  await manager.retryDownloads();

  expect(listStoredTexts(services)).not.toContain("customs");
  expect(getDownload()).toMatchObject({ status: "paused", percent: FIVE_OF_SIX_PERCENT });
});

test("resuming requests only the missing file", async () => {
  const { manager, services, collectionId, startPartialDownload, getDownload } = await createFixture();
  const { sendLastResponse } = await startPartialDownload();
  manager.cancelDownload(collectionId);
  sendLastResponse();

  await manager.startDownload(collectionId);

  expect(services.server.listRequestBodies("GET /audio")).toHaveLength(ALL_TEXTS.length + 1);
  expect(getDownload()?.status).toBe("complete");
});

test("a download fails offline", async () => {
  const { manager, services, collectionId, getDownload } = await createFixture();
  services.network.isOnline.setState(false);

  await manager.startDownload(collectionId);

  expect(getDownloadErrorKey(getDownload()?.error)).toBe("errors.network_error");
});

test("a download that failed offline completes on a retry", async () => {
  const { manager, services, collectionId, getDownload } = await createFixture();
  services.network.isOnline.setState(false);
  await manager.startDownload(collectionId);
  services.network.isOnline.setState(true);

  await manager.retryDownloads();

  expect(getDownload()).toMatchObject({ status: "complete", error: null });
});

test("a failed write is reported as full storage", async () => {
  const { manager, services, collectionId, getDownload } = await createFixture();
  jest.spyOn(services.files, "writeFile").mockRejectedValue(new Error("ENOSPC"));

  await manager.startDownload(collectionId);

  expect(getDownloadErrorKey(getDownload()?.error)).toBe("downloads.storageFull");
});

test("without a subscription nothing is requested", async () => {
  const { manager, services, collectionId } = await createFixture({ isSubscribed: false });

  await manager.startDownload(collectionId);

  expect(services.server.listRequestBodies("GET /audio")).toEqual([]);
});

test("a download is still complete after a restart without a connection", async () => {
  const { manager, services, collectionId, loadManager } = await createFixture();
  await manager.startDownload(collectionId);
  services.network.isOnline.setState(false);

  const restartedManager = await loadManager();
  await restartedManager.updateChangedDownloads();

  expect(restartedManager.state.getState()[collectionId]?.status).toBe("complete");
});

describe("with a downloaded own collection", () => {
  async function createOwnFixture() {
    const fixture = await createFixture();
    const own = await seedCollection(fixture.database, { words: [{ term: "el vuelo", translation: "flight" }] });
    await fixture.manager.startDownload(own.collectionId);
    return { ...fixture, ownCollectionId: own.collectionId };
  }

  test("the audio of an added word is downloaded", async () => {
    const { manager, services, database, ownCollectionId } = await createOwnFixture();
    await addWords(database, SUBSCRIBER_SCOPE, {
      destination: { collectionId: ownCollectionId },
      source: "manual",
      words: [{ term: "el tren", translation: "train" }],
    });

    await manager.updateChangedDownloads();

    expect(listStoredTexts(services)).toEqual(["el tren", "el vuelo", "flight", "train"]);
  });

  test("removing another download keeps the files that both need", async () => {
    const { manager, services, collectionId } = await createOwnFixture();
    await manager.startDownload(collectionId);

    await manager.removeDownloads([collectionId]);

    expect(listStoredTexts(services)).toEqual(["el vuelo", "flight"]);
  });

  test("deleting the collection removes its download", async () => {
    const { manager, services, database, ownCollectionId } = await createOwnFixture();
    await deleteCollection(database, ownCollectionId);

    await manager.updateChangedDownloads();

    expect(manager.state.getState()).toEqual({});
    expect(listStoredTexts(services)).toEqual([]);
  });
});
