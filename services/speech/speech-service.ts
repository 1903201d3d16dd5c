export interface Utterance {
  text: string;
  /** An ISO 639 code. */
  lang: string;
}

/** The phone's own speech synthesizer. */
export interface SpeechService {
  /** Resolves when the speech ends or fails, or when `signal` aborts. A `rate` of 1 is the normal speed. */
  speak(utterance: Utterance & { rate?: number }, signal: AbortSignal): Promise<void>;
}
