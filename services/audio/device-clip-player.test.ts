import type { AudioStatus } from "expo-audio";

import { CLIP_TIMEOUT_MS, deviceClipPlayer } from "./device-clip-player";

const mockPlayer = { addListener: jest.fn(), play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
jest.mock("expo-audio", () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function startPlayback() {
  const controller = new AbortController();
  const playback = deviceClipPlayer.playFile("file:///word.wav", controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  return { playback, controller };
}

function emitStatus(status: Partial<AudioStatus>) {
  mockPlayer.addListener.mock.lastCall[1](status);
}

test("releases the player when the clip ends", async () => {
  const { playback } = await startPlayback();

  emitStatus({ didJustFinish: true });
  await playback;

  expect(mockPlayer.release).toHaveBeenCalled();
});

test("pauses the player on abort", async () => {
  const { playback, controller } = await startPlayback();

  controller.abort();
  await playback;

  expect(mockPlayer.pause).toHaveBeenCalled();
});

test("rejects when the player reports an error", async () => {
  const { playback } = await startPlayback();

  emitStatus({ error: "unsupported format" });

  await expect(playback).rejects.toThrow("unsupported format");
});

test("resolves after the timeout when an interruption pauses the player", async () => {
  const { playback } = await startPlayback();

  jest.advanceTimersByTime(CLIP_TIMEOUT_MS);

  await expect(playback).resolves.toBeUndefined();
});
