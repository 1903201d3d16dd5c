import { expect, test as baseTest, type Locator, type Page } from "@playwright/test";
import { delay, escapeRegExp, invariant } from "es-toolkit";
import type { TFunction } from "i18next";

import type { Credentials } from "@/lib/api/schema.gen";
import { createI18n } from "@/lib/i18n/create-i18n";
import { DOUBLE_TAP_TIMEOUT_MS, isDoubleTap, type Tap } from "@/lib/touch/double-tap";

/** Drives the app by role and label. `t` translates into the language of the Playwright project. */
export class AppPage {
  private lastTap: Tap | undefined;

  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Waits only if the app would take the press for the second tap of a double tap. */
  async pressControl(control: Locator) {
    const center = await getStableCenter(control);
    if (this.lastTap && isDoubleTap(this.lastTap, { ...center, timeMs: Date.now() })) {
      await delay(this.lastTap.timeMs + DOUBLE_TAP_TIMEOUT_MS - Date.now());
    }
    await control.click();
    this.lastTap = { ...center, timeMs: Date.now() };
  }

  async pressButton(name: string | RegExp) {
    await this.pressControl(this.getButton(name));
  }

  /** Touches the center of a button twice. The events carry their times, so a busy machine cannot spread them. */
  async tapTwice(name: string | RegExp, intervalMs: number) {
    const center = await getStableCenter(this.getButton(name));
    const devTools = await this.page.context().newCDPSession(this.page);
    await delay(DOUBLE_TAP_TIMEOUT_MS);
    const startTimeMs = Date.now();
    for (const timeMs of [startTimeMs, startTimeMs + intervalMs]) {
      await delay(Math.max(0, timeMs - Date.now()));
      const timestamp = timeMs / 1000;
      await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [center], timestamp });
      await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp });
    }
    this.lastTap = { ...center, timeMs: Date.now() };
  }

  /** Presses the list row whose label starts with `title`. */
  async pressRow(title: string) {
    await this.pressButton(new RegExp(`^${escapeRegExp(title)}`));
  }

  async enterText(label: string, text: string) {
    const field = this.page.getByRole("textbox", { name: label, exact: true });
    // fill() does not wait for an opening sheet, which moves the focus.
    await getStableCenter(field);
    await field.fill(text);
  }

  async openTab(tab: "home" | "collections" | "progress" | "settings") {
    await this.pressControl(this.page.getByRole("tab", { name: this.t(`common.${tab}Tab`) }));
  }

  async signIn({ email, password }: Credentials) {
    await this.page.goto("/");
    await this.pressButton(this.t("auth.signIn"));
    await this.enterText(this.t("auth.email"), email);
    await this.enterText(this.t("auth.password"), password);
    await this.pressButton(this.t("auth.signIn"));
  }
}

/** Waits until `control` is visible, enabled, uncovered and at rest. */
async function getStableCenter(control: Locator) {
  await control.click({ trial: true });
  const box = await control.boundingBox();
  invariant(box, "the control has no bounding box");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page, locale }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provideFixture(new AppPage(page, createI18n(locale ?? "en").t));
    expect(uncaughtErrors).toEqual([]);
  },
});
