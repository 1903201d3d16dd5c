import { flattenObject, mapValues, uniq } from "es-toolkit";

import { createI18n } from "@/lib/i18n/create-i18n";

import { en } from "./en";
import { es } from "./es";

function getPlaceholdersByKey(translations: object) {
  return mapValues(flattenObject(translations), (text) =>
    uniq(String(text).match(/(?<=\{\{)(?!count)\w+/g) ?? []).sort(),
  );
}

test("each Spanish text has the placeholders of its English text", () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test("a device in a third language gets English", () => {
  expect(createI18n("fr-FR").t("common.cancel")).toBe("Cancel");
});
