import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { getBody, type ApiClient } from "@/lib/api/api-client";
import { test } from "@/test/browser/app-page";
import { chooseImportFile, openOwnCollection } from "@/test/browser/collection-page";
import { createTestUser } from "@/test/browser/test-user";

async function listServerCards(api: ApiClient) {
  const { words } = await getBody(api.GET("/words"));
  return words.map(({ term, translation }) => [term, translation]).sort();
}

test("acceptance check 1: a looked-up word in a new collection shows 0% and reaches the server", async ({
  app,
  page,
}) => {
  const user = await createTestUser({ targetLang: "en" });
  await app.signIn(user);
  await app.openTab("collections");
  await app.pressButton("New collection");
  await app.enterText("Name", "Travel");
  await app.pressButton("Create");

  await app.pressButton("Add word");
  await app.enterText("English word", "boarding pass");
  await app.pressButton("Look up");
  await expect(page.getByRole("textbox", { name: "Translation" })).toHaveValue("tarjeta de embarque");
  await app.pressButton("Save");

  await expect(app.getButton("boarding pass, tarjeta de embarque, 0% memorised")).toBeVisible();
  await expect.poll(() => listServerCards(user.api)).toEqual([["boarding pass", "tarjeta de embarque"]]);
});

test("the valid rows of a spreadsheet's CSV file reach the server", async ({ app }) => {
  const api = await openOwnCollection(app, []);
  const csvText = '\ufeffInglés;Español\r\nplatform;el andén\r\n"ticket; fare";el billete\r\n;el horario\r\n';

  await app.pressButton(/^Import/);
  await chooseImportFile(app, "vocabulario.csv", Buffer.from(csvText));
  await app.pressButton("Import 2 words");

  await expect
    .poll(() => listServerCards(api))
    .toEqual([
      ["el andén", "platform"],
      ["el billete", "ticket; fare"],
    ]);
});

test("an exported collection is imported with the same words", async ({ app, page }) => {
  const api = await openOwnCollection(app, [{ term: "-mente", translation: "-ly, in a … way" }]);
  await app.pressButton("Collection options");
  const download = page.waitForEvent("download");
  await app.pressRow("Export");
  const fileContent = await readFile(await (await download).path());

  await app.pressButton("Back");
  await app.pressButton("Import words");
  await chooseImportFile(app, "Copy.csv", fileContent);
  await app.pressButton("Import 1 word");

  const card = ["-mente", "-ly, in a … way"];
  await expect.poll(() => listServerCards(api)).toEqual([card, card]);
});
