import { compact, isEqual, partition } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";

import { readDirectives } from "./directives";
import { isGoogleTranslateExport, orientSavedPhrase } from "./google-translate";
import { isHeader } from "./header";
import { insertSeparators } from "./insert-separators";
import { mergeExtraFields } from "./merge-extra-fields";
import { detectSeparator, splitUnquotedText, type Separator } from "./separators";
import { isComment, splitLines } from "./source-lines";
import { splitRecords, type SourceRecord } from "./split-records";
import { stripMarkup } from "./strip-markup";

/** The number of lines from which the format of a text is detected. */
export const SAMPLE_SIZE = 200;
const MAX_TITLE_COUNT = 10;
// Also matches a horizontal rule, and the line below the header of a Markdown table.
const BLANK_FIELD = /^[-\s:=_*,;]*$/;

export interface Table {
  separator: Separator;
  header: string[] | undefined;
  metadataColumns: number[];
  records: SourceRecord[];
  /** The comments, titles and headers. */
  skippedLineNumbers: number[];
}

export function readTable(text: string, targetLang: TargetLanguage, selectedSeparator?: Separator): Table {
  const allLines = splitLines(text);
  const directives = readDirectives(allLines);
  const [comments, contentLines] = partition(allLines.slice(directives.lineCount), isComment);
  const lines = insertSeparators(contentLines);
  const separator =
    selectedSeparator ?? directives.separator ?? detectSeparator(lines.slice(0, SAMPLE_SIZE).map((line) => line.text));

  const rawRecords = splitRecords(lines, separator).filter(({ fields }) => !BLANK_FIELD.test(fields.join("")));
  const orientedRecords = isGoogleTranslateExport(rawRecords.slice(0, SAMPLE_SIZE))
    ? rawRecords.map((record) => orientSavedPhrase(record, targetLang))
    : rawRecords;

  const headerRecord = findHeaderRecord(orientedRecords);
  const [titles, dataRecords] = partition(orientedRecords, (record) => isTitleOrHeader(record, headerRecord));
  const header = directives.headerText ? splitUnquotedText(directives.headerText, separator) : headerRecord?.fields;

  return {
    separator,
    header: header?.map(stripMarkup),
    metadataColumns: directives.metadataColumns,
    records: mergeExtraFields(dataRecords, separator, header).map((record) => ({
      ...record,
      fields: record.fields.map(stripMarkup),
    })),
    skippedLineNumbers: [...comments, ...titles].map(({ lineNumber }) => lineNumber).sort((a, b) => a - b),
  };
}

function findHeaderRecord(records: SourceRecord[]): SourceRecord | undefined {
  return records
    .slice(0, MAX_TITLE_COUNT + 1)
    .find(({ fields, isFallback }) => !isFallback && isHeader(fields.map(stripMarkup)));
}

/** Matches the header, each repetition of it, and each record above it that is not a complete row. */
function isTitleOrHeader(record: SourceRecord, header: SourceRecord | undefined): boolean {
  if (!header) return false;
  if (record.lineNumber >= header.lineNumber) return isEqual(record.fields, header.fields);
  return record.isFallback || compact(record.fields).length < Math.min(compact(header.fields).length, 3);
}
