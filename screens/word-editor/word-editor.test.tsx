import { act, screen } from "@testing-library/react-native";

import { countOwnWords, listWords } from "@/lib/words/word-queries";
import { seedCollection } from "@/test/builders/words";
import { enterText, pressButton, selectOption } from "@/test/render-app";
import { purchaseSubscription, renderOwnCollection } from "@/test/render-collection";
import { createTestServices } from "@/test/test-services";

const flight = { term: "el vuelo", translation: "flight", state: { intervalDays: 10.5 } };

async function saveWord(term: string, translation: string) {
  await enterText("Spanish word", term);
  await enterText("Translation", translation);
  await pressButton("Save");
}

test("acceptance check 2: the same word again shows an error and creates no duplicate", async () => {
  const { account } = await renderOwnCollection([flight]);
  await pressButton("Add word");

  await saveWord("El Vuelo ", "flight");

  expect(await screen.findByText("Already in this collection.")).toBeOnTheScreen();
  expect(await countOwnWords(account.database)).toBe(1);
});

test("shows the error of each field beside it", async () => {
  await renderOwnCollection();
  await pressButton("Add word");

  await saveWord("a".repeat(61), " ");

  expect(await screen.findByHintText("Use 60 characters or fewer.")).toHaveAccessibleName("Spanish word");
  expect(screen.getByHintText("This can’t be empty.")).toHaveAccessibleName("Translation");
});

describe("a non-subscriber with 3 words", () => {
  function renderAtWordLimit() {
    const words = [{ term: "uno" }, { term: "dos" }, { term: "tres" }];
    return renderOwnCollection(words, createTestServices({ entitlement: { status: "none" } }));
  }

  test("acceptance check 10: adding a fourth opens the Paywall", async () => {
    await renderAtWordLimit();

    await pressButton("Add word");

    expect(await screen.findByRole("button", { name: "Start free trial" })).toBeOnTheScreen();
  });

  test("gets a word that is already typed saved after the purchase", async () => {
    const { openScreen, collectionId } = await renderAtWordLimit();
    await openScreen("WordEditor", { collectionId });

    await saveWord("cuatro", "four");
    await purchaseSubscription();

    expect(await screen.findByRole("button", { name: /^cuatro, four/ })).toBeOnTheScreen();
  });
});

describe("a stored word", () => {
  async function renderEditor() {
    const app = await renderOwnCollection([flight]);
    await pressButton(/^el vuelo, flight/);
    await pressButton("Edit word");
    await screen.findByLabelText("Translation");
    return app;
  }

  test("keeps its progress after an edit", async () => {
    await renderEditor();

    await saveWord("el vuelo", "the flight");

    expect(await screen.findByRole("button", { name: "el vuelo, the flight, 50% memorised" })).toBeOnTheScreen();
  });

  test("moves to another collection with its progress", async () => {
    const { account } = await renderEditor();
    const { collectionId } = await act(() => seedCollection(account.database, { title: "Airport", words: [] }));

    await pressButton("Collection, Travel");
    await selectOption("Airport");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "No words yet" })).toBeOnTheScreen();
    expect(await listWords(account.database, collectionId)).toMatchObject([flight]);
  });

  test("is deleted after a confirmation", async () => {
    await renderEditor();

    await pressButton("Delete word");
    await pressButton("Delete");

    expect(await screen.findByRole("heading", { name: "No words yet" })).toBeOnTheScreen();
  });

  test("closes without a question when it is unchanged", async () => {
    await renderEditor();

    await pressButton("Back");

    expect(await screen.findByRole("heading", { name: "Travel" })).toBeOnTheScreen();
  });

  test("keeps unsaved changes when the learner declines to discard them", async () => {
    await renderEditor();
    await enterText("Translation", "the flight");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Translation")).toHaveDisplayValue("the flight");
  });

  test("stays as it was when the learner discards the changes", async () => {
    await renderEditor();
    await enterText("Translation", "the flight");

    await pressButton("Back");
    await pressButton("Discard");

    expect(await screen.findByRole("button", { name: /^el vuelo, flight/ })).toBeOnTheScreen();
  });
});
