import { eq, sql } from "drizzle-orm";

import type { AudioCache } from "@/lib/audio/audio-cache";
import type { Database } from "@/lib/database/database";
import { cards } from "@/lib/database/schema";
import { setLastPlayedCollection } from "@/lib/progress/last-played";
import { isCardDue } from "@/lib/review/due-cards";
import { loadWords, selectWordIds, type Word } from "@/lib/words/word";
import { listWords } from "@/lib/words/word-queries";
import type { AppServices } from "@/services/app-services";

import { prepareListenAudio } from "./listen-audio";
import { createListenSession, type ListenSession } from "./listen-session";
import { loadListenSettings } from "./listen-settings";

/** iOS creates a player item for every queued track in advance. */
const MAX_WORD_COUNT = 200;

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

async function selectListenWords(database: Database, collectionId: string): Promise<Word[]> {
  return (await selectCollectionWords(database, collectionId)).filter((word) => !word.state.isPaused);
}

/** Returns a collection's words in list order. Of a larger one it returns the due words, then a random sample. */
async function selectCollectionWords(database: Database, collectionId: string): Promise<Word[]> {
  const where = eq(cards.collectionId, collectionId);
  const wordCount = await database.read((executor) => executor.$count(cards, where));
  if (wordCount <= MAX_WORD_COUNT) return listWords(database, collectionId);

  const orderBy = sql`coalesce(${isCardDue(database.getTime())}, false) desc, random()`;
  return database.read(async (executor) =>
    loadWords(executor, await selectWordIds(executor, { where, orderBy, limit: MAX_WORD_COUNT })),
  );
}
