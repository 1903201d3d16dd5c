import { expect } from "@playwright/test";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import { signUp } from "@/test/browser/account-page";
import { test } from "@/test/browser/app-page";
import { openCallOptions, openCallSetup, selectOption } from "@/test/browser/call-page";
import { chooseImportFile } from "@/test/browser/collection-page";
import { seedServerWords } from "@/test/browser/study-page";
import { createTestUser } from "@/test/browser/test-user";

test.use({ reducedMotion: "no-preference" });

async function countServerRows(api: ApiClient) {
  const { collections } = await getBody(api.GET("/collections"));
  const { words } = await getBody(api.GET("/words"));
  return { collectionCount: collections.length, wordCount: words.length };
}

for (const intervalMs of [120, 300]) {
  test(`taps ${intervalMs} ms apart take one step in Study`, async ({ app, page }) => {
    const user = await createTestUser();
    await seedServerWords(user.api, [
      { term: "el pan", translation: "bread", state: {} },
      { term: "la sal", translation: "salt", state: {} },
    ]);
    await app.signIn(user);
    await app.pressButton("Review");

    await app.tapTwice("Show answer", intervalMs);
    await expect(app.getButton("Undo last answer")).toBeDisabled();

    await app.tapTwice(/^Good/, intervalMs);
    await expect(app.getButton("salt")).toBeEnabled();

    await app.pressButton("salt");
    await app.tapTwice("Continue", intervalMs);
    await expect(page.getByLabel("2 / 2 correct")).toBeVisible();
  });
}

test("double taps on Create and Save make one collection with one word", async ({ app }) => {
  const user = await createTestUser();
  await app.signIn(user);
  await app.openTab("collections");

  await app.tapTwice("New collection", 200);
  await app.enterText("Name", "Travel");
  await app.tapTwice("Create", 120);
  await app.pressButton("Add word");
  await app.enterText("Spanish word", "el tren");
  await app.enterText("Translation", "train");
  await app.tapTwice("Save", 120);

  await expect(app.getButton(/^el tren, train/)).toBeVisible();
  await expect.poll(() => countServerRows(user.api)).toEqual({ collectionCount: 1, wordCount: 1 });
});

test("a double tap on Import makes one collection", async ({ app, page }) => {
  const user = await createTestUser();
  await app.signIn(user);
  await app.openTab("collections");
  await app.pressButton(/^Import.*Quizlet/);
  await chooseImportFile(app, "words.txt", Buffer.from("el tren\ttrain\nel vuelo\tflight\n"));

  await app.tapTwice("Import 2 words", 120);

  await expect(page.getByText(app.t("importWords.imported", { count: 2 })).first()).toBeVisible();
  await expect.poll(() => countServerRows(user.api)).toEqual({ collectionCount: 1, wordCount: 2 });
});

test("a double tap starts one call", async ({ app, page }) => {
  let requestCount = 0;
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/calls")) requestCount += 1;
  });
  await app.signIn(await createTestUser());
  await openCallSetup(app);
  await openCallOptions(app);
  await selectOption(app, app.t("call.setup.turnModes.text"));
  await app.pressButton("Done");

  await app.tapTwice(app.t("call.setup.start"), 120);

  await expect(page.getByRole("textbox", { name: app.t("call.composer.label") })).toBeVisible();
  expect(requestCount).toBe(1);
});

test("a double tap on Continue skips no step of Onboarding", async ({ app, page }) => {
  await signUp(app);
  await selectOption(app, "Spanish");

  await app.tapTwice("Continue", 300);

  await expect(page.getByRole("radio", { name: /^French/ })).toBeVisible();
});
