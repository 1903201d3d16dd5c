export interface PlaybackQueueOptions {
  /** 1 is the recorded speed. */
  rate: number;
  /** Called each time that every sentence added so far has been played. */
  onQueueEmpty(): void;
}

export interface PlaybackQueue {
  /** Plays a WAV file after those that were added before it. */
  addSentence(wavBase64: string): void;
  /** Stops playback and frees the player. The queue cannot be used afterwards. */
  release(): void;
}

export interface TutorPlaybackService {
  createQueue(options: PlaybackQueueOptions): PlaybackQueue;
}
