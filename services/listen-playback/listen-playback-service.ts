export const MUSIC_NAMES = ["morning", "stroll", "night"] as const;
export type MusicName = (typeof MUSIC_NAMES)[number];

export const MAX_SILENCE_SECONDS = 5;

/** A local audio file, or a whole number of seconds of silence from 1 to MAX_SILENCE_SECONDS. */
export type QueueTrack = { uri: string } | { silenceSeconds: number };

export interface LockScreenMetadata {
  title: string;
  artist: string;
  albumTitle: string;
}

export interface ListenPlayerOptions {
  music: MusicName;
  /** From 0 to 1. */
  musicVolume: number;
  metadata: LockScreenMetadata;
  /** Reports a change that the app did not request: the lock screen, a phone call or unplugged headphones. */
  onPlayingChange(isPlaying: boolean): void;
  onTrackChange(trackIndex: number): void;
  /** The queue stopped after `trackIndex`. It plays again only after `clearQueue`. */
  onQueueEnd(trackIndex: number): void;
}

/** A native queue over looping music. Both continue in the background without JavaScript. */
export interface ListenPlayer {
  addTracks(tracks: QueueTrack[]): void;
  /** The next added track has index 0. */
  clearQueue(): void;
  skipForward(trackIndex: number): void;
  play(): void;
  pause(): void;
  setMusic(music: MusicName): void;
  setMusicVolume(volume: number): void;
  setMetadata(metadata: LockScreenMetadata): void;
  /** Stops playback, leaves the lock screen and restores the default audio mode. The player cannot be used again. */
  release(): void;
}

export interface ListenPlaybackService {
  /** Sets the audio mode for background playback and returns a paused player. */
  openPlayer(options: ListenPlayerOptions): Promise<ListenPlayer>;
}
