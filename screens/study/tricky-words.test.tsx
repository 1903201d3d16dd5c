import { screen } from "@testing-library/react-native";

import { getWord } from "@/lib/words/word-queries";
import { seedCollection } from "@/test/builders/words";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

async function renderTrickyWords() {
  const services = createTestServices();
  const { words } = await seedCollection(await openTestDatabase(services), {
    words: [
      { term: "el enchufe", state: { lapses: 4 } },
      { term: "el grifo", state: { lapses: 7 } },
      { term: "el pan", state: { lapses: 3 } },
      { term: "el sol", state: { lapses: 5, stage: "mastered", intervalDays: 30 } },
      { term: "el mar", state: { lapses: 5, isPaused: true } },
    ],
  });
  const { account, openScreen } = await renderApp(services);
  await openScreen("TrickyWords");
  await screen.findByText("el enchufe");
  return { database: account.database, word: words[0] };
}

test("lists the active, unmastered words with four lapses, starting with the most missed", async () => {
  await renderTrickyWords();

  expect(screen.getAllByText(/^el \w+$/).map((text) => text.props.children)).toEqual(["el grifo", "el enchufe"]);
});

test("practice teaches the words again", async () => {
  await renderTrickyWords();

  await pressButton("Practise 2 words");

  expect(await screen.findByRole("heading", { name: "Tricky word" })).toBeOnTheScreen();
});

test("explains an empty list", async () => {
  const { openScreen } = await renderApp();

  await openScreen("TrickyWords");

  expect(await screen.findByRole("heading", { name: "No tricky words" })).toBeOnTheScreen();
});

describe("a word’s sheet", () => {
  test.each([
    [/^I already know this/, "Marked as known.", { stage: "mastered" }],
    [/^Pause this word/, "Paused until you resume it.", { isPaused: true }],
    [/^Reset progress/, "It’s a new word again.", { stage: "new" }],
  ])("applies %s", async (label, message, expectedState) => {
    const { database, word } = await renderTrickyWords();
    await pressButton(/^el enchufe,/);

    await pressButton(label);

    expect(await screen.findByRole("alert", { name: message })).toBeOnTheScreen();
    expect(await getWord(database, word.id)).toMatchObject({ state: expectedState });
  });

  test("undoes an action", async () => {
    const { database, word } = await renderTrickyWords();
    await pressButton(/^el enchufe,/);
    await pressButton(/^Reset progress/);

    await pressButton("Undo");

    await screen.findByRole("button", { name: /^Reset progress/ });
    expect(await getWord(database, word.id)).toEqual(word);
  });

  test("resumes a word whose row says that it is paused", async () => {
    const { database, word } = await renderTrickyWords();
    for (const label of [/^el enchufe,/, /^Pause this word/, "Done"]) await pressButton(label);

    await pressButton(/^el enchufe,.*Paused$/);
    await pressButton(/^Resume this word/);

    await screen.findByRole("alert", { name: "It’s back in your reviews." });
    expect(await getWord(database, word.id)).toMatchObject({ state: { isPaused: false } });
  });

  test("shows a failed save", async () => {
    const { database } = await renderTrickyWords();
    await pressButton(/^el enchufe,/);
    jest.spyOn(database, "write").mockRejectedValue(new Error("disk is full"));

    await pressButton(/^Pause this word/);

    expect(await screen.findByRole("alert", { name: /went wrong/ })).toBeOnTheScreen();
  });
});
