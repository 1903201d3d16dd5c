import type { Voice } from "@/services/speech/speech-service";
import { createTestServices } from "@/test/test-services";

import { createAudioCache } from "./audio-cache";
import { loadVoiceChoices, SERVER_VOICE_ID } from "./voice-choices";
import { createWordPlayer, DOWNLOAD_WAIT_MS } from "./word-player";

const utterance = { text: "el azúcar", lang: "es" };
const installedVoices = [
  { id: "samantha", name: "Samantha", languageTag: "en-US" },
  { id: "monica", name: "Mónica", languageTag: "es-ES" },
];

async function createTestPlayer(voices: Voice[] = []) {
  const services = createTestServices();
  services.speech.voices.setState(voices, true);
  const voiceChoices = await loadVoiceChoices(services.settingsStorage);
  const player = createWordPlayer(
    createAudioCache(services.server.api, services.files, "user"),
    services,
    voiceChoices,
  );
  return { ...services, player, voiceChoices };
}

test("plays the server's audio when the phone has no voice for the language", async () => {
  const { player, clipPlayer, files } = await createTestPlayer();

  await player.play(utterance);

  expect(clipPlayer.playFile.mock.calls.map(([uri]) => files.readText(uri))).toEqual(["el azúcar"]);
});

test("downloads an utterance only once", async () => {
  const { player, server } = await createTestPlayer();

  await player.play(utterance);
  await player.play(utterance);

  expect(server.listRequestBodies("GET /audio")).toHaveLength(1);
});

test("uses the phone's voice for a missing file while offline", async () => {
  const { player, network, speech } = await createTestPlayer();
  network.isOnline.setState(false);

  await player.play(utterance);

  expect(speech.speak).toHaveBeenCalledWith(utterance, expect.anything());
});

test("spells out a term's notation for the phone's voice", async () => {
  const { player, network, speech } = await createTestPlayer();
  network.isOnline.setState(false);

  await player.play({ text: "cansado/a (adj.)", lang: "es" });

  expect(speech.speak).toHaveBeenCalledWith({ text: "cansado, cansada", lang: "es" }, expect.anything());
});

test("uses the phone's voice when the download is slow", async () => {
  const { player, server, speech } = await createTestPlayer();
  server.setHandler("GET /audio", () => new Promise(() => undefined));

  void player.play(utterance);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_WAIT_MS);

  expect(speech.speak).toHaveBeenCalledWith(utterance, expect.anything());
});

test("a new utterance aborts the previous one", async () => {
  const { player, clipPlayer } = await createTestPlayer();

  await player.play(utterance);
  await player.play({ text: "la leche", lang: "es" });

  expect(clipPlayer.playFile.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
});

test.each([
  ["no voice is chosen", undefined],
  ["the chosen voice was uninstalled", "jorge"],
])("speaks with the phone's best voice for the language when %s", async (_, chosenVoiceId) => {
  const { player, speech, voiceChoices } = await createTestPlayer(installedVoices);
  voiceChoices.setState({ es: chosenVoiceId });

  await player.play(utterance);

  expect(speech.speak).toHaveBeenCalledWith({ ...utterance, voiceId: "monica" }, expect.anything());
});

test("plays the server's audio when it is chosen", async () => {
  const { player, clipPlayer, voiceChoices } = await createTestPlayer(installedVoices);
  voiceChoices.setState({ es: SERVER_VOICE_ID });

  await player.play(utterance);

  expect(clipPlayer.playFile).toHaveBeenCalled();
});

test("plays the server's audio when the phone's voice fails", async () => {
  const { player, clipPlayer, speech } = await createTestPlayer(installedVoices);
  speech.speak.mockResolvedValue(false);

  await player.play(utterance);

  expect(clipPlayer.playFile).toHaveBeenCalled();
});
