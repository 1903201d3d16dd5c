import { act, screen, waitFor } from "@testing-library/react-native";

import type { LookupResult, LookupSense } from "@/lib/api/schema.gen";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { enterText, pressButton } from "@/test/render-app";
import { renderOwnCollection } from "@/test/render-collection";
import { createTestServices, type TestServices } from "@/test/test-services";

const SUITCASE = {
  translation: "suitcase",
  definition: "Caja para llevar ropa de viaje.",
  example: "Mi maleta pesa mucho.",
};
const BAG = { translation: "bag", definition: "Bolsa de viaje.", example: null };

function buildResult(sense: LookupSense, ...otherSenses: LookupSense[]): LookupResult {
  const otherTranslations = otherSenses.map(({ translation }) => translation);
  return { ...sense, otherTranslations, senses: [sense, ...otherSenses], hasDictionary: true, audioUrl: "/audio" };
}

const untranslatedResult = { ...buildResult(BAG), translation: null, senses: [] };
const resultsByTerm: Record<string, LookupResult> = {
  maleta: buildResult(SUITCASE, BAG),
  "la maleta": buildResult(SUITCASE, BAG),
  vuelo: buildResult({ translation: "flight", definition: null, example: null }),
  bolso: { ...untranslatedResult, hasDictionary: false },
  petate: untranslatedResult,
};

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  services.server.setHandler(
    "GET /lookup",
    (_, url) => resultsByTerm[String(url.searchParams.get("term"))] ?? createErrorResponse(404, "term_not_found"),
  );
  await renderOwnCollection([{ term: "la maleta", ...SUITCASE, example: "Perdí la maleta." }], services);
  await pressButton("Add word");
});

async function lookUpTerm(term: string) {
  await enterText("Spanish word", term);
  await pressButton("Look up");
}

test("fills the translation, example and definition", async () => {
  await lookUpTerm("maleta");

  expect(await screen.findByDisplayValue("suitcase")).toHaveAccessibleName("Translation");
  expect(screen.getByLabelText("Example (optional)")).toHaveDisplayValue("Mi maleta pesa mucho.");
  expect(screen.getByLabelText("Definition (optional)")).toHaveDisplayValue("Caja para llevar ropa de viaje.");
});

test("plays the audio of the term", async () => {
  await lookUpTerm("maleta");

  const { calls } = services.clipPlayer.playFile.mock;
  await waitFor(() => expect(calls.map(([uri]) => services.files.readText(uri))).toEqual(["maleta"]));
});

test("never overwrites a typed translation, and offers the dictionary's as a chip", async () => {
  await enterText("Translation", "luggage");

  await lookUpTerm("maleta");

  expect(await screen.findByRole("button", { name: "suitcase, use this translation" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Translation")).toHaveDisplayValue("luggage");
});

test("a chip replaces the translation", async () => {
  await lookUpTerm("maleta");

  await pressButton("bag, use this translation");

  expect(screen.getByLabelText("Translation")).toHaveDisplayValue("bag");
});

test("the result for another term replaces the previous result, and leaves unknown fields empty", async () => {
  await lookUpTerm("maleta");
  await screen.findByDisplayValue("suitcase");

  await lookUpTerm("vuelo");

  expect(await screen.findByDisplayValue("flight")).toHaveAccessibleName("Translation");
  expect(screen.getByLabelText("Example (optional)")).toHaveDisplayValue("");
});

test("says when the dictionary lacks the term", async () => {
  await lookUpTerm("xyzzy");

  expect(await screen.findByRole("alert", { name: /We don’t have that word/ })).toBeOnTheScreen();
});

describe("offline", () => {
  beforeEach(async () => {
    act(() => services.network.isOnline.setState(false));
    await lookUpTerm("maleta");
  });

  test("says that it is unavailable", async () => {
    expect(await screen.findByText("Lookup unavailable offline")).toBeOnTheScreen();
  });

  test("the word can still be saved", async () => {
    await enterText("Translation", "luggage");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /^maleta, luggage/ })).toBeOnTheScreen();
  });
});

test("an unknown term does not keep the previous term's translation", async () => {
  await lookUpTerm("maleta");
  await screen.findByDisplayValue("suitcase");

  await lookUpTerm("xyzzy");

  expect(screen.getByLabelText("Translation")).toHaveDisplayValue("");
});

test("a filled translation loses its error", async () => {
  await enterText("Spanish word", "maleta");
  await pressButton("Save");
  await screen.findByText("This can’t be empty.");

  await pressButton("Look up");

  await screen.findByDisplayValue("suitcase");
  expect(screen.queryByText("This can’t be empty.")).not.toBeOnTheScreen();
});

test("a chip brings its own definition and example", async () => {
  await lookUpTerm("maleta");

  await pressButton("bag, use this translation");

  expect(screen.getByLabelText("Definition (optional)")).toHaveDisplayValue(BAG.definition);
  expect(screen.getByLabelText("Example (optional)")).toHaveDisplayValue("");
});

test("a chip leaves a typed example", async () => {
  await lookUpTerm("maleta");
  await screen.findByDisplayValue("suitcase");
  await enterText("Example (optional)", "Compré una maleta.");

  await pressButton("bag, use this translation");

  expect(screen.getByLabelText("Example (optional)")).toHaveDisplayValue("Compré una maleta.");
});

test.each(["maleta", "la maleta"])("a chosen chip stays after a look-up of %s", async (term) => {
  await lookUpTerm("maleta");
  await pressButton("bag, use this translation");

  await lookUpTerm(term);

  await screen.findByRole("button", { name: "suitcase, use this translation" });
  expect(screen.getByLabelText("Translation")).toHaveDisplayValue("bag");
});

test("a chosen chip is replaced when it does not translate the new term", async () => {
  await lookUpTerm("maleta");
  await pressButton("bag, use this translation");

  await lookUpTerm("vuelo");

  expect(await screen.findByDisplayValue("flight")).toHaveAccessibleName("Translation");
});

test.each([
  ["Bag", BAG.definition],
  ["trunk", ""],
])("the typed translation %s gets only its own definition", async (translation, expectedDefinition) => {
  await enterText("Translation", translation);

  await lookUpTerm("maleta");

  await screen.findByText("Other translations");
  expect(screen.getByLabelText("Definition (optional)")).toHaveDisplayValue(expectedDefinition);
});

test("a stored word's changed term replaces the dictionary's fields, and keeps the learner's", async () => {
  await pressButton("Back");
  await pressButton(/^la maleta, suitcase/);
  await pressButton("Edit word");
  await screen.findByLabelText("Translation");

  await lookUpTerm("vuelo");

  expect(await screen.findByDisplayValue("flight")).toHaveAccessibleName("Translation");
  expect(screen.getByLabelText("Definition (optional)")).toHaveDisplayValue("");
  expect(screen.getByLabelText("Example (optional)")).toHaveDisplayValue("Perdí la maleta.");
});

test.each([
  ["bolso", /no dictionary for your native language/],
  ["petate", /no translation of this word/],
])("says why %s has no translation", async (term, expectedMessage) => {
  await lookUpTerm(term);

  expect(await screen.findByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
});

test("the definition can replace a missing translation", async () => {
  await lookUpTerm("bolso");

  await pressButton("Use the definition");

  expect(screen.getByLabelText("Translation")).toHaveDisplayValue(BAG.definition);
});
