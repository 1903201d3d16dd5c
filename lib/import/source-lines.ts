import { compact } from "es-toolkit";

export interface SourceLine {
  lineNumber: number;
  text: string;
}

export const LINE_BREAK = /\r?\n|[\r\v\f\u0085\u2028\u2029]/;
// Soft hyphen, end-of-file mark, zero-width space, direction marks, word joiner and byte order mark.
const INVISIBLE_CHARACTERS = /[\u00ad\u001a\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
// A bullet with an optional checkbox, or a list number such as "1." or "1)".
const LIST_MARKER = /^\s*(?:[•◦▪●·]\s*|[-*+–]\s+(?:\[[ x]\]\s+)?|\d{1,4}(?:\.-|[.)])(?:\s+|(?=[a-z¿¡]{2})))/i;

/** Splits `text` into lines without their list markers. */
export function splitLines(text: string): SourceLine[] {
  const lines = text
    .replace(INVISIBLE_CHARACTERS, "")
    .split(LINE_BREAK)
    .map((line, index) => ({ lineNumber: index + 1, text: line.replace(LIST_MARKER, "") }))
    .filter((line) => line.text.trim() !== "");
  return lines.length === 1 ? lines.flatMap(splitSemicolonRows) : lines;
}

/** A line with a tab is a row, such as "# de teléfono<tab>phone number". So is the header "#,term,translation". */
export function isComment({ text }: SourceLine): boolean {
  return /^(\/\/|#(?![,;|]))[^\t]*$/.test(text.trim());
}

/** Quizlet can export a whole set on one line, with a semicolon between rows. Unlike CSV, it never quotes a field. */
function splitSemicolonRows(line: SourceLine): SourceLine[] {
  const rows = compact(line.text.trim().split(/;(?! )/));
  const isRowList = rows.length > 1 && rows.every((row) => !row.startsWith('"') && /\t|,\S| - /.test(row));
  return isRowList ? rows.map((text) => ({ ...line, text })) : [line];
}
