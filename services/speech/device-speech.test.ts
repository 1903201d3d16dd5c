import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";

import { createDeviceSpeech } from "./device-speech";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));
jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
  VoiceQuality: { Default: "Default", Enhanced: "Enhanced" },
}));

const utterance = { text: "la maleta", lang: "es" };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([]);
});

test("speaks in the utterance's language, also with the silent switch on", async () => {
  jest.mocked(Speech.speak).mockImplementation((_, options) => options?.onDone?.());

  await createDeviceSpeech().speak(utterance, new AbortController().signal);

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(Speech.speak).toHaveBeenCalledWith("la maleta", expect.objectContaining({ language: "es" }));
});

test("reports a failure when the phone has no voice for the language", async () => {
  jest.mocked(Speech.speak).mockImplementation((_, options) => options?.onError?.(new Error("voice not found")));

  await expect(createDeviceSpeech().speak(utterance, new AbortController().signal)).resolves.toBe(false);
});

test("stops speaking on abort", async () => {
  const controller = new AbortController();
  jest.mocked(Speech.speak).mockImplementation(() => controller.abort());

  await createDeviceSpeech().speak(utterance, controller.signal);

  expect(Speech.stop).toHaveBeenCalled();
});

test("lists premium, enhanced and compact voices in that order, and no novelty voice", async () => {
  const { Default, Enhanced } = Speech.VoiceQuality;
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([
    { identifier: "com.apple.speech.synthesis.voice.Bells", name: "Bells", quality: Default, language: "en-US" },
    { identifier: "com.apple.voice.compact.en-US.Samantha", name: "Samantha", quality: Default, language: "en-US" },
    { identifier: "com.apple.voice.enhanced.en-GB.Kate", name: "Kate", quality: Enhanced, language: "en-GB" },
    { identifier: "com.apple.voice.premium.en-US.Ava", name: "Ava", quality: Default, language: "en-US" },
  ]);

  const voices = await new Promise(createDeviceSpeech().voices.subscribe);

  expect(voices).toMatchObject([{ name: "Ava" }, { name: "Kate" }, { name: "Samantha" }]);
});
