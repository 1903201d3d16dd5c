import { invariant, range } from "es-toolkit";

import { createAudioFixture, listQueuedTracks } from "@/test/audio-fixture";

import { prepareListen } from "./prepare-listen";
import { TRACKS_PER_WORD } from "./word-queue";

type AudioFixture = Awaited<ReturnType<typeof createAudioFixture>>;

function prepareSession(fixture: AudioFixture) {
  const request = { collectionId: fixture.collectionId, collectionTitle: "At the airport", nativeLang: "en" };
  return prepareListen(fixture, fixture.services, request);
}

async function createSession(fixture: AudioFixture) {
  const preparation = await prepareSession(fixture);
  invariant(preparation.status === "ready", `preparation has status ${preparation.status}`);
  return preparation.session;
}

async function startSession(translationsByTerm?: Record<string, string>) {
  const fixture = await createAudioFixture(translationsByTerm);
  const session = await createSession(fixture);
  await session.play();
  return { ...fixture, session, player: fixture.services.listenPlayback.getPlayer() };
}

function buildTranslations(wordCount: number) {
  return Object.fromEntries(range(wordCount).map((index) => [`palabra ${index}`, `word ${index}`]));
}

test("a word is queued as term, pause, translation and term", async () => {
  const { services } = await startSession({ "el vuelo": "flight" });

  expect(listQueuedTracks(services)).toEqual(["el vuelo", 3, "flight", 1, "el vuelo", 2]);
});

test("200 words are all in the native queue while JavaScript timers are stopped", async () => {
  const { player } = await startSession(buildTranslations(200));

  expect(player.tracks).toHaveLength(200 * TRACKS_PER_WORD);
});

test("a session of a larger collection has 200 words", async () => {
  const session = await createSession(await createAudioFixture(buildTranslations(201)));

  expect(session.wordCount).toBe(200);
});

test("the lock screen shows the word that is playing", async () => {
  const { player } = await startSession();

  player.onTrackChange(TRACKS_PER_WORD);

  expect(player.metadata).toEqual({ title: "la maleta", artist: "suitcase", albumTitle: "At the airport" });
});

test("a pause on the lock screen pauses the session", async () => {
  const { session, player } = await startSession();

  player.onPlayingChange(false);

  expect(session.state.getState().status).toBe("paused");
});

test("skipping forward moves to the first track of the next word", async () => {
  const { session, player } = await startSession();

  session.skipToWord(1);

  expect(player.trackIndex).toBe(TRACKS_PER_WORD);
});

test("skipping back queues the earlier word again", async () => {
  const { session, services } = await startSession();
  session.skipToWord(2);

  session.skipToWord(1);

  expect(listQueuedTracks(services)[0]).toBe("la maleta");
});

test("a new pause length applies from the current word", async () => {
  const { session, services } = await startSession();
  session.skipToWord(2);

  session.settings.setState({ pauseSeconds: 5 });

  expect(listQueuedTracks(services)).toEqual(["la aduana", 5, "customs", 1, "la aduana", 2]);
});

test("the next session has the same settings", async () => {
  const fixture = await createAudioFixture();
  const settings = { music: "night", musicVolume: 0.2, pauseSeconds: 1 } as const;
  (await createSession(fixture)).settings.setState(settings);

  const nextSession = await createSession(fixture);

  expect(nextSession.settings.getState()).toEqual(settings);
});

test("the end of the queue finishes the session and releases the player", async () => {
  const { session, services } = await startSession();

  services.listenPlayback.finishQueue();

  expect(session.state.getState().status).toBe("finished");
  expect(services.listenPlayback.countOpenPlayers()).toBe(0);
});

test("a failed request pauses the session with its error", async () => {
  const fixture = await createAudioFixture();
  const session = await createSession(fixture);
  fixture.services.network.isOnline.setState(false);

  await session.play();

  expect(session.state.getState()).toMatchObject({ status: "paused", error: { code: "network_error" } });
});

describe("offline", () => {
  test("a session has only the words whose audio is stored", async () => {
    const fixture = await createAudioFixture();
    await fixture.audioCache.loadFileUri({ text: "la maleta", lang: "es" });
    await fixture.audioCache.loadFileUri({ text: "suitcase", lang: "en" });
    fixture.services.network.isOnline.setState(false);

    const session = await createSession(fixture);

    expect([session.wordCount, session.getWord(0).term]).toEqual([1, "la maleta"]);
  });

  test("a collection without stored audio has no session", async () => {
    const fixture = await createAudioFixture();
    fixture.services.network.isOnline.setState(false);

    expect(await prepareSession(fixture)).toEqual({ status: "offline" });
  });
});
