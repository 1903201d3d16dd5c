import { compact, isNotNil, takeWhile } from "es-toolkit";

import type { AudioCache } from "@/lib/audio/audio-cache";
import { getWordUtterances } from "@/lib/audio/word-utterances";
import type { Word } from "@/lib/words/word";

import type { WordAudio } from "./word-queue";

const BATCH_WORD_COUNT = 3;

/** The words of a Listen session and their audio files. */
export interface ListenAudio {
  words: Word[];
  /** The audio of a prefix of `words`. */
  loadedAudio: readonly WordAudio[];
  /** Extends `loadedAudio` by the next few words. Calls must not overlap. */
  loadNextBatch(): Promise<void>;
}

interface ListenAudioOptions {
  audioCache: AudioCache;
  nativeLang: string;
  isOnline: boolean;
}

/** Finds the audio that is already on the phone. Offline, it leaves out the words that have none. */
export async function prepareListenAudio(candidates: Word[], options: ListenAudioOptions): Promise<ListenAudio> {
  const { audioCache, nativeLang, isOnline } = options;

  async function findWordAudio(word: Word): Promise<WordAudio | null> {
    const [termUri, translationUri] = await Promise.all(
      getWordUtterances(word, nativeLang).map(audioCache.findFileUri),
    );
    return termUri && translationUri ? { termUri, translationUri } : null;
  }

  async function loadWordAudio(word: Word): Promise<WordAudio> {
    const [term, translation] = getWordUtterances(word, nativeLang);
    const uris = await Promise.all([audioCache.loadFileUri(term), audioCache.loadFileUri(translation)]);
    return { termUri: uris[0], translationUri: uris[1] };
  }

  const storedAudio = await Promise.all(candidates.map(findWordAudio));
  const words = isOnline ? candidates : candidates.filter((_, index) => storedAudio[index]);
  const loadedAudio = compact(isOnline ? takeWhile(storedAudio, isNotNil) : storedAudio);

  async function loadNextBatch() {
    // The first word loads alone, so that playback starts sooner.
    const endIndex = loadedAudio.length === 0 ? 1 : loadedAudio.length + BATCH_WORD_COUNT;
    loadedAudio.push(...(await Promise.all(words.slice(loadedAudio.length, endIndex).map(loadWordAudio))));
  }

  return { words, loadedAudio, loadNextBatch };
}
