import fc from "fast-check";
import Papa from "papaparse";

import { normalizeTerm } from "@/lib/words/normalize-text";
import { wordSchema } from "@/lib/words/word-schemas";

import { parseImport } from "./parse-import";
import { LINE_BREAK } from "./records";

const parameters = { seed: 20_260_105, numRuns: 1000 };
const options = { targetLang: "es" } as const;

const SYNTAX_TOKENS = [
  ...'\t\n\r",;|:=#()<>&\ufeff\0 ',
  " - ",
  "//",
  "1. ",
  "<br>",
  "[sound:",
  "#tags column:",
  "sep=",
];
const arbitraryText = fc
  .array(
    fc.oneof(fc.constantFrom(...SYNTAX_TOKENS, "Spanish", "English"), fc.string({ unit: "binary", maxLength: 3 })),
    {
      size: "medium",
    },
  )
  .map((tokens) => tokens.join(""));

// These letters spell no column name, level or grammar label, and nothing English that would swap the columns.
const word = fc.string({ unit: fc.constantFrom(..."bjqzñúx"), minLength: 2, maxLength: 8 });

function createCardsArbitrary(wordJoiners: string[]) {
  const field = fc
    .tuple(fc.array(word, { minLength: 1, maxLength: 3 }), fc.constantFrom(...wordJoiners))
    .map(([words, joiner]) => words.join(joiner));
  return fc.uniqueArray(fc.tuple(field, field), { minLength: 1, selector: ([term]) => normalizeTerm(term) });
}

function parseCards(text: string) {
  return parseImport(text, options).rows.map(({ term, translation, error }) => error ?? [term, translation]);
}

test("never throws, and every unflagged row is a valid word", () => {
  const property = fc.property(arbitraryText, (text) => {
    const { rows } = parseImport(text, options);

    expect(rows.filter((row) => !row.error && !wordSchema.safeParse(row).success)).toEqual([]);
  });
  fc.assert(property, parameters);
});

test("never silently drops a card between arbitrary lines", () => {
  const property = fc.property(arbitraryText, arbitraryText, (prefix, suffix) => {
    const lineNumber = `${prefix}x\n`.replaceAll("\ufeff", "").split(LINE_BREAK).length;

    const { rows, skippedLineNumbers } = parseImport(`${prefix}x\nel sol\tsun\n${suffix}`, options);

    expect([...rows.map((row) => row.lineNumber), ...skippedLineNumbers]).toContain(lineNumber);
  });
  fc.assert(property, parameters);
});

test("returns every card of a typed list", () => {
  const separator = fc.constantFrom("\t", ",", ", ", " - ", " – ", ";", "|", ": ", " = ");
  const lineBreak = fc.constantFrom("\n", "\r\n", "\n\n");
  const property = fc.property(createCardsArbitrary([" ", "-", "/"]), separator, lineBreak, (cards, ...joiners) => {
    expect(parseCards(cards.map((card) => card.join(joiners[0])).join(joiners[1]))).toEqual(cards);
  });
  fc.assert(property, parameters);
});

test("returns every card of a quoted file whose fields contain separators", () => {
  const cardsArbitrary = createCardsArbitrary([" ", ",", ", ", " - ", "; ", ": ", '"']);
  const property = fc.property(cardsArbitrary, fc.constantFrom("\t", ",", ";"), (cards, delimiter) => {
    expect(parseCards(Papa.unparse(cards, { delimiter, quotes: true }))).toEqual(cards);
  });
  fc.assert(property, parameters);
});
