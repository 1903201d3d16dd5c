import { Mutex } from "async-mutex";
import { debounce } from "es-toolkit";
import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { Linking } from "react-native";

import { setAudioMode } from "../audio/device-audio-mode";
import type { MicrophoneListener, MicrophoneService } from "./microphone-service";

// The range that the server accepts.
const MIN_SAMPLE_RATE = 16_000;
const MAX_SAMPLE_RATE = 48_000;
// A buffer arrives about every 100 ms.
const BUFFER_TIMEOUT_MS = 2000;

export function createDeviceMicrophone(): MicrophoneService {
  // AudioStream ignores a stop() during a pending start().
  const mutex = new Mutex();
  const stream = new AudioModule.AudioStream({ sampleRate: MIN_SAMPLE_RATE, channels: 1, encoding: "int16" });
  let activeListener: MicrophoneListener | undefined;

  // AudioStream reports no interruption: its buffers only stop arriving.
  const restartBufferTimeout = debounce(() => activeListener?.onInterruption(), BUFFER_TIMEOUT_MS);
  stream.addListener("audioStreamBuffer", ({ data }) => {
    if (!activeListener) return;
    restartBufferTimeout();
    activeListener.onAudio(data);
  });

  async function startCapture(listener: MicrophoneListener) {
    await stream.start();
    const { sampleRate } = stream;
    if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
      await stopCapture();
      throw new Error(`sampleRate is ${sampleRate}, range is ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}`);
    }
    activeListener = listener;
    restartBufferTimeout();
    return sampleRate;
  }

  async function stopCapture() {
    activeListener = undefined;
    restartBufferTimeout.cancel();
    stream.stop();
    // On iOS, start() selects the record category, which has no output, and the measurement mode, which lowers the
    // volume. expo-audio resets that mode only for doNotMix.
    await setAudioMode({ interruptionMode: "doNotMix" });
  }

  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    isPermissionDenied: async () => (await getRecordingPermissionsAsync()).status === "denied",
    openSystemSettings: () => Linking.openSettings(),
    startCapture: (listener) => mutex.runExclusive(() => startCapture(listener)),
    stopCapture: () => mutex.runExclusive(stopCapture),
  };
}
