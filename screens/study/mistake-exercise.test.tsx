import { act, screen } from "@testing-library/react-native";
import { subDays } from "date-fns";

import { saveCall } from "@/lib/call-history/call-history";
import { countDueMistakes } from "@/lib/mistakes/mistakes";
import { CORRECTION } from "@/test/builders/call-events";
import { buildCall } from "@/test/builders/history";
import { openTestDatabase, pressButton, renderApp } from "@/test/render-app";
import { startSpeaking, submitTypedAnswer } from "@/test/render-study";
import { createTestServices } from "@/test/test-services";
import { palettes } from "@/theme.config";

/** Renders the app of a non-subscriber with no words, whose trial call had one correction. */
async function renderWithMistake({ isSupported = false } = {}) {
  const services = createTestServices({ entitlement: { status: "none" } });
  services.server.setHandler("GET /speaking/support", () => ({ isSupported }));
  const call = buildCall({
    isTrial: true,
    startedAt: subDays(Date.now(), 2).toISOString(),
    corrections: [{ ...CORRECTION, mistakeId: "mistake-id" }],
  });
  await saveCall(await openTestDatabase(services), call);
  const app = await renderApp(services);
  return { ...app, callId: call.id, countDue: () => countDueMistakes(app.account.database, "es") };
}

test("a mistake is asked as a choice and explained", async () => {
  const { openScreen, countDue } = await renderWithMistake();
  await openScreen("Study");

  await pressButton("Quiero otro café");

  expect(await screen.findByText(CORRECTION.explanation)).toBeOnTheScreen();
  expect(await countDue()).toBe(0);
});

test("typing the mistake again is wrong, not a typo", async () => {
  const { openScreen } = await renderWithMistake();
  await openScreen("Study");
  await pressButton("Quiero otro café");
  await pressButton("Continue");

  await submitTypedAnswer("quiero un otro café");

  expect(await screen.findByRole("heading", { name: "Not quite" })).toBeOnTheScreen();
});

test("the summary does not announce a missed mistake for later today", async () => {
  const { openScreen } = await renderWithMistake();
  await openScreen("Study", { isPlanStep: true });
  await pressButton("Quiero un otro café");
  await pressButton("Continue");
  await pressButton("Quiero otro café");

  await pressButton("Continue");

  expect(await screen.findByText(/1 correction/)).toBeOnTheScreen();
  await screen.findByRole("button", { name: /^(Continue|Done)$/ });
  expect(screen.queryByText(/^Next review/)).toBeNull();
});

test("the words of a spoken correction turn green as they are recognized", async () => {
  const { openScreen, services } = await renderWithMistake({ isSupported: true });
  await openScreen("Study");
  await pressButton("Quiero otro café");
  await pressButton("Continue");
  await startSpeaking(services);

  await act(async () => services.socket.emitEvents({ type: "progress", wordIndexes: [0] }));

  expect(screen.getByText("Quiero")).toHaveStyle({ color: palettes.light.success });
  expect(screen.getByText("otro")).toHaveStyle({ color: palettes.light.muted });
});

test("a mistake can be removed in review", async () => {
  const { openScreen, countDue } = await renderWithMistake();
  await openScreen("Study");

  await pressButton("Remove from my reviews");

  await screen.findByRole("button", { name: "Done" });
  expect(await countDue()).toBe(0);
});

test("a correction can be said on the call's summary", async () => {
  const { openScreen, callId, services } = await renderWithMistake();
  await openScreen("CallSummary", { callId });
  await pressButton("Say it: Quiero otro café");
  await startSpeaking(services);

  await act(async () => services.socket.emitEvents({ type: "verdict", verdict: "accepted", wordIndexes: [0, 1, 2] }));
  await pressButton("Continue");

  expect(screen.getByRole("button", { name: "Done. Say it again: Quiero otro café" })).toBeOnTheScreen();
});

test("a removal on the summary can be undone", async () => {
  const { openScreen, callId, countDue } = await renderWithMistake();
  await openScreen("CallSummary", { callId });
  await pressButton("Say it: Quiero otro café");

  await pressButton("Remove from my reviews");
  await pressButton("Put it back in my reviews");

  await screen.findByRole("button", { name: "Remove from my reviews" });
  expect(await countDue()).toBe(1);
});
