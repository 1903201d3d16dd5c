import { compact, maxBy, range, uniq } from "es-toolkit";

import type { TargetLanguage } from "@/lib/api/schema.gen";

import { swapColumns, type ColumnMapping } from "./column-mapping";
import { getFraction } from "./get-fraction";
import { parseColumnName, type ColumnName } from "./header";
import { detectLanguage } from "./languages";
import { SAMPLE_SIZE, type Table } from "./read-table";

export interface Column extends ColumnName {
  index: number;
  name: string;
  /** The non-empty values of the first records. */
  values: string[];
}

// Text without letters, a level, a timestamp, a URL, a media file or a phonetic transcription.
const NON_VOCABULARY = /^\P{L}*$|^[abc][12]$|^\d{4}-\d\d-|^https?:|\.(mp3|jpg|png)$|^\/.*\/$|^\[.*\]$/iu;
const GRAMMAR_LABEL = /^([nvmf]|n[mf]|adj|adv|prep|noun|verbo?|adjective|adjetivo|adverb(io)?|sustantivo|phrase)\.?$/i;
const MIN_SENTENCE_WORD_COUNT = 3;

/** Lists the columns that have a name or a value. */
export function listColumns({ records, header = [], metadataColumns }: Table): Column[] {
  const sample = records.filter(({ isFallback }) => !isFallback).slice(0, SAMPLE_SIZE);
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
  if (!term || !translation) return { term: 0, translation: 1, example: null };

  const otherColumns = columns.filter((column) => column !== term && column !== translation);
  const example = findExampleColumn(otherColumns, targetLang)?.index ?? null;
  const mapping = { term: term.index, translation: translation.index, example };
  return isReversed(term, translation, targetLang) ? swapColumns(mapping) : mapping;
}

/** Returns the strictest selection of columns that still has one for each side of a card. */
function listCandidates(columns: Column[]): Column[] {
  const rowCount = maxBy(columns, ({ values }) => values.length)?.values.length ?? 0;
  const contentColumns = columns.filter(({ role }) => role !== "metadata");
  const textColumns = contentColumns.filter((column) => column.role !== "example" && hasText(column));
  // A category or a note has few distinct values.
  const vocabularyColumns = textColumns.filter(
    ({ role, lang, values }) => role ?? lang ?? uniq(values).length > rowCount / 2,
  );
  return [vocabularyColumns, textColumns, contentColumns].find(({ length }) => length >= 2) ?? columns;
}

function hasText({ values }: Column): boolean {
  return getFraction(values, (value) => NON_VOCABULARY.test(value) || GRAMMAR_LABEL.test(value)) <= 0.5;
}

function findExampleColumn(columns: Column[], targetLang: TargetLanguage): Column | undefined {
  const candidates = columns.filter(
    ({ lang, values }) => (lang ?? detectLanguage(values) ?? targetLang) === targetLang,
  );
  const isSentence = (value: string) => value.split(" ").length >= MIN_SENTENCE_WORD_COUNT;
  return (
    candidates.find(({ role }) => role === "example") ??
    candidates.find(({ name, role, values }) => !name && !role && getFraction(values, isSentence) > 0.5)
  );
}

/** Whether the spelling of both columns shows that the list starts with the translation. */
function isReversed(term: Column, translation: Column, targetLang: TargetLanguage): boolean {
  if (term.lang ?? translation.lang) return false;
  const termLang = detectLanguage(term.values) ?? targetLang;
  return termLang !== targetLang && detectLanguage(translation.values) === targetLang;
}
