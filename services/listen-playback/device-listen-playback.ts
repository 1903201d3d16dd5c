import { createAudioPlayer, createAudioPlaylist, type AudioPlaylist } from "expo-audio";

import { setAudioMode } from "../audio/device-audio-mode";
import { getMusicUri, getTrackUri } from "./bundled-audio";
import type { ListenPlaybackService, ListenPlayer, ListenPlayerOptions, QueueTrack } from "./listen-playback-service";

export const deviceListenPlayback: ListenPlaybackService = {
  async openPlayer(options) {
    // The lock screen shows controls only for audio that does not mix with other apps.
    await setAudioMode({ shouldPlayInBackground: true, interruptionMode: "doNotMix" });
    return createPlayer(options);
  },
};

/** Only an AudioPlayer can own the lock screen, so the music does, and the playlist mirrors its play state. */
function createPlayer(options: ListenPlayerOptions): ListenPlayer {
  const musicPlayer = createAudioPlayer({ uri: getMusicUri(options.music) });
  let playlist: AudioPlaylist | undefined;
  let isPlaying = false;

  musicPlayer.loop = true;
  musicPlayer.volume = options.musicVolume;
  // isLiveStream hides the scrub bar, which would show the position in the music.
  musicPlayer.setActiveForLockScreen(true, options.metadata, { isLiveStream: true });
  musicPlayer.addListener("playbackStatusUpdate", mirrorMusicState);

  function mirrorMusicState() {
    // The event's own status can predate the latest play() or pause().
    const { playing, isLoaded, isBuffering } = musicPlayer.currentStatus;
    if (!isLoaded || isBuffering || playing === isPlaying) return;
    setQueuePlaying(playing);
    options.onPlayingChange(playing);
  }

  function setQueuePlaying(shouldPlay: boolean) {
    isPlaying = shouldPlay;
    if (shouldPlay) playlist?.play();
    else playlist?.pause();
  }

  function addTracks(tracks: QueueTrack[]) {
    const sources = tracks.map((track) => ({ uri: getTrackUri(track) }));
    if (playlist) return sources.forEach((source) => playlist?.add(source));
    // On Android an empty playlist reports that it has finished.
    if (sources.length === 0) return;

    playlist = createAudioPlaylist({ sources });
    playlist.addListener("trackChanged", ({ currentIndex }) => options.onTrackChange(currentIndex));
    playlist.addListener("playlistStatusUpdate", ({ didJustFinish, currentIndex }) => {
      if (didJustFinish) options.onQueueEnd(currentIndex);
    });
    if (isPlaying) playlist.play();
  }

  function clearQueue() {
    playlist?.removeAllListeners("trackChanged");
    playlist?.removeAllListeners("playlistStatusUpdate");
    playlist?.pause();
    playlist?.destroy();
    playlist?.release();
    playlist = undefined;
  }

  return {
    addTracks,
    clearQueue,
    skipForward(trackIndex) {
      if (!playlist) return;
      // skipTo rebuilds the whole queue on iOS.
      for (let index = playlist.currentIndex; index < trackIndex; index += 1) playlist.next();
    },
    play() {
      musicPlayer.play();
      setQueuePlaying(true);
    },
    pause() {
      setQueuePlaying(false);
      musicPlayer.pause();
    },
    setMusic(music) {
      musicPlayer.replace({ uri: getMusicUri(music) });
      // On iOS replace() pauses until the file has loaded, which mirrorMusicState would report as an interruption.
      if (isPlaying) musicPlayer.play();
    },
    setMusicVolume(volume) {
      musicPlayer.volume = volume;
    },
    setMetadata: (metadata) => musicPlayer.updateLockScreenMetadata(metadata),
    release() {
      clearQueue();
      musicPlayer.removeAllListeners("playbackStatusUpdate");
      musicPlayer.clearLockScreenControls();
      musicPlayer.pause();
      musicPlayer.remove();
      musicPlayer.release();
      // Every other player sets its own mode first, so a failure here affects none of them.
      void Promise.allSettled([setAudioMode()]);
    },
  };
}
