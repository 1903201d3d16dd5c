import { act, screen } from "@testing-library/react-native";

import { buildNewCall } from "@/test/builders/call-events";
import { SORE_THROAT } from "@/test/builders/missions";
import { seedCollection } from "@/test/builders/words";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { pressButton, selectOption } from "@/test/render-app";
import { renderCallSetup, selectCallOptions, waitForCallScreen } from "@/test/render-call";
import { createTestServices } from "@/test/test-services";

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

  test("gets the Paywall after the free call", async () => {
    const { services } = await renderCallSetup(createServices(false));

    await pressButton("Unlock calls");

    expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
    expect(services.server.listRequestBodies("POST /calls")).toEqual([]);
  });

  test("gets the call after a purchase on that Paywall", async () => {
    const { account } = await renderCallSetup(createServices(false));
    await pressButton("Unlock calls");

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
