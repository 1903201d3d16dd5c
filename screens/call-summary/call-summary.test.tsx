import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { Call } from "@/lib/api/schema.gen";
import { saveCall } from "@/lib/call-history/call-history";
import { findWordsByTerms } from "@/lib/words/word-queries";
import { CORRECTION } from "@/test/builders/call-events";
import { buildCall, buildUsedWord } from "@/test/builders/history";
import { seedCollection } from "@/test/builders/words";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

/** Opens, offline, the summary of a past call in which one of three due words was used. */
async function renderSummary(overrides: Partial<Call> = {}, services = createTestServices()) {
  const database = await openTestDatabase(services);
  const { words } = await seedCollection(database, {
    title: "Travel",
    words: [
      { term: "la leche", state: {} },
      { term: "el azúcar", state: {} },
      { term: "la cuenta", state: {} },
    ],
  });
  const call = buildCall({
    suggestedWordIds: words.map((word) => word.id),
    usedWords: [buildUsedWord(words[0].id)],
    corrections: [CORRECTION],
    newWords: [{ term: "la propina", translation: "tip", example: null }],
    ...overrides,
  });
  await saveCall(database, call);

  const app = await renderApp(services);
  await act(async () => services.network.isOnline.setState(false));
  await app.openScreen("CallSummary", { callId: call.id });
  await screen.findByRole("heading", { name: "Still to practise" });
  return { ...app, findAddedWords: () => findWordsByTerms(app.account.database, "es", ["la propina"]) };
}

test("lists the used word with its next review, and the words that are still due", async () => {
  await renderSummary();

  expect(screen.getByLabelText("5:00 Duration")).toBeOnTheScreen();
  expect(screen.getByText("Next in 6 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("el azúcar, not used yet")).toBeOnTheScreen();
  expect(screen.getAllByText("Due now")).toHaveLength(2);
});

test("plays a correction", async () => {
  const { services } = await renderSummary();

  await pressButton(/Quiero otro café/);

  await waitFor(() =>
    expect(services.speech.speak.mock.lastCall?.[0]).toEqual({ text: "Quiero otro café", lang: "es" }),
  );
});

test("adds a new word to From my calls with one press", async () => {
  const { findAddedWords } = await renderSummary();

  await pressButton("Add la propina");

  expect(await screen.findByRole("button", { name: "Added la propina" })).toBeDisabled();
  expect(await findAddedWords()).toMatchObject([{ source: "call", collection: { title: "From my calls" } }]);
});

test("adds a new word to the chosen collection", async () => {
  const { findAddedWords } = await renderSummary();
  await pressButton("Add to, From my calls");
  await userEvent.press(await screen.findByRole("radio", { name: "Travel" }));

  await pressButton("Add la propina");

  await screen.findByText("Added");
  expect(await findAddedWords()).toMatchObject([{ collection: { title: "Travel" } }]);
});

test("opens the Paywall for a word past the free limit", async () => {
  const { findAddedWords } = await renderSummary({}, createTestServices({ entitlement: { status: "none" } }));

  await pressButton("Add la propina");

  expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
  expect(await findAddedWords()).toEqual([]);
});

test("says why a call ended after a long silence", async () => {
  await renderSummary({ endReason: "silence_timeout" });

  expect(screen.getByText("Luna hung up after a long silence.")).toBeOnTheScreen();
});

test("offers to call again after a dropped call", async () => {
  await renderSummary({ status: "failed", endReason: undefined });

  await pressButton("Call again");

  expect(await screen.findByRole("heading", { name: "Situation" })).toBeOnTheScreen();
});
