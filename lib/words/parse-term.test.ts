import { readTermFixture } from "@/test/term-fixtures";

import { formatForm, parseTerm, type TermForm } from "./parse-term";
import { standardizeSpelling } from "./standardize-spelling";

function formatForms(forms: TermForm[]): string {
  return forms.map(formatForm).join("|").toLowerCase();
}

test.each(readTermFixture("terms.tsv"))(
  "parses the %s term %s",
  (lang, text, article, gender, otherVariants, alternatives) => {
    const term = parseTerm(text, lang);

    expect(formatForms(term.alternatives)).toBe(alternatives.toLowerCase());
    expect(formatForms(term.variants.slice(term.alternatives.length))).toBe(otherVariants);
    expect(term.alternatives[0].article).toBe(article);
    expect(term.gender ?? "").toBe(gender);
    expect(term.spokenText).toBe(alternatives.replaceAll("|", ", "));
  },
);

test.each(readTermFixture("spellings.tsv"))("standardizes the %s text %s", (lang, text, expected) => {
  expect(standardizeSpelling(text, lang)).toBe(expected);
});

test("bounds the number of variants", () => {
  expect(parseTerm("on/off (up) ".repeat(40), "en").variants.length).toBeLessThanOrEqual(32);
});
