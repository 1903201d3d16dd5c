import { expect } from "@playwright/test";
import { range } from "es-toolkit";

import type { AppPage } from "@/test/browser/app-page";
import { sendTypedTurn, startCall } from "@/test/browser/call-page";
import { gradeFlipCard, seedServerWords } from "@/test/browser/study-page";
import { createTestUser, seededUsers } from "@/test/browser/test-user";

import { test } from "./screenshot-test";
import { seedReviewedWord } from "./seed-reviewed-word";

async function completeReviewStep(app: AppPage, themes: string[]) {
  const user = await createTestUser({ themes });
  await seedServerWords(user.api, [{ term: "la maleta", translation: "suitcase", state: {} }]);
  await app.signIn(user);
  await app.pressButton(app.t("home.review"));
  await gradeFlipCard(app, "good");
  await expect(app.getButton(app.t("common.continue"))).toBeVisible();
}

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

test("a backlog", async ({ app, page, captureScreen }) => {
  const user = await createTestUser({ themes: ["cafe"] });
  await seedServerWords(
    user.api,
    range(350).map((index) => ({ term: `palabra ${index}`, translation: "word", state: {} })),
  );
  await app.signIn(user);
  await expect(page.getByRole("heading", { name: app.t("home.plan.backlogTitle") })).toBeVisible();
  await captureScreen("home-backlog");
});

test("a plan after its first step", async ({ app, page, captureScreen }) => {
  await completeReviewStep(app, ["hotel"]);
  await captureScreen("plan-next-step");

  await app.pressButton(app.t("common.close"));
  await expect(page.getByText(app.t("home.plan.reviewedCount", { count: 1 }))).toBeVisible();
  await captureScreen("home-in-progress");

  await app.openTab("settings");
  await app.pressRow(app.t("home.dailyNewWords.title"));
  await expect(page.getByRole("radio", { name: /^20/ })).toBeInViewport();
  await captureScreen("settings-new-words");
});

test("a completed plan", async ({ app, page, captureScreen }) => {
  await completeReviewStep(app, []);
  await app.pressButton(app.t("common.close"));
  await startCall(app, "text");
  await sendTypedTurn(app, "Un café con leche, por favor.");
  await app.pressButton(app.t("call.controls.end"));
  await app.pressButton(app.t("common.done"));
  await expect(page.getByRole("heading", { name: app.t("home.completed.title", { lng: "es" }) })).toBeVisible();
  await captureScreen("home-completed");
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
