// Stage 3: selects the columns that hold the term, the translation and the example.
import { compact, maxBy, range, uniq } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";
import { splitArticle } from "@/lib/words/parse-term";

import { parseColumnName, type ColumnName } from "./column-names";
import type { Table, TableRecord } from "./fields";
import { getSampleFraction, SAMPLE_SIZE } from "./sample";
import type { ImportRow } from "./validation";

/** Zero-based column indexes. */
export interface ColumnMapping {
  term: number;
  translation: number;
  example: number | null;
}

export interface Column extends ColumnName {
  index: number;
  name: string;
  /** The non-empty values of the first records. */
  values: string[];
}

const DEFAULT_MAPPING: ColumnMapping = { term: 0, translation: 1, example: null };
// Text without letters, a level, a timestamp, a URL, a media file or a phonetic transcription.
const NON_VOCABULARY = /^\P{L}*$|^[abc][12]$|^\d{4}-\d\d-|^https?:|\.(mp3|jpg|png)$|^\/.*\/$|^\[.*\]$/iu;
const GRAMMAR_LABEL = /^([nvmf]|n[mf]|adj|adv|prep|noun|verbo?|adjective|adjetivo|adverb(io)?|sustantivo|phrase)\.?$/i;
const MIN_SENTENCE_WORD_COUNT = 3;
// Letters and endings that are frequent in one language and rare in the other.
const TYPICAL_SPELLINGS: Record<TargetLanguage, RegExp> = {
  en: /[wk]|th|sh|gh|ee|oo|ou|ss|tt|(ing|\wy|[tpgmfh])$/i,
  es: /[ñáéíóú¿¡]|([ao]s?|[ai]r|rse|dad)$/i,
};
const NON_LATIN_TEXT = /^[^a-z]+$/i;
const MIN_DECISIVE_SCORE = 2;
const DECISIVE_FRACTION = 0.3;

/** Lists the columns that have a name or a value. */
export function listColumns({ records, header }: Table, metadataColumns: number[]): Column[] {
  const sample = records.filter(({ hasOtherSeparator }) => !hasOtherSeparator).slice(0, SAMPLE_SIZE);
  const columnCount = maxBy(sample, ({ fields }) => fields.length)?.fields.length ?? 0;
  return range(Math.max(columnCount, header.length))
    .map((index): Column => {
      const name = header[index] ?? "";
      const values = compact(sample.map(({ fields }) => fields[index]));
      return {
        index,
        name,
        values,
        ...(metadataColumns.includes(index) ? { role: "metadata" } : parseColumnName(name)),
      };
    })
    .filter(({ name, values }) => name !== "" || values.length > 0);
}

/** Selects columns by their names, and otherwise by their values. */
export function detectColumns(columns: Column[], targetLang: TargetLanguage, nativeLang?: string): ColumnMapping {
  const candidates = listCandidates(columns);
  const term =
    candidates.find(({ lang }) => lang === targetLang) ??
    candidates.find(({ role, lang }) => role === "term" && !lang) ??
    candidates.find(({ role, lang }) => !role && !lang) ??
    candidates.find(({ lang }) => !lang) ??
    candidates[0];
  const remaining = candidates.filter((column) => column !== term);
  const translation =
    remaining.find(({ lang }) => lang && lang === nativeLang) ??
    remaining.find(({ role }) => role === "translation") ??
    remaining.find(({ lang }) => lang && lang !== targetLang) ??
    remaining.find(({ role }) => role) ??
    remaining[0];
  if (!term || !translation) return DEFAULT_MAPPING;

  const otherColumns = columns.filter((column) => column !== term && column !== translation);
  const example = findExampleColumn(otherColumns, targetLang)?.index ?? null;
  const mapping = { term: term.index, translation: translation.index, example };
  return isReversed(term, translation, targetLang) ? swapColumns(mapping) : mapping;
}

/** Returns the strictest selection of columns that still has one for each side of a card. */
function listCandidates(columns: Column[]): Column[] {
  const rowCount = maxBy(columns, ({ values }) => values.length)?.values.length ?? 0;
  const contentColumns = columns.filter(({ role }) => role !== "metadata");
  const textColumns = contentColumns.filter((column) => column.role !== "example" && hasVocabulary(column));
  // A category or a note has few distinct values.
  const vocabularyColumns = textColumns.filter(
    ({ role, lang, values }) => role ?? lang ?? uniq(values).length > rowCount / 2,
  );
  return [vocabularyColumns, textColumns, contentColumns].find(({ length }) => length >= 2) ?? columns;
}

function hasVocabulary({ values }: Column): boolean {
  return getSampleFraction(values, (value) => NON_VOCABULARY.test(value) || GRAMMAR_LABEL.test(value)) <= 0.5;
}

function findExampleColumn(columns: Column[], targetLang: TargetLanguage): Column | undefined {
  const candidates = columns.filter(({ lang, values }) =>
    lang ? lang === targetLang : scoreSpelling(values, targetLang) > -getDecisiveScore(values),
  );
  const isSentence = (value: string) => value.split(" ").length >= MIN_SENTENCE_WORD_COUNT;
  return (
    candidates.find(({ role }) => role === "example") ??
    candidates.find(({ name, role, values }) => !name && !role && getSampleFraction(values, isSentence) > 0.5)
  );
}

/** Whether the spelling of the two columns shows that the list starts with the translation. */
function isReversed(term: Column, translation: Column, targetLang: TargetLanguage): boolean {
  if (term.lang ?? translation.lang) return false;
  const difference = scoreSpelling(translation.values, targetLang) - scoreSpelling(term.values, targetLang);
  return difference >= 2 * getDecisiveScore(term.values);
}

/** Counts the values that look like `lang`, less those that look like another language. */
function scoreSpelling(values: string[], lang: TargetLanguage): number {
  const nonLatinCount = values.filter((value) => NON_LATIN_TEXT.test(value)).length;
  return countTypicalValues(values, lang) - countTypicalValues(values, lang === "en" ? "es" : "en") - nonLatinCount;
}

function countTypicalValues(values: string[], lang: TargetLanguage): number {
  return values.filter((value) => TYPICAL_SPELLINGS[lang].test(value) || splitArticle(value, lang).article).length;
}

function getDecisiveScore(values: string[]): number {
  return Math.max(MIN_DECISIVE_SCORE, DECISIVE_FRACTION * values.length);
}

export function swapColumns(mapping: ColumnMapping): ColumnMapping {
  return { ...mapping, term: mapping.translation, translation: mapping.term };
}

/** Assigns the column at `index` to one side of the card, without leaving that column assigned twice. */
export function assignColumn(mapping: ColumnMapping, side: "term" | "translation", index: number): ColumnMapping {
  const swappedMapping = swapColumns(mapping);
  if (swappedMapping[side] === index) return swappedMapping;
  return { ...mapping, [side]: index, example: mapping.example === index ? null : mapping.example };
}

export function createRow(
  { lineNumber, fields, hasOtherSeparator, error }: TableRecord,
  mapping: ColumnMapping,
): ImportRow {
  // A line with another separator has only the two sides, in the order of their columns.
  const pairMapping = mapping.term < mapping.translation ? DEFAULT_MAPPING : swapColumns(DEFAULT_MAPPING);
  const { term, translation, example } = hasOtherSeparator ? pairMapping : mapping;
  return {
    lineNumber,
    term: fields[term] ?? "",
    translation: fields[translation] ?? "",
    example: (example !== null && fields[example]) || null,
    error,
  };
}
