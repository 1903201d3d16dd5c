import type { TargetLanguage } from "@/lib/api/schema.gen";

import { getFraction } from "./get-fraction";
import { findLanguageCode } from "./languages";
import type { SourceRecord } from "./split-records";

// Google Translate exports a saved phrase as: source language, result language, source text, result text.

export function isGoogleTranslateExport(records: SourceRecord[]): boolean {
  return getFraction(records, isSavedPhrase) > 0.5;
}

/** Reduces a saved phrase to its two texts, with the one in `targetLang` first. */
export function orientSavedPhrase(record: SourceRecord, targetLang: TargetLanguage): SourceRecord {
  if (record.fields.length < 4) return record;
  const langs = record.fields.slice(0, 2).map(findLanguageCode);
  const texts = record.fields.slice(2, 4);
  return {
    ...record,
    fields: langs[1] === targetLang ? texts.reverse() : texts,
    isOtherLanguage: isSavedPhrase(record) && !langs.includes(targetLang),
  };
}

function isSavedPhrase({ fields }: SourceRecord): boolean {
  return fields.length >= 4 && fields.slice(0, 2).every(findLanguageCode);
}
