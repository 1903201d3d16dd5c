import type { TutorPlaybackService } from "@/services/tutor-playback/tutor-playback-service";

/** Uses an audio element, because a Web Audio source lowers the pitch together with the rate. */
export const browserTutorPlayback: TutorPlaybackService = {
  createQueue({ rate, onQueueEmpty }) {
    /** The first entry is the sentence that is playing. */
    let sentences: string[] = [];
    const player = new Audio();
    player.defaultPlaybackRate = rate;
    player.onended = advanceQueue;

    function playSentence(wavBase64: string) {
      player.src = `data:audio/wav;base64,${wavBase64}`;
      player.play().catch(advanceQueue);
    }

    function advanceQueue() {
      if (sentences.shift() === undefined) return;
      if (sentences[0] === undefined) onQueueEmpty();
      else playSentence(sentences[0]);
    }

    return {
      addSentence(wavBase64) {
        sentences.push(wavBase64);
        if (sentences.length === 1) playSentence(wavBase64);
      },
      release() {
        sentences = [];
        player.pause();
      },
    };
  },
};
