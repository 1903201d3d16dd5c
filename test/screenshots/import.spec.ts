import { expect } from "@playwright/test";

import { chooseImportFile, openOwnCollection } from "@/test/browser/collection-page";

import { test } from "./screenshot-test";
import { TRAVEL_WORD_SEEDS } from "./word-seeds";

const CSV_TEXT = `1;el andén;platform
2;el billete;ticket
3;el horario;
4;la parada;stop
5;la maleta;suitcase
6;ida y vuelta;round trip`;

test("an import with doubtful rows", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await openOwnCollection(app, TRAVEL_WORD_SEEDS);
  await app.pressButton(t("collections.import"));
  const text = "llevar\tto carry\nto wear, to take\nla carta\tletter\nla carta\tmenu";
  await chooseImportFile(app, "notas.txt", Buffer.from(text));
  await expect(page.getByText("to carry")).toBeVisible();
  await captureScreen("import-doubtful");

  await app.pressButton(t("importWords.merge"));
  await captureScreen("import-merged");
});

test("an import from a file", async ({ app, page, captureScreen }) => {
  const { t } = app;
  await openOwnCollection(app, TRAVEL_WORD_SEEDS);
  await app.pressButton(t("collections.import"));
  await captureScreen("import-source");

  await chooseImportFile(app, "vocabulario.csv", Buffer.from(CSV_TEXT, "latin1"));
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("import-file-error");

  await app.pressRow(t("importWords.guides.anki.name"));
  await captureScreen("import-guide");

  await app.pressButton(t("common.done"));
  await chooseImportFile(app, "vocabulario.csv", Buffer.from(CSV_TEXT));
  await expect(page.getByText("platform")).toBeVisible();
  await captureScreen("import-preview");

  await app.pressRow(t("wordEditor.translation"));
  await captureScreen("import-columns");

  await app.pressButton(t("common.close"));
  await app.pressButton(t("importWords.submit", { count: 4 }));
  await expect(app.getButton(/^ida y vuelta,/)).toBeVisible();
  await captureScreen("import-done");
});
