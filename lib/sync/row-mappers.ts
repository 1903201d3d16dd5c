import { pick } from "es-toolkit";

import type { Collection, Enrollment, ReviewLog, ReviewState, Word } from "@/lib/api/schema.gen";
import type { collections, enrollments, reviewLogs, reviewStates, words } from "@/lib/database/schema";
import { addSearchColumns } from "@/lib/words/normalize-text";

// The API has RFC 3339 times where the database has epoch milliseconds.

type CollectionRow = typeof collections.$inferInsert;
type EnrollmentRow = typeof enrollments.$inferInsert;
type WordRow = typeof words.$inferInsert;
type StateRow = typeof reviewStates.$inferInsert;
type LogRow = typeof reviewLogs.$inferInsert;

const formatTime = (time: number) => new Date(time).toISOString();
const formatOptionalTime = (time?: number | null) => (time == null ? null : formatTime(time));
const parseOptionalTime = (time?: string | null) => (time == null ? null : Date.parse(time));

export function serializeCollection(row: CollectionRow): Collection {
  return {
    ...pick(row, ["id", "lang", "title", "theme"]),
    updatedAt: formatTime(row.updatedAt),
    deletedAt: formatOptionalTime(row.deletedAt),
  };
}

export function parseCollection(collection: Collection): CollectionRow {
  return {
    ...collection,
    isBuiltin: false,
    updatedAt: Date.parse(collection.updatedAt),
    deletedAt: parseOptionalTime(collection.deletedAt),
  };
}

export function serializeEnrollment(row: EnrollmentRow): Enrollment {
  return { ...row, updatedAt: formatTime(row.updatedAt) };
}

export function parseEnrollment(enrollment: Enrollment): EnrollmentRow {
  return { ...enrollment, updatedAt: Date.parse(enrollment.updatedAt) };
}

export function serializeWord(row: WordRow): Word {
  return {
    ...pick(row, ["id", "collectionId", "term", "translation", "example", "definition", "source"]),
    createdAt: formatTime(row.createdAt),
    updatedAt: formatTime(row.updatedAt),
    deletedAt: formatOptionalTime(row.deletedAt),
  };
}

export function parseWord(word: Word): WordRow {
  return {
    ...addSearchColumns(word),
    createdAt: Date.parse(word.createdAt),
    updatedAt: Date.parse(word.updatedAt),
    deletedAt: parseOptionalTime(word.deletedAt),
  };
}

export function serializeState(row: StateRow): ReviewState {
  return { ...row, dueAt: formatTime(row.dueAt), updatedAt: formatTime(row.updatedAt) };
}

export function parseState(state: ReviewState): StateRow {
  return { isPaused: false, ...state, dueAt: Date.parse(state.dueAt), updatedAt: Date.parse(state.updatedAt) };
}

export function serializeLog(row: LogRow): ReviewLog {
  return { ...row, at: formatTime(row.at), deletedAt: formatOptionalTime(row.deletedAt) };
}

export function parseLog(log: ReviewLog): LogRow {
  return { ...log, at: Date.parse(log.at), deletedAt: parseOptionalTime(log.deletedAt) };
}
