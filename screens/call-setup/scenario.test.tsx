import { act, screen } from "@testing-library/react-native";

import type { ScenarioMatch } from "@/lib/api/schema.gen";
import { saveCall } from "@/lib/call-history/call-history";
import { buildCompletedCall, LUNCH, SORE_THROAT, WRONG_ORDER } from "@/test/builders/missions";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { enterText, pressButton, selectOption } from "@/test/render-app";
import { renderCallSetup, waitForCallScreen } from "@/test/render-call";
import { createTestServices } from "@/test/test-services";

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

  test("shows the situation of a role play before the call", async () => {
    await describeScenario({
      kind: "topic",
      topic: { en: "At the vet", es: "En el veterinario" },
      situation: { en: "Your pet is ill.", es: "Tu mascota está enferma." },
    });

    expect(await screen.findByText("Your pet is ill.")).toBeOnTheScreen();
  });

  test("can be filled in from an example", async () => {
    await describeScenario({ kind: "none" });
    await screen.findByText("Luna can’t play this yet");

    await pressButton("At the bank");

    expect(screen.getByLabelText("Describe the situation")).toHaveDisplayValue("At the bank");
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
