import { compact } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";

import type { ColumnMapping } from "./column-mapping";
import { detectColumns, listColumns, type Column } from "./detect-columns";
import { readTable } from "./read-table";
import type { Separator } from "./separators";
import type { SourceRecord } from "./split-records";
import { validateRows, type ImportRow } from "./validate-rows";

export interface ImportOptions {
  targetLang: TargetLanguage;
  /** Selects the translation when a header names several languages. */
  nativeLang?: string;
  /** Overrides the detected separator. */
  separator?: Separator;
  /** Overrides the detected columns. */
  columns?: ColumnMapping;
}

export interface ParsedImport {
  rows: ImportRow[];
  separator: Separator;
  columns: ColumnMapping;
  availableColumns: Column[];
  /** The comments, titles and headers, which are not in `rows`. */
  skippedLineNumbers: number[];
}

/** Reads exported or typed flashcards. It accepts any text, and reports each problem as the `error` of a row. */
export function parseImport(text: string, options: ImportOptions): ParsedImport {
  const table = readTable(text, options.targetLang, options.separator);
  const { separator, records, skippedLineNumbers } = table;
  const availableColumns = listColumns(table);
  const columns = options.columns ?? detectColumns(availableColumns, options.targetLang, options.nativeLang);
  const isPairList = !table.header && records.every(({ fields }) => compact(fields).length <= 2);
  const rows = validateRows(records.map((record) => createRow(record, columns, isPairList)));
  return { rows, separator, columns, availableColumns, skippedLineNumbers };
}

function createRow(record: SourceRecord, columns: ColumnMapping, isPairList: boolean): ImportRow {
  const { lineNumber, fields } = record;
  const error = record.isOtherLanguage ? "other_language" : null;

  // Column indexes do not apply to a line with another separator, or to a list that is aligned with repeated tabs.
  const pair = record.isFallback ? [...fields] : compact(fields);
  if (record.isFallback || (isPairList && pair.length === 2)) {
    const [term = "", translation = ""] = columns.term > columns.translation ? pair.reverse() : pair;
    return { lineNumber, term, translation, example: null, error };
  }
  return {
    lineNumber,
    term: fields[columns.term] ?? "",
    translation: fields[columns.translation] ?? "",
    example: (columns.example !== null && fields[columns.example]) || null,
    error,
  };
}
