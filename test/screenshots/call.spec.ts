import { expect, type WebSocketRoute } from "@playwright/test";

import type { CallEvent } from "@/lib/api/schema.gen";
import type { CallStatus } from "@/lib/call/call-state";
import type { AppPage } from "@/test/browser/app-page";
import { microphoneLaunchOptions, setMicrophoneClip, startCall } from "@/test/browser/call-page";
import { createTestUser } from "@/test/browser/test-user";
import {
  buildTranscript,
  buildTutorText,
  buildTutorTurn,
  buildWordUsed,
  CORRECTION,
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
  await startCall(app, turnMode);
  await expect.poll(() => socket !== undefined).toBe(true);
  return {
    getWordId: (term: string) => user.dueWords.find((word) => word.term === term)?.id ?? "",
    sendEvents: (...events: CallEvent[]) => events.forEach((event) => socket?.send(JSON.stringify(event))),
    closeSocket: () => socket?.close(),
  };
}

async function waitForStatus({ page, t }: AppPage, status: CallStatus) {
  await expect(page.getByText(t(`call.statuses.${status}`), { exact: true })).toBeVisible();
}

async function toggleControl({ page, t }: AppPage, control: "mute" | "captions" | "hint" | "type") {
  await page.getByRole("switch", { name: t(`call.controls.${control}`) }).click();
}

test("hands-free call", async ({ app, captureScreen }) => {
  const { getWordId, sendEvents, closeSocket } = await startScriptedCall(app, "hands_free");
  await captureScreen("call-connecting");

  sendEvents(...buildTutorTurn());
  await waitForStatus(app, "listening");
  sendEvents(buildTranscript("quisiera un café con leche y", { isFinal: false }));
  sendEvents(buildWordUsed(getWordId("quisiera"), "quisiera"), buildWordUsed(getWordId("la leche"), "leche"));
  await captureScreen("call-listening");

  sendEvents(buildTranscript("quisiera un otro café con leche"));
  sendEvents({ type: "correction", ...CORRECTION, correctedText: "Quisiera otro café con leche" });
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
