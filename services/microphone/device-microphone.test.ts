import { setAudioModeAsync } from "expo-audio";

import { createTutorPlayer } from "@/lib/call/tutor-player";
import { buildTutorText } from "@/test/builders/call-events";
import { createFakeTutorPlayback } from "@/test/fakes/fake-tutor-playback";
import { createTestServices } from "@/test/test-services";

import { createDeviceMicrophone } from "./device-microphone";

/** Like the native stream, it starts asynchronously and ignores a stop until then. */
class FakeAudioStream {
  sampleRate = 0;
  grantedSampleRate = 16_000;
  isStreaming = false;
  emitBuffer?: (buffer: { data: ArrayBuffer }) => void;

  addListener(_eventName: string, listener: FakeAudioStream["emitBuffer"]) {
    this.emitBuffer = listener;
  }

  async start() {
    await Promise.resolve();
    this.sampleRate = this.grantedSampleRate;
    this.isStreaming = true;
  }

  stop() {
    this.isStreaming = false;
  }
}

let mockStream: FakeAudioStream;
const listener = { onAudio: jest.fn(), onInterruption: jest.fn() };
const buffer = { data: new ArrayBuffer(3200) };

jest.useFakeTimers();
jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  mockStream = new FakeAudioStream();
});

test("the stream stops, then the audio mode is reset, and only then the tutor's playback starts", async () => {
  const services = {
    microphone: createDeviceMicrophone(),
    tutorPlayback: createFakeTutorPlayback(),
    speech: createTestServices().speech,
  };
  await services.microphone.startCapture(listener);
  const getAudioState = () => ({
    isStreaming: mockStream.isStreaming,
    queueCount: services.tutorPlayback.listOpenQueues().length,
  });
  const statesDuringReset: unknown[] = [];
  jest.mocked(setAudioModeAsync).mockImplementationOnce(async () => {
    statesDuringReset.push(getAudioState());
    await new Promise((resolve) => setTimeout(resolve, 50));
    statesDuringReset.push(getAudioState());
  });

  const request = { line: buildTutorText(), rate: 1, signal: new AbortController().signal };
  const wordPlayer = { play: jest.fn(), stop: jest.fn(), getVoiceId: jest.fn() };
  createTutorPlayer({ ...services, wordPlayer }, "es").playLine(request, jest.fn());
  await jest.advanceTimersByTimeAsync(50);

  expect(statesDuringReset).toEqual(Array(2).fill({ isStreaming: false, queueCount: 0 }));
  expect(getAudioState().queueCount).toBe(1);
});

test("stopping restores the playback mode", async () => {
  const microphone = createDeviceMicrophone();
  await microphone.startCapture(listener);

  await microphone.stopCapture();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true, interruptionMode: "doNotMix" }),
  );
});

test("a stop during a pending start takes effect", async () => {
  const microphone = createDeviceMicrophone();

  await Promise.all([microphone.startCapture(listener), microphone.stopCapture()]);

  expect(mockStream.isStreaming).toBe(false);
});

test("returns the granted sample rate when it differs from the requested one", async () => {
  mockStream.grantedSampleRate = 48_000;

  expect(await createDeviceMicrophone().startCapture(listener)).toBe(48_000);
});

test("refuses a sample rate that the server does not accept", async () => {
  mockStream.grantedSampleRate = 8000;

  await expect(createDeviceMicrophone().startCapture(listener)).rejects.toThrow("sampleRate is 8000");
  expect(mockStream.isStreaming).toBe(false);
});

test("reports an interruption 2 s after the last buffer", async () => {
  await createDeviceMicrophone().startCapture(listener);
  jest.advanceTimersByTime(1500);
  mockStream.emitBuffer?.(buffer);

  jest.advanceTimersByTime(1999);
  expect(listener.onInterruption).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test("reports an interruption when no buffer ever arrives", async () => {
  await createDeviceMicrophone().startCapture(listener);

  jest.advanceTimersByTime(2000);

  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test("calls the listener only until the stop", async () => {
  const microphone = createDeviceMicrophone();
  await microphone.startCapture(listener);
  mockStream.emitBuffer?.(buffer);

  await microphone.stopCapture();
  mockStream.emitBuffer?.(buffer);
  jest.runAllTimers();

  expect(listener.onAudio.mock.calls).toEqual([[buffer.data]]);
  expect(listener.onInterruption).not.toHaveBeenCalled();
});
