import type { ListenPlayer, QueueTrack } from "@/services/listen-playback/listen-playback-service";

export const TRACKS_PER_WORD = 6;
const REPETITION_DELAY_SECONDS = 1;
const NEXT_WORD_DELAY_SECONDS = 2;

export interface WordAudio {
  termUri: string;
  translationUri: string;
}

export type WordQueue = ReturnType<typeof createWordQueue>;

/** Translates between a session's words and the tracks in `player`. `loadedAudio` grows as words are loaded. */
export function createWordQueue(
  player: ListenPlayer,
  loadedAudio: readonly WordAudio[],
  getPauseSeconds: () => number,
) {
  let startWordIndex = 0;
  let endWordIndex = 0;

  function addLoadedWords() {
    const addedAudio = loadedAudio.slice(endWordIndex);
    endWordIndex += addedAudio.length;
    player.addTracks(addedAudio.flatMap((audio) => listWordTracks(audio, getPauseSeconds())));
  }

  function rebuildFromWord(wordIndex: number) {
    startWordIndex = endWordIndex = wordIndex;
    player.clearQueue();
    addLoadedWords();
  }

  return {
    addLoadedWords,
    rebuildFromWord,
    getWordIndex: (trackIndex: number) => startWordIndex + Math.floor(trackIndex / TRACKS_PER_WORD),
    skipForwardToWord(wordIndex: number) {
      if (wordIndex < endWordIndex) player.skipForward((wordIndex - startWordIndex) * TRACKS_PER_WORD);
      else rebuildFromWord(wordIndex);
    },
  };
}

/** Pauses are tracks, because Android stops JavaScript timers in the background. */
function listWordTracks({ termUri, translationUri }: WordAudio, pauseSeconds: number): QueueTrack[] {
  return [
    { uri: termUri },
    { silenceSeconds: pauseSeconds },
    { uri: translationUri },
    { silenceSeconds: REPETITION_DELAY_SECONDS },
    { uri: termUri },
    { silenceSeconds: NEXT_WORD_DELAY_SECONDS },
  ];
}
