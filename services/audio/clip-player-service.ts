export interface ClipPlayerService {
  /** Plays a short audio file. Resolves when it ends or `signal` aborts, and rejects when it cannot be played. */
  playFile(uri: string, signal: AbortSignal, rate?: number): Promise<void>;
}
