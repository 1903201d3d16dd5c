import { range } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import cases from "@/test/fixtures/import/cases.json";

import { parseImport, type ImportOptions } from "./parse-import";
import { flagStoredTerms, mergeMeanings } from "./validation";

function parseRows(text: string, options: Partial<ImportOptions> = {}) {
  return parseImport(text, { targetLang: "es", ...options }).rows;
}

/** Formats a valid row as "term|translation", and a flagged one as its error. */
function formatRows(text: string, options?: Partial<ImportOptions>) {
  return parseRows(text, options).map(({ term, translation, error }) => error ?? `${term}|${translation}`);
}

test.each(cases)("reads $name", ({ text, targetLang, expectedPairs, flaggedLineNumbers }) => {
  const rows = parseRows(text, { targetLang: targetLang as TargetLanguage });

  expect(rows.filter((row) => !row.error).map((row) => [row.term, row.translation])).toEqual(expectedPairs);
  expect(rows.filter((row) => row.error).map((row) => row.lineNumber)).toEqual(flaggedLineNumbers);
});

test.each([
  ["equals signs", "el sol = sun\nla luna=moon"],
  ["arrows", "el sol -> sun\nla luna → moon"],
  ["a custom Quizlet separator", "el sol ## sun\nla luna ## moon"],
  ["Quizlet's semicolons between rows", "el sol,sun;la luna,moon;"],
  ["dashes with uneven spaces", "el sol- sun\nla luna -moon"],
  ["translations in parentheses", "el sol (sun)\nla luna (moon)"],
  ["each side on its own line", "el sol\nsun\n\nla luna\nmoon"],
  ["a numbered list", "1. el sol - sun\n2) la luna - moon"],
  ["bullets and checkboxes", "• el sol: sun\n- [x] la luna: moon"],
  ["an indented list with bold terms", "\t**el sol** - sun\n\t**la luna** - moon"],
  ["a comma at the end of each line", "el sol - sun,\nla luna - moon,"],
  ["alignment with repeated tabs", "el sol\t\t\tsun\nla luna\tmoon"],
  ["a Markdown code fence", "```csv\nel sol,sun\nla luna,moon\n```"],
  ["a Markdown table", "| English | Spanish |\n|:--|--|\n| sun | el sol |\n| moon | la luna |"],
  ["carriage returns as line breaks", "el sol\tsun\rla luna\tmoon"],
  ["zero-width and non-breaking spaces", "el\u00a0sol\u200b\u00a0-\u00a0sun\n\u200ela luna - moon"],
  ["Excel's separator line", "sep=;\nel sol;sun\nla luna;moon"],
  ["spaces before quoted fields", '"el sol", "sun"\n"la luna", "moon" '],
  ["lines that a spreadsheet quoted as one cell", '"el sol,sun"\n"la luna - moon"'],
  ["empty leading and trailing columns", ",el sol,sun,,\n,la luna,moon,,"],
  ["number, level and grammar columns", "1,A1,el sol,noun,sun\n2,A2,la luna,f.,moon"],
  ["a category column", "sky,el sol,sun\nsky,la luna,moon"],
  ["a title with a comma above the header", "Week 2, the sky\nFront;Back\nel sol;sun\nla luna;moon"],
  ["a header with language codes", "id,word_en,word_es\n1,sun,el sol\n2,moon,la luna"],
  ["a header that names only the target language", "Word,Spanish translation\nsun,el sol\nmoon,la luna"],
  ["a repeated header", "Term,Meaning\nel sol,sun\nTerm,Meaning\nla luna,moon"],
  ["Anki's column names", "#separator:Semicolon\n#columns:English;Spanish\nsun;el sol\nmoon;la luna"],
  ["Anki's styles and clozes", "<style>.card{}</style>el sol\tsun\n{{c1::la luna::hint}}\t<div>moon</div>"],
])("reads a list with %s", (_, text) => {
  expect(formatRows(text)).toEqual(["el sol|sun", "la luna|moon"]);
});

