import { expect } from "@playwright/test";
import { subDays } from "date-fns";

import type { AppPage } from "@/test/browser/app-page";
import { createTestUser, seededUsers } from "@/test/browser/test-user";

import { test } from "./screenshot-test";
import { seedReviewedWord } from "./seed-reviewed-word";

function scrollToPastCalls({ page, t }: AppPage) {
  return page.getByRole("heading", { name: t("progress.pastCalls") }).evaluate((heading) => heading.scrollIntoView());
}

test("a month of history", async ({ app, page, captureScreen }) => {
  await app.signIn(seededUsers.es);
  await app.openTab("progress");
  await expect(page.getByRole("button", { name: app.t("scenarios.cafe") }).first()).toBeVisible();
  await captureScreen("progress-overview");

  await page.getByRole("heading", { name: app.t("progress.forecast") }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen("progress-forecast");

  await page.getByRole("heading", { name: app.t("progress.missions") }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen("progress-missions");

  await scrollToPastCalls(app);
  await captureScreen("progress-calls");
});

test("an ended streak and no calls", async ({ app, page, captureScreen }) => {
  const user = await createTestUser();
  await seedReviewedWord(user.api, subDays(new Date(), 2));
  await app.signIn(user);
  await app.openTab("progress");
  await expect(page.getByText(app.t("progress.firstCallTitle"))).toBeVisible();
  await captureScreen("progress-no-streak");

  await scrollToPastCalls(app);
  await captureScreen("progress-no-calls");
});

test("no activity", async ({ app, page, captureScreen }) => {
  await app.signIn(await createTestUser());
  await app.openTab("progress");
  await expect(page.getByText(app.t("progress.emptyTitle"))).toBeVisible();
  await captureScreen("progress-empty");
});
