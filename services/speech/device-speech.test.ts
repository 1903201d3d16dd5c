import { setAudioModeAsync } from "expo-audio";
import * as Speech from "expo-speech";

import { deviceSpeech } from "./device-speech";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));
jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

const utterance = { text: "la maleta", lang: "es" };

beforeEach(() => jest.resetAllMocks());

test("speaks in the utterance's language, also with the silent switch on", async () => {
  jest.mocked(Speech.speak).mockImplementation((_, options) => options?.onDone?.());

  await deviceSpeech.speak(utterance, new AbortController().signal);

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(Speech.speak).toHaveBeenCalledWith("la maleta", expect.objectContaining({ language: "es" }));
});

test("resolves when the phone has no voice for the language", async () => {
  jest.mocked(Speech.speak).mockImplementation((_, options) => options?.onError?.(new Error("voice not found")));

  await expect(deviceSpeech.speak(utterance, new AbortController().signal)).resolves.toBeUndefined();
});

test("stops speaking on abort", async () => {
  const controller = new AbortController();
  jest.mocked(Speech.speak).mockImplementation(() => controller.abort());

  await deviceSpeech.speak(utterance, controller.signal);

  expect(Speech.stop).toHaveBeenCalled();
});