describe("a separator inside a field", () => {
  test.each([
    ["la cima,top,summit", "la cima|top, summit"],
    ["sí, claro,yes, of course", "sí, claro|yes, of course"],
    ["ser (soy, eres) - to be", "ser (soy, eres)|to be"],
    ["la cima;top, summit", "la cima|top, summit"],
    ["la cima - top - summit", "la cima|top - summit"],
    ['"hola" dijo\t"hi" he said', '"hola" dijo|"hi" he said'],
  ])("stays in %j", (text, expectedRow) => {
    expect(formatRows(text)).toEqual([expectedRow]);
  });

  test("prefers tab, then comma, then dash on a tie", () => {
    expect(formatRows("a, b - c\td")).toEqual(["a, b - c|d"]);
    expect(formatRows("a - b, c")).toEqual(["a - b|c"]);
  });

  test.each([",", ": ", "; ", " - "])("can be a comma in every translation of a list separated by %j", (separator) => {
    const text = `grande${separator}big, large\npequeño${separator}small, little`;

    expect(formatRows(text)).toEqual(["grande|big, large", "pequeño|small, little"]);
  });

  test("is a hyphen without spaces only when most lines have one", () => {
    expect(formatRows("sol-sun\nluna-moon\nmar-sea")).toEqual(["sol|sun", "luna|moon", "mar|sea"]);
    expect(formatRows("sol - sun\ncheck-in")).toEqual(["sol|sun", "translation_required"]);
  });

  test("can be a line break in a quoted field", () => {
    expect(parseRows('la cima,"top\nsummit"\nel valle,')).toMatchObject([
      { lineNumber: 1, translation: "top summit" },
      { lineNumber: 3, error: "translation_required" },
    ]);
  });

  test("never merges the tab-separated rows between two unrelated quotes", () => {
    expect(formatRows('la pulgada\t"inch\nel pie\t12"')).toEqual(['la pulgada|"inch', 'el pie|12"']);
  });
});

describe("columns", () => {
  const englishFirstText = "the house,la casa\nto eat,comer\nwater,el agua\nsmall,pequeño\nbook,libro";

  test.each(["palabra,word", "español,Spanish", "pregunta,question", "frase,sentence"])(
    "the card %j is not a header",
    (text) => {
      expect(formatRows(text)).toEqual([text.replace(",", "|")]);
    },
  );

  test("are swapped when their spelling shows that the target language is second", () => {
    expect(formatRows(englishFirstText, { targetLang: "es" })[0]).toBe("la casa|the house");
    expect(formatRows(englishFirstText, { targetLang: "en" })[0]).toBe("the house|la casa");
  });

  test("are swapped when the first one is in another script", () => {
    expect(formatRows("дом,the house\nвода,water\nкнига,book", { targetLang: "en" })[0]).toBe("the house|дом");
  });

  test("include the translation in the native language", () => {
    expect(formatRows("Spanish,English,French\nel sol,sun,soleil", { nativeLang: "fr" })).toEqual(["el sol|soleil"]);
  });

  test.each([
    "el sol\tsun\tHoy hace sol.",
    "Spanish,English,English example,Spanish example\nel sol,sun,It is sunny.,Hoy hace sol.",
  ])("include the example of %j", (text) => {
    expect(parseRows(text)[0]?.example).toBe("Hoy hace sol.");
  });

  test("exclude Anki's tags from the example", () => {
    expect(parseRows("#tags column:3\nel sol\tsun\tsky noun week1")[0]?.example).toBeNull();
  });

  test("can be overridden, also for a line with another separator", () => {
    const columns = { term: 1, translation: 0, example: null };

    expect(formatRows("sun\tel sol\nmoon - la luna", { columns })).toEqual(["el sol|sun", "la luna|moon"]);
  });

  test("follow an overridden separator", () => {
    expect(formatRows("sí, claro - of course", { separator: "dash" })).toEqual(["sí, claro|of course"]);
  });
});

