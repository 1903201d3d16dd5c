import type { AudioCache } from "@/lib/audio/audio-cache";
import type { Database } from "@/lib/database/database";
import { setLastPlayedCollection } from "@/lib/progress/last-played";
import type { AppServices } from "@/services/app-services";

import { prepareListenAudio } from "./listen-audio";
import { createListenSession, type ListenSession } from "./listen-session";
import { loadListenSettings } from "./listen-settings";
import { selectListenWords } from "./listen-words";

export type ListenPreparation = { status: "ready"; session: ListenSession } | { status: "empty" | "offline" };

interface ListenRequest {
  collectionId: string;
  collectionTitle: string;
  nativeLang: string;
}

/** Creates a paused session, without using the network, and records the collection as the last one played. */
export async function prepareListen(
  { audioCache, database }: { audioCache: AudioCache; database: Database },
  services: Pick<AppServices, "listenPlayback" | "network" | "settingsStorage">,
  { collectionId, collectionTitle, nativeLang }: ListenRequest,
): Promise<ListenPreparation> {
  const words = await selectListenWords(database, collectionId);
  if (words.length === 0) return { status: "empty" };

  const isOnline = services.network.isOnline.getState();
  const audio = await prepareListenAudio(words, { audioCache, nativeLang, isOnline });
  if (audio.words.length === 0) return { status: "offline" };

  const settings = await loadListenSettings(services.settingsStorage);
  await setLastPlayedCollection(database, collectionId);
  const session = createListenSession({ audio, collectionTitle, playback: services.listenPlayback, settings });
  return { status: "ready", session };
}
