import { screen } from "@testing-library/react-native";

import { countOwnWords } from "@/lib/words/word-queries";
import { buildPickedFile } from "@/test/fakes/fake-document-picker";
import { enterText, pressButton, selectOption } from "@/test/render-app";
import { renderOwnCollection } from "@/test/render-collection";

let app: Awaited<ReturnType<typeof renderOwnCollection>>;

beforeEach(async () => {
  app = await renderOwnCollection([{ term: "la maleta" }]);
  await pressButton("Import");
});

async function pasteText(text: string) {
  app.services.clipboard.readText.mockResolvedValue(text);
  await pressButton(/^Paste a list/);
}

async function pickFile(content: string | Uint8Array, name?: string) {
  app.services.documentPicker.pickTextFile.mockResolvedValue(buildPickedFile(content, name));
  await pressButton(/^Choose a file/);
}

describe("acceptance check 5: four pasted lines, of which one has no translation", () => {
  beforeEach(() => pasteText("el tren\ttrain\nel andén\tplatform\nel horario\t\nla vía\ttrack"));

  test("that line is flagged", async () => {
    expect(await screen.findByText("Line 3 has no translation")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "1 needs a look" })).toBeOnTheScreen();
  });

  test("the other three are imported", async () => {
    await pressButton("Import 3 words");

    expect(await screen.findByRole("button", { name: /^el andén, platform/ })).toBeOnTheScreen();
    expect(await countOwnWords(app.account.database)).toBe(1 + 3);
  });
});

test("flags a word that the collection already has", async () => {
  await pasteText("La Maleta - suitcase");

  expect(await screen.findByText("Already in this collection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
});

test("offers to merge two meanings of a term into one card", async () => {
  await pasteText("la carta = letter\nel tren = train\nla carta = menu");

  await pressButton("Merge meanings");
  await pressButton("Import 2 words");

  expect(await screen.findByRole("button", { name: /^la carta, letter; menu/ })).toBeOnTheScreen();
});

test("imports an ambiguous line once it is confirmed", async () => {
  await pasteText("el tren\ttrain\nla vía, track\nel andén\tplatform");

  await pressButton("Keep la vía");

  expect(await screen.findByRole("button", { name: "Import 3 words" })).toBeEnabled();
});

test("can list only the flagged rows", async () => {
  await pasteText("el tren - train\nel horario");

  await pressButton("1 needs a look");

  expect(await screen.findByText("el horario")).toBeOnTheScreen();
  expect(screen.queryByText("el tren")).not.toBeOnTheScreen();
});

test("imports a file into a new collection that is named after it", async () => {
  await pickFile("Spanish;English\nla maleta;suitcase", "Unit_4.csv");

  await pressButton("Add to Travel");
  await pressButton("New collection");
  await pressButton("Done");
  await pressButton("Import 1 word");

  expect(await screen.findByRole("heading", { name: "Unit 4" })).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^la maleta, suitcase/ })).toBeOnTheScreen();
});

test("swaps the term and the translation", async () => {
  await pasteText("train,el tren");

  await pressButton("Swap word and translation");
  await pressButton("Import 1 word");

  expect(await screen.findByRole("button", { name: /^el tren, train/ })).toBeOnTheScreen();
});

test("takes the translation from a selected column", async () => {
  await pasteText("el tren\ttrain\tZug");

  await pressButton("Translation, Column 2");
  await selectOption("Column 3, Zug");
  await pressButton("Import 1 word");

  expect(await screen.findByRole("button", { name: /^el tren, Zug/ })).toBeOnTheScreen();
});

test("splits the lines at a selected separator", async () => {
  await pasteText("sí, claro - of course");

  await pressButton("Separator");
  await selectOption("Dashes");

  expect(await screen.findByText("sí, claro")).toBeOnTheScreen();
});

test("returns to the pasted text for editing", async () => {
  await pasteText("el horario");

  await pressButton("Change");

  expect(screen.getByLabelText("Or type one word per line")).toHaveDisplayValue("el horario");
});

test("asks before typed text is lost", async () => {
  await enterText("Or type one word per line", "el tren - train");

  await pressButton("Back");

  expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
});

test.each([
  [/larger than 1 MB/, "a".repeat(2_000_000)],
  [/file is empty/, ""],
  [/isn’t UTF-8 text/, Buffer.from("504b03040000", "hex")],
  [/isn’t UTF-8 text.*“CSV UTF-8”/, Buffer.from("el andén,platform", "latin1")],
])("names the cause of a refused file: %s", async (expectedMessage, content) => {
  await pickFile(content);

  expect(await screen.findByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
});

test("says when the clipboard is empty", async () => {
  await pasteText("");

  expect(await screen.findByRole("alert", { name: /nothing to paste/ })).toBeOnTheScreen();
});

test.each([
  ["Quizlet", /choose Export, then Copy text/],
  ["Anki", /Notes in Plain Text/],
])("explains how to export from %s", async (label, expectedStep) => {
  await pressButton(label);

  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
});
