import { createI18n } from "@/lib/i18n/create-i18n";
import { buildWord } from "@/test/builders/words";

import { formatInstruction } from "./card-text";

test.each([
  ["en", "Choose the translation"],
  ["es", "Choose the meaning"],
])("a Spanish word whose options are in %s has the instruction %j", (translationLang, expectedInstruction) => {
  const word = buildWord({ translationLang });
  const card = { mechanic: "choice" as const, word, options: [word], isPractice: false };

  expect(formatInstruction(createI18n("en").t, card)).toBe(expectedInstruction);
});
