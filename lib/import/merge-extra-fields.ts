import { compact } from "es-toolkit";

import { getFraction } from "./get-fraction";
import { hasUnpaddedField, SEPARATOR_SYNTAXES, type Separator } from "./separators";
import type { SourceRecord } from "./split-records";

const MIN_COLUMN_COUNT = 2;
/** The fraction of records that can have fewer fields than the table has columns. */
const SHORT_RECORD_FRACTION = 0.2;

/** Rejoins the fields that were split at a separator inside unquoted text, as in "la cima,top, summit". */
export function mergeExtraFields(
  records: SourceRecord[],
  separator: Separator,
  header: string[] | undefined,
): SourceRecord[] {
  if (separator === "tab") return records;
  const { joiner, delimiter } = SEPARATOR_SYNTAXES[separator];
  const columnCount = Math.max(header?.length ?? estimateColumnCount(records), MIN_COLUMN_COUNT);
  const isUnpadded = delimiter !== undefined && getFraction(records, ({ fields }) => hasUnpaddedField(fields)) > 0.5;

  return records.map((record) => {
    if (record.fields.length <= columnCount) return record;
    const joinedFields = isUnpadded ? joinPaddedFields(record.fields, joiner) : record.fields;
    const fields = joinedFields.length >= columnCount ? joinedFields : record.fields;
    const lastField = compact(fields.slice(columnCount - 1).map((field) => field.trim())).join(joiner);
    return { ...record, fields: [...fields.slice(0, columnCount - 1), lastField] };
  });
}

function estimateColumnCount(records: SourceRecord[]): number {
  const fieldCounts = records
    .map(({ fields }) => fields.length)
    .filter((count) => count > 1)
    .sort((a, b) => a - b);
  if (fieldCounts.length === 1) return MIN_COLUMN_COUNT;
  return fieldCounts[Math.floor(fieldCounts.length * SHORT_RECORD_FRACTION)] ?? MIN_COLUMN_COUNT;
}

/** Appends each field that starts with a space to the previous one. */
function joinPaddedFields(fields: string[], joiner: string): string[] {
  const joinedFields: string[] = [];
  for (const field of fields) {
    const isContinuation = field.startsWith(" ") && joinedFields.length > 0;
    joinedFields.push(isContinuation ? [joinedFields.pop(), field].join(joiner) : field);
  }
  return joinedFields;
}
