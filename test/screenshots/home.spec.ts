import { expect } from "@playwright/test";

import { createTestUser, seededUsers } from "@/test/browser/test-user";

import { test } from "./screenshot-test";
import { seedReviewedWord } from "./seed-reviewed-word";

test("a month of history", async ({ app, page, context, captureScreen }) => {
  await app.signIn(seededUsers.es);
  await expect(app.getButton(app.t("home.review"))).toBeVisible();
  await captureScreen("home-due");

  await context.setOffline(true);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("home-offline");

  await page.getByRole("heading", { name: app.t("home.lastPlayed") }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen("home-last-played");
});

test("no words", async ({ app, captureScreen }) => {
  await app.signIn(await createTestUser({ status: "none" }));
  await expect(app.getButton(app.t("home.browseCollections"))).toBeVisible();
  await captureScreen("home-empty");
});

test("only new words", async ({ app, captureScreen }) => {
  await app.signIn(await createTestUser({ targetLang: "en", themes: ["cafe"] }));
  await expect(app.getButton(app.t("home.learn"))).toBeVisible();
  await captureScreen("home-new-words");
});

test("nothing due", async ({ app, page, captureScreen }) => {
  const user = await createTestUser();
  await seedReviewedWord(user.api, new Date());
  await app.signIn(user);
  await expect(page.getByText(app.t("home.nothingDue"))).toBeVisible();
  await captureScreen("home-nothing-due");
});

test("a first sync that times out", async ({ app, page, captureScreen }) => {
  // A route handler that never responds.
  await page.route("**/builtin-collections*", () => undefined);
  await app.signIn(seededUsers.es);
  await app.openTab("home");
  await expect(page.getByRole("progressbar", { name: app.t("common.loading") })).toBeVisible();
  await captureScreen("home-loading");

  await expect(app.getButton(app.t("common.retry"))).toBeVisible();
  await captureScreen("home-error");
});
