import { expect, type WebSocketRoute } from "@playwright/test";
import { subDays } from "date-fns";

import type { SpeakingEvent } from "@/lib/api/schema.gen";
import type { AppPage } from "@/test/browser/app-page";
import { microphoneLaunchOptions, sendTypedTurn, setMicrophoneClip, startCall } from "@/test/browser/call-page";
import { openOwnCollection } from "@/test/browser/collection-page";
import { gradeFlipCard, submitTypedAnswer } from "@/test/browser/study-page";
import { createTestUser } from "@/test/browser/test-user";
import { CORRECTION, SECOND_CORRECTION } from "@/test/builders/call-events";
import { buildCall } from "@/test/builders/history";

import { test } from "./screenshot-test";

test.use({ launchOptions: microphoneLaunchOptions });

/** Replaces the server's side of each attempt, so that a state lasts until it is captured. */
async function stubSpeakingStream(app: AppPage) {
  let socket: WebSocketRoute | undefined;
  await app.page.routeWebSocket("**/speaking/stream", (route) => void (socket = route));
  await app.page.route("**/speaking/support?*", (route) => route.fulfill({ json: { isSupported: true } }));
  await setMicrophoneClip(app, "es-cafe-order.wav");
  return {
    async startAttempt() {
      await app.pressButton(app.t("speaking.start"));
      await expect(app.page.getByText(app.t("speaking.statuses.listening"))).toBeVisible();
    },
    sendEvent: (event: SpeakingEvent) => socket?.send(JSON.stringify(event)),
    closeStream: () => socket?.close(),
  };
}

test("Say it with an example", async ({ app, captureScreen }) => {
  const { startAttempt, sendEvent } = await stubSpeakingStream(app);
  await openOwnCollection(app, [
    { term: "la cama", translation: "bed", example: "Quisiera una habitación con dos camas." },
  ]);
  await app.pressButton(app.t("collections.study"));
  await app.pressButton(app.t("study.teach.dismiss"));
  await gradeFlipCard(app, "good");
  await expect(app.getButton(app.t("speaking.start"))).toBeVisible();
  await captureScreen("speak-idle");

  await startAttempt();
  sendEvent({ type: "progress", wordIndexes: [0, 1, 2, 3] });
  await captureScreen("speak-listening");

  sendEvent({ type: "verdict", verdict: "missed", wordIndexes: [0, 1, 3, 4] });
  await captureScreen("speak-missed");

  await startAttempt();
  sendEvent({ type: "verdict", verdict: "accepted", wordIndexes: [] });
  await expect(app.getButton(app.t("common.continue"))).toBeVisible();
  await captureScreen("speak-accepted");

  await app.pressButton(app.t("study.undo"));
  await startAttempt();
  sendEvent({ type: "verdict", verdict: "no_speech", wordIndexes: [] });
  await captureScreen("speak-no-speech");

  await app.pressButton(app.t("speaking.selfGrade"));
  await captureScreen("speak-self-grading");
});

test("Say it from the translation", async ({ app, page, captureScreen }) => {
  const { startAttempt, closeStream } = await stubSpeakingStream(app);
  const state = { intervalDays: 15 };
  await openOwnCollection(app, [
    { term: "la tarjeta de embarque", translation: "boarding pass", state },
    { term: "el pase de abordar", translation: "boarding pass", state },
    { term: "el pasabordo", translation: "boarding pass", state },
  ]);
  await app.pressButton(app.t("collections.study"));
  await app.pressButton(app.t("study.turnSoundOff"));
  await expect(app.getButton(app.t("study.turnSoundOn"))).toBeVisible();
  await gradeFlipCard(app, "again");
  await app.pressButton("boarding pass");
  await app.pressButton(app.t("common.continue"));
  await submitTypedAnswer(app, "el pasabordo");
  await app.pressButton(app.t("common.continue"));
  await expect(app.getButton(app.t("speaking.start"))).toBeVisible();
  await captureScreen("speak-recall");

  await startAttempt();
  await closeStream();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("speak-unavailable");
});

test("corrections on a call's summary", async ({ app, page, captureScreen }) => {
  const { startAttempt, sendEvent } = await stubSpeakingStream(app);
  await app.signIn(await createTestUser({ themes: ["cafe"] }));
  await startCall(app, "text");
  for (const { originalText } of [CORRECTION, SECOND_CORRECTION]) await sendTypedTurn(app, originalText);
  await app.pressButton(app.t("call.controls.end"));
  await page.getByText(app.t("mistakes.dueTomorrow", { count: 2 })).scrollIntoViewIfNeeded();
  await captureScreen("mistakes-summary");

  await app.pressButton(app.t("mistakes.say", { text: CORRECTION.correctedText }));
  await startAttempt();
  sendEvent({ type: "verdict", verdict: "accepted", wordIndexes: [] });
  await app.getButton(app.t("common.continue")).click({ trial: true });
  await captureScreen("mistakes-sheet-accepted");

  await app.pressButton(app.t("common.continue"));
  await page.context().clearPermissions();
  await app.pressButton(app.t("mistakes.say", { text: SECOND_CORRECTION.correctedText }));
  await app.pressButton(app.t("speaking.start"));
  await app.getButton(app.t("speaking.openSettings")).click({ trial: true });
  await captureScreen("mistakes-sheet-denied");

  await app.pressButton(app.t("mistakes.remove"));
  await app.pressButton(app.t("common.close"));
  await page.getByText(app.t("mistakes.dueTomorrow", { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen("mistakes-summary-removed");
});

test("mistakes in review", async ({ app, page, captureScreen }) => {
  const { startAttempt, sendEvent } = await stubSpeakingStream(app);
  const corrections = [CORRECTION, SECOND_CORRECTION].map((found) => ({ ...found, mistakeId: crypto.randomUUID() }));
  const calls = [buildCall({ startedAt: subDays(Date.now(), 2).toISOString(), corrections })];
  await page.route(/\/calls(\?.*)?$/, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), calls } }),
  );
  await app.signIn(await createTestUser({ themes: ["cafe"], dueTerms: ["la leche"] }));
  await app.pressButton(app.t("home.review"));
  await gradeFlipCard(app, "good");
  await expect(app.getButton(CORRECTION.correctedText)).toBeVisible();
  await captureScreen("mistakes-choice");

  await app.pressButton(CORRECTION.originalText);
  await captureScreen("mistakes-choice-wrong");

  await app.pressButton(app.t("study.undo"));
  for (const { correctedText } of corrections) {
    await app.pressButton(correctedText);
    await app.pressButton(app.t("common.continue"));
  }
  await startAttempt();
  sendEvent({ type: "progress", wordIndexes: [0] });
  await captureScreen("mistakes-speak");

  sendEvent({ type: "verdict", verdict: "accepted", wordIndexes: [] });
  await app.pressButton(app.t("common.continue"));
  await captureScreen("mistakes-type");

  await submitTypedAnswer(app, "puedo paga con tarjeta");
  await captureScreen("mistakes-type-wrong");
});
