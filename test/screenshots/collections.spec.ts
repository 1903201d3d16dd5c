import { expect } from "@playwright/test";

import { openOwnCollection, selectLevel } from "@/test/browser/collection-page";
import { seedServerWords } from "@/test/browser/study-page";
import { createTestUser, seededUsers } from "@/test/browser/test-user";

import { test } from "./screenshot-test";
import { LONGEST_TITLE, LONGEST_WORD, TRAVEL_WORD_SEEDS } from "./word-seeds";

test("the collections of a subscriber", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await app.signIn(seededUsers.es);
  await app.openTab("collections");
  await expect(app.getButton(/^Caf/)).toBeVisible();
  await captureScreen("collections");

  await selectLevel(app, "B2");
  await page.getByRole("radiogroup").evaluate((element) => element.scrollIntoView());
  await captureScreen("collections-themes");

  await app.enterText(t("collections.search"), "cuen");
  await expect(app.getButton(/^la cuenta,/).first()).toBeVisible();
  await captureScreen("collections-search");

  await app.enterText(t("collections.search"), "zzz");
  await expect(page.getByText(t("collections.noResultsMessage"))).toBeVisible();
  await captureScreen("collections-no-results");

  await app.pressButton(t("collections.clearSearch"));
  await app.pressRow("Caf");
  await expect(app.getButton(t("collections.study"))).toBeVisible();
  await captureScreen("collection-builtin");

  await app.pressRow("la leche,");
  await captureScreen("collection-builtin-word");
});

test("many collections and tricky words", async ({ app, captureScreen }) => {
  const themes = ["cafe", "airport", "hotel", "doctor", "interview"];
  const user = await createTestUser({ themes });
  await seedServerWords(user.api, [{ term: "la aduana", translation: "customs", state: { lapses: 5 } }], "Travel");
  await app.signIn(user);
  await app.openTab("collections");
  const showAllButton = app.getButton(app.t("collections.showAll", { total: themes.length + 1 }));
  await showAllButton.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureScreen("collections-collapsed");

  await app.pressControl(showAllButton);
  await app.getButton(app.t("collections.showFewer")).scrollIntoViewIfNeeded();
  await captureScreen("collections-expanded");
});

test("the collections of a non-subscriber", async ({ app, captureScreen }) => {
  const { t } = app;
  await app.signIn(await createTestUser({ status: "none" }));
  await app.openTab("collections");
  await selectLevel(app, "A1");
  await captureScreen("collections-free");

  await app.pressRow("Caf");
  await expect(app.getButton(t("collections.enroll"))).toBeVisible();
  await captureScreen("collection-not-enrolled");

  await app.pressButton(t("collections.enroll"));
  await captureScreen("collection-free-theme");

  await app.pressButton(t("collections.freeThemeConfirm"));
  await expect(app.getButton(t("collections.study"))).toBeVisible();
  await captureScreen("collection-enrolled");

  await app.pressButton(t("common.back"));
  await captureScreen("collections-locked");

  await app.pressControl(app.getButton(new RegExp(t("collections.locked"))).first());
  await expect(app.getButton(t("collections.unlock"))).toBeVisible();
  await captureScreen("collection-locked");
  await app.pressButton(t("common.back"));

  await app.pressButton(t("collections.newCollection"));
  await app.enterText(t("collections.titleLabel"), "Travel");
  await captureScreen("collections-create");

  await app.pressButton(t("collections.create"));
  await expect(app.getButton(t("collections.addWord"))).toBeVisible();
  await captureScreen("collection-empty");
});

test("an own collection", async ({ app, captureScreen }) => {
  const { t } = app;
  await openOwnCollection(app, TRAVEL_WORD_SEEDS);
  await expect(app.getButton(/^el vuelo,/)).toBeVisible();
  await captureScreen("collection-own");

  await app.pressButton(t("collections.options"));
  await captureScreen("collection-options");

  await app.pressRow(t("collections.delete"));
  await captureScreen("collection-delete");
});

test("the longest title and word", async ({ app, captureScreen }) => {
  await openOwnCollection(app, [LONGEST_WORD], LONGEST_TITLE);
  await expect(app.getButton(app.t("collections.study"))).toBeVisible();
  await captureScreen("collection-longest");

  await app.pressRow(LONGEST_WORD.term);
  await app.pressButton(app.t("study.actions.edit"));
  await expect(app.getButton(app.t("common.save"))).toBeVisible();
  await captureScreen("editor-longest");
});

test("the word editor", async ({ app, page, context, captureScreen }) => {
  const { t } = app;
  async function lookUpTerm(term: string, expectedText: string) {
    await app.enterText(t("wordEditor.term.es"), term);
    await app.pressButton(t("wordEditor.lookUp"));
    await expect(page.getByText(expectedText).first()).toBeVisible();
  }
  await openOwnCollection(app, TRAVEL_WORD_SEEDS);
  await app.pressButton(t("collections.addWord"));
  await captureScreen("editor-empty");

  await lookUpTerm("zzyzx", t("errors.term_not_found"));
  await captureScreen("editor-not-found");

  await app.enterText(t("wordEditor.term.es"), "la maleta");
  await app.pressButton(t("common.save"));
  await captureScreen("editor-errors");

  await lookUpTerm("billetes", t("wordEditor.otherTranslations"));
  await captureScreen("editor-lookup");

  await context.setOffline(true);
  await lookUpTerm("el tren", t("wordEditor.lookupOffline"));
  await captureScreen("editor-offline");

  await app.pressButton(t("common.back"));
  await captureScreen("editor-discard");
});
