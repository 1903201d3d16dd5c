import { loadPersistentStore } from "@/lib/store/persistent-store";
import { MAX_SILENCE_SECONDS, type MusicName } from "@/services/listen-playback/listen-playback-service";
import type { StorageService } from "@/services/storage/storage-service";

export const PAUSE_SECONDS_RANGE = { min: 1, max: MAX_SILENCE_SECONDS };

export interface ListenSettings {
  music: MusicName;
  /** From 0 to 1. */
  musicVolume: number;
  /** The time to recall a translation. */
  pauseSeconds: number;
}

export function loadListenSettings(storage: StorageService) {
  const defaults: ListenSettings = { music: "stroll", musicVolume: 0.5, pauseSeconds: 3 };
  return loadPersistentStore(storage, "listenSettings", defaults);
}
