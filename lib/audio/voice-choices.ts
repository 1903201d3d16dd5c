import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { Voice } from "@/services/speech/speech-service";
import type { StorageService } from "@/services/storage/storage-service";

/** The choice of the server's audio instead of a voice of the phone. */
export const SERVER_VOICE_ID = "server";

type VoiceIdsByLang = Partial<Record<string, string>>;
export type VoiceChoices = Awaited<ReturnType<typeof loadVoiceChoices>>;

/** The choices belong to the phone, not the account, because each phone has its own voices. */
export function loadVoiceChoices(storage: StorageService) {
  return loadPersistentStore<VoiceIdsByLang>(storage, "voiceChoices", {});
}

export function filterVoices(voices: Voice[], lang: string): Voice[] {
  return voices.filter(({ languageTag }) => languageTag.split("-")[0] === lang);
}

/** Returns the chosen voice for `lang` while it is installed, and otherwise the phone's best one or the server's. */
export function selectVoiceId(voices: Voice[], choices: VoiceIdsByLang, lang: string): string {
  const voiceIds = [...filterVoices(voices, lang).map(({ id }) => id), SERVER_VOICE_ID];
  return voiceIds.find((id) => id === choices[lang]) ?? voiceIds[0] ?? SERVER_VOICE_ID;
}
