import { Mutex } from "async-mutex";

import type { MicrophoneListener, MicrophoneService } from "@/services/microphone/microphone-service";

const SAMPLE_RATE = 16_000;

// Like the phone's stream, the signal is unprocessed.
const constraints = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

/** An audio worklet that posts 100 ms of 16-bit PCM at a time. */
const ENCODER_SOURCE = `
  registerProcessor("pcm-encoder", class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      for (const sample of channel) this.samples.push(Math.max(-1, Math.min(1, sample)) * 32767);
      if (this.samples.length >= sampleRate / 10) this.port.postMessage(Int16Array.from(this.samples.splice(0)).buffer);
      return true;
    }
  });`;

export function createBrowserMicrophone(): MicrophoneService {
  const mutex = new Mutex();
  let context: AudioContext | undefined;
  let stream: MediaStream | undefined;

  async function startCapture({ onAudio, onInterruption }: MicrophoneListener) {
    context = new AudioContext({ sampleRate: SAMPLE_RATE });
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(ENCODER_SOURCE)}`);
    const encoder = new AudioWorkletNode(context, "pcm-encoder", { numberOfOutputs: 0 });
    encoder.port.onmessage = (event: MessageEvent<ArrayBuffer>) => onAudio(event.data);

    stream = await navigator.mediaDevices.getUserMedia(constraints);
    stream.getTracks().forEach((track) => track.addEventListener("ended", onInterruption));
    context.createMediaStreamSource(stream).connect(encoder);
    return context.sampleRate;
  }

  async function stopCapture() {
    if (stream) stopTracks(stream);
    await context?.close();
    context = stream = undefined;
  }

  return {
    requestPermission,
    isPermissionDenied: async () => (await navigator.permissions.query({ name: "microphone" })).state === "denied",
    openSystemSettings: async () => alert("Allow the microphone in this site's settings, beside the address bar."),
    startCapture: (listener) => mutex.runExclusive(() => startCapture(listener)),
    stopCapture: () => mutex.runExclusive(stopCapture),
  };
}

async function requestPermission(): Promise<boolean> {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia(constraints));
    return true;
  } catch {
    return false;
  }
}

function stopTracks(stream: MediaStream) {
  stream.getTracks().forEach((track) => track.stop());
}
