import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { seedCollection } from "@/test/builders/words";
import { openTestDatabase, renderApp } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

/** Renders the app of a learner who has 6 new words, and learns 5 a day. */
async function renderWithNewWords(dueTerms: string[]) {
  const services = createTestServices();
  const dueWords = dueTerms.map((term) => ({ term, state: {} }));
  const newWords = range(6).map((index) => ({ term: `palabra ${index}` }));
  await seedCollection(await openTestDatabase(services), { words: [...dueWords, ...newWords] });
  return renderApp(services);
}

test("a reminder opens the review without new words", async () => {
  const { services } = await renderWithNewWords(["la leche"]);

  await act(async () => services.notifications.emitTap());

  expect(await screen.findByLabelText("Card 1 of 1")).toBeOnTheScreen();
});

test("the widget opens one lesson of new words, with 3 cards each", async () => {
  const { services } = await renderWithNewWords([]);

  await act(async () => services.widget.emitTap());

  expect(await screen.findByLabelText("Card 1 of 15")).toBeOnTheScreen();
});