describe("flags", () => {
  test.each([
    ["\tsun", "term_required"],
    ["el sol", "translation_required"],
    ["el sol -", "translation_required"],
    ['el sol\t<img src="sun.png">', "translation_required"],
    [`${"a".repeat(61)}\tsun`, "term_too_long"],
    [`el sol\t${"a".repeat(121)}`, "translation_too_long"],
    [`el sol\tsun\t${"hace sol ".repeat(23)}`, "example_too_long"],
    ["English,French,sun,soleil", "other_language"],
  ])("%j as %s", (text, expectedError) => {
    expect(formatRows(text)).toEqual([expectedError]);
  });

  test("an unclosed quote, and reads the quoted rows after it", () => {
    expect(formatRows('"sí, claro,yes\n"no, gracias","no, thanks"')).toEqual([
      "unclosed_quote",
      "no, gracias|no, thanks",
    ]);
  });

  test("a table row with more fields than the header", () => {
    expect(formatRows("English,Spanish,Unit\nto go,to leave,irse,1\nto eat,comer,1")).toEqual([
      "extra_fields",
      "comer|to eat",
    ]);
  });

  test("a title with a dash above a tab-separated list", () => {
    const lines = range(12).map((index) => `palabra ${index}\tword ${index}`);

    expect(formatRows(["Unit 4 - Food", ...lines].join("\n"))[0]).toBe("other_separator");
  });

  test("an empty side before a note, in a table without trailing tabs", () => {
    expect(formatRows("la mesa\ttable\nla silla\t\task teacher\nel libro\tbook")[1]).toBe("translation_required");
  });

  test.each([
    ["an unclosed cloze", `el sol\t{{c1::${":".repeat(100_000)}`],
    ["commas", `el sol,sun${", x".repeat(100_000)}`],
    ["nested tags", `el sol\t${"<b>".repeat(300_000)}`],
  ])("an oversized row of %s", (_, text) => {
    expect(formatRows(text)).toEqual(["translation_too_long"]);
  });

  test("each row past the 2,000th", () => {
    const lines = range(2002).map((index) => `palabra ${index}\tword ${index}`);

    expect(formatRows(lines.join("\n")).slice(1999)).toEqual([
      "palabra 1999|word 1999",
      "too_many_rows",
      "too_many_rows",
    ]);
  });

  test("no duplicate of a row that is itself flagged", () => {
    expect(formatRows("el sol\t\nel sol\tsun")).toEqual(["translation_required", "el sol|sun"]);
  });

  test("a term that the destination already has", () => {
    const rows = flagStoredTerms(parseRows("El Sol\tsun\nla luna\tmoon"), ["el sol"]);

    expect(rows.map((row) => row.error)).toEqual(["duplicate_term", null]);
  });
});

describe("a repeated term", () => {
  test("is a duplicate when its meaning is already listed", () => {
    expect(formatRows("la carta = letter, menu\nLa carta = Menu")[1]).toBe("duplicate_row");
  });

  test("adds each new meaning to the first row once", () => {
    const rows = mergeMeanings(parseRows("la carta = letter\nla carta = menu\nla carta = menu; card"));

    expect(rows).toMatchObject([{ translation: "letter; menu; card", error: null }]);
  });

  test("stays flagged when the merged translation would be too long", () => {
    const rows = mergeMeanings(parseRows(`la carta = ${"a".repeat(118)}\nla carta = menu`));

    expect(rows.map((row) => row.error)).toEqual([null, "translation_too_long"]);
  });
});

test("adds no semicolon to an HTML line that ends in punctuation", () => {
  expect(formatRows("la olla\t<div>pot,</div><div>pan</div><br>[sound:olla.mp3]")).toEqual(["la olla|pot, pan"]);
});

test("removes the apostrophe that escapes a spreadsheet formula", () => {
  expect(formatRows(`"'-mente","'-ly"`)).toEqual(["-mente|-ly"]);
});

test("keeps text that only resembles markup or a comment", () => {
  expect(formatRows("dar <algo>\tgive & take\n# de teléfono\tphone number")).toEqual([
    "dar <algo>|give & take",
    "# de teléfono|phone number",
  ]);
});

test("reports the lines of titles, headers and comments", () => {
  const text = "Unit 4\nSpanish,English\n// sky\nel sol,sun";

  expect(parseImport(text, { targetLang: "es" }).skippedLineNumbers).toEqual([1, 2, 3]);
});
