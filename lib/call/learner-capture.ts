import { clamp } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { StreamConnection } from "@/lib/api/stream-connection";
import type { MicrophoneService } from "@/services/microphone/microphone-service";

/** The microphone has no echo cancellation, so it opens only after the tutor's audio has decayed. */
export const ECHO_DELAY_MS = 250;

const FULL_SCALE = 32_768;
const SILENCE_DBFS = -55;
const LOUD_SPEECH_DBFS = -20;

interface LearnerCaptureOptions {
  microphone: MicrophoneService;
  connection: StreamConnection;
  onStart?(): void;
  onFailure(): void;
}

/** Streams the microphone to the server, between a `start_turn` and a `pause_turn`. */
export function createLearnerCapture({ microphone, connection, onStart, onFailure }: LearnerCaptureOptions) {
  const level = createStore(() => 0);
  let isStreaming = false;

  function sendAudio(pcm: ArrayBuffer) {
    if (!isStreaming) return;
    connection.sendAudio(pcm);
    level.setState(measureAudioLevel(pcm));
  }

  async function openMicrophone(isManual: boolean, signal: AbortSignal) {
    try {
      const sampleRate = await microphone.startCapture({ onAudio: sendAudio, onInterruption: onFailure });
      if (signal.aborted) return;
      connection.sendCommand({ type: "start_turn", sampleRate, isManual });
      isStreaming = true;
      onStart?.();
    } catch {
      if (!signal.aborted) onFailure();
    }
  }

  function closeMicrophone() {
    // The server ignores pause_turn for a turn that it has closed already.
    if (isStreaming) connection.sendCommand({ type: "pause_turn" });
    isStreaming = false;
    level.setState(0);
    microphone.stopCapture().catch(onFailure);
  }

  /** Streams until `signal` aborts. */
  function startStreaming(isManual: boolean, signal: AbortSignal) {
    const timer = setTimeout(() => void openMicrophone(isManual, signal), ECHO_DELAY_MS);
    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      closeMicrophone();
    });
  }

  return { level, startStreaming, isStreaming: () => isStreaming };
}

/** Returns the loudness of 16-bit PCM, from 0 for silence to 1 for loud speech. */
function measureAudioLevel(pcm: ArrayBuffer): number {
  const samples = new Int16Array(pcm);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(samples.length, 1);
  const dbfs = 20 * Math.log10(Math.sqrt(meanSquare) / FULL_SCALE);
  return clamp((dbfs - SILENCE_DBFS) / (LOUD_SPEECH_DBFS - SILENCE_DBFS), 0, 1);
}
