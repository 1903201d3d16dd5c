import { expect } from "@playwright/test";

import { enterDeletionConfirmation, openDeveloperMenu, setDeveloperOption, signUp } from "@/test/browser/account-page";
import { selectLevel } from "@/test/browser/collection-page";
import { createTestUser } from "@/test/browser/test-user";

import { test } from "./screenshot-test";

test("onboarding and paywall", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await signUp(app);
  for (const question of ["target-language", "native-language", "level"]) {
    await expect(app.getButton(t("common.continue"))).toBeVisible();
    await captureScreen(`onboarding-${question}`);
    await app.pressButton(t("common.continue"));
  }
  await captureScreen("onboarding-reminder");

  await app.pressButton(t("onboarding.reminder.enable"));
  await expect(app.getButton(t("paywall.startTrial"))).toBeVisible();
  await captureScreen("paywall");

  await app.pressButton(t("paywall.restore"));
  await expect(page.getByText(t("paywall.outcomes.nothingToRestore"))).toBeVisible();
  await captureScreen("paywall-nothing-to-restore");

  for (const outcome of ["pending", "cancelled", "failed"] as const) {
    await setDeveloperOption(app, outcome);
    await app.pressButton(t("paywall.startTrial"));
    await expect(page.getByText(t(`paywall.outcomes.${outcome}`))).toBeVisible();
    await captureScreen(`paywall-${outcome}`);
  }

  await setDeveloperOption(app, "purchased");
  await page.route("**/entitlement/purchases", async (route) => {
    await captureScreen("paywall-purchasing");
    await route.continue();
  });
  await app.pressButton(t("paywall.startTrial"));
  await expect(page.getByText(t("paywall.successTitle"))).toBeVisible();
  await captureScreen("paywall-success");
});

test("settings and paywall of a non-subscriber", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.signIn(await createTestUser({ status: "none" }));
  await app.openTab("settings");
  await captureScreen("settings-free");

  await setDeveloperOption(app, "expired");
  await expect(page.getByText(t("settings.statuses.expired.title"))).toBeVisible();
  await captureScreen("settings-expired");

  await app.pressButton(t("settings.seePlans"));
  await expect(app.getButton(t("paywall.subscribe"))).toBeVisible();
  await captureScreen("paywall-trial-used");

  await setDeveloperOption(app, "otherAccount");
  await app.pressButton(t("paywall.subscribe"));
  await expect(page.getByText(t("errors.purchase_already_linked"))).toBeVisible();
  await captureScreen("paywall-other-account");

  await setDeveloperOption(app, "hanging");
  await app.pressButton(t("paywall.subscribe"));
  await page.getByText(t("paywall.outcomes.delayed")).waitFor();
  await captureScreen("paywall-delayed");

  await app.pressButton(t("common.close"));
  await app.pressButton(t("settings.seePlans"));
  await setDeveloperOption(app, "unavailable");
  await expect(app.getButton(t("common.retry"))).toBeVisible();
  await captureScreen("paywall-unavailable");
});

test("settings with a change that the free limit rejects", async ({ app, page, captureScreen }) => {
  const { t } = app;
  const user = await createTestUser({ themes: ["airport"] });
  await app.signIn(user);
  await app.openTab("collections");
  await selectLevel(app, "A1");
  await app.pressRow("Caf");
  await user.api.POST("/entitlement/purchases", { body: { store: "dev", receipt: "expired" } });
  await app.pressButton(t("collections.enroll"));
  await app.pressButton(t("common.back"));

  await app.openTab("settings");
  await page.getByText(t("settings.sync.rejected.collectionLimit", { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen("settings-sync-rejected");
});

test("the choice of a voice", async ({ app, page, captureScreen }) => {
  // Headless Chromium has no voices.
  await page.addInitScript(() => {
    const voices = Object.entries({ Mónica: "es-ES", Paulina: "es-MX", Diego: "es-AR" });
    speechSynthesis.getVoices = () =>
      voices.map(([name, lang]) => ({ name, lang, voiceURI: name, default: false, localService: true }));
  });
  await app.signIn(await createTestUser());
  await app.openTab("settings");
  await app.pressRow(app.t("settings.voice.title"));
  await expect(page.getByRole("radio", { name: /^Paulina/ })).toBeInViewport();
  await captureScreen("settings-voice");
});

test("settings of a subscriber", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.signIn(await createTestUser({ themes: ["cafe"], dueTerms: ["la leche"] }));
  await app.openTab("settings");
  await expect(page.getByText(t("settings.sync.upToDate"))).toBeVisible();
  await captureScreen("settings");

  await app.pressRow(t("settings.appearance"));
  await captureScreen("settings-appearance");
  await app.pressButton(t("common.close"));

  await app.pressRow(t("downloads.title"));
  await captureScreen("settings-downloads-empty");
  await app.pressButton(t("common.close"));

  await expect(await openDeveloperMenu(app)).toBeVisible();
  await captureScreen("developer-menu");
  await app.pressButton(t("common.close"));

  for (const document of ["terms", "privacy"] as const) {
    await app.pressRow(t(`legal.${document}.title`));
    await captureScreen(`legal-${document}`);
    await app.pressButton(t("common.back"));
  }
  await app.pressRow(t("settings.credits.title"));
  await captureScreen("settings-credits");
  await app.pressButton(t("common.back"));
  await app.getButton(t("settings.credits.title")).scrollIntoViewIfNeeded();
  await captureScreen("settings-bottom");

  await page.context().setOffline(true);
  await app.pressRow(t("settings.level"));
  await captureScreen("settings-level");
  await page.getByRole("radio", { name: t("onboarding.levels.B1.name") }).click();
  await app.pressRow(t("settings.signOut.action"));
  await captureScreen("settings-sign-out-warning");
  await app.pressButton(t("common.cancel"));
  await page.context().setOffline(false);

  await app.pressRow(t("settings.deletion.title"));
  await enterDeletionConfirmation(app);
  await captureScreen("settings-delete-account");

  await app.pressButton(t("settings.deletion.action"));
  await expect(page.getByText(t("settings.deletion.done"))).toBeVisible();
  await captureScreen("settings-account-deleted");
});
