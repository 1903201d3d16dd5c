import type { TargetLanguage } from "@/lib/api/schema.gen";

import { createRow, detectColumns, listColumns, type Column, type ColumnMapping } from "./columns";
import { EXPORT_COLUMNS, parseExportFile } from "./export-format";
import { splitFields } from "./fields";
import { readRecords } from "./records";
import type { Separator } from "./separators";
import { validateRows, type ImportRow } from "./validation";

export interface ImportOptions {
  targetLang: TargetLanguage;
  /** Selects the translation when a header names several languages. */
  nativeLang?: string;
  /** Overrides the detected separator. */
  separator?: Separator;
  /** Overrides the detected columns. */
  columns?: ColumnMapping;
  /** The lines with an ambiguous reading that the learner has confirmed. */
  confirmedLineNumbers?: number[];
}

export interface ParsedImport {
  rows: ImportRow[];
  separator: Separator;
  columns: ColumnMapping;
  availableColumns: Column[];
  /** The comments, titles and headers, which are not in `rows`. */
  skippedLineNumbers: number[];
}

/**
 * Reads exported or typed flashcards in four stages: records, fields, columns and validation.
 * It accepts any text, and reports each problem as the `error` of a row.
 */
export function parseImport(text: string, options: ImportOptions): ParsedImport {
  const source = readRecords(text, options.separator);
  const exportedTable = source.separator === "comma" ? parseExportFile(text) : null;
  const table = exportedTable ?? splitFields(source, options.targetLang);
  const availableColumns = listColumns(table, source.metadataColumns);
  const columns =
    options.columns ??
    (exportedTable ? EXPORT_COLUMNS : detectColumns(availableColumns, options.targetLang, options.nativeLang));
  const rows = table.records.map((record) => createRow(record, columns));
  return {
    rows: validateRows(rows, options.confirmedLineNumbers ?? []),
    separator: source.separator,
    columns,
    availableColumns,
    skippedLineNumbers: table.skippedLineNumbers,
  };
}
