import { act, screen, waitFor } from "@testing-library/react-native";

import type { Call } from "@/lib/api/schema.gen";
import { saveCall } from "@/lib/call-history/call-history";
import { recordWordAction } from "@/lib/review/record-review";
import { deleteWord } from "@/lib/words/word-mutations";
import { findWordsByTerms } from "@/lib/words/word-queries";
import { CORRECTION, SECOND_CORRECTION } from "@/test/builders/call-events";
import { buildCall, buildUsedWord } from "@/test/builders/history";
import { WRONG_ORDER } from "@/test/builders/missions";
import { seedCollection } from "@/test/builders/words";
import { openTestDatabase, pressButton, renderApp, selectOption } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

/** Opens, offline, the summary of a past call in which one of three due words was used, and a new word was not. */
async function renderSummary(overrides: Partial<Call> = {}, services = createTestServices()) {
  const database = await openTestDatabase(services);
  const { words } = await seedCollection(database, {
    title: "Travel",
    words: [
      { term: "la leche", state: {} },
      { term: "el azúcar", state: {} },
      { term: "la cuenta", state: {} },
      { term: "la tarta" },
    ],
  });
  const call = buildCall({
    suggestedWordIds: words.map((word) => word.id),
    suggestedWords: words.map(({ id, term, translation }) => ({ id, term, translation })),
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
  return { ...app, words, findAddedWords: () => findWordsByTerms(app.account.database, "es", ["la propina"]) };
}

test("names the scenario with the duration", async () => {
  await renderSummary();

  expect(screen.getByText("Café · 5:00")).toBeOnTheScreen();
});

test("lists the used word with its next review", async () => {
  await renderSummary();

  expect(screen.getByText("Next in 6 days")).toBeOnTheScreen();
});

test("lists the words that are still due", async () => {
  await renderSummary();

  expect(screen.getByLabelText("el azúcar, not used yet")).toBeOnTheScreen();
  expect(screen.getAllByText("Due now")).toHaveLength(2);
});

test("plays a correction", async () => {
  const { services } = await renderSummary();

  await pressButton(/Quiero otro café/);
  await pressButton("Listen");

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
  await selectOption("Travel");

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

test("calling again suggests the same words before other due ones", async () => {
  const { account } = await renderSummary({ status: "failed", endReason: undefined });
  const dueWords = ["el té", "el zumo", "el agua"].map((term) => ({ term, state: {} }));
  await act(() => seedCollection(account.database, { title: "Drinks", words: dueWords }));

  await pressButton("Call again");

  expect(await screen.findByRole("button", { name: "la tarta, la tarta translated" })).toBeOnTheScreen();
});

test("reviewing the due words starts no new word", async () => {
  await renderSummary({ corrections: [] });

  await pressButton("Review due words");

  expect(await screen.findByLabelText("Card 1 of 2")).toBeOnTheScreen();
});

test("an unused word that was never studied is new, not due", async () => {
  await renderSummary();

  expect(screen.getByText("New")).toBeOnTheScreen();
});

test("a used word that is paused has no next review", async () => {
  const { account, words } = await renderSummary();

  await act(() => recordWordAction(account.database, words[0].id, "pause"));

  expect(await screen.findByText("Paused")).toBeOnTheScreen();
});

test("a used word keeps its term after it is deleted", async () => {
  const { account, words } = await renderSummary();

  await act(() => deleteWord(account.database, words[0].id));

  expect(await screen.findByText("Deleted")).toBeOnTheScreen();
  expect(screen.getByLabelText("la leche, used")).toBeOnTheScreen();
});

test("lists every correction of a turn with its own explanation", async () => {
  await renderSummary({ corrections: [CORRECTION, SECOND_CORRECTION] });

  expect(screen.getByText(CORRECTION.explanation)).toBeOnTheScreen();
  expect(screen.getByText(SECOND_CORRECTION.explanation)).toBeOnTheScreen();
});

test("does not blame the connection for a server error", async () => {
  await renderSummary({ status: "failed", endReason: "server_error" });

  expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();
});

test("says that the tutor was busy when the server had no capacity for the call", async () => {
  await renderSummary({ status: "failed", endReason: "capacity_reached", turns: [] });

  expect(screen.getByText(/Luna is very busy/)).toBeOnTheScreen();
});

test("a completed mission leads to the next one", async () => {
  await renderSummary({ mission: WRONG_ORDER, completedGoalIds: ["complain", "eat", "pay"] });

  await pressButton("Lunch for three, Café · 2 of 2");

  expect(await screen.findByLabelText("Ask for a table, to do")).toBeOnTheScreen();
});

test("an unfinished mission shows its open goal and is offered again", async () => {
  await renderSummary({ mission: WRONG_ORDER, completedGoalIds: ["complain", "eat"] });

  expect(screen.getByLabelText("Ask for the bill, to do")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "The wrong order, Café · 1 of 2" })).toBeOnTheScreen();
});
