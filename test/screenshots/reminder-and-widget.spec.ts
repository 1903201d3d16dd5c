import { expect } from "@playwright/test";

import { setDeveloperOption } from "@/test/browser/account-page";
import { createTestUser } from "@/test/browser/test-user";

import { test } from "./screenshot-test";

test.beforeEach(async ({ app }) => {
  await app.signIn(await createTestUser({ themes: ["cafe"], dueTerms: ["la cuenta", "la leche"] }));
  await expect(app.getButton(app.t("home.review"))).toBeVisible();
  await app.openTab("settings");
});

test("the reminder", async ({ app, captureScreen }) => {
  await app.pressRow(app.t("reminders.title"));
  await captureScreen("settings-reminder");

  await app.pressButton(app.t("common.close"));
  await setDeveloperOption(app, "denied");
  await app.pressRow(app.t("reminders.title"));
  await expect(app.getButton(app.t("reminders.openSettings"))).toBeVisible();
  await captureScreen("settings-reminder-denied");
});

test("the widget", async ({ app, page, captureScreen }) => {
  await app.pressRow(app.t("widget.title"));
  await captureScreen("settings-widget-lock-screen");

  await page.getByRole("radio", { name: app.t("widget.homeScreen") }).click();
  await captureScreen("settings-widget-home-screen");
});
