import { createAudioPlaylist, type AudioPlaylist, type AudioPlaylistStatus } from "expo-audio";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import type { PlaybackQueue, PlaybackQueueOptions, TutorPlaybackService } from "./tutor-playback-service";

export const deviceTutorPlayback: TutorPlaybackService = { createQueue };

function createQueue({ rate, onQueueEmpty }: PlaybackQueueOptions): PlaybackQueue {
  const files: File[] = [];
  let playlist: AudioPlaylist | undefined;
  let isPlaying = false;

  // The playlist starts with a source, because on Android an empty one reports that it has finished.
  function startPlaylist(uri: string) {
    playlist = createAudioPlaylist({ sources: [{ uri }] });
    playlist.playbackRate = rate;
    playlist.addListener("playlistStatusUpdate", handleStatus);
    playlist.play();
  }

  // A playlist that has finished does not continue by itself when a track is added.
  function resumePlaylist(trackIndex: number) {
    playlist?.skipTo(trackIndex);
    playlist?.play();
  }

  function handleStatus({ didJustFinish, currentIndex }: AudioPlaylistStatus) {
    if (!didJustFinish) return;
    // The event is asynchronous, so a sentence can have been added since the playlist finished.
    isPlaying = currentIndex + 1 < files.length;
    if (isPlaying) resumePlaylist(currentIndex + 1);
    else onQueueEmpty();
  }

  function addSentence(wavBase64: string) {
    const file = new File(Paths.cache, `tutor-${randomUUID()}.wav`);
    file.write(wavBase64, { encoding: "base64" });
    files.push(file);
    if (playlist) {
      playlist.add({ uri: file.uri });
      if (!isPlaying) resumePlaylist(files.length - 1);
    } else {
      startPlaylist(file.uri);
    }
    isPlaying = true;
  }

  function releaseQueue() {
    playlist?.removeAllListeners("playlistStatusUpdate");
    playlist?.pause();
    // destroy() only unregisters the playlist; release() frees the native player.
    playlist?.destroy();
    playlist?.release();
    files.filter((file) => file.exists).forEach((file) => file.delete());
  }

  return { addSentence, release: releaseQueue };
}
