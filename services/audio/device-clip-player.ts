import { createAudioPlayer } from "expo-audio";

import type { ClipPlayerService } from "./clip-player-service";
import { setAudioMode } from "./device-audio-mode";

// An interruption, such as unplugging headphones, pauses the player and it never finishes.
export const CLIP_TIMEOUT_MS = 15_000;

export const deviceClipPlayer: ClipPlayerService = {
  async playFile(uri, signal, rate) {
    await setAudioMode();
    if (signal.aborted) return;

    const player = createAudioPlayer({ uri });
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        timer = setTimeout(resolve, CLIP_TIMEOUT_MS);
        signal.addEventListener("abort", () => resolve());
        player.addListener("playbackStatusUpdate", (status) => {
          if (status.error) reject(new Error(`playback of ${uri} failed: ${status.error}`));
          if (status.didJustFinish) resolve();
        });
        if (rate) player.setPlaybackRate(rate);
        player.play();
      });
    } finally {
      clearTimeout(timer);
      player.pause();
      player.remove();
      player.release();
    }
  },
};
