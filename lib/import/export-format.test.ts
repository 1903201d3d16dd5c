import fc from "fast-check";
import Papa from "papaparse";

import { normalizeTerm } from "@/lib/words/normalize-text";
import { cleanText } from "@/lib/words/word-schemas";

import { createExportFile } from "./export-format";
import { parseImport } from "./parse-import";

const parameters = { seed: 20_270_108, numRuns: 500 };

const SYNTAX_TOKENS = [
  ..."\"',;|:=+-@#<>& ",
  "**a**",
  "<b>",
  "&amp;",
  "[sound:a]",
  "1. ",
  "Spanish",
  "word",
  "meaning",
];
const arbitraryField = fc
  .array(fc.oneof(fc.constantFrom(...SYNTAX_TOKENS), fc.string({ unit: "grapheme", maxLength: 2 })), { maxLength: 5 })
  .map((tokens) => cleanText(tokens.join("")))
  .filter((text) => text !== "");
const arbitraryWords = fc.uniqueArray(
  fc.record({ term: arbitraryField, translation: arbitraryField, example: fc.option(arbitraryField) }),
  { minLength: 1, selector: ({ term }) => normalizeTerm(term) },
);

test("Import reads back every word unchanged", () => {
  const property = fc.property(arbitraryWords, fc.constantFrom("en", "es"), (words, targetLang) => {
    const { rows } = parseImport(createExportFile("Travel", words).text, { targetLang });

    expect(rows).toMatchObject(words.map((word) => ({ ...word, error: null })));
  });
  fc.assert(property, parameters);
});

test("no cell starts a formula, whether commas or semicolons separate the cells", () => {
  const property = fc.property(arbitraryWords, (words) => {
    const { text } = createExportFile("Travel", words);
    const cells = Papa.parse<string[]>(text, { delimiter: "," }).data.flat();

    expect(cells.filter((cell) => /^[-+=@]/.test(cell))).toEqual([]);
    expect(text).not.toMatch(/;"*[-+=@]/);
  });
  fc.assert(property, parameters);
});

test("starts with a byte order mark for Excel and the file headers of Anki", () => {
  const { text } = createExportFile("Travel", [{ term: "el andén", translation: "platform", definition: "acera" }]);

  expect(text.split("\r\n")).toEqual([
    "\ufeff#separator:Comma",
    "#html:false",
    "#tags column:5",
    "#columns:Front,Back,Example,Definition,Tags",
    '"el andén","platform","","acera",""',
  ]);
});

test("Import reads a file that a spreadsheet has saved again with semicolons", () => {
  const words = [
    { term: "el andén", translation: "platform", example: "El tren sale del andén dos." },
    { term: "-mente", translation: "-ly", example: null },
  ];
  const rows = Papa.parse<string[]>(createExportFile("Travel", words).text, { delimiter: "," }).data;
  const paddedRows = rows.map((cells) => [...cells, "", "", "", ""].slice(0, 5));

  expect(parseImport(Papa.unparse(paddedRows, { delimiter: ";" }), { targetLang: "es" }).rows).toMatchObject(words);
});

test("Import reads a file in which a spreadsheet has quoted a header line", () => {
  const words = [{ term: "el andén", translation: "platform", example: "Sale de allí." }];
  const text = createExportFile("Travel", words).text.replace("#tags column:5", '"#tags column:5",,,,');

  expect(parseImport(text, { targetLang: "es" }).rows).toMatchObject(words);
});

test.each([
  ["Inglés B1", "Inglés B1.csv"],
  ["../ser/estar: 100%", "ser estar 100.csv"],
  ["🇪🇸", "Dilo.csv"],
])("the title %j gives the file name %j", (title, expectedName) => {
  expect(createExportFile(title, []).name).toBe(expectedName);
});
