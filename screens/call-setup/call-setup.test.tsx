import { act, screen, userEvent } from "@testing-library/react-native";

import type { CallRequest, ScenarioMatch } from "@/lib/api/schema.gen";
import { saveCall } from "@/lib/call-history/call-history";
import { buildNewCall, buildWordUsed } from "@/test/builders/call-events";
import { buildCompletedCall, LUNCH, SORE_THROAT, WRONG_ORDER } from "@/test/builders/missions";
import { seedCollection } from "@/test/builders/words";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { enterText, pressButton } from "@/test/render-app";
import { renderCallSetup } from "@/test/render-call";
import { createTestServices } from "@/test/test-services";

const selectOption = (name: string | RegExp) => userEvent.press(screen.getByRole("radio", { name }));
const waitForCallScreen = () => screen.findByText("Calling Luna…");

async function selectCallOptions(...names: (string | RegExp)[]) {
  await pressButton(/Call options$/);
  for (const name of names) await selectOption(name);
  await pressButton("Done");
}

test("acceptance check 7: offline, the message appears and the start button is disabled", async () => {
  const { services } = await renderCallSetup();

  await act(async () => services.network.isOnline.setState(false));

  expect(screen.getByText("Calls need an internet connection.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call Luna" })).toBeDisabled();
});

test("acceptance check 9: a denied microphone shows the explanation and creates no session", async () => {
  const { services } = await renderCallSetup();
  services.microphone.requestPermission.mockResolvedValue(false);

  await pressButton("Call Luna");
  await pressButton("Open settings");

  expect(screen.getByText(/allow the microphone for Dilo/)).toBeOnTheScreen();
  expect(services.microphone.openSystemSettings).toHaveBeenCalled();
  expect(services.server.listRequestBodies("POST /calls")).toEqual([]);
});

test("creates the call with the chosen scenario and length, and the due words", async () => {
  const { services, words } = await renderCallSetup();

  await selectOption(/^Doctor/);
  await selectCallOptions("10 min");
  await pressButton("Call Luna");
  await waitForCallScreen();

  const suggestedWordIds = expect.arrayContaining(words.map((word) => word.id));
  expect(services.server.listRequestBodies("POST /calls")).toMatchObject([
    { scenario: "doctor", missionId: SORE_THROAT.id, lengthMinutes: 10, inputMode: "voice", suggestedWordIds },
  ]);
});

