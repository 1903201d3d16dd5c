import { expect } from "@playwright/test";

import { openOwnCollection } from "@/test/browser/collection-page";
import { stubWordAudio } from "@/test/browser/study-page";

import { test } from "./screenshot-test";
import { LONGEST_TITLE, LONGEST_WORD, TRAVEL_WORD_SEEDS } from "./word-seeds";

test.beforeEach(({ app }) => stubWordAudio(app));

test("a download, then Listen", async ({ app, page, captureScreen }) => {
  const { t } = app;
  const delayedAudioUrl = "**/audio?text=customs*";
  await openOwnCollection(app, TRAVEL_WORD_SEEDS);
  // A route handler that never responds.
  await page.route(delayedAudioUrl, () => undefined);
  await app.pressButton(t("downloads.download"));
  await expect(page.getByText(/^93/)).toBeVisible();
  await captureScreen("download-running");

  await expect(app.getButton(t("common.retry"))).toBeVisible();
  await captureScreen("download-failed");

  await page.unroute(delayedAudioUrl);
  await app.pressButton(t("common.retry"));
  await app.pressButton(t("downloads.status.complete"));
  await captureScreen("download-complete");

  await app.pressButton(t("common.close"));
  await app.pressButton(t("collections.listen"));
  await app.pressButton(t("listen.next"));
  await captureScreen("listen");

  await app.pressButton(t("common.close"));
  await app.pressButton(t("common.back"));
  await app.openTab("settings");
  await app.pressRow(t("downloads.title"));
  await expect(app.getButton(t("downloads.removeCollection", { title: "Travel" }))).toBeVisible();
  await captureScreen("settings-downloads");
});

test("Listen with a picture", async ({ app, captureScreen }) => {
  await openOwnCollection(app, [{ term: "la llave", translation: "key" }]);
  await app.pressButton(app.t("collections.listen"));
  await app.pressButton(app.t("listen.pause"));
  await captureScreen("listen-picture");
});

test("Listen with the longest word", async ({ app, context, captureScreen }) => {
  const { t } = app;
  await openOwnCollection(app, [LONGEST_WORD], LONGEST_TITLE);
  await context.setOffline(true);
  await app.pressButton(t("collections.listen"));
  await expect(app.getButton(t("common.retry"))).toBeVisible();
  await captureScreen("listen-offline");

  await context.setOffline(false);
  await app.pressButton(t("common.retry"));
  await app.pressButton(t("listen.pause"));
  await captureScreen("listen-longest");

  await app.pressButton(t("listen.next"));
  await captureScreen("listen-finished");
});
