import { expect, type Page } from "@playwright/test";

import { test as appTest } from "@/test/browser/app-page";
import { listAccessibilityViolations } from "@/test/browser/audit-accessibility";

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

/** `captureScreen` writes screenshots/<width>-<color scheme>/<name>.png in both color schemes, and audits each. */
export const test = appTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  // It is automatic, so that its emulation applies before a beforeEach hook loads the app.
  captureScreen: [
    async ({ page, viewport }, provideFixture) => {
      const devTools = await page.context().newCDPSession(page);
      const insets = viewport?.width === 320 ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.emulateMedia({ reducedMotion: "reduce" });
      // Without these functions, React's development build skips its slow performance tracing.
      await page.addInitScript(() => Object.assign(console, { timeStamp: undefined, createTask: undefined }));
      // Disconnects Fast Refresh, so that editing a file does not reload a running test.
      await page.routeWebSocket("**/hot", () => undefined);

      await provideFixture(async (name) => {
        // react-native-web can miss a change of the color scheme during a render.
        await waitForIdleFrame(page);
        for (const colorScheme of ["dark", "light"] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForIdleFrame(page);
          expect.soft(await listAccessibilityViolations(page), `${name} in ${colorScheme}`).toEqual([]);
          await page.screenshot({ path: `screenshots/${viewport?.width}-${colorScheme}/${name}.png` });
        }
      });
    },
    { auto: true },
  ],
});

function waitForIdleFrame(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 }))),
  );
}
