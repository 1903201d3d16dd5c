import type { ClipPlayerService } from "@/services/audio/clip-player-service";

export const browserClipPlayer: ClipPlayerService = {
  async playFile(uri, signal, rate = 1) {
    if (signal.aborted) return;
    const audio = new Audio(uri);
    audio.playbackRate = rate;
    await new Promise((resolve, reject) => {
      signal.addEventListener("abort", resolve);
      audio.addEventListener("ended", resolve);
      audio.play().catch(reject);
    });
    audio.pause();
  },
};
