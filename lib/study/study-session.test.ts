import { millisecondsInDay } from "date-fns/constants";
import { invariant, range } from "es-toolkit";

import { createAudioCache } from "@/lib/audio/audio-cache";
import type { Database } from "@/lib/database/database";
import { getLastPlayedCollection } from "@/lib/progress/last-played";
import { recordCallReview } from "@/lib/review/record-review";
import { GRADES, type Grade } from "@/lib/review/schedule-review";
import type { QueueOptions } from "@/lib/review/study-queue";
import { getWord } from "@/lib/words/word-queries";
import { DUE_WORD_SEEDS, listReviews } from "@/test/study-fixture";
import { buildUsedWord } from "@/test/builders/history";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { createTestDatabase } from "@/test/fakes/sqljs-database";
import { createTestServices, type TestServices } from "@/test/test-services";

import type { StudyCard } from "./study-card";
import { startStudySession, type StudySession } from "./study-session";

let database: Database;
let services: TestServices;

beforeEach(async () => {
  database = await createTestDatabase();
  services = createTestServices();
});

/** Also waits for the audio that the session preloads. */
async function startSession(options?: QueueOptions) {
  const audioCache = createAudioCache(services.server.api, services.files, "user");
  const loadFileUri = jest.spyOn(audioCache, "loadFileUri");
  const session = await startStudySession({ database, audioCache }, SUBSCRIBER_SCOPE, options);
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

/** Dismisses every remaining introduction and break, gives every exercise `grade`, and returns those cards. */
async function finishSession(session: StudySession, grade: Grade = GRADES.good) {
  const cards: StudyCard[] = [];
  while (session.state.getState().phase !== "summary") {
    await session.startNextRound();
    const card = getCard(session);
    cards.push(card);
    await (card.mechanic === "teach" ? session.dismissIntroduction(card) : submitGrade(session, grade));
  }
  return cards;
}

async function listMechanics(session: StudySession) {
  return (await finishSession(session)).map((card) => card.mechanic);
}

describe("mechanics", () => {
  test("rotate for due words", async () => {
    await seedCollection(database, { words: [...DUE_WORD_SEEDS, { term: "el vuelo", state: {} }] });

    expect(await listMechanics(await startSession())).toEqual(["flip", "choice", "type", "listen", "flip"]);
  });

  test("include cloze for a word whose example contains it, also offline", async () => {
    const words = [...DUE_WORD_SEEDS, { term: "el vuelo", example: "No hay vuelos hoy.", state: {} }];
    await seedCollection(database, { source: "import", words });
    services.network.isOnline.setState(false);

    expect((await finishSession(await startSession())).at(-1)).toMatchObject({
      mechanic: "cloze",
      blank: { answer: "vuelos" },
      options: { length: 4 },
    });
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

  test("practice ends even if every word is missed again", async () => {
    expect(await finishSession(session, GRADES.again)).toHaveLength(8);
  });

  test("practice records no review", async () => {
    await finishSession(session, GRADES.again);

    expect(await listReviews(database)).toHaveLength(4);
  });

  test("a double tap records one review", async () => {
    const card = getCard(session);
    const submitGood = () => session.submitResponse(card, { kind: "grade", grade: GRADES.good });

    await Promise.all([submitGood(), submitGood()]);
    await submitGood();

    expect(await listReviews(database)).toHaveLength(1);
  });

  test("undo restores the card with its schedule", async () => {
    const card = getCard(session);
    await submitGrade(session, GRADES.again);

    await session.undoAnswer();

    expect(getCard(session)).toBe(card);
    expect((await getWord(database, card.word.id))?.state).toEqual(card.word.state);
  });

  test("undo of a miss removes its practice card", async () => {
    await submitGrade(session, GRADES.again);

    await session.undoAnswer();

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

describe("with four new words", () => {
  beforeEach(async () => {
    const words = DUE_WORD_SEEDS.map(({ term, translation }) => ({ term, translation, example: `Aquí está ${term}.` }));
    await seedCollection(database, { words });
  });

  test("all are taught, then asked twice in mixed exercises", async () => {
    services.network.isOnline.setState(false);

    const mechanics = await listMechanics(await startSession());

    expect(mechanics.join(" ")).toBe("teach teach teach teach choice cloze choice cloze type type cloze type");
  });

  test("only the first answer for each word is recorded", async () => {
    await finishSession(await startSession());

    expect(await listReviews(database)).toMatchObject(DUE_WORD_SEEDS.map(({ term }) => ({ term })));
  });

  test("an introduction alone records nothing", async () => {
    const session = await startSession();

    await session.dismissIntroduction(getCard(session));

    expect(await listReviews(database)).toEqual([]);
  });

  test("the next new word replaces a known one", async () => {
    const session = await startSession({ newLimit: 2 });

    await session.skipWord(getCard(session), "known");

    await finishSession(session);
    expect(await listReviews(database)).toMatchObject([
      { term: "la maleta", mechanic: "known" },
      { term: "el año" },
      { term: "el equipaje" },
    ]);
  });

  test("the session ends when all are known", async () => {
    const session = await startSession();

    while (session.state.getState().card) await session.skipWord(getCard(session), "known");

    expect(session.state.getState()).toMatchObject({ phase: "summary", knownCount: 4 });
  });

  test("undo makes a known word new again", async () => {
    const session = await startSession();
    const card = getCard(session);
    await session.skipWord(card, "known");

    await session.undoAnswer();

    expect(getCard(session)).toBe(card);
    expect(await getWord(database, card.word.id)).toMatchObject({ state: { stage: "new" } });
  });
});

test("a due word that only a call has reviewed is taught first", async () => {
  const { words } = await seedCollection(database, { words: [{ term: "el pan" }] });
  await recordCallReview(database, buildUsedWord(words[0].id, Date.now() - 2 * millisecondsInDay));

  expect(getCard(await startSession())).toMatchObject({ mechanic: "teach", word: { state: { stage: "learning" } } });
});

test("a break follows each round but the last", async () => {
  await seedCollection(database, { words: range(30).map((index) => ({ term: `palabra ${index}`, state: {} })) });
  const session = await startSession();
  const breakIndexes: number[] = [];
  session.state.subscribe(({ phase, stepIndex }) => phase === "break" && breakIndexes.push(stepIndex));

  await finishSession(session);

  expect(breakIndexes).toEqual([15]);
});

test("a session takes the given numbers of due and new words", async () => {
  await seedCollection(database, { words: [...DUE_WORD_SEEDS, { term: "el pan" }, { term: "la sal" }] });

  const { queue } = (await startSession({ dueLimit: 2, newLimit: 1 })).state.getState();

  expect(queue.map((word) => word.term)).toEqual(["la maleta", "el equipaje", "el pan"]);
});

test("a session of given words records no review", async () => {
  const { words } = await seedCollection(database, { words: DUE_WORD_SEEDS });

  const cards = await finishSession(await startSession({ wordIds: [words[0].id] }), GRADES.again);

  expect(cards).toHaveLength(3);
  expect(await listReviews(database)).toEqual([]);
});

test("a session for one collection has only its words and makes it the last played one", async () => {
  await seedCollection(database, { words: DUE_WORD_SEEDS });
  const { collectionId } = await seedCollection(database, { title: "Food", words: [{ term: "el pan" }] });

  const session = await startSession({ collectionId });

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
