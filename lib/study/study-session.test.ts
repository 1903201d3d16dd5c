import { invariant } from "es-toolkit";

import { createAudioCache } from "@/lib/audio/audio-cache";
import type { Database } from "@/lib/database/database";
import { getLastPlayedCollection } from "@/lib/progress/last-played";
import { GRADES, type Grade } from "@/lib/review/schedule-review";
import { getWord } from "@/lib/words/word-queries";
import { DUE_WORD_SEEDS, listReviews } from "@/test/study-fixture";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";
import { createTestServices, type TestServices } from "@/test/test-services";

import { startStudySession, type StudySession } from "./study-session";

let database: Database;
let services: TestServices;

beforeEach(async () => {
  database = await createTestDatabase();
  services = createTestServices();
});

/** Also waits for the audio that the session preloads. */
async function startSession(collectionId?: string) {
  const audioCache = createAudioCache(services.server.api, services.files, "user");
  const loadFileUri = jest.spyOn(audioCache, "loadFileUri");
  const session = await startStudySession({ database, audioCache }, SUBSCRIBER_SCOPE, { collectionId });
  await Promise.allSettled(loadFileUri.mock.results.map((result) => result.value));
  return session;
}

function getCard(session: StudySession) {
  const { card } = session.state.getState();
  invariant(card, "the session has ended");
  return card;
}

function submitGrade(session: StudySession, grade: Grade) {
  return session.submitResponse(getCard(session), { kind: "grade", grade });
}

/** Gives every remaining card `grade`, and returns those cards. */
async function finishSession(session: StudySession, grade: Grade = GRADES.good) {
  const { cardIndex } = session.state.getState();
  while (session.state.getState().card) await submitGrade(session, grade);
  return session.state
    .getState()
    .answers.slice(cardIndex)
    .map((answer) => answer.card);
}

async function listMechanics(session: StudySession) {
  return (await finishSession(session)).map((card) => card.mechanic);
}

describe("mechanics", () => {
  test("rotate for due words", async () => {
    await seedCollection(database, { words: [...DUE_WORD_SEEDS, { term: "el vuelo", state: {} }] });

    expect(await listMechanics(await startSession())).toEqual(["flip", "choice", "type", "listen", "flip"]);
  });

  test("start with a flip card for each new word", async () => {
    await seedCollection(database, { words: DUE_WORD_SEEDS.map(({ term }) => ({ term })) });

    expect(await listMechanics(await startSession())).toEqual(["flip", "flip", "flip", "flip"]);
  });

  test("skip choice and listen with too few options", async () => {
    await seedCollection(database, { words: DUE_WORD_SEEDS.slice(0, 3) });

    expect(await listMechanics(await startSession())).toEqual(["flip", "type", "flip"]);
  });

  test("skip listen without an audio file", async () => {
    await seedCollection(database, { words: DUE_WORD_SEEDS });
    services.network.isOnline.setState(false);

    expect(await listMechanics(await startSession())).toEqual(["flip", "choice", "type", "flip"]);
  });

  test("include listen offline when the audio file is on the phone", async () => {
    await seedCollection(database, { words: DUE_WORD_SEEDS });
    await startSession();
    services.network.isOnline.setState(false);

    expect(await listMechanics(await startSession())).toContain("listen");
  });

  test("skip listen while audio is disabled", async () => {
    await seedCollection(database, { words: DUE_WORD_SEEDS });
    const session = await startSession();

    await session.setAudioEnabled(false);

    expect(await listMechanics(session)).not.toContain("listen");
  });
});

describe("with four due words", () => {
  let session: StudySession;

  beforeEach(async () => {
    await seedCollection(database, { words: DUE_WORD_SEEDS });
    session = await startSession();
  });

  test("a missed word comes back at the end as practice", async () => {
    await submitGrade(session, GRADES.again);

    const cards = await finishSession(session);

    expect(cards.map((card) => card.isPractice)).toEqual([false, false, false, true]);
    expect(cards.at(-1)?.word.term).toBe("la maleta");
  });

  test("practice records no review, and ends even if every word is missed again", async () => {
    expect(await finishSession(session, GRADES.again)).toHaveLength(8);
    expect(await listReviews(database)).toHaveLength(4);
  });

  test("a double tap records one review", async () => {
    const card = getCard(session);
    const submitGood = () => session.submitResponse(card, { kind: "grade", grade: GRADES.good });

    await Promise.all([submitGood(), submitGood()]);
    await submitGood();

    expect(await listReviews(database)).toHaveLength(1);
  });

  test("undo restores the card and its schedule, and removes its practice", async () => {
    const card = getCard(session);
    await submitGrade(session, GRADES.again);

    await session.undoAnswer();

    expect(getCard(session)).toBe(card);
    expect((await getWord(database, card.word.id))?.state).toEqual(card.word.state);
    expect(await finishSession(session)).toHaveLength(4);
  });

  test("repeated undo reverts earlier answers and stops at the first card", async () => {
    await submitGrade(session, GRADES.good);
    await submitGrade(session, GRADES.good);

    await session.undoAnswer();
    await session.undoAnswer();
    await session.undoAnswer();

    expect(getCard(session).word.term).toBe("la maleta");
    expect(await listReviews(database)).toEqual([]);
  });
});

test("a session for one collection has only its words and makes it the last played one", async () => {
  await seedCollection(database, { words: DUE_WORD_SEEDS });
  const { collectionId } = await seedCollection(database, { title: "Food", words: [{ term: "el pan" }] });

  const session = await startSession(collectionId);

  expect(session.state.getState().queue).toMatchObject([{ term: "el pan" }]);
  expect(await getLastPlayedCollection(database, SUBSCRIBER_SCOPE)).toMatchObject({ title: "Food" });
});

describe("the next session", () => {
  test("has no audio after it was disabled", async () => {
    await (await startSession()).setAudioEnabled(false);

    expect((await startSession()).state.getState().isAudioEnabled).toBe(false);
  });

  test("has audio after one session was muted", async () => {
    await (await startSession()).muteSession();

    expect((await startSession()).state.getState().isAudioEnabled).toBe(true);
  });
});
