import { EventEmitter } from "node:events";

import { createAudioPlayer, createAudioPlaylist, setAudioModeAsync, type AudioStatus } from "expo-audio";

import { deviceListenPlayback } from "./device-listen-playback";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  createAudioPlaylist: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-asset", () => ({ Asset: { fromModule: () => ({ localUri: "file:///bundled" }) } }));

const metadata = { title: "el vuelo", artist: "flight", albumTitle: "At the airport" };

function createNativeObject<Members extends object>(members: Members) {
  return Object.assign(new EventEmitter(), { play: jest.fn(), pause: jest.fn(), release: jest.fn() }, members);
}

async function startPlayer() {
  const musicPlayer = createNativeObject({
    currentStatus: {} as Partial<AudioStatus>,
    loop: false,
    remove: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
  });
  const playlist = createNativeObject({ currentIndex: 0, add: jest.fn(), next: jest.fn(), destroy: jest.fn() });
  jest.mocked(createAudioPlayer).mockReturnValue(musicPlayer as never);
  jest.mocked(createAudioPlaylist).mockReturnValue(playlist as never);

  const listeners = { onPlayingChange: jest.fn(), onTrackChange: jest.fn(), onQueueEnd: jest.fn() };
  const player = await deviceListenPlayback.openPlayer({ music: "stroll", musicVolume: 0.5, metadata, ...listeners });
  player.addTracks([{ uri: "file:///term.wav" }, { silenceSeconds: 3 }]);
  player.play();

  function emitMusicStatus(status: Partial<AudioStatus>) {
    musicPlayer.currentStatus = { isLoaded: true, isBuffering: false, ...status };
    musicPlayer.emit("playbackStatusUpdate");
  }
  return { player, musicPlayer, playlist, emitMusicStatus, ...listeners };
}

beforeEach(() => jest.clearAllMocks());

test("sets the audio mode that background playback and lock screen controls require", async () => {
  await startPlayer();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: "doNotMix", allowsRecording: false }),
  );
});

test("the looping music owns the lock screen", async () => {
  const { musicPlayer } = await startPlayer();

  expect(musicPlayer.loop).toBe(true);
  expect(musicPlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, metadata, { isLiveStream: true });
});

test("a pause is a file in the native playlist", async () => {
  await startPlayer();

  expect(createAudioPlaylist).toHaveBeenCalledWith({
    sources: [{ uri: "file:///term.wav" }, { uri: "file:///bundled" }],
  });
});

test("later tracks join the same playlist", async () => {
  const { player, playlist } = await startPlayer();

  player.addTracks([{ uri: "file:///next.wav" }]);

  expect(playlist.add).toHaveBeenCalledWith({ uri: "file:///next.wav" });
});

test("a pause of the music by the system also pauses the words", async () => {
  const { playlist, emitMusicStatus, onPlayingChange } = await startPlayer();

  emitMusicStatus({ playing: false });

  expect(playlist.pause).toHaveBeenCalled();
  expect(onPlayingChange).toHaveBeenCalledWith(false);
});

test("buffering music does not count as a pause", async () => {
  const { emitMusicStatus, onPlayingChange } = await startPlayer();

  emitMusicStatus({ playing: false, isBuffering: true });

  expect(onPlayingChange).not.toHaveBeenCalled();
});

test("reports the end of the playlist", async () => {
  const { playlist, onQueueEnd } = await startPlayer();

  playlist.emit("playlistStatusUpdate", { didJustFinish: true, currentIndex: 1 });

  expect(onQueueEnd).toHaveBeenCalledWith(1);
});

test("release frees both native players and ends background playback", async () => {
  const { player, musicPlayer, playlist } = await startPlayer();

  player.release();

  expect(musicPlayer.release).toHaveBeenCalled();
  expect(playlist.release).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ shouldPlayInBackground: false }));
});
