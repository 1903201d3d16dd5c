import { memoize } from "es-toolkit";

import { getMusicUri } from "@/services/listen-playback/bundled-audio";
import {
  MUSIC_NAMES,
  type ListenPlaybackService,
  type ListenPlayer,
  type ListenPlayerOptions,
  type MusicName,
  type QueueTrack,
} from "@/services/listen-playback/listen-playback-service";

const loadMusicUrl = memoize(async (music: MusicName) =>
  URL.createObjectURL(await (await fetch(getMusicUri(music))).blob()),
);

export function createBrowserListenPlayback(): ListenPlaybackService {
  // A phone has the music in its bundle, so the preview must not need the network for it later.
  void Promise.allSettled(MUSIC_NAMES.map((music) => loadMusicUrl(music)));
  return { openPlayer };
}

async function openPlayer(options: ListenPlayerOptions): Promise<ListenPlayer> {
  const musicAudio = new Audio(await loadMusicUrl(options.music));
  const queue = createQueue(options);
  musicAudio.loop = true;
  musicAudio.volume = options.musicVolume;
  navigator.mediaSession.metadata = new MediaMetadata(options.metadata);

  function setPlaying(isPlaying: boolean) {
    queue.setPlaying(isPlaying);
    if (isPlaying) playAudio(musicAudio);
    else musicAudio.pause();
  }

  return {
    ...queue,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    async setMusic(music) {
      const url = await loadMusicUrl(music);
      const wasPlaying = !musicAudio.paused;
      musicAudio.src = url;
      if (wasPlaying) playAudio(musicAudio);
    },
    setMusicVolume: (volume) => (musicAudio.volume = volume),
    setMetadata: (metadata) => (navigator.mediaSession.metadata = new MediaMetadata(metadata)),
    release() {
      setPlaying(false);
      navigator.mediaSession.metadata = null;
    },
  };
}

/** Plays files with one audio element and silence with a timer. Resuming restarts the current track. */
function createQueue({ onTrackChange, onQueueEnd }: ListenPlayerOptions) {
  const audio = new Audio();
  let tracks: QueueTrack[] = [];
  let currentIndex = 0;
  let isPlaying = false;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  audio.onended = finishTrack;

  function restartTrack() {
    clearTimeout(silenceTimer);
    audio.pause();
    const track = tracks[currentIndex];
    if (!isPlaying || !track) return;
    if ("uri" in track) {
      audio.src = track.uri;
      playAudio(audio);
    } else {
      silenceTimer = setTimeout(finishTrack, track.silenceSeconds * 1000);
    }
  }

  function finishTrack() {
    if (currentIndex + 1 < tracks.length) skipForward(currentIndex + 1);
    else onQueueEnd(currentIndex);
  }

  function skipForward(trackIndex: number) {
    currentIndex = trackIndex;
    restartTrack();
    onTrackChange(trackIndex);
  }

  return {
    skipForward,
    addTracks(addedTracks: QueueTrack[]) {
      tracks.push(...addedTracks);
      if (tracks.length === addedTracks.length) restartTrack();
    },
    clearQueue() {
      tracks = [];
      currentIndex = 0;
      restartTrack();
    },
    setPlaying(shouldPlay: boolean) {
      isPlaying = shouldPlay;
      restartTrack();
    },
  };
}

function playAudio(audio: HTMLAudioElement) {
  audio.play().catch((error: Error) => {
    // A pause or a new source rejects a pending play() with AbortError.
    if (error.name !== "AbortError") throw error;
  });
}
