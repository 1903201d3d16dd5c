import { defineConfig } from "@playwright/test";

import { apiUrl, previewPort, previewUrl, serverEnvironment } from "./test/browser/environment";
import { createLaunchOptions } from "./test/browser/launch-options";
import { getMorningTimeZone } from "./test/morning-time-zone";

const timeZone = getMorningTimeZone();
// Headless Chromium occasionally stops responding between two captures.
const screenshotOptions = { testDir: "test/screenshots", retries: 2 };
const webServerOptions = {
  env: { ...serverEnvironment, TZ: timeZone },
  reuseExistingServer: !process.env.CI,
  timeout: 600_000,
};
// Expo would take the project directory, dev, for the value of a preceding --no-minify.
const exportCommand = "npx expo export --platform web --no-minify --output-dir dist dev";

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: "75%",
  reporter: "list",
  use: {
    baseURL: previewUrl,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: timeZone,
    hasTouch: true,
    // Every permission is denied until a test grants it, so a session has no speak cards by default.
    permissions: [],
    screenshot: "only-on-failure",
    launchOptions: createLaunchOptions(),
  },
  projects: [
    // Without a GPU, animations take much of the browser's CPU time, so only the files that test them enable them.
    { name: "e2e", testDir: "test/e2e", fullyParallel: true, use: { reducedMotion: "reduce" } },
    { ...screenshotOptions, name: "screenshots", use: { deviceScaleFactor: 2 } },
    {
      ...screenshotOptions,
      name: "screenshots-small",
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 }, locale: "es-ES" },
    },
  ],
  webServer: [
    { ...webServerOptions, command: "go -C server run ./dev", url: `${apiUrl}/healthz` },
    // An exported bundle has production React, and no bundler has to serialize it for each page.
    {
      ...webServerOptions,
      command: `${exportCommand} && npx expo serve dev/dist --port ${previewPort}`,
      url: previewUrl,
    },
  ],
});
