// The CSV file of an exported collection. docs/import.md gives the reason for each part.
import Papa from "papaparse";

import { cleanText, type WordInput } from "@/lib/words/word-schemas";
import type { CsvFile } from "@/services/sharing/sharing-service";

import type { ColumnMapping } from "./columns";
import type { Table } from "./fields";

const COLUMN_NAMES = ["Front", "Back", "Example", "Definition", "Tags"];
const HEADER_LINES = [
  "#separator:Comma",
  "#html:false",
  `#tags column:${COLUMN_NAMES.length}`,
  `#columns:${COLUMN_NAMES.join()}`,
];
const HEADER = HEADER_LINES.map((line) => `${line}\r\n`).join("");

// In a locale whose list separator is the semicolon, a spreadsheet also starts a cell after each semicolon.
const FORMULA_START = /(^|;)(?=['"]*[-+=@])/g;
const ESCAPED_FORMULA_START = /(^|;)'(?=['"]*[-+=@])/g;

export const EXPORT_COLUMNS: ColumnMapping = { term: 0, translation: 1, example: 2 };

export function createExportFile(title: string, words: WordInput[]): CsvFile {
  const baseName = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim() || "Dilo";
  const rows = words.map(({ term, translation, example, definition }) =>
    [term, translation, example, definition, ""].map((text) => cleanText(text ?? "").replace(FORMULA_START, "$1'")),
  );
  return { name: `${baseName}.csv`, text: Papa.BYTE_ORDER_MARK + HEADER + Papa.unparse(rows, { quotes: true }) };
}

/** Returns the verbatim fields of an exported file, in which nothing is markup or a title. Any other text gives null. */
export function parseExportFile(text: string): Table | null {
  if (!text.trimStart().startsWith(HEADER)) return null;
  const body = text.trim().slice(HEADER.length);
  const { data: rows, errors } = Papa.parse<string[]>(body, { delimiter: ",", transform: unescapeFormulas });
  if (errors.length > 0 || rows.some((fields) => fields.length !== COLUMN_NAMES.length)) return null;

  const records = rows.map((fields, index) => ({
    lineNumber: HEADER_LINES.length + index + 1,
    fields,
    hasOtherSeparator: false,
    error: null,
  }));
  return { header: COLUMN_NAMES, records, skippedLineNumbers: [] };
}

/** Removes the apostrophes that stop a spreadsheet from reading `field` as a formula. */
export function unescapeFormulas(field: string): string {
  return field.replace(ESCAPED_FORMULA_START, "$1");
}
