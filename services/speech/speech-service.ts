import type { ReadableStore } from "@/lib/store/readable-store";

export interface Utterance {
  text: string;
  /** An ISO 639 code. */
  lang: string;
}

export interface Voice {
  id: string;
  /** Null on Android, whose voices have only an ID. */
  name: string | null;
  /** A BCP 47 tag such as "es-MX". */
  languageTag: string;
}

/** The phone's own speech synthesizer. */
export interface SpeechService {
  /** The installed voices, the most natural first. Empty until the system has listed them. */
  voices: ReadableStore<Voice[]>;
  /** Resolves when the speech ends or `signal` aborts, and with false if it fails. A `rate` of 1 is the normal speed. */
  speak(utterance: Utterance & { rate?: number; voiceId?: string }, signal: AbortSignal): Promise<boolean>;
}
