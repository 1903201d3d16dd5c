import { chromium, expect } from "@playwright/test";

import { previewUrl } from "./environment";
import { createLaunchOptions } from "./launch-options";

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that the time of the first bundling counts against no test. */
export default async function waitForPreview() {
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage();
  await expect(() => page.goto(previewUrl, { timeout: 0 })).toPass({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
  await browser.close();
}
