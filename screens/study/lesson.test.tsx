import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { GRADES } from "@/lib/review/schedule-review";
import { setEnrollment } from "@/lib/words/collection-mutations";
import { listWords } from "@/lib/words/word-queries";
import {
  AGAIN_STATE,
  buildBuiltinCollection,
  buildBuiltinWord,
  seedBuiltinContent,
  SUBSCRIBER_SCOPE,
} from "@/test/builders/words";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { gradeFlipCard, renderStudy, submitTypedAnswer } from "@/test/render-study";
import { listReviews } from "@/test/study-fixture";
import { createTestServices } from "@/test/test-services";

const HOTEL_WORDS = [
  ["la llave", "key", "Aquí tiene su llave.", "Here is your key."],
  ["la ducha", "shower", "La ducha no funciona.", "The shower doesn’t work."],
  ["la cama", "bed", "Hay dos camas.", "There are two beds."],
  ["la toalla", "towel", "Necesito una toalla.", "I need a towel."],
] as const;

/** Opens a session with the first two of HOTEL_WORDS. */
async function renderLesson(services = createTestServices()) {
  const database = await openTestDatabase(services);
  const words = HOTEL_WORDS.map(([term, translation, example, exampleTranslation]) =>
    buildBuiltinWord({ term, translation, example, exampleTranslation }),
  );
  const collection = buildBuiltinCollection({ words });
  await seedBuiltinContent(database, [collection]);
  await setEnrollment(database, SUBSCRIBER_SCOPE, collection.id, true);
  const app = await renderApp(services);
  const playWord = jest.spyOn(app.account.wordPlayer, "play");
  await app.openScreen("Study", { newLimit: 2 });
  await screen.findByRole("heading", { name: "New word" });
  return { database: app.account.database, playWord };
}

describe("the introduction of a word", () => {
  test("shows its translation and its translated example", async () => {
    await renderLesson();

    for (const text of HOTEL_WORDS[0]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("plays its term at once", async () => {
    const { playWord } = await renderLesson();

    expect(playWord.mock.calls).toEqual([[{ text: "la llave", lang: "es" }]]);
  });

  test("plays its example on request", async () => {
    const { playWord } = await renderLesson();

    await pressButton("Play Aquí tiene su llave.");

    expect(playWord).toHaveBeenLastCalledWith({ text: "Aquí tiene su llave.", lang: "es" });
  });

  test("gives way to another new word after “I already know this”", async () => {
    await renderLesson();

    await pressButton("I already know this");

    expect(await screen.findByText("la cama")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Card 1 of 6" })).toBeOnTheScreen();
  });

  test("offers to pause a tricky word", async () => {
    const words = [{ term: "el enchufe", state: { ...AGAIN_STATE, lapses: 4 } }];
    const { database, collectionId } = await renderStudy({ words });
    await screen.findByRole("heading", { name: "Tricky word" });

    await pressButton("Pause this word");

    await screen.findByRole("button", { name: "Done" });
    expect(await listWords(database, collectionId)).toMatchObject([{ state: { isPaused: true } }]);
  });
});

test("a screen reader reads every step of a lesson once", async () => {
  const services = createTestServices();
  services.screenReader.isEnabled.setState(true);
  await renderLesson(services);

  for (const label of ["Got it", "Got it", "key", "Continue", "ducha", "Continue"]) await pressButton(label);
  await submitTypedAnswer("llave");

  await screen.findByRole("heading", { name: "Correct" });
  expect(services.screenReader.announce.mock.calls.map(([message]) => message).slice(-8)).toEqual([
    "Card 1 of 6. New word. la llave means “key”. Aquí tiene su llave. Here is your key.",
    "Card 2 of 6. New word. la ducha means “shower”. La ducha no funciona. The shower doesn’t work.",
    "Card 3 of 6. Choose the translation. la llave",
    "Correct. la llave means “key”.",
    "Card 4 of 6. Complete the sentence. La (espacio en blanco) no funciona. The shower doesn’t work.",
    "Correct. La ducha no funciona. la ducha means “shower”.",
    "Card 5 of 6. Practice. Type it in Spanish. key",
    "Correct. la llave means “key”.",
  ]);
});

test("the summary counts a word with a skipped practice step as missed", async () => {
  await renderLesson();
  for (const label of ["Got it", "Got it", "key", "Continue", "ducha", "Continue"]) await pressButton(label);
  await submitTypedAnswer("llave");
  await pressButton("Continue");

  await pressButton("I don’t know");
  await pressButton("Continue");

  expect(await screen.findByLabelText("1 / 2 correct")).toBeOnTheScreen();
  expect(screen.getByText("¡Bien hecho!")).toBeOnTheScreen();
});

describe("completing the sentence of a mature word", () => {
  async function renderTypedCloze() {
    const words = [
      { term: "el pan", state: { dueAt: 1 } },
      { term: "la sal", state: { dueAt: 2 } },
      { term: "dormir", translation: "to sleep", example: "Mi gato duerme mucho.", state: { intervalDays: 7 } },
    ];
    const study = await renderStudy({ words });
    await gradeFlipCard(/^Good/);
    await submitTypedAnswer("sal");
    await pressButton("Continue");
    await screen.findByRole("heading", { name: "Complete the sentence" });
    return study;
  }

  test("shows the meaning, and hides the answer", async () => {
    await renderTypedCloze();

    expect(screen.getByText("The missing part means “to sleep”.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Mi gato (espacio en blanco) mucho.")).toBeOnTheScreen();
    expect(screen.queryByText(/duerme|dormir/)).toBeNull();
  });

  test("takes the typed form of the sentence", async () => {
    const { database } = await renderTypedCloze();

    await submitTypedAnswer("duerme");

    expect(await screen.findByLabelText("Mi gato duerme mucho.")).toBeOnTheScreen();
    expect((await listReviews(database)).at(-1)).toEqual({ term: "dormir", grade: GRADES.good, mechanic: "cloze" });
  });

  test("points out that form after the infinitive", async () => {
    await renderTypedCloze();

    await submitTypedAnswer("dormir");

    expect(await screen.findByText("Right word. This sentence uses “duerme”.")).toBeOnTheScreen();
  });
});

test("a long queue can be stopped after a round", async () => {
  // Terms without letters and with one meaning allow only flip cards.
  const words = range(23).map((index) => ({ term: "+".repeat(index + 1), translation: "plus", state: {} }));
  await renderStudy({ words });
  for (let index = 0; index < 10; index++) await gradeFlipCard(/^Good/);
  await screen.findByRole("heading", { name: "Round 1 of 2 done" });

  await pressButton("Stop here");

  expect(await screen.findByLabelText("10 / 10 correct")).toBeOnTheScreen();
  expect(await screen.findByText("13 more words are ready")).toBeOnTheScreen();
});
