import { expect, type WebSocketRoute } from "@playwright/test";

import { scenarioValues, type Call, type CallEvent, type WordMeaning } from "@/lib/api/schema.gen";
import type { CallStatus } from "@/lib/call/call-state";
import type { AppPage } from "@/test/browser/app-page";
import {
  microphoneLaunchOptions,
  openCallSetup,
  selectOption,
  setMicrophoneClip,
  startCall,
} from "@/test/browser/call-page";
import { apiUrl } from "@/test/browser/environment";
import { createTestUser } from "@/test/browser/test-user";
import {
  buildTranscript,
  buildTutorText,
  buildTutorTurn,
  buildWordUsed,
  CORRECTION,
  SECOND_CORRECTION,
} from "@/test/builders/call-events";

import { test } from "./screenshot-test";

test.use({ launchOptions: microphoneLaunchOptions });

const dueTerms = ["la leche", "quisiera", "el azúcar", "la cuenta", "para llevar"];

/** Starts a call whose events the test sends, so that each state lasts until it is captured. */
async function startScriptedCall(app: AppPage, turnMode: "hands_free" | "manual") {
  let socket: WebSocketRoute | undefined;
  await app.page.routeWebSocket(/\/stream$/, (route) => (socket = route));
  await setMicrophoneClip(app, "es-cafe-order.wav");
  const user = await createTestUser({ themes: ["cafe"], dueTerms });
  await app.signIn(user);
  const response = app.page.waitForResponse(
    (candidate) => candidate.url() === `${apiUrl}/calls` && candidate.request().method() === "POST",
  );
  await startCall(app, turnMode);
  const call: Call = await (await response).json();
  await expect.poll(() => socket !== undefined).toBe(true);
  return {
    goalEvents: (call.mission?.goals ?? []).map(({ id }): CallEvent => ({ type: "goal_completed", goalId: id })),
    getWordId: (term: string) => user.dueWords.find((word) => word.term === term)?.id ?? "",
    sendEvents: (...events: CallEvent[]) => events.forEach((event) => socket?.send(JSON.stringify(event))),
    closeSocket: () => socket?.close(),
  };
}

async function waitForStatus({ page, t }: AppPage, status: CallStatus) {
  await expect(page.getByText(t(`call.statuses.${status}`), { exact: true })).toBeVisible();
}

async function toggleControl(app: AppPage, control: "mute" | "captions" | "hint" | "type") {
  await app.pressControl(app.page.getByRole("switch", { name: app.t(`call.controls.${control}`) }));
}

test("hands-free call", async ({ app, captureScreen }) => {
  const { getWordId, goalEvents, sendEvents, closeSocket } = await startScriptedCall(app, "hands_free");
  await captureScreen("call-connecting");

  sendEvents(...buildTutorTurn());
  await waitForStatus(app, "listening");
  sendEvents(buildTranscript("quisiera un café con leche y", { isFinal: false }));
  sendEvents(buildWordUsed(getWordId("quisiera"), "quisiera"), buildWordUsed(getWordId("la leche"), "leche"));
  await captureScreen("call-listening");

  sendEvents(buildTranscript("quiero un otro café con leche"));
  sendEvents({ type: "correction", ...CORRECTION }, ...goalEvents.slice(0, 1));
  await waitForStatus(app, "thinking");
  await captureScreen("call-thinking");

  sendEvents(
    buildTutorText({
      text: "Muy bien. ¿Lo quiere con azúcar?",
      translation: "Very good. Do you want it with sugar?",
      hints: [{ text: "Sin azúcar, por favor.", translation: "No sugar, please." }],
      promptedWordId: getWordId("el azúcar"),
    }),
  );
  await waitForStatus(app, "speaking");
  await app.pressButton(app.t("call.translate"));
  await toggleControl(app, "hint");
  await captureScreen("call-speaking");

  await closeSocket();
  await expect(app.getButton(app.t("call.summary.reviewDue"))).toBeVisible();
  await captureScreen("call-summary-dropped");
});

