// Stage 1: divides a text into records, one for each card.
import { chunk, compact, takeWhile } from "es-toolkit";
import Papa from "papaparse";

import { getSampleFraction } from "./sample";
import { detectSeparator, hasSeparator, SEPARATOR_SYNTAXES, SEPARATORS, type Separator } from "./separators";

export interface SourceRecord {
  lineNumber: number;
  /** The first line. A record has more lines only inside a quoted field. */
  text: string;
  /** Set when the record contains quotes, and is valid CSV. */
  quotedFields?: string[];
}

export interface Source {
  records: SourceRecord[];
  separator: Separator;
  /** The column names of Anki's "#columns:", joined by the separator. */
  headerText: string | undefined;
  /** The indexes of the columns in which Anki stores its own data. */
  metadataColumns: number[];
}

export const LINE_BREAK = /\r?\n|[\r\v\f\u0085\u2028\u2029]/;
// Soft hyphen, end-of-file mark, zero-width space, direction marks, word joiner and byte order mark.
const INVISIBLE_CHARACTERS = /[\u00ad\u001a\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
// A bullet with an optional checkbox, or a list number such as "1." or "1)".
const LIST_MARKER = /^\s*(?:[•◦▪●·]\s*|[-*+–]\s+(?:\[[ x]\]\s+)?|\d{1,4}(?:\.-|[.)])(?:\s+|(?=[a-z¿¡]{2})))/i;
// A spreadsheet that saves the file again can quote a directive.
const ANKI_DIRECTIVE = /^"?#(separator|html|columns|tags|deck|notetype|[a-z ]+ column):(.*)$/i;
const EXCEL_DIRECTIVE = /^"?(sep)=(.)/i;
const METADATA_DIRECTIVES = ["guid column", "notetype column", "deck column", "tags column"];
const PARENTHESIZED_TRANSLATION = /\s\(([^()]+)\)\s*$/;
const LAYOUT_FRACTION = 0.75;
/** A text with more malformed quotes than this is not CSV, and its remaining quotes are plain characters. */
const MAX_QUOTE_ERROR_COUNT = 10;

export function readRecords(text: string, selectedSeparator?: Separator): Source {
  const allLines = text
    .replace(INVISIBLE_CHARACTERS, "")
    .split(LINE_BREAK)
    .map((line, index) => ({ lineNumber: index + 1, text: line.replace(LIST_MARKER, "") }))
    .filter((line) => line.text.trim() !== "");
  const { lineCount, ...directives } = readDirectives(allLines);
  const lines = arrangeOneCardPerLine(allLines.slice(lineCount));
  const separator = selectedSeparator ?? directives.separator ?? detectSeparator(joinLines(lines));
  const { delimiter } = SEPARATOR_SYNTAXES[separator];
  return { ...directives, separator, records: delimiter ? parseQuoting(lines, delimiter) : lines };
}

/** Reads the leading lines in which Anki ("#separator:tab") and Excel ("sep=;") describe a file. */
function readDirectives(lines: SourceRecord[]) {
  const matchDirective = ({ text }: SourceRecord) => ANKI_DIRECTIVE.exec(text) ?? EXCEL_DIRECTIVE.exec(text);
  const matches = takeWhile(lines, (line) => matchDirective(line) !== null).map(matchDirective);
  const values = new Map(matches.map((match) => [match?.[1]?.toLowerCase(), match?.[2]]));
  const separatorText = values.get("separator") ?? values.get("sep") ?? "";
  return {
    lineCount: matches.length,
    separator: SEPARATORS.find(
      (name) => name === separatorText.trim().toLowerCase() || SEPARATOR_SYNTAXES[name].delimiter === separatorText,
    ),
    headerText: values.get("columns"),
    metadataColumns: METADATA_DIRECTIVES.filter((name) => values.has(name)).map(
      (name) => parseInt(values.get(name) ?? "", 10) - 1,
    ),
  };
}

/** Rewrites the other layouts: all cards on one line, "el sol (sun)", and two lines followed by a blank one. */
function arrangeOneCardPerLine(lines: SourceRecord[]): SourceRecord[] {
  if (lines.length === 1) return lines.flatMap(splitSemicolonRows);
  if (getSampleFraction(lines, ({ text }) => !hasSeparator(text)) < LAYOUT_FRACTION) return lines;
  if (getSampleFraction(lines, ({ text }) => PARENTHESIZED_TRANSLATION.test(text)) >= LAYOUT_FRACTION) {
    return lines.map((line) => ({ ...line, text: line.text.replace(PARENTHESIZED_TRANSLATION, "\t$1") }));
  }
  if (!hasTwoLineParagraphs(lines)) return lines;
  return chunk(lines, 2).map((pair) =>
    pair.reduce((first, second) => ({ ...first, text: `${first.text}\t${second.text}` })),
  );
}

/** Quizlet can export a whole set on one line, with a semicolon between rows. Unlike CSV, it never quotes a field. */
function splitSemicolonRows(line: SourceRecord): SourceRecord[] {
  const rows = compact(line.text.trim().split(/;(?! )/));
  const isCard = (row: string) => !row.startsWith('"') && /\t|,(?! )| - /.test(row);
  return rows.length > 1 && getSampleFraction(rows, isCard) > 0.5 ? rows.map((text) => ({ ...line, text })) : [line];
}

function hasTwoLineParagraphs(lines: SourceRecord[]): boolean {
  if (lines.length < 4 || lines.length % 2 !== 0) return false;
  return lines.every(({ lineNumber }, index) => {
    const continuesParagraph = lines[index - 1]?.lineNumber === lineNumber - 1;
    return continuesParagraph === (index % 2 === 1);
  });
}

/** Parses `lines` as CSV. A line with malformed quotes stays plain text, and parsing resumes after it. */
function parseQuoting(lines: SourceRecord[], delimiter: string, errorCount = 0): SourceRecord[] {
  if (lines.length === 0 || errorCount > MAX_QUOTE_ERROR_COUNT) return lines;
  // papaparse recognizes an opening quote only directly after the delimiter.
  const text = joinLines(lines).replace(new RegExp(`(^|[${delimiter}]) +"(?!")`, "gm"), '$1"');
  const { data, errors } = Papa.parse<string[]>(`${text}\n`, { delimiter, newline: "\n" });

  const records: SourceRecord[] = [];
  let lineIndex = 0;
  for (const [rowIndex, fields] of data.entries()) {
    const line = lines[lineIndex];
    if (!line) break;
    if (rowIndex === errors[0]?.row || fields.some(containsRows)) {
      return records.concat(line, parseQuoting(lines.slice(lineIndex + 1), delimiter, errorCount + 1));
    }
    records.push(line.text.includes('"') ? { ...line, quotedFields: fields } : line);
    lineIndex += fields.join("").split("\n").length;
  }
  return records;
}

/** Two unrelated quotes are valid CSV, but enclose the tab-separated rows between them. In HTML, a tab only indents. */
function containsRows(field: string): boolean {
  return field.includes("\n") && field.includes("\t") && !field.includes("</");
}

function joinLines(lines: SourceRecord[]): string {
  return lines.map(({ text }) => text).join("\n");
}
