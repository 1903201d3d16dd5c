import { act, screen, waitFor } from "@testing-library/react-native";

import { listQueuedTracks } from "@/test/audio-fixture";
import { pressButton, selectOption } from "@/test/render-app";
import { renderOwnCollection } from "@/test/render-collection";
import { DUE_WORD_SEEDS } from "@/test/study-fixture";
import { createTestServices } from "@/test/test-services";

async function renderListen(services = createTestServices()) {
  const app = await renderOwnCollection(DUE_WORD_SEEDS, services);
  await pressButton("Listen");
  return app;
}

async function renderPlayingListen() {
  const app = await renderListen();
  await waitFor(() => expect(listQueuedTracks(app.services)).toContain("suitcase"));
  return { ...app, player: app.services.listenPlayback.getPlayer() };
}

test("playback starts when the screen opens", async () => {
  const { player } = await renderPlayingListen();

  expect(player.isPlaying).toBe(true);
});

test("playback waits for the Play button while a screen reader runs", async () => {
  const services = createTestServices();
  services.screenReader.isEnabled.setState(true);

  await renderListen(services);

  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  expect(services.listenPlayback.countOpenPlayers()).toBe(0);
});

test("Pause pauses the player", async () => {
  const { player } = await renderPlayingListen();

  await pressButton("Pause");

  expect(player.isPlaying).toBe(false);
});

test("Next word advances the position", async () => {
  await renderPlayingListen();

  await pressButton("Next word");

  expect(screen.getByRole("progressbar", { name: "Word 2 of 4" })).toBeOnTheScreen();
});

test("selecting a track changes the music", async () => {
  const { player } = await renderPlayingListen();

  await selectOption("Night");

  expect(player.music).toBe("night");
});

test("the pause length stops at 5 seconds", async () => {
  await renderPlayingListen();

  await pressButton("Longer pause");
  await pressButton("Longer pause");

  expect(screen.getByLabelText("Pause of 5 seconds")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Longer pause" })).toBeDisabled();
});

test("a finished session counts its words", async () => {
  const { services } = await renderPlayingListen();

  await act(async () => services.listenPlayback.finishQueue());

  expect(screen.getByText("You listened to 4 words.")).toBeOnTheScreen();
});

test("a finished session can be repeated from its first word", async () => {
  const { services } = await renderPlayingListen();
  await act(async () => services.listenPlayback.finishQueue());

  await pressButton("Listen again");

  expect(screen.getByRole("progressbar", { name: "Word 1 of 4" })).toBeOnTheScreen();
  expect(services.listenPlayback.getPlayer().isPlaying).toBe(true);
});

test("opening Call setup releases the player", async () => {
  const { services, openScreen } = await renderPlayingListen();

  await openScreen("CallSetup");

  expect(services.listenPlayback.countOpenPlayers()).toBe(0);
});

test("offline, a collection that is not downloaded explains what to do", async () => {
  const { services } = await renderOwnCollection(DUE_WORD_SEEDS);
  await act(async () => services.network.isOnline.setState(false));

  await pressButton("Listen");

  expect(await screen.findByRole("heading", { name: "This collection isn’t downloaded" })).toBeOnTheScreen();
});

test("a non-subscriber gets the Paywall", async () => {
  await renderListen(createTestServices({ entitlement: { status: "none" } }));

  expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
});
