import { act, screen, waitFor } from "@testing-library/react-native";

import type { ReviewBatch } from "@/lib/api/schema.gen";
import { listQueuedTracks, listStoredTexts } from "@/test/audio-fixture";
import { pressButton } from "@/test/render-app";
import { renderOwnCollection } from "@/test/render-collection";
import { gradeFlipCard } from "@/test/render-study";
import { createTestServices } from "@/test/test-services";

const WORD_SEEDS = [{ term: "la maleta", translation: "suitcase", state: {} }];

async function renderDownloadedCollection() {
  const app = await renderOwnCollection(WORD_SEEDS);
  await pressButton("Download");
  await screen.findByRole("button", { name: "Downloaded" });
  return app;
}

describe("acceptance check 6: a downloaded collection in airplane mode", () => {
  async function renderOffline() {
    const { services } = await renderDownloadedCollection();
    await act(async () => services.network.isOnline.setState(false));
    return services;
  }

  test("Study plays the stored audio", async () => {
    const { clipPlayer, files } = await renderOffline();

    await pressButton("Study");
    await pressButton("Show answer");

    await waitFor(() =>
      expect(clipPlayer.playFile.mock.calls.map(([uri]) => files.readText(uri))).toEqual(["la maleta"]),
    );
  });

  test("Listen plays the stored audio", async () => {
    const services = await renderOffline();

    await pressButton("Listen");

    await waitFor(() => expect(listQueuedTracks(services)).toEqual(["la maleta", 3, "suitcase", 1, "la maleta", 2]));
  });

  test("the reviews sync after reconnection", async () => {
    const { network, server } = await renderOffline();
    await pressButton("Study");
    await gradeFlipCard(/^Good/);

    await act(async () => network.isOnline.setState(true));

    const listBatches = () => server.listRequestBodies("POST /reviews/sync") as ReviewBatch[];
    await waitFor(() => expect(listBatches().flatMap((batch) => batch.logs)).toHaveLength(1));
  });
});

test("removing a download deletes its files", async () => {
  const { services } = await renderDownloadedCollection();

  await pressButton("Downloaded");
  await pressButton("Remove download");

  await waitFor(() => expect(listStoredTexts(services)).toEqual([]));
  expect(screen.getByRole("button", { name: "Download" })).toBeOnTheScreen();
});

test("Settings removes all downloads", async () => {
  const { services, openScreen } = await renderDownloadedCollection();
  await openScreen("Tabs", { screen: "Settings" });

  await pressButton("Downloads, 1 KB");
  await pressButton("Remove all downloads");

  await waitFor(() => expect(listStoredTexts(services)).toEqual([]));
});

test("a full disk is explained, and a retry completes the download", async () => {
  const { services } = await renderOwnCollection(WORD_SEEDS);
  const writeFile = jest.spyOn(services.files, "writeFile").mockRejectedValue(new Error("ENOSPC"));
  await pressButton("Download");
  await screen.findByText(/no room for the audio/);
  writeFile.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Downloaded" })).toBeOnTheScreen();
});

test("a download started offline continues after reconnection", async () => {
  const { services } = await renderOwnCollection(WORD_SEEDS);
  await act(async () => services.network.isOnline.setState(false));
  await pressButton("Download");
  await screen.findByText(/will continue when you’re back online/);

  await act(async () => services.network.isOnline.setState(true));

  expect(await screen.findByRole("button", { name: "Downloaded" })).toBeOnTheScreen();
});

test("a non-subscriber gets the Paywall", async () => {
  await renderOwnCollection(WORD_SEEDS, createTestServices({ entitlement: { status: "none" } }));

  await pressButton("Download");

  expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
});
