import { withTimeout } from "es-toolkit";

import { parseTerm } from "@/lib/words/parse-term";
import type { AppServices } from "@/services/app-services";
import type { Utterance } from "@/services/speech/speech-service";

import type { AudioCache } from "./audio-cache";

/** Studying never waits longer for the network. The download continues, for the next playback. */
export const DOWNLOAD_WAIT_MS = 1000;

/** Plays one utterance at a time. */
export interface WordPlayer {
  /** Resolves when the utterance ends or is stopped. The phone's voice covers for a file that cannot be played. */
  play(utterance: Utterance, rate?: number): Promise<void>;
  stop(): void;
}

export function createWordPlayer(
  cache: AudioCache,
  { clipPlayer, speech }: Pick<AppServices, "clipPlayer" | "speech">,
): WordPlayer {
  let controller = new AbortController();
  return {
    async play(utterance, rate) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      try {
        const uri = await withTimeout(() => cache.loadFileUri(utterance), DOWNLOAD_WAIT_MS);
        await clipPlayer.playFile(uri, signal, rate);
      } catch {
        await speech.speak({ ...utterance, text: parseTerm(utterance.text, utterance.lang).spokenText, rate }, signal);
      }
    },
    stop: () => controller.abort(),
  };
}
