import type { AudioPlaylistStatus } from "expo-audio";

import { deviceTutorPlayback } from "./device-tutor-playback";

/** Like the native playlist, it stays stopped at its last track when another is added after the end. */
class FakePlaylist {
  sources: { uri: string }[] = [];
  currentIndex = 0;
  playing = false;
  playbackRate = 1;
  statusListener?: (status: Partial<AudioPlaylistStatus>) => void;

  addListener = (_eventName: string, listener: FakePlaylist["statusListener"]) => (this.statusListener = listener);
  removeAllListeners = () => (this.statusListener = undefined);
  add = (source: { uri: string }) => this.sources.push(source);
  skipTo = (index: number) => (this.currentIndex = index);
  play = () => (this.playing = true);
  pause = () => (this.playing = false);
  destroy = jest.fn();
  release = jest.fn();

  /** Stops at the end, and returns the function that delivers the event. */
  finishTracks() {
    const currentIndex = this.sources.length - 1;
    Object.assign(this, { currentIndex, playing: false });
    return () => this.statusListener?.({ didJustFinish: true, currentIndex });
  }
}

let mockPlaylist: FakePlaylist;
const mockFiles = new Map<string, string>();
const onQueueEmpty = jest.fn();

jest.mock("expo-audio", () => ({ createAudioPlaylist: (options: object) => Object.assign(mockPlaylist, options) }));
jest.mock("expo-crypto", () => ({ randomUUID: () => String(mockFiles.size) }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  File: jest.fn((_directory: unknown, uri: string) => ({
    uri,
    exists: true,
    write: (content: string, { encoding }: { encoding: string }) => mockFiles.set(uri, `${encoding}:${content}`),
    delete: () => mockFiles.delete(uri),
  })),
}));

beforeEach(() => {
  mockPlaylist = new FakePlaylist();
  mockFiles.clear();
  onQueueEmpty.mockClear();
});

function startQueue(rate = 1) {
  const queue = deviceTutorPlayback.createQueue({ rate, onQueueEmpty });
  queue.addSentence("first");
  return queue;
}

function getPlayingContent() {
  return mockPlaylist.playing ? mockFiles.get(mockPlaylist.sources[mockPlaylist.currentIndex]?.uri ?? "") : null;
}

test("plays the first sentence from a file, at the given rate", () => {
  startQueue(0.7);

  expect(getPlayingContent()).toBe("base64:first");
  expect(mockPlaylist.playbackRate).toBe(0.7);
});

test("queues a sentence without interrupting the current one", () => {
  startQueue().addSentence("second");

  expect(getPlayingContent()).toBe("base64:first");
  expect(mockPlaylist.sources).toHaveLength(2);
});

test("reports an empty queue when the last track finishes", () => {
  startQueue();
  const deliverFinishEvent = mockPlaylist.finishTracks();

  deliverFinishEvent();

  expect(onQueueEmpty).toHaveBeenCalledTimes(1);
});

test("plays a sentence that is added to an empty queue", () => {
  const queue = startQueue();
  const deliverFinishEvent = mockPlaylist.finishTracks();
  deliverFinishEvent();

  queue.addSentence("second");

  expect(getPlayingContent()).toBe("base64:second");
});

test("plays a sentence that is added between the end of the playlist and its event", () => {
  const queue = startQueue();
  const deliverFinishEvent = mockPlaylist.finishTracks();

  queue.addSentence("second");
  deliverFinishEvent();

  expect(getPlayingContent()).toBe("base64:second");
  expect(onQueueEmpty).not.toHaveBeenCalled();
});

test("release stops playback, frees the player and deletes the files", () => {
  startQueue().release();

  expect(mockPlaylist.playing).toBe(false);
  expect(mockPlaylist.release).toHaveBeenCalled();
  expect(mockFiles.size).toBe(0);
});
