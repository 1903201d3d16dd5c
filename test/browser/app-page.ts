import { expect, test as baseTest, type Page } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";
import type { TFunction } from "i18next";

import type { Credentials } from "@/lib/api/schema.gen";
import { createI18n } from "@/lib/i18n/create-i18n";

/** Drives the app by role and label. `t` translates into the language of the Playwright project. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses the list row whose label starts with `title`. */
  async pressRow(title: string) {
    await this.pressButton(new RegExp(`^${escapeRegExp(title)}`));
  }

  async enterText(label: string, text: string) {
    await this.page.getByRole("textbox", { name: label, exact: true }).fill(text);
  }

  async openTab(tab: "home" | "collections" | "progress" | "settings") {
    await this.page.getByRole("tab", { name: this.t(`common.${tab}Tab`) }).click();
  }

  async signIn({ email, password }: Credentials, path = "/") {
    await this.page.goto(path);
    await this.pressButton(this.t("auth.signIn"));
    await this.enterText(this.t("auth.email"), email);
    await this.enterText(this.t("auth.password"), password);
    await this.pressButton(this.t("auth.signIn"));
  }
}

export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page, locale }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provideFixture(new AppPage(page, createI18n(locale ?? "en").t));
    expect(uncaughtErrors).toEqual([]);
  },
});
