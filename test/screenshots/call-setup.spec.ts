import { expect } from "@playwright/test";

import type { ErrorCode } from "@/lib/api/schema.gen";
import {
  microphoneLaunchOptions,
  openCallSetup,
  openCallOptions,
  selectOption,
  setMicrophoneClip,
} from "@/test/browser/call-page";
import { apiUrl } from "@/test/browser/environment";
import { createTestUser } from "@/test/browser/test-user";

import { test } from "./screenshot-test";

test.use({ launchOptions: microphoneLaunchOptions });

test.beforeEach(async ({ app }) => {
  const dueTerms = ["la leche", "quisiera", "el azúcar", "la cuenta", "para llevar"];
  await app.signIn(await createTestUser({ themes: ["cafe"], dueTerms }));
  await openCallSetup(app);
  await expect(app.getButton(app.t("call.setup.swapWords"))).toBeVisible();
});

test("call setup", async ({ app, page, captureScreen }) => {
  await captureScreen("call-setup");

  await openCallOptions(app);
  await captureScreen("call-setup-options");
  await page.keyboard.press("Escape");

  await app.pressRow(`${app.t("scenarios.cafe")} ·`);
  await captureScreen("call-setup-missions");
  await page.keyboard.press("Escape");

  await app.pressRow("la leche");
  await captureScreen("call-setup-words");
  await page.keyboard.press("Escape");

  await selectOption(app, app.t("scenarios.doctor"));
  await captureScreen("call-setup-doctor");

  await selectOption(app, app.t("scenarios.free_talk"));
  await captureScreen("call-setup-free-talk");

  await selectOption(app, app.t("scenarios.my_words"));
  await captureScreen("call-setup-my-words");
});

test("a typed call from memory", async ({ app, page, captureScreen }) => {
  await openCallOptions(app);
  await selectOption(app, app.t("call.setup.turnModes.text"));
  await selectOption(app, app.t("call.setup.fromMemory"));
  await app.pressButton(app.t("common.done"));
  await captureScreen("call-setup-from-memory");

  await app.pressButton(app.t("call.setup.start"));
  await expect(app.getButton(app.t("call.replay"))).toBeEnabled();
  await captureScreen("call-from-memory");

  await app.pressButton(app.t("call.lost"));
  await expect(page.getByLabel(new RegExp(`^${app.t("call.tutorLine", { text: "" })}`))).toHaveCount(2);
  await captureScreen("call-help");

  await app.pressButton(app.t("call.meaning.open"));
  await expect(page.getByText(app.t("call.meaning.choose"))).toBeInViewport();
  await captureScreen("call-word-choice");
});

test("custom scenario", async ({ app, page, captureScreen }) => {
  await selectOption(app, app.t("scenarios.custom"));
  await captureScreen("call-setup-custom-empty");

  await app.enterText(app.t("call.setup.customLabel"), app.t("call.setup.customPlaceholder"));
  await expect(page.getByText(app.t("call.setup.matches.scene.message"))).toBeVisible();
  await captureScreen("call-setup-custom");

  await app.enterText(app.t("call.setup.customLabel"), "Opening a bank account");
  await expect(page.getByText(app.t("call.setup.matching"))).toBeHidden();
  await captureScreen("call-setup-custom-role-play");

  await app.enterText(app.t("call.setup.customLabel"), "Quantum chromodynamics");
  await expect(app.getButton(app.t("call.setup.startFreeTalk"))).toBeVisible();
  await captureScreen("call-setup-custom-no-match");
});

test("refused calls", async ({ app, page, captureScreen }) => {
  async function refuseCall(code: ErrorCode) {
    await page.route(`${apiUrl}/calls`, (route) => route.fulfill({ status: 503, json: { code, message: code } }));
    await app.pressButton(app.t("call.setup.start"));
  }

  await app.pressButton(app.t("call.setup.start"));
  await expect(app.getButton(app.t("call.setup.openSettings"))).toBeVisible();
  await captureScreen("call-setup-microphone-denied");
  await page.keyboard.press("Escape");

  await setMicrophoneClip(app, "es-cafe-order.wav");
  await refuseCall("speech_unavailable");
  await expect(page.getByText(app.t("call.setup.voiceUnavailableMessage"))).toBeVisible();
  await captureScreen("call-setup-voice-unavailable");
  await page.keyboard.press("Escape");

  await refuseCall("call_capacity_reached");
  await expect(page.getByText(app.t("errors.call_capacity_reached"))).toBeVisible();
  await captureScreen("call-setup-busy");

  await page.context().setOffline(true);
  await expect(page.getByText(app.t("call.setup.offline"))).toBeVisible();
  await captureScreen("call-setup-offline");
});
