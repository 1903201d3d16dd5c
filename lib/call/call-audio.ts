import type { TargetLanguage } from "@/lib/api/schema.gen";
import type { AppServices } from "@/services/app-services";

import type { CallConnection } from "./call-connection";
import { getCallStatus, type CallPhase, type CallState } from "./call-state";
import { createLearnerCapture } from "./learner-capture";
import { createTutorPlayer, SLOW_PLAYBACK_RATE } from "./tutor-player";

interface CallAudioOptions {
  connection: CallConnection;
  lang: TargetLanguage;
  onPlaybackFinish(): void;
  onMicrophoneFailure(): void;
}

/** Half-duplex audio: the microphone, the tutor's line or neither is active, as the state of the call requires. */
export function createCallAudio(services: AppServices, options: CallAudioOptions) {
  const { connection, lang, onPlaybackFinish, onMicrophoneFailure } = options;
  const capture = createLearnerCapture({ microphone: services.microphone, connection, onFailure: onMicrophoneFailure });
  const player = createTutorPlayer(services, lang);
  let activePhase: CallPhase | null = null;
  let abortController = new AbortController();

  function applyState(state: CallState) {
    const status = getCallStatus(state);
    const phase = status === "listening" || status === "speaking" ? state.phase : null;
    if (phase === activePhase) return;
    activePhase = phase;
    abortController.abort();
    abortController = new AbortController();

    const { signal } = abortController;
    if (phase?.name === "listening") capture.startStreaming(state.isManual, signal);
    if (phase?.name === "speaking" && state.tutorLine) {
      player.playLine({ line: state.tutorLine, rate: phase.isSlow ? SLOW_PLAYBACK_RATE : 1, signal }, onPlaybackFinish);
    }
  }

  return { capture, player, applyState };
}
