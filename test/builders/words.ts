import { randomUUID } from "node:crypto";

import type { BuiltinCollection, BuiltinWord, TargetLanguage, WordSource } from "@/lib/api/schema.gen";
import type { Database } from "@/lib/database/database";
import { saveLocalRows } from "@/lib/database/pending-changes";
import { reviewStates } from "@/lib/database/schema";
import type { PlanSettings } from "@/lib/plan/daily-plan";
import { GRADES, NEW_REVIEW_STATE, scheduleReview, type ReviewState } from "@/lib/review/schedule-review";
import { addWords } from "@/lib/words/add-words";
import { replaceBuiltinContent } from "@/lib/words/builtin-content";
import type { StudyScope } from "@/lib/words/study-scope";
import type { Word } from "@/lib/words/word";
import { getWords } from "@/lib/words/word-queries";
import type { WordInput } from "@/lib/words/word-schemas";

export const SUBSCRIBER_SCOPE: StudyScope = { targetLang: "es", level: "A2", limits: null };
export const NON_SUBSCRIBER_SCOPE: StudyScope = {
  ...SUBSCRIBER_SCOPE,
  limits: { freeCollectionId: null, ownWordCount: 3 },
};

export const PLAN_SETTINGS: PlanSettings = { dailyNewWordCount: 5, canCall: true };

/** Its interval is shorter than a day, so a word with this state is not due before `dueAt`. */
export const AGAIN_STATE = scheduleReview(NEW_REVIEW_STATE, GRADES.again, 0);

interface WordSeed extends Partial<WordInput> {
  term: string;
  /** Overrides for `buildDueState`. Without it the word is new. */
  state?: Partial<ReviewState>;
}

interface CollectionSeed<Seeds> {
  title?: string;
  lang?: TargetLanguage;
  source?: Exclude<WordSource, "builtin">;
  words: Seeds;
}

/** Builds the state of a word in review that became due a minute before `now`. */
export function buildDueState(overrides: Partial<ReviewState> = {}, now = Date.now()): ReviewState {
  return { ...NEW_REVIEW_STATE, stage: "review", intervalDays: 2.5, dueAt: now - 60_000, reps: 2, ...overrides };
}

/** Builds a word that is not stored, for tests of pure functions and components. */
export function buildWord(overrides: Partial<Word> = {}): Word {
  return {
    id: randomUUID(),
    term: "la maleta",
    translation: "suitcase",
    translationLang: null,
    example: null,
    exampleTranslation: null,
    definition: null,
    picture: null,
    source: "manual",
    level: null,
    collection: {
      id: "travel",
      lang: "es",
      title: "Travel",
      titles: null,
      theme: "custom",
      isBuiltin: false,
      level: null,
      picture: null,
      hue: null,
      scene: null,
    },
    state: NEW_REVIEW_STATE,
    ...overrides,
  };
}

/** Stores an own collection, and returns its words in the order of the seeds. */
export async function seedCollection<const Seeds extends readonly WordSeed[]>(
  database: Database,
  { title = "Travel", lang = "es", source = "manual", words: seeds }: CollectionSeed<Seeds>,
) {
  const { collectionId, wordIds } = await addWords(
    database,
    { ...SUBSCRIBER_SCOPE, targetLang: lang },
    {
      destination: { newCollectionTitle: title },
      source,
      words: seeds.map((seed) => ({ translation: `${seed.term} translated`, ...seed })),
    },
  );
  for (const [index, wordId] of wordIds.entries()) {
    const state = seeds[index]?.state;
    if (state) await seedReviewState(database, wordId, state);
  }
  const words = (await getWords(database, wordIds)) as { -readonly [Index in keyof Seeds]: Word };
  return { collectionId, words };
}

/** Stores `buildDueState(overrides)` as the state of a word. */
export function seedReviewState(
  database: Database,
  wordId: string,
  overrides: Partial<ReviewState> = {},
): Promise<void> {
  const row = { ...buildDueState(overrides, database.getTime()), wordId, updatedAt: 1 };
  return database.write((executor) => saveLocalRows(executor, reviewStates, [row]));
}

export function buildBuiltinWord(overrides: Partial<BuiltinWord> = {}): BuiltinWord {
  return {
    id: randomUUID(),
    level: "A1",
    term: "la leche",
    translation: "milk",
    translationLang: "en",
    example: "Un café con leche, por favor.",
    definition: "Líquido blanco que dan las vacas.",
    ...overrides,
  };
}

export function buildBuiltinCollection(overrides: Partial<BuiltinCollection> = {}): BuiltinCollection {
  return {
    id: randomUUID(),
    lang: "es",
    theme: "cafe",
    titles: { en: "Café and restaurant", es: "Cafetería y restaurante" },
    picture: "hot-beverage",
    hue: "warning",
    scene: overrides.theme ?? "cafe",
    level: "A1",
    minLevel: "A1",
    maxLevel: "B1",
    words: [buildBuiltinWord()],
    ...overrides,
  };
}

/** Stores `collections` as the whole built-in content, without enrolling in any of them. */
export function seedBuiltinContent(database: Database, collections: BuiltinCollection[]): Promise<void> {
  return replaceBuiltinContent(database, { version: "test", collections });
}
