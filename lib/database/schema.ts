import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import type {
  Call,
  Level,
  LocalizedText,
  Mechanic,
  RejectionCode,
  Stage,
  TargetLanguage,
  ThemeHue,
  WordSource,
} from "@/lib/api/schema.gen";

// Times are epoch milliseconds. There are no foreign keys, because sync can deliver a row before its parent.

export const collections = sqliteTable("collections", {
  id: text("id").primaryKey(),
  lang: text("lang").$type<TargetLanguage>().notNull(),
  title: text("title").notNull(),
  theme: text("theme").notNull(),
  isBuiltin: integer("is_builtin", { mode: "boolean" }).notNull(),
  updatedAt: integer("updated_at").notNull(),
  deletedAt: integer("deleted_at"),
  // Only built-in collections have the remaining columns.
  titles: text("titles", { mode: "json" }).$type<LocalizedText>(),
  minLevel: text("min_level").$type<Level>(),
  maxLevel: text("max_level").$type<Level>(),
  /** The teaching order: by `level`, then by position within it. */
  sortIndex: integer("sort_index"),
  level: text("level").$type<Level>(),
  picture: text("picture"),
  hue: text("hue").$type<ThemeHue>(),
  scene: text("scene"),
});

export const enrollments = sqliteTable("enrollments", {
  collectionId: text("collection_id").primaryKey(),
  isEnrolled: integer("is_enrolled", { mode: "boolean" }).notNull(),
  updatedAt: integer("updated_at").notNull(),
});

export const words = sqliteTable(
  "words",
  {
    id: text("id").primaryKey(),
    collectionId: text("collection_id").notNull(),
    term: text("term").notNull(),
    translation: text("translation").notNull(),
    example: text("example"),
    definition: text("definition"),
    source: text("source").$type<WordSource>().notNull(),
    normalizedTerm: text("normalized_term").notNull(),
    searchText: text("search_text").notNull(),
    /** For a built-in word, its index in the content. */
    createdAt: integer("created_at").notNull(),
    updatedAt: integer("updated_at").notNull(),
    deletedAt: integer("deleted_at"),
    // Only built-in words have the remaining columns.
    level: text("level").$type<Level>(),
    translationLang: text("translation_lang"),
    exampleTranslation: text("example_translation"),
    picture: text("picture"),
  },
  (table) => [
    index("words_by_collection").on(table.collectionId, table.deletedAt, table.createdAt, table.id),
    index("words_by_term").on(table.normalizedTerm, table.collectionId, table.deletedAt),
  ],
);

/** The pictures of the built-in words by language, term and meaning, which own words look up. */
export const sensePictures = sqliteTable("sense_pictures", {
  key: text("key").primaryKey(),
  picture: text("picture").notNull(),
});

export const reviewStates = sqliteTable("review_states", {
  wordId: text("word_id").primaryKey(),
  stage: text("stage").$type<Stage>().notNull(),
  ease: real("ease").notNull(),
  intervalDays: real("interval_days").notNull(),
  dueAt: integer("due_at").notNull(),
  reps: integer("reps").notNull(),
  lapses: integer("lapses").notNull(),
  isPaused: integer("is_paused", { mode: "boolean" }).notNull().default(false),
  updatedAt: integer("updated_at").notNull(),
});

export const reviewLogs = sqliteTable(
  "review_logs",
  {
    id: text("id").primaryKey(),
    wordId: text("word_id").notNull(),
    grade: integer("grade").notNull(),
    mechanic: text("mechanic").$type<Mechanic>().notNull(),
    at: integer("at").notNull(),
    localDate: text("local_date").notNull(),
    deletedAt: integer("deleted_at"),
  },
  (table) => [
    index("review_logs_by_word").on(table.wordId, table.deletedAt, table.localDate),
    index("review_logs_by_date").on(table.localDate),
    index("review_logs_from_calls")
      .on(table.wordId)
      .where(sql`mechanic = 'call'`),
  ],
);

export const calls = sqliteTable(
  "calls",
  {
    id: text("id").primaryKey(),
    startedAt: integer("started_at").notNull(),
    localDate: text("local_date").notNull(),
    durationSec: integer("duration_sec").notNull(),
    isTrial: integer("is_trial", { mode: "boolean" }).notNull(),
    /** False when the learner completed no turn and used no word. */
    hasLearnerInput: integer("has_learner_input", { mode: "boolean" }).notNull(),
    usedWordIds: text("used_word_ids", { mode: "json" }).$type<string[]>().notNull(),
    details: text("details", { mode: "json" }).$type<Call>().notNull(),
  },
  (table) => [index("calls_by_start").on(table.startedAt)],
);

/** The corrections of all calls. Each device derives the same rows, and only their reviews sync, by `id` as `wordId`. */
export const mistakes = sqliteTable("mistakes", {
  id: text("id").primaryKey(),
  lang: text("lang").$type<TargetLanguage>().notNull(),
  originalText: text("original_text").notNull(),
  correctedText: text("corrected_text").notNull(),
  explanation: text("explanation").notNull(),
  /** The start of the latest call with this mistake. */
  madeAt: integer("made_at").notNull(),
});

/** One row for each visible word, with the columns that study queries filter on. Written only by triggers. */
export const cards = sqliteTable(
  "cards",
  {
    wordId: text("word_id").primaryKey(),
    collectionId: text("collection_id").notNull(),
    lang: text("lang").$type<TargetLanguage>().notNull(),
    /**
     * True for an own word, a word of an enrolled collection and one used in a call since its collection was dropped,
     * unless the word is paused.
     */
    isActive: integer("is_active", { mode: "boolean" }).notNull(),
    source: text("source").$type<WordSource>().notNull(),
    stage: text("stage").$type<Stage>().notNull(),
    /** Null for a new word. */
    dueAt: integer("due_at"),
    createdAt: integer("created_at").notNull(),
    level: text("level").$type<Level>(),
  },
  (table) => [
    index("cards_by_due_time").on(table.lang, table.isActive, table.dueAt),
    index("cards_by_stage").on(table.lang, table.isActive, table.stage, table.source, table.createdAt),
    index("cards_by_collection").on(table.collectionId, table.lang, table.isActive, table.dueAt, table.stage),
    index("cards_by_creation").on(table.createdAt, table.wordId, table.source),
  ],
);

/** The number of reviews for each local date. Written only by triggers. */
export const dailyTotals = sqliteTable("daily_totals", {
  localDate: text("local_date").primaryKey(),
  reviewCount: integer("review_count").notNull(),
});

/** The rows that the server has not acknowledged. Each write of a row gives its entry a higher version. */
export const pendingChanges = sqliteTable(
  "pending_changes",
  {
    version: integer("version").primaryKey({ autoIncrement: true }),
    tableName: text("table_name").notNull(),
    rowId: text("row_id").notNull(),
    /** Null unless the server has rejected this version. */
    rejectionCode: text("rejection_code").$type<RejectionCode>(),
  },
  (table) => [uniqueIndex("pending_changes_by_row").on(table.rowId, table.tableName)],
);

/** The words with a log or an undo that their state may not account for. The next complete sync checks them. */
export const unverifiedStates = sqliteTable("unverified_states", {
  wordId: text("word_id").primaryKey(),
});

export const metadata = sqliteTable("metadata", {
  key: text("key").primaryKey(),
  value: text("value").notNull(),
});