test("an own word that the recognizer cannot hear is not suggested for a voice call", async () => {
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

test("sends the pending profile and words before it creates the call", async () => {
  const { account, services } = await renderCallSetup();
  const { server } = services;
  account.sync.stop();
  await act(async () => {
    await seedCollection(account.database, { words: [{ term: "el té" }] });
    account.profile.update({ level: "B2" });
  });
  let serverState: unknown;
  server.setHandler("POST /calls", () => {
    serverState = { level: server.user.level, lastPush: server.listRequestBodies("PUT /words").at(-1) };
    return buildNewCall();
  });

  await pressButton("Call Luna");
  await waitForCallScreen();

  expect(serverState).toMatchObject({ level: "B2", lastPush: { words: [{ term: "el té" }] } });
});

test("remembers the choices", async () => {
  const { openScreen } = await renderCallSetup();
  await selectOption("Free talk");
  await selectCallOptions("15 min", /^Tap to talk/);

  await pressButton("Close");
  await openScreen("CallSetup");

  expect(await screen.findByRole("radio", { name: "Free talk" })).toBeChecked();
  expect(screen.getByRole("button", { name: "15 min, Tap to talk, Call options" })).toBeOnTheScreen();
});

test.each([
  { text: "  ", message: "Tell Luna what the call is about." },
  { text: "a".repeat(201), message: "Use up to 200 characters." },
])("refuses a custom scenario with the message: $message", async ({ text, message }) => {
  const { services } = await renderCallSetup();
  await selectOption("Your own");

  await enterText("Describe the situation", text);
  await pressButton("Call Luna");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.server.listRequestBodies("POST /calls")).toEqual([]);
});

describe("a custom scenario", () => {
  async function describeScenario(match: ScenarioMatch) {
    const app = await renderCallSetup();
    app.services.server.setHandler("POST /scenes/match", () => match);
    await selectOption("Your own");
    await enterText("Describe the situation", " Sending a coffee back ");
    return app;
  }

  test.each<{ match: ScenarioMatch; expected: string }>([
    { match: { kind: "scene", mission: WRONG_ORDER }, expected: "Café: The wrong order" },
    { match: { kind: "topic", topic: { en: "television", es: "la televisión" } }, expected: "A chat about television" },
    { match: { kind: "language_model" }, expected: "Luna will improvise" },
    { match: { kind: "none" }, expected: "Luna can’t play this yet" },
  ])("shows a match of the kind $match.kind before the call", async ({ match, expected }) => {
    await describeScenario(match);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test("is sent with the call", async () => {
    const { services } = await describeScenario({ kind: "scene", mission: WRONG_ORDER });

    await pressButton("Call Luna");
    await waitForCallScreen();

    expect(services.server.listRequestBodies("POST /calls")).toMatchObject([
      { customScenario: "Sending a coffee back" },
    ]);
  });

  test("without a match offers free talk", async () => {
    const { services } = await describeScenario({ kind: "none" });

    await pressButton("Start free talk");
    await waitForCallScreen();

    expect(services.server.listRequestBodies("POST /calls")).toMatchObject([{ scenario: "free_talk" }]);
  });
});

describe("missions", () => {
  test("a scene shows its progress and opens on its first open mission", async () => {
    const { account } = await renderCallSetup();

    await act(() => saveCall(account.database, buildCompletedCall(WRONG_ORDER)));

    expect(await screen.findByRole("radio", { name: "Café, 1 of 2 missions completed" })).toBeChecked();
    expect(screen.getByLabelText("Ask for a table, to do")).toBeOnTheScreen();
  });

  test("any mission of the scene can be chosen", async () => {
    const { services } = await renderCallSetup();
    await pressButton(/^Café · 1 of 2/);

    await selectOption(/^Lunch for three/);
    await pressButton("Call Luna");
    await waitForCallScreen();

    expect(services.server.listRequestBodies("POST /calls")).toMatchObject([{ scenario: "cafe", missionId: LUNCH.id }]);
  });

  test("the route's mission selects its scene", async () => {
    await renderCallSetup(createTestServices(), { missionId: SORE_THROAT.id });

    expect(screen.getByRole("radio", { name: /^Doctor/ })).toBeChecked();
  });

  test("the doctor scene says that it is language practice", async () => {
    await renderCallSetup();

    await selectOption(/^Doctor/);

    expect(screen.getByText("This is language practice, not medical advice.")).toBeOnTheScreen();
  });

  test("a scene can be called when the scenes could not be loaded", async () => {
    const services = createTestServices();
    services.server.setHandler("GET /scenes", () => createErrorResponse(503, "service_unavailable"));
    await renderCallSetup(services);

    await pressButton("Call Luna");

    expect(await waitForCallScreen()).toBeOnTheScreen();
  });
});

describe("suggested words", () => {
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

  test("from memory, a chip shows the translation until the word is used", async () => {
    const { services, words } = await renderCallSetup();
    await selectCallOptions("From memory");
    await pressButton("Call Luna");
    expect(await screen.findByRole("button", { name: "milk, not used yet" })).toBeOnTheScreen();

    await act(async () => services.socket.emitEvents(buildWordUsed(words[0].id)));

    expect(screen.getByRole("button", { name: "la leche, used" })).toBeOnTheScreen();
  });
});

test("offers a typed call when voice is unavailable", async () => {
  const { services } = await renderCallSetup();
  services.server.setHandler("POST /calls", ({ inputMode }) =>
    inputMode === "voice" ? createErrorResponse(503, "speech_unavailable") : buildNewCall({ inputMode }),
  );

  await pressButton("Call Luna");
  await pressButton("Start a typed call");

  expect(await screen.findByLabelText("Your answer")).toBeOnTheScreen();
});

test("a typed call asks for no microphone permission", async () => {
  const { services } = await renderCallSetup();

  await selectCallOptions(/^Type/);
  await pressButton("Call Luna");
  await waitForCallScreen();

  expect(services.microphone.requestPermission).not.toHaveBeenCalled();
});

test("says that Luna is busy and allows another try", async () => {
  const { services } = await renderCallSetup();
  services.server.setHandler("POST /calls", () => createErrorResponse(503, "call_capacity_reached"));

  await pressButton("Call Luna");

  expect(await screen.findByText(/Luna is very busy/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call Luna" })).toBeEnabled();
});

describe("a non-subscriber", () => {
  const createServices = (isTrialCallAvailable: boolean) =>
    createTestServices({ entitlement: { status: "none", isTrialCallAvailable } });

  test("sees the free call in place of the lengths", async () => {
    await renderCallSetup(createServices(true));

    expect(screen.getByText("Your free 3-minute call")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^3 min/ })).toBeOnTheScreen();
  });

  test("gets the Paywall after the free call, and the call after a purchase", async () => {
    const { account, services } = await renderCallSetup(createServices(false));

    await pressButton("Unlock calls");
    expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
    expect(services.server.listRequestBodies("POST /calls")).toEqual([]);

    await act(() => account.entitlement.submitReceipt({ store: "dev", receipt: "active" }));
    await pressButton("Close");
    expect(await waitForCallScreen()).toBeOnTheScreen();
  });

  test("gets the Paywall when the free call was used on another phone", async () => {
    const { services } = await renderCallSetup(createServices(true));
    services.server.entitlement.isTrialCallAvailable = false;
    services.server.setHandler("POST /calls", () => createErrorResponse(402, "subscription_required"));

    await pressButton("Start my free call");

    expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
  });
});
