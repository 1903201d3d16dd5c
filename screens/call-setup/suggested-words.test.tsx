import { act, screen, waitFor } from "@testing-library/react-native";
import { noop } from "es-toolkit";

import type { CallRequest } from "@/lib/api/schema.gen";
import { buildWordUsed } from "@/test/builders/call-events";
import { seedCollection } from "@/test/builders/words";
import { pressButton } from "@/test/render-app";
import { renderCallSetup, selectCallOptions, waitForCallScreen } from "@/test/render-call";
import { createTestServices } from "@/test/test-services";

async function renderWithSpareWord() {
  const { account } = await renderCallSetup();
  await act(() =>
    seedCollection(account.database, { words: ["el té", "la tarta", "el zumo"].map((term) => ({ term })) }),
  );
  await screen.findByRole("button", { name: /^la tarta/ });
}

test("one word can be swapped", async () => {
  await renderWithSpareWord();
  await pressButton("la leche, milk");

  await pressButton("Swap la leche");

  expect(screen.getByRole("button", { name: "Swap el zumo" })).toBeOnTheScreen();
  expect(screen.queryByText("la leche")).toBeNull();
});

test("all words can be swapped at once", async () => {
  await renderWithSpareWord();

  await pressButton("Swap all words");

  expect(screen.getByRole("button", { name: /^el zumo/ })).toBeOnTheScreen();
});

test("the route's words are suggested", async () => {
  const { account, openScreen } = await renderCallSetup();
  await pressButton("Close");
  const seeds = ["el té", "la tarta", "el zumo"].map((term) => ({ term }));
  const { words } = await act(() => seedCollection(account.database, { words: seeds }));

  await openScreen("CallSetup", { wordIds: words.map((word) => word.id) });

  expect(await screen.findByRole("button", { name: /^el zumo/ })).toBeOnTheScreen();
});

describe("from memory", () => {
  async function startCallFromMemory() {
    const app = await renderCallSetup();
    await selectCallOptions("From memory");
    await pressButton("Call Luna");
    await waitForCallScreen();
    return app;
  }

  test("an unused word shows its translation", async () => {
    await startCallFromMemory();

    expect(screen.getByRole("button", { name: "milk, not used yet" })).toBeOnTheScreen();
  });

  test("a used word shows its term", async () => {
    const { services, words } = await startCallFromMemory();

    await act(async () => services.socket.emitEvents(buildWordUsed(words[0].id)));

    expect(screen.getByRole("button", { name: "la leche, used" })).toBeOnTheScreen();
  });
});

test("an own word that the recognizer lacks is not suggested for a voice call", async () => {
  const services = createTestServices();
  services.server.setHandler("GET /speaking/support", (_, url) => ({
    isSupported: url.searchParams.get("term") !== "la cuenta",
  }));
  const { words } = await renderCallSetup(services);

  await pressButton("Call Luna");
  await waitForCallScreen();

  const [request] = services.server.listRequestBodies("POST /calls") as CallRequest[];
  const suggestedWords = words.filter(({ id }) => request?.suggestedWordIds.includes(id));
  expect(suggestedWords.map(({ term }) => term)).toEqual(["la leche", "el azúcar"]);
});

test("the own words are checked concurrently, so that a slow connection delays the call once", async () => {
  const services = createTestServices();
  const handleRequest = jest.fn(() => new Promise(noop));
  services.server.setHandler("GET /speaking/support", handleRequest);

  await renderCallSetup(services);

  await waitFor(() => expect(handleRequest).toHaveBeenCalledTimes(3));
});
