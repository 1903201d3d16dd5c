import { withTimeout } from "es-toolkit";

import { parseTerm } from "@/lib/words/parse-term";
import type { AppServices } from "@/services/app-services";
import type { Utterance } from "@/services/speech/speech-service";

import type { AudioCache } from "./audio-cache";
import { selectVoiceId, SERVER_VOICE_ID, type VoiceChoices } from "./voice-choices";

/** Studying never waits longer for the network. The download continues, for the next playback. */
export const DOWNLOAD_WAIT_MS = 1000;

/** Plays one utterance at a time. */
export interface WordPlayer {
  /** Resolves when the utterance ends or is stopped. The phone's voice and the server's audio are each other's fallback. */
  play(utterance: Utterance, rate?: number): Promise<void>;
  stop(): void;
  /** Returns the phone's voice for `lang`, or undefined when the server's audio is to be played. */
  getVoiceId(lang: string): string | undefined;
}

export function createWordPlayer(
  cache: AudioCache,
  { clipPlayer, speech }: Pick<AppServices, "clipPlayer" | "speech">,
  voiceChoices: VoiceChoices,
): WordPlayer {
  let controller = new AbortController();

  function getVoiceId(lang: string) {
    const voiceId = selectVoiceId(speech.voices.getState(), voiceChoices.getState(), lang);
    return voiceId === SERVER_VOICE_ID ? undefined : voiceId;
  }

  return {
    getVoiceId,
    async play(utterance, rate) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const spokenUtterance = { ...utterance, text: parseTerm(utterance.text, utterance.lang).spokenText, rate };
      const voiceId = getVoiceId(utterance.lang);
      if (voiceId && (await speech.speak({ ...spokenUtterance, voiceId }, signal))) return;
      try {
        const uri = await withTimeout(() => cache.loadFileUri(utterance), DOWNLOAD_WAIT_MS);
        await clipPlayer.playFile(uri, signal, rate);
      } catch {
        await speech.speak(spokenUtterance, signal);
      }
    },
    stop: () => controller.abort(),
  };
}
