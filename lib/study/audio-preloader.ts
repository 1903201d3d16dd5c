import type { AudioCache } from "@/lib/audio/audio-cache";
import type { Word } from "@/lib/words/word";
import type { Utterance } from "@/services/speech/speech-service";

/** Downloads term audio before its card appears, so that playback never waits for the network. */
interface AudioPreloader {
  /** A word whose file failed to load is requested again by the next call that includes it. */
  preloadWords(words: Word[]): void;
  hasAudioFile(word: Word): boolean;
}

export function getTermUtterance({ term, collection }: Word): Utterance {
  return { text: term, lang: collection.lang };
}

export function createAudioPreloader(audioCache: AudioCache): AudioPreloader {
  const statusesByWordId = new Map<string, "loading" | "loaded">();

  async function preloadWord(word: Word) {
    if (statusesByWordId.has(word.id)) return;
    statusesByWordId.set(word.id, "loading");
    try {
      await audioCache.loadFileUri(getTermUtterance(word));
      statusesByWordId.set(word.id, "loaded");
    } catch {
      statusesByWordId.delete(word.id);
    }
  }

  return {
    preloadWords: (words) => words.forEach((word) => void preloadWord(word)),
    hasAudioFile: (word) => statusesByWordId.get(word.id) === "loaded",
  };
}
