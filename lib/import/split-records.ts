import Papa from "papaparse";

import { SEPARATOR_SYNTAXES, splitUnquotedText, type Separator } from "./separators";
import type { SourceLine } from "./source-lines";

export interface SourceRecord {
  lineNumber: number;
  fields: string[];
  /** True for a line that lacks the separator of the text and was split in two at another one. */
  isFallback: boolean;
  /** True when the record names its languages, and the target language is not among them. */
  isOtherLanguage?: boolean;
}

const FALLBACK_SEPARATORS: Separator[] = ["tab", "arrow", "equals", "comma", "dash"];
const MAX_RECORD_LINE_COUNT = 20;

/** Splits lines into fields. A record spans several lines when a quoted field contains line breaks. */
export function splitRecords(lines: SourceLine[], separator: Separator): SourceRecord[] {
  const { delimiter } = SEPARATOR_SYNTAXES[separator];
  const records: SourceRecord[] = [];
  let nextRecordIndex = 0;

  for (const [index, { lineNumber, text }] of lines.entries()) {
    if (index < nextRecordIndex) continue;
    const quotedRecord =
      delimiter && text.includes('"')
        ? parseQuotedRecord(lines.slice(index, index + MAX_RECORD_LINE_COUNT), delimiter)
        : null;
    const fields = quotedRecord?.fields ?? splitUnquotedText(text, separator);
    const fallbackFields = fields.length === 1 ? splitAtFallbackSeparator(fields.join(), separator) : null;
    records.push({ lineNumber, fields: fallbackFields ?? fields, isFallback: fallbackFields !== null });
    nextRecordIndex = index + (quotedRecord?.lineCount ?? 1);
  }
  return records;
}

/** Parses the record that starts at `lines[0]`. Returns null when its quotes are not CSV quoting but plain text. */
function parseQuotedRecord(lines: SourceLine[], delimiter: string) {
  // papaparse recognizes an opening quote only directly after the delimiter.
  const paddedQuote = new RegExp(`(^|[${delimiter}]) +"(?!")`, "g");
  const texts = lines.map((line) => line.text);

  for (let lineCount = 1; lineCount <= lines.length; lineCount++) {
    const text = texts.slice(0, lineCount).join("\n").replace(paddedQuote, '$1"').replace(/" +$/, '"');
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
    const fields = data.flat();
    if (errors.some(({ code }) => code !== "MissingQuotes")) return null;
    // Two unrelated quotes would otherwise merge all the rows between them into one field.
    if (fields.some((field) => field.includes("\n") && field.includes("\t"))) return null;
    if (errors.length === 0) return { fields, lineCount };
  }
  return null;
}

function splitAtFallbackSeparator(text: string, excludedSeparator: Separator): string[] | null {
  for (const separator of FALLBACK_SEPARATORS.filter((name) => name !== excludedSeparator)) {
    const [first = "", ...rest] = splitUnquotedText(text.trim(), separator);
    if (rest.length > 0) return [first, rest.join(SEPARATOR_SYNTAXES[separator].joiner)];
  }
  return null;
}
