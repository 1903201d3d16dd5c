import { Mutex } from "async-mutex";
import { invariant } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ReadableStore } from "@/lib/store/readable-store";
import type { Word } from "@/lib/words/word";
import type { ListenPlaybackService, ListenPlayer } from "@/services/listen-playback/listen-playback-service";

import type { ListenAudio } from "./listen-audio";
import type { ListenSettings } from "./listen-settings";
import { createWordQueue, type WordQueue } from "./word-queue";

export interface ListenState {
  status: "playing" | "paused" | "finished";
  wordIndex: number;
  /** Playback waits for the network while `wordIndex` is not below this count. */
  loadedWordCount: number;
  /** The failure that paused playback, or null. */
  error: unknown;
}

export interface ListenSession {
  state: ReadableStore<ListenState>;
  /** Changes apply at once and are remembered. */
  settings: StoreApi<ListenSettings>;
  wordCount: number;
  getWord(wordIndex: number): Word;
  /** Starts, resumes, retries or repeats. Resolves when loading stops; a failure is reported in `state`. */
  play(): Promise<void>;
  pause(): void;
  /** An index past the last word finishes the session. */
  skipToWord(wordIndex: number): void;
  /** Pauses and frees the native players. `play` continues at the same word. */
  releasePlayer(): void;
}

interface ListenSessionOptions {
  /** Has at least one word. */
  audio: ListenAudio;
  collectionTitle: string;
  playback: ListenPlaybackService;
  settings: StoreApi<ListenSettings>;
}

export function createListenSession(options: ListenSessionOptions): ListenSession {
  const { audio, collectionTitle, playback, settings } = options;
  const { words, loadedAudio } = audio;
  const state = createStore<ListenState>(() => ({
    status: "paused",
    wordIndex: 0,
    loadedWordCount: loadedAudio.length,
    error: null,
  }));
  const openingMutex = new Mutex();
  const loadingMutex = new Mutex();
  let output: { player: ListenPlayer; queue: WordQueue; unsubscribe: () => void } | undefined;

  const isPlaying = () => state.getState().status === "playing";

  function getWord(wordIndex: number): Word {
    const word = words[wordIndex];
    invariant(word, `wordIndex ${wordIndex} is outside a session of ${words.length} words`);
    return word;
  }

  function getMetadata() {
    const { term, translation } = getWord(state.getState().wordIndex);
    return { title: term, artist: translation, albumTitle: collectionTitle };
  }

  async function startPlayback() {
    const { status, wordIndex } = state.getState();
    state.setState({ status: "playing", wordIndex: status === "finished" ? 0 : wordIndex, error: null });
    try {
      await openingMutex.runExclusive(openPlayer);
      if (isPlaying()) output?.player.play();
    } catch (error) {
      // iOS refuses the audio session during a phone call.
      releasePlayer();
      state.setState({ error });
    }
    await loadRemainingWords();
  }

  async function openPlayer() {
    if (output) return;
    const player = await playback.openPlayer({
      ...settings.getState(),
      metadata: getMetadata(),
      onPlayingChange: (isResumed) => (isResumed ? void startPlayback() : state.setState({ status: "paused" })),
      onTrackChange: handleTrackChange,
      onQueueEnd: handleQueueEnd,
    });
    if (!isPlaying()) return player.release();

    const queue = createWordQueue(player, loadedAudio, () => settings.getState().pauseSeconds);
    output = { player, queue, unsubscribe: settings.subscribe(applySettings) };
    queue.rebuildFromWord(state.getState().wordIndex);
  }

  function applySettings({ music, musicVolume, pauseSeconds }: ListenSettings, previous: ListenSettings) {
    if (music !== previous.music) output?.player.setMusic(music);
    if (musicVolume !== previous.musicVolume) output?.player.setMusicVolume(musicVolume);
    if (pauseSeconds !== previous.pauseSeconds) output?.queue.rebuildFromWord(state.getState().wordIndex);
  }

  async function loadRemainingWords() {
    try {
      await loadingMutex.runExclusive(async () => {
        while (output && loadedAudio.length < words.length) {
          await audio.loadNextBatch();
          output?.queue.addLoadedWords();
          state.setState({ loadedWordCount: loadedAudio.length });
        }
      });
    } catch (error) {
      // Queued words keep playing, and loading is retried when they run out.
      if (state.getState().wordIndex < loadedAudio.length) return;
      pausePlayback();
      state.setState({ error });
    }
  }

  function handleTrackChange(trackIndex: number) {
    const wordIndex = output?.queue.getWordIndex(trackIndex) ?? 0;
    // After a skip, events still arrive for the skipped tracks.
    if (wordIndex > state.getState().wordIndex) setWordIndex(wordIndex);
  }

  function handleQueueEnd(trackIndex: number) {
    if (output) moveToWord(output.queue.getWordIndex(trackIndex) + 1, output.queue.rebuildFromWord);
  }

  function skipToWord(wordIndex: number) {
    const isForward = wordIndex > state.getState().wordIndex;
    moveToWord(Math.max(wordIndex, 0), isForward ? output?.queue.skipForwardToWord : output?.queue.rebuildFromWord);
  }

  function moveToWord(wordIndex: number, moveQueue?: (wordIndex: number) => void) {
    if (wordIndex >= words.length) {
      releasePlayer();
      return state.setState({ status: "finished", error: null });
    }
    setWordIndex(wordIndex);
    moveQueue?.(wordIndex);
    if (wordIndex >= loadedAudio.length && !loadingMutex.isLocked()) void loadRemainingWords();
  }

  function setWordIndex(wordIndex: number) {
    state.setState({ wordIndex });
    output?.player.setMetadata(getMetadata());
  }

  function pausePlayback() {
    output?.player.pause();
    if (isPlaying()) state.setState({ status: "paused" });
  }

  function releasePlayer() {
    pausePlayback();
    output?.unsubscribe();
    output?.player.release();
    output = undefined;
  }

  return {
    state,
    settings,
    wordCount: words.length,
    getWord,
    play: startPlayback,
    pause: pausePlayback,
    skipToWord,
    releasePlayer,
  };
}
