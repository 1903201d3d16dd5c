import { randomUUID } from "node:crypto";

import type { Credentials } from "@/lib/api/schema.gen";

import type { AppPage } from "./app-page";

/** Creates an account on the Sign-up screen, which leads to Onboarding. */
export async function signUp(app: AppPage): Promise<Credentials> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@dilo.test`, password: randomUUID() };
  await app.page.goto("/");
  await app.pressButton(app.t("auth.createAccount"));
  await app.enterText(app.t("auth.email"), credentials.email);
  await app.enterText(app.t("auth.password"), credentials.password);
  await app.pressButton(app.t("auth.createAccount"));
  return credentials;
}

export async function openDeveloperMenu({ page }: AppPage) {
  await page.keyboard.press("F2");
  return page.getByRole("dialog", { name: "Developer menu" });
}

/** Selects an option of the developer menu, such as a store outcome or a subscription status. */
export async function setDeveloperOption(app: AppPage, value: string) {
  const menu = await openDeveloperMenu(app);
  await app.pressControl(menu.getByRole("radio", { name: value, exact: true }));
  await app.pressControl(menu.getByRole("button", { name: app.t("common.close"), exact: true }));
}

export async function enterDeletionConfirmation(app: AppPage) {
  const word = app.t("settings.deletion.confirmationWord");
  await app.enterText(app.t("settings.deletion.confirmationLabel", { word }), word);
}
