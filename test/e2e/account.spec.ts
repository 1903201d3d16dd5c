import { expect } from "@playwright/test";

import { getBody } from "@/lib/api/api-client";
import { MAX_SUGGESTED_WORD_COUNT } from "@/lib/review/suggest-call-words";
import { enterDeletionConfirmation, openDeveloperMenu, setDeveloperOption, signUp } from "@/test/browser/account-page";
import { test, type AppPage } from "@/test/browser/app-page";
import { microphoneLaunchOptions, sendTypedTurn, setMicrophoneClip, startCall } from "@/test/browser/call-page";
import { createTestUser } from "@/test/browser/test-user";

test.use({ launchOptions: microphoneLaunchOptions });

async function answerQuestion(app: AppPage, optionName: RegExp) {
  await app.pressControl(app.page.getByRole("radio", { name: optionName }));
  await app.pressButton("Continue");
}

async function completeOnboarding(app: AppPage) {
  await answerQuestion(app, /^Spanish/);
  await answerQuestion(app, /^French/);
  await answerQuestion(app, /^Getting by/);
  await app.pressButton("Remind me");
  await expect(app.getButton("Start free trial")).toBeVisible();
  await app.pressButton("Close");
}

test.describe("with animations", () => {
  test.use({ reducedMotion: "no-preference" });

  test("a learner signs up, holds the trial call, subscribes and deletes the account", async ({ app, page }) => {
    const credentials = await signUp(app);
    await completeOnboarding(app);

    await test.step("the trial call", async () => {
      await startCall(app, "text", "startTrial");
      await sendTypedTurn(app, "Un café, por favor");
      await app.pressButton("End");
      await app.pressButton("Done");
    });

    await test.step("a purchase continues with the interrupted call", async () => {
      await app.pressButton("New call");
      await app.pressButton("Unlock calls");
      await app.pressButton("Start free trial");
      await app.pressButton("Continue");
      await sendTypedTurn(app, "Hola");
      await app.pressButton("End");
      await app.pressButton("Done");
    });

    await test.step("deletion", async () => {
      await app.openTab("settings");
      await expect(page.getByText("Free trial", { exact: true })).toBeVisible();
      await app.pressButton("Delete account");
      await enterDeletionConfirmation(app);
      await app.pressButton("Delete my account");
      await expect(page.getByText("Your account has been deleted.")).toBeVisible();
      await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(credentials.email);
    });

    await app.signIn(credentials);
    await expect(page.getByText(app.t("errors.invalid_credentials"))).toBeVisible();
  });
});

test("a new learner is in a call with suggested words three taps after the Paywall opens", async ({ app, page }) => {
  await setMicrophoneClip(app, "es-incomplete.wav");
  await signUp(app);

  await completeOnboarding(app);
  await app.pressButton("Start call");
  await app.pressButton("Start my free call");

  await expect(page.getByRole("button", { name: /, (used|not used yet)$/ })).toHaveCount(MAX_SUGGESTED_WORD_COUNT);
});

test("Onboarding resumes after a restart", async ({ app, page }) => {
  await signUp(app);
  await answerQuestion(app, /^English/);
  await answerQuestion(app, /^French/);

  await page.reload();

  await expect(page.getByRole("heading", { name: "How’s your English today?" })).toBeVisible();
});

test("the developer menu sets the subscription status", async ({ app, page }) => {
  const user = await createTestUser();
  await app.signIn(user);
  await app.openTab("settings");

  await setDeveloperOption(app, "expired");

  await expect(page.getByText("Your plan has ended")).toBeVisible();
  expect(await getBody(user.api.GET("/entitlement"))).toMatchObject({ status: "expired" });
});

test("the developer menu shows the recorded widget and reminders", async ({ app }) => {
  const user = await createTestUser({ themes: ["cafe"], dueTerms: ["la leche"] });
  await app.signIn(user);
  await app.openTab("settings");
  await app.pressButton(/^Daily reminder/);
  await app.pressButton("Turn on reminder");

  const menu = await openDeveloperMenu(app);

  await expect(menu.getByRole("button", { name: /^la leche, milk/ })).toBeVisible();
  await expect(menu.getByRole("button", { name: /^Remember “la leche”/ }).first()).toBeVisible();
});
