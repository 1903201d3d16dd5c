import { Mutex } from "async-mutex";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import type { AudioCache } from "@/lib/audio/audio-cache";
import { getTermUtterance } from "@/lib/audio/word-utterances";
import { getCorrectedPart, isMistake } from "@/lib/mistakes/mistake";
import type { Word } from "@/lib/words/word";
import type { AppServices } from "@/services/app-services";

/** Loads what an exercise needs before its card appears, so that no card waits for the network. */
export interface Preloader {
  /** A word that failed to load is requested again by the next call that includes it. */
  preloadWords(words: Word[]): void;
  isAvailable(word: Word): boolean;
}

/** A word is available once its audio file is on the phone. */
export function createAudioPreloader(audioCache: AudioCache): Preloader {
  return createPreloader(async (word) => {
    await audioCache.loadFileUri(getTermUtterance(word));
    return true;
  });
}

/** A word is available while the phone is online, if the recognizer supports it. */
export function createSpeakingPreloader(
  api: ApiClient,
  { microphone, network }: Pick<AppServices, "microphone" | "network">,
): Preloader {
  // The server limits a user's concurrent checks.
  const mutex = new Mutex();
  // Every built-in term is in the recognizer's vocabulary, so one answer from the server covers them all.
  const getKey = (word: Word) => (word.source === "builtin" ? word.source : word.id);

  async function checkSupport(word: Word): Promise<boolean> {
    if (await microphone.isPermissionDenied()) return false;
    const query = { term: isMistake(word) ? getCorrectedPart(word) : word.term, lang: word.collection.lang };
    const { isSupported } = await getBody(api.GET("/speaking/support", { params: { query } }));
    return isSupported || word.source === "builtin";
  }

  const preloader = createPreloader((word) => mutex.runExclusive(() => checkSupport(word)), getKey);
  return { ...preloader, isAvailable: (word) => network.isOnline.getState() && preloader.isAvailable(word) };
}

/** `loadWord` resolves to whether the word is available. Words with the same key share one result. */
function createPreloader(loadWord: (word: Word) => Promise<boolean>, getKey = (word: Word) => word.id): Preloader {
  const statusesByKey = new Map<string, "loading" | "available" | "unavailable">();

  async function preloadWord(word: Word) {
    const key = getKey(word);
    if (statusesByKey.has(key)) return;
    statusesByKey.set(key, "loading");
    try {
      statusesByKey.set(key, (await loadWord(word)) ? "available" : "unavailable");
    } catch {
      statusesByKey.delete(key);
    }
  }

  return {
    preloadWords: (words) => words.forEach((word) => void preloadWord(word)),
    isAvailable: (word) => statusesByKey.get(getKey(word)) === "available",
  };
}
