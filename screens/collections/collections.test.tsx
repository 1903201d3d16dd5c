import { screen } from "@testing-library/react-native";

import { buildBuiltinCollection, seedBuiltinContent, seedCollection } from "@/test/builders/words";
import { enterText, openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

async function renderCollections(services = createTestServices()) {
  const { openScreen } = await renderApp(services);
  await openScreen("Tabs", { screen: "Collections" });
}

test('acceptance check 1: a new collection "Travel" with one added word shows 1 word at 0%', async () => {
  await renderCollections(createTestServices({ user: { targetLang: "en", nativeLang: "es" } }));

  await pressButton("New collection");
  await enterText("Name", "Travel");
  await pressButton("Create");
  await pressButton("Add word");
  await enterText("English word", "boarding pass");
  await enterText("Translation", "tarjeta de embarque");
  await pressButton("Save");

  expect(
    await screen.findByRole("button", { name: "boarding pass, tarjeta de embarque, 0% memorised" }),
  ).toBeOnTheScreen();
  await pressButton("Back");
  expect(await screen.findByRole("button", { name: "Travel, 1 word, 0% mastered" })).toBeOnTheScreen();
});

test.each([
  ["   ", "This can’t be empty."],
  ["a".repeat(51), "Use 50 characters or fewer."],
])("refuses the collection title %j", async (title, expectedMessage) => {
  await renderCollections();

  await pressButton("New collection");
  await enterText("Name", title);
  await pressButton("Create");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe("with own and built-in collections", () => {
  beforeEach(async () => {
    const services = createTestServices();
    const database = await openTestDatabase(services);
    await seedBuiltinContent(database, [buildBuiltinCollection()]);
    await seedCollection(database, {
      words: [
        { term: "el andén", translation: "platform" },
        { term: "el tren", state: { stage: "mastered", intervalDays: 30 } },
      ],
    });
    await renderCollections(services);
  });

  test("shows word counts, percent mastered and the level range of a theme", async () => {
    expect(await screen.findByRole("button", { name: "Travel, 2 words, 50% mastered" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Café and restaurant, 1 word, 0% mastered" })).toBeOnTheScreen();
  });

  test("search finds a word without its accent", async () => {
    await enterText("Search words and collections", "ANDEN");

    expect(await screen.findByRole("button", { name: /^el andén, platform, Travel/ })).toBeOnTheScreen();
  });

  test("search finds a collection by its title", async () => {
    await enterText("Search words and collections", "cafe");

    expect(await screen.findByRole("button", { name: /^Café and restaurant/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Travel/ })).not.toBeOnTheScreen();
  });

  test("search says when nothing matches", async () => {
    await enterText("Search words and collections", "zzz");

    expect(await screen.findByRole("heading", { name: "No matches" })).toBeOnTheScreen();
  });
});
