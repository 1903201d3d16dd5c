import { copyFileSync, mkdirSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import type { AppPage } from "./app-page";
import { createLaunchOptions } from "./launch-options";

const microphoneFilePath = path.resolve("test-results/microphone.wav");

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

export async function selectOption({ page }: AppPage, name: string) {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function startTypedCall(app: AppPage, action: "start" | "startTrial" = "start") {
  await app.pressButton(app.t("common.newCall"));
  await selectOption(app, app.t("call.setup.turnModes.text"));
  await app.pressButton(app.t(`call.setup.${action}`));
}

/** Sends `text` and waits until the server has acknowledged it. */
export async function sendTypedTurn(app: AppPage, text: string) {
  await app.enterText(app.t("call.composer.label"), text);
  await app.pressButton(app.t("call.composer.send"));
  await expect(app.page.getByLabel(app.t("call.learnerLine", { text }))).toBeAttached();
}
