// Stage 2: splits each record into plain-text fields, and separates the header, titles and comments from the cards.
import { compact, isEqual, partition, uniqBy } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";

import { findLanguageCode, isHeader } from "./column-names";
import type { Source, SourceRecord } from "./records";
import { getSampleFraction } from "./sample";
import { hasUnpaddedField, SEPARATOR_SYNTAXES, splitUnquotedText, type Separator } from "./separators";
import { stripMarkup } from "./strip-markup";
import type { ImportRowError } from "./validation";

export interface TableRecord {
  lineNumber: number;
  fields: string[];
  /** True for a line that lacks the separator of the text, and was split in two at another one. */
  hasOtherSeparator: boolean;
  error: ImportRowError | null;
}

export interface Table {
  header: string[];
  records: TableRecord[];
  /** The comments, titles and headers. */
  skippedLineNumbers: number[];
}

// A line with a tab is a card, such as "# de teléfono<tab>phone number", and "#,term,translation" is a header.
const COMMENT = /^\s*(\/\/|```|#(?![,;|]))[^\t]*\t*$/;
// Also matches a horizontal rule, and the line below the header of a Markdown table.
const BLANK_RECORD = /^[-\s:=_*,;|"]*$/;
const OTHER_SEPARATORS: Separator[] = ["tab", "arrow", "equals", "comma", "dash"];
const MAX_TITLE_COUNT = 10;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 100;
/** The fraction of records that can have fewer fields than the table has columns. */
const SHORT_RECORD_FRACTION = 0.2;
/** When this fraction of the records has one separator, a line with another one is more often a title than a card. */
const UNIFORM_FRACTION = 0.9;

export function splitFields({ records, separator, headerText }: Source, targetLang: TargetLanguage): Table {
  const [comments, contents] = partition(records, ({ text }) => COMMENT.test(text));
  const splitRecords = contents
    .map((record) => splitRecord(record, separator))
    .filter(({ fields }) => !BLANK_RECORD.test(fields.join("")));
  const orientedRecords = orientSavedPhrases(splitRecords, targetLang);

  const headerRecord = orientedRecords
    .slice(0, MAX_TITLE_COUNT + 1)
    .find(({ fields }) => isHeader(cleanFields(fields)));
  const [titles, cards] = partition(orientedRecords, (record) => isTitleOrHeader(record, headerRecord));
  const header = cleanFields(headerText ? splitUnquotedText(headerText, separator) : (headerRecord?.fields ?? []));

  const fittedCards = separator === "tab" ? removeAlignmentTabs(cards) : joinExtraFields(cards, separator, header);
  return {
    header,
    records: splitAtOtherSeparators(fittedCards, separator).map((card) => ({
      ...card,
      fields: cleanFields(card.fields),
    })),
    skippedLineNumbers: [...comments, ...titles].map(({ lineNumber }) => lineNumber).sort((a, b) => a - b),
  };
}

function splitRecord({ lineNumber, text, quotedFields }: SourceRecord, separator: Separator): TableRecord {
  const fields = quotedFields ?? splitUnquotedText(text, separator);
  // Punctuation can be part of the text that an unclosed quote starts. A tab cannot.
  const isPunctuation = separator === "comma" || separator === "semicolon";
  const hasUnclosedQuote = isPunctuation && !quotedFields && fields.some((field) => /^\s*"[^"]*$/.test(field));
  return { lineNumber, fields, hasOtherSeparator: false, error: hasUnclosedQuote ? "unclosed_quote" : null };
}

function cleanFields(fields: string[]): string[] {
  return fields.slice(0, MAX_COLUMN_COUNT).map(stripMarkup);
}

/** Google Translate exports two language names and then two texts. Keeps the texts, with the one in `targetLang` first. */
function orientSavedPhrases(records: TableRecord[], targetLang: TargetLanguage): TableRecord[] {
  const isSavedPhrase = ({ fields }: TableRecord) => fields.length >= 4 && fields.slice(0, 2).every(findLanguageCode);
  if (getSampleFraction(records, isSavedPhrase) <= 0.5) return records;

  return records.map((record) => {
    if (record.fields.length < 4) return record;
    const langs = record.fields.slice(0, 2).map(findLanguageCode);
    const texts = record.fields.slice(2, 4);
    const error = langs.includes(targetLang) ? record.error : "other_language";
    return { ...record, fields: langs[1] === targetLang ? texts.reverse() : texts, error };
  });
}

/** Matches the header, each repetition of it, and each record above it that is not a complete row. */
function isTitleOrHeader(record: TableRecord, header: TableRecord | undefined): boolean {
  if (!header) return false;
  if (record.lineNumber >= header.lineNumber) return isEqual(record.fields, header.fields);
  return compact(record.fields).length < Math.min(compact(header.fields).length, 3);
}

/** A typed list aligns its second column with a varying number of tabs. A spreadsheet's rows all have the same number. */
function removeAlignmentTabs(records: TableRecord[]): TableRecord[] {
  const splitRecords = records.filter(({ fields }) => fields.length > 1);
  const isAligned =
    uniqBy(splitRecords, ({ fields }) => fields.length).length > 1 &&
    splitRecords.every(({ fields }) => fields.filter(hasText).length <= 2) &&
    getSampleFraction(splitRecords, ({ fields }) => fields.findLastIndex(hasText) > 1) >= 0.5;
  return isAligned ? records.map((record) => ({ ...record, fields: record.fields.filter(hasText) })) : records;
}

/** Rejoins the fields that were split at a separator inside unquoted text, as in "la cima,top, summit". */
function joinExtraFields(records: TableRecord[], separator: Separator, header: string[]): TableRecord[] {
  const { joiner, delimiter } = SEPARATOR_SYNTAXES[separator];
  const isUnpadded = delimiter && getSampleFraction(records, ({ fields }) => hasUnpaddedField(fields)) > 0.5;
  const joinFields = ({ fields }: TableRecord) => (isUnpadded ? joinPaddedFields(fields, delimiter) : fields);
  const columnCount = Math.max(header.length || estimateColumnCount(records.map(joinFields)), MIN_COLUMN_COUNT);

  return records.map((record) => {
    if (record.fields.length <= columnCount) return record;
    const joinedFields = joinFields(record);
    const fields = joinedFields.length >= columnCount ? joinedFields : record.fields;
    const lastParts = compact(fields.slice(columnCount - 1).map((part) => part.trim()));
    // In a table, any column can be the one that was split.
    const isAmbiguous = isUnpadded && columnCount > MIN_COLUMN_COUNT && lastParts.length > 1;
    return {
      ...record,
      fields: [...fields.slice(0, columnCount - 1), lastParts.join(joiner)],
      error: record.error ?? (isAmbiguous ? "extra_fields" : null),
    };
  });
}

function estimateColumnCount(rows: string[][]): number {
  const fieldCounts = rows
    .map((fields) => fields.length)
    .filter((count) => count > 1)
    .sort((a, b) => a - b);
  if (fieldCounts.length === 1) return MIN_COLUMN_COUNT;
  return fieldCounts[Math.floor(fieldCounts.length * SHORT_RECORD_FRACTION)] ?? MIN_COLUMN_COUNT;
}

/** Appends each field that starts with a space to the previous one. */
function joinPaddedFields(fields: string[], delimiter: string): string[] {
  const joinedFields: string[] = [];
  for (const field of fields) {
    const isContinuation = field.startsWith(" ") && joinedFields.length > 0;
    joinedFields.push(isContinuation ? `${joinedFields.pop()}${delimiter}${field}` : field);
  }
  return joinedFields;
}

/** Splits each line that lacks `separator` at another one, and flags it if it can also be a title or a continuation. */
function splitAtOtherSeparators(records: TableRecord[], separator: Separator): TableRecord[] {
  const splitFraction = getSampleFraction(records, ({ fields }) => fields.length > 1);
  return records.map((record) => {
    if (record.fields.length > 1) return record;
    const text = record.fields.join("").trim();
    const other = OTHER_SEPARATORS.find((name) => name !== separator && splitUnquotedText(text, name).length > 1);
    if (!other) return record;

    const [first = "", ...rest] = splitUnquotedText(text, other);
    const fields = [first, rest.join(SEPARATOR_SYNTAXES[other].joiner)];
    const isProse = other === "comma" && !hasUnpaddedField(fields);
    const isAmbiguous = isProse ? splitFraction > 0.5 : splitFraction >= UNIFORM_FRACTION;
    return { ...record, fields, hasOtherSeparator: true, error: isAmbiguous ? "other_separator" : record.error };
  });
}

function hasText(field: string): boolean {
  return field.trim() !== "";
}
