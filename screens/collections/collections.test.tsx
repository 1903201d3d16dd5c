import { screen } from "@testing-library/react-native";

import { setEnrollment } from "@/lib/words/collection-mutations";
import { buildBuiltinCollection, seedBuiltinContent, seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";
import { enterText, openTestDatabase, pressButton, renderApp, selectOption } from "@/test/render-app";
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

test("the first own word creates a collection", async () => {
  await renderCollections();

  await pressButton(/^Add your own word/);
  await enterText("Spanish word", "el paraguas");
  await enterText("Translation", "umbrella");
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "My collection, 1 word, 0% mastered" })).toBeOnTheScreen();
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
    const services = createTestServices({ user: { level: "A1" } });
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

  test("shows word counts and percent mastered", async () => {
    expect(await screen.findByRole("button", { name: "Travel, 2 words, 50% mastered" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Café and restaurant, 1 word, 0% mastered" })).toBeOnTheScreen();
  });

  test("opens Import", async () => {
    await pressButton("Import words");

    expect(await screen.findByRole("heading", { name: "Import words" })).toBeOnTheScreen();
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

  test("a search text without a match can be added to the own collection", async () => {
    await enterText("Search words and collections", "el paraguas");

    await pressButton("Add it as a new word");
    await enterText("Translation", "umbrella");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /^el paraguas, umbrella, Travel/ })).toBeOnTheScreen();
  });
});

describe("themes", () => {
  const buildTheme = (title: string, level: "A1" | "B1") =>
    buildBuiltinCollection({ titles: { en: title, es: title }, level });
  const greetings = buildTheme("Greetings", "A1");

  async function renderThemes(status: "active" | "none" = "active") {
    const services = createTestServices({ user: { level: "B1" }, entitlement: { status } });
    const database = await openTestDatabase(services);
    await seedBuiltinContent(database, [
      greetings,
      buildTheme("Numbers", "A1"),
      buildTheme("Work", "B1"),
      buildTheme("Money", "B1"),
    ]);
    await setEnrollment(database, SUBSCRIBER_SCOPE, greetings.id, true);
    await renderCollections(services);
  }

  async function listTitles() {
    const buttons = await screen.findAllByRole("button", { name: /% mastered/ });
    return buttons.map((button) => String(button.props.accessibilityLabel).split(",")[0]);
  }

  test("of the learner's level follow the enrolled ones, in teaching order", async () => {
    await renderThemes();

    expect(await listTitles()).toEqual(["Greetings", "Work", "Money"]);
  });

  test("of another level replace them when that level is selected", async () => {
    await renderThemes();

    await selectOption("A1");

    expect(await listTitles()).toEqual(["Greetings", "Numbers"]);
  });

  test("have a download control in the grid", async () => {
    await renderThemes();

    expect(await screen.findByRole("button", { name: /^Download.*Work/ })).toBeOnTheScreen();
  });

  test("other than the free one are locked for a non-subscriber", async () => {
    await renderThemes("none");

    expect(
      await screen.findByRole("button", { name: "Work, 1 word, 0% mastered, Needs a subscription" }),
    ).toBeOnTheScreen();
  });
});

test("lists a fifth own collection only after Show all", async () => {
  const services = createTestServices();
  const database = await openTestDatabase(services);
  for (const title of "ABCDE") await seedCollection(database, { title, words: [] });
  await renderCollections(services);
  await screen.findByRole("button", { name: /^D, / });
  expect(screen.queryByRole("button", { name: /^E, / })).not.toBeOnTheScreen();

  await pressButton("Show all 5");

  expect(await screen.findByRole("button", { name: /^E, / })).toBeOnTheScreen();
});

test("links to the tricky words", async () => {
  const services = createTestServices();
  await seedCollection(await openTestDatabase(services), { words: [{ term: "el andén", state: { lapses: 4 } }] });
  await renderCollections(services);

  await pressButton("Tricky words, 1 word that you keep missing");

  expect(await screen.findByRole("button", { name: /^el andén/ })).toBeOnTheScreen();
});
