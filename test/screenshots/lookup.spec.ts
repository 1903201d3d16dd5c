import { expect } from "@playwright/test";

import { seedServerWords } from "@/test/browser/study-page";
import { createTestUser } from "@/test/browser/test-user";

import { test } from "./screenshot-test";
import { TRAVEL_WORD_SEEDS } from "./word-seeds";

test("a look-up for a native language without a dictionary", async ({ app, captureScreen }) => {
  const { t } = app;
  const user = await createTestUser();
  await user.api.PATCH("/me", { body: { nativeLang: "ko" } });
  await seedServerWords(user.api, TRAVEL_WORD_SEEDS, "Travel");
  await app.signIn(user);
  await app.openTab("collections");
  await app.pressRow("Travel,");
  await app.pressButton(t("collections.addWord"));

  await app.enterText(t("wordEditor.term.es"), "la leche");
  await app.pressButton(t("wordEditor.lookUp"));
  await expect(app.getButton(t("wordEditor.useDefinition"))).toBeVisible();
  await captureScreen("editor-no-dictionary");

  await app.pressButton(t("wordEditor.useDefinition"));
  await captureScreen("editor-definition-used");
});
