import { Mutex } from "async-mutex";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import { getCorrectedPart, isMistake } from "@/lib/mistakes/mistake";
import type { Word } from "@/lib/words/word";
import type { AppServices } from "@/services/app-services";

/** Finds out whether a word can be said before its card appears, so that no card waits for the network. */
export interface SupportPreloader {
  /** A word whose check failed is checked again by the next call that includes it. */
  preloadWords(words: Word[]): void;
  canSpeakWord(word: Word): boolean;
}

export function createSupportPreloader(
  api: ApiClient,
  { microphone, network }: Pick<AppServices, "microphone" | "network">,
): SupportPreloader {
  // The server limits a user's concurrent checks.
  const mutex = new Mutex();
  const statusesByKey = new Map<string, "loading" | "supported" | "unsupported">();
  // Every built-in term is in the recognizer's vocabulary, so one answer from the server covers them all.
  const getKey = (word: Word) => (word.source === "builtin" ? word.source : word.id);

  async function checkSupport(word: Word): Promise<boolean> {
    if (await microphone.isPermissionDenied()) return false;
    const query = { term: isMistake(word) ? getCorrectedPart(word) : word.term, lang: word.collection.lang };
    const { isSupported } = await getBody(api.GET("/speaking/support", { params: { query } }));
    return isSupported || word.source === "builtin";
  }

  async function preloadWord(word: Word) {
    const key = getKey(word);
    if (statusesByKey.has(key)) return;
    statusesByKey.set(key, "loading");
    try {
      statusesByKey.set(key, (await mutex.runExclusive(() => checkSupport(word))) ? "supported" : "unsupported");
    } catch {
      statusesByKey.delete(key);
    }
  }

  return {
    preloadWords: (words) => words.forEach((word) => void preloadWord(word)),
    canSpeakWord: (word) => network.isOnline.getState() && statusesByKey.get(getKey(word)) === "supported",
  };
}
