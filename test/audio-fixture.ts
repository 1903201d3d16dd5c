import { createAudioCache } from "@/lib/audio/audio-cache";

import { buildBuiltinCollection, buildBuiltinWord, seedBuiltinContent } from "./builders/words";
import { createTestDatabase } from "./fakes/sqljs-database";
import { createTestServices, type TestServices } from "./test-services";

const defaultTranslations = { "el vuelo": "flight", "la maleta": "suitcase", "la aduana": "customs" };

/** Stores one built-in collection, "At the airport", in the database that `renderApp(services)` would use. */
export async function createAudioFixture(
  translationsByTerm: Record<string, string> = defaultTranslations,
  services = createTestServices(),
) {
  const userId = services.server.user.id;
  const database = await createTestDatabase({ connection: await services.database.openConnection(userId) });
  const collection = buildBuiltinCollection({
    theme: "airport",
    titles: { en: "At the airport", es: "En el aeropuerto" },
    words: Object.entries(translationsByTerm).map(([term, translation]) => buildBuiltinWord({ term, translation })),
  });
  await seedBuiltinContent(database, [collection]);
  const audioCache = createAudioCache(services.server.api, services.files, userId);
  return { services, database, audioCache, userId, collectionId: collection.id };
}

/** Holds the server's responses for `text` until the returned function is called. */
export function deferAudioResponse({ server }: TestServices, text: string): () => void {
  let sendResponse: () => void;
  const responseGate = new Promise<void>((resolve) => (sendResponse = resolve));
  server.setHandler("GET /audio", async (_, url) => {
    if (url.searchParams.get("text") === text) await responseGate;
    return new Response(url.searchParams.get("text"));
  });
  return () => sendResponse();
}

export function listStoredTexts({ files }: TestServices): string[] {
  return [...files.contentsByPath.keys()].map(files.readText).sort();
}

/** Lists the Listen queue: the text of each audio file, and the seconds of each silence. */
export function listQueuedTracks({ files, listenPlayback }: TestServices): (string | number)[] {
  return listenPlayback
    .getPlayer()
    .tracks.map((track) => ("uri" in track ? files.readText(track.uri) : track.silenceSeconds));
}
