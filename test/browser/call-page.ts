import { copyFileSync, mkdirSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import type { CallChoices } from "@/lib/call/call-preferences";

import type { AppPage } from "./app-page";
import { apiUrl } from "./environment";
import { createLaunchOptions } from "./launch-options";

const microphoneFilePath = path.resolve(`test-results/microphone-${process.env.TEST_PARALLEL_INDEX}.wav`);

/** Each time that the microphone opens, Chromium plays the clip of `setMicrophoneClip` once, then silence. */
export const microphoneLaunchOptions = createLaunchOptions([
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-audio-capture=${microphoneFilePath}%noloop`,
  "--deny-permission-prompts",
]);

export async function setMicrophoneClip({ page }: AppPage, fileName: string) {
  mkdirSync(path.dirname(microphoneFilePath), { recursive: true });
  copyFileSync(path.join("test/fixtures/speech", fileName), microphoneFilePath);
  await page.context().grantPermissions(["microphone"]);
}

export async function selectOption(app: AppPage, name: string) {
  await app.pressControl(app.page.getByRole("radio", { name: new RegExp(`^${name}`) }));
}

/** Home shows its button only after the first sync, so Call setup has the account's words. */
export async function openCallSetup(app: AppPage) {
  await app.pressButton(app.t("home.startCall"));
}

export async function openCallOptions(app: AppPage) {
  await app.pressButton(new RegExp(`${app.t("call.setup.options")}$`));
}

export async function startCall(
  app: AppPage,
  turnMode: CallChoices["turnMode"],
  action: "start" | "startTrial" = "start",
) {
  await openCallSetup(app);
  await openCallOptions(app);
  await selectOption(app, app.t(`call.setup.turnModes.${turnMode}`));
  await app.pressButton(app.t("common.done"));
  await app.pressButton(app.t(`call.setup.${action}`));
}

/** Sends `text` and waits until the server has acknowledged it. */
export async function sendTypedTurn(app: AppPage, text: string) {
  await app.enterText(app.t("call.composer.label"), text);
  await app.pressButton(app.t("call.composer.send"));
  await expect(app.page.getByLabel(app.t("call.learnerLine", { text }))).toBeAttached();
}

export async function requireVosk({ page }: AppPage) {
  const { isSpeechScripted } = await (await page.request.get(`${apiUrl}/dev/status`)).json();
  test.skip(isSpeechScripted && !process.env.CI, "the Vosk models are not installed");
  expect(isSpeechScripted, "CI requires Vosk").toBe(false);
  test.slow();
}