test("manual call and its controls", async ({ app, page, captureScreen }) => {
  const { sendEvents } = await startScriptedCall(app, "manual");
  sendEvents(...buildTutorTurn());
  await waitForStatus(app, "waiting");
  await captureScreen("call-manual");

  await toggleControl(app, "captions");
  await captureScreen("call-captions-off");
  await toggleControl(app, "captions");

  await toggleControl(app, "mute");
  await app.pressButton(app.t("call.unusedChip", { term: "la cuenta" }));
  await captureScreen("call-muted-word-translation");

  await app.pressButton(app.t("call.typeWord"));
  await captureScreen("call-typing");
  await toggleControl(app, "type");

  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await waitForStatus(app, "paused");
  await captureScreen("call-paused");
});

test("a word's meaning, and a completed mission", async ({ app, page, captureScreen }) => {
  const { goalEvents, sendEvents, closeSocket } = await startScriptedCall(app, "manual");
  const [line, audio] = buildTutorTurn();
  const meaning: WordMeaning = {
    text: "pongo",
    term: "poner",
    translation: "to serve",
    translationLang: "en",
    example: line.text,
  };
  await page.route(/\/meaning\?/, (route) => route.fulfill({ json: meaning }));
  sendEvents(line, audio);

  await page.getByText("pongo", { exact: true }).click();
  await expect(page.getByText(meaning.translation)).toBeVisible();
  await captureScreen("call-word-meaning");
  await page.keyboard.press("Escape");

  sendEvents(
    buildTranscript("quiero un otro café y un trozo de tarta de chocolate para mi amiga, puedo pago con tarjeta"),
  );
  sendEvents({ type: "correction", ...CORRECTION }, { type: "correction", ...SECOND_CORRECTION }, ...goalEvents);
  sendEvents(
    ...buildTutorTurn({
      text: "Claro que sí. Otro café y un trozo de tarta de chocolate: son siete euros con cincuenta. ¿Viene mucho por aquí?",
    }),
  );
  await expect(page.getByText(app.t("call.goals.allCompleted"))).toBeVisible();
  await captureScreen("call-mission-completed");

  await app.pressRow(app.t("call.goals.allCompleted"));
  await captureScreen("call-goals");

  await closeSocket();
  await expect(page.getByRole("heading", { name: app.t("call.summary.nextMission") })).toBeAttached();
  await captureScreen("call-summary-completed");
});

test("recognizer failure and an unsent turn", async ({ app, page, captureScreen }) => {
  const { sendEvents, closeSocket } = await startScriptedCall(app, "manual");
  sendEvents(...buildTutorTurn(), { type: "speech_unavailable" });
  await waitForStatus(app, "typing");
  await captureScreen("call-speech-unavailable");

  await app.enterText(app.t("call.composer.label"), "Un café con leche, por favor");
  await app.pressButton(app.t("call.composer.send"));
  await expect(page.getByText(app.t("call.unsentWarning"))).toBeVisible();
  await captureScreen("call-unsent");

  await closeSocket();
  await expect(app.getButton(app.t("call.summary.callAgain"))).toBeVisible();
  await captureScreen("call-summary-unsent");
});

test("the setting of each scene", async ({ app, viewport, captureScreen }) => {
  test.skip(viewport?.width === 320, "a short screen has no stage");
  test.slow();
  await setMicrophoneClip(app, "es-incomplete.wav");
  await app.signIn(await createTestUser());

  for (const scenario of scenarioValues.filter((value) => value !== "custom")) {
    await openCallSetup(app);
    await expect(app.getButton(app.t("call.setup.start"))).toBeEnabled();
    await selectOption(app, app.t(`scenarios.${scenario}`));
    await expect(app.page.getByRole("radio", { checked: true })).toContainText(app.t(`scenarios.${scenario}`));
    await app.pressButton(app.t("call.setup.start"));
    await expect(app.getButton(app.t("call.replay"))).toBeVisible();
    await captureScreen(`call-scene-${scenario}`);
    await app.pressButton(app.t("call.controls.end"));
    await app.pressButton(app.t("common.done"));
  }
});
