import { createTestServices } from "@/test/test-services";

import { createAudioCache } from "./audio-cache";
import { createWordPlayer, DOWNLOAD_WAIT_MS } from "./word-player";

const utterance = { text: "el azúcar", lang: "es" };

beforeEach(() => jest.useFakeTimers());

function createTestPlayer() {
  const services = createTestServices();
  const player = createWordPlayer(createAudioCache(services.server.api, services.files, "user"), services);
  return { ...services, player };
}

test("plays the server's audio", async () => {
  const { player, clipPlayer, files } = createTestPlayer();

  await player.play(utterance);

  expect(clipPlayer.playFile.mock.calls.map(([uri]) => files.readText(uri))).toEqual(["el azúcar"]);
});

test("downloads an utterance only once", async () => {
  const { player, server } = createTestPlayer();

  await player.play(utterance);
  await player.play(utterance);

  expect(server.listRequestBodies("GET /audio")).toHaveLength(1);
});

test("uses the phone's voice for a missing file while offline", async () => {
  const { player, network, speech } = createTestPlayer();
  network.isOnline.setState(false);

  await player.play(utterance);

  expect(speech.speak).toHaveBeenCalledWith(utterance, expect.anything());
});

test("spells out a term's notation for the phone's voice", async () => {
  const { player, network, speech } = createTestPlayer();
  network.isOnline.setState(false);

  await player.play({ text: "cansado/a (adj.)", lang: "es" });

  expect(speech.speak).toHaveBeenCalledWith({ text: "cansado, cansada", lang: "es" }, expect.anything());
});

test("uses the phone's voice when the download is slow", async () => {
  const { player, server, speech } = createTestPlayer();
  server.setHandler("GET /audio", () => new Promise(() => undefined));

  void player.play(utterance);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_WAIT_MS);

  expect(speech.speak).toHaveBeenCalledWith(utterance, expect.anything());
});

test("a new utterance aborts the previous one", async () => {
  const { player, clipPlayer } = createTestPlayer();

  await player.play(utterance);
  await player.play({ text: "la leche", lang: "es" });

  expect(clipPlayer.playFile.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
});
