import { and, countDistinct, eq, isNull, ne, notInArray, sql } from "drizzle-orm";
import { clamp, compact } from "es-toolkit";

import type { DailyNewWordCount, Mission, Scenario } from "@/lib/api/schema.gen";
import type { Database, Executor } from "@/lib/database/database";
import { calls, cards, mistakes, reviewLogs } from "@/lib/database/schema";
import { listMissions, type MissionProgress } from "@/lib/missions/missions";
import { countDueMistakes } from "@/lib/mistakes/mistakes";
import { isReviewLog } from "@/lib/review/derive-state";
import { isCardDue } from "@/lib/review/due-cards";
import { formatLocalDate } from "@/lib/review/local-date";
import { DAILY_NEW_WORD_LIMIT, selectFirstReviews, selectNewWordIds } from "@/lib/review/new-words";
import type { QueueOptions } from "@/lib/review/study-queue";
import { MAX_SUGGESTED_WORD_COUNT } from "@/lib/review/suggest-call-words";
import { setEnrollment } from "@/lib/words/collection-mutations";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";
import { loadWords, type Word } from "@/lib/words/word";

import { findNextTheme, hasOnlyOwnWords } from "./next-theme";

export const DEFAULT_DAILY_NEW_WORD_COUNT = 5;

/** The plan's reviews a day, by its new words a day. Each limit exceeds the reviews that those new words cause. */
const DAILY_REVIEW_LIMITS: Record<DailyNewWordCount, number> = { 5: 40, 10: 70, 20: 130 };

/** The plan has no new words while the due ones take more days than this. */
const MAX_BACKLOG_DAY_COUNT = 2;

export interface PlanSettings {
  dailyNewWordCount: DailyNewWordCount;
  /** False for a non-subscriber who has spent the trial call. */
  canCall: boolean;
}

interface ReviewStep {
  kind: "review";
  isDone: boolean;
  /** Words and mistakes. */
  reviewedCount: number;
  remainingCount: number;
  dueMistakeCount: number;
  /** The due words that are left for later days. */
  deferredCount: number;
  pausesNewWords: boolean;
}

interface LearnStep {
  kind: "learn";
  isDone: boolean;
  /** The words learned today, then the remaining ones. */
  words: Word[];
  remainingCount: number;
  /** The theme of `words`, if the learner has yet to enroll in it. */
  newTheme?: CollectionSummary;
}

interface CallStep {
  kind: "call";
  isDone: boolean;
  scenario: Scenario;
  mission?: Mission;
  wordIds: string[];
}

export type PlanStep = ReviewStep | LearnStep | CallStep;

export interface DailyPlan {
  /** A step with nothing to do today is left out. */
  steps: PlanStep[];
  nextStep?: PlanStep;
  /** Every due word, in the plan or not. */
  dueCount: number;
  /** The size of one more lesson within today's limit. */
  extraNewCount: number;
  /** Set when the learner's collections have no new word left. */
  nextTheme?: CollectionSummary;
}

interface PlanContext extends PlanSettings {
  executor: Executor;
  scope: StudyScope;
  now: number;
  dueMistakeCount: number;
}

/** Derives the plan of the local date from its review logs and calls, so every synced device has the same one. */
export async function getDailyPlan(database: Database, scope: StudyScope, settings: PlanSettings): Promise<DailyPlan> {
  const missions = await listMissions(database, scope.targetLang);
  const dueMistakeCount = await countDueMistakes(database, scope.targetLang);
  return database.read(async (executor) => {
    const context = { ...settings, executor, scope, now: database.getTime(), dueMistakeCount };
    const firstReviews = await selectFirstReviews(executor, context.now);
    const startedIds = firstReviews.map((review) => review.wordId);
    // A word that a call started has not been taught.
    const learnedIds = firstReviews.filter((review) => review.mechanic !== "call").map((review) => review.wordId);

    const dueCount = await executor.$count(cards, and(isStudyable(scope), isCardDue(context.now)));
    const lesson = await findNextLesson(context, startedIds.length);
    const reviewStep = await getReviewStep(context, dueCount, startedIds);
    const learnStep = await getLearnStep(context, learnedIds, reviewStep?.pausesNewWords ? { wordIds: [] } : lesson);
    const callStep = await getCallStep(context, learnStep?.words ?? [], missions);

    const steps = compact([reviewStep, learnStep, callStep]);
    return {
      steps,
      nextStep: steps.find((step) => !step.isDone),
      dueCount,
      extraNewCount: lesson.nextTheme ? 0 : lesson.wordIds.length,
      nextTheme: lesson.nextTheme,
    };
  });
}

/** Enrolls in the new theme of `step`, if it has one, and returns the options of its study session. */
export async function prepareStudyStep(
  database: Database,
  scope: StudyScope,
  step: ReviewStep | LearnStep,
): Promise<QueueOptions> {
  if (step.kind === "review") return { dueLimit: step.remainingCount, newLimit: 0 };
  if (step.newTheme) await setEnrollment(database, scope, step.newTheme.id, true);
  return { dueLimit: 0, newLimit: step.remainingCount };
}

async function getReviewStep(context: PlanContext, dueCount: number, startedIds: string[]): Promise<ReviewStep | null> {
  const { executor, scope, now, dueMistakeCount } = context;
  const isToday = and(eq(reviewLogs.localDate, formatLocalDate(now)), isNull(reviewLogs.deletedAt), isReviewLog);
  const isDue = and(isStudyable(scope), isCardDue(now));
  const isStepReview = and(ne(reviewLogs.mechanic, "call"), notInArray(reviewLogs.wordId, startedIds));
  const counts = await executor
    .select({
      reviewedCount: sql<number>`${countDistinct(cards.wordId)} filter (where ${isStepReview})`,
      repeatCount: sql<number>`${countDistinct(cards.wordId)} filter (where ${isDue})`,
      reviewedMistakeCount: countDistinct(mistakes.id),
    })
    .from(reviewLogs)
    .leftJoin(cards, and(eq(cards.wordId, reviewLogs.wordId), eq(cards.lang, scope.targetLang)))
    .leftJoin(mistakes, and(eq(mistakes.id, reviewLogs.wordId), eq(mistakes.lang, scope.targetLang)))
    .where(isToday)
    .get();
  const { reviewedCount = 0, repeatCount = 0, reviewedMistakeCount = 0 } = counts ?? {};

  // A word that was missed today is due again after 10 minutes, which must not reopen the step.
  const unreviewedCount = dueCount - repeatCount;
  if (reviewedCount + unreviewedCount + reviewedMistakeCount + dueMistakeCount === 0) return null;
  const limit = DAILY_REVIEW_LIMITS[context.dailyNewWordCount];
  const plannedCount = clamp(limit - reviewedCount, 0, unreviewedCount);
  const deferredCount = unreviewedCount - plannedCount;
  return {
    kind: "review",
    isDone: plannedCount + dueMistakeCount === 0,
    reviewedCount: reviewedCount + reviewedMistakeCount,
    dueMistakeCount,
    // A session takes the oldest due words, so it has to include the repeated ones to reach all others.
    remainingCount: plannedCount > 0 && deferredCount === 0 ? dueCount : plannedCount,
    deferredCount,
    pausesNewWords: reviewedCount + unreviewedCount > MAX_BACKLOG_DAY_COUNT * limit,
  };
}

interface Lesson {
  wordIds: string[];
  nextTheme?: CollectionSummary;
}

/** Selects the next new words within today's limit, from the learner's collections or else from the next theme. */
async function findNextLesson(
  { executor, scope, now, dailyNewWordCount }: PlanContext,
  startedCount: number,
): Promise<Lesson> {
  const limit = clamp(DAILY_NEW_WORD_LIMIT - startedCount, 0, dailyNewWordCount);
  const { level } = scope;
  const wordIds = await selectNewWordIds(executor, { where: isStudyable(scope), level, limit: dailyNewWordCount });
  if (wordIds.length > 0) return { wordIds: wordIds.slice(0, limit) };

  const nextTheme = await findNextTheme(executor, scope, now);
  if (!nextTheme || nextTheme.isLocked || (await hasOnlyOwnWords(executor, scope))) return { wordIds: [], nextTheme };
  const where = eq(cards.collectionId, nextTheme.id);
  return { wordIds: await selectNewWordIds(executor, { where, level, limit }), nextTheme };
}

async function getLearnStep(context: PlanContext, learnedIds: string[], lesson: Lesson): Promise<LearnStep | null> {
  const { executor, scope, dailyNewWordCount } = context;
  const learnedWords = (await loadWords(executor, learnedIds)).filter(
    (word) => word.collection.lang === scope.targetLang,
  );
  // The last words of a theme are a whole lesson, so the next theme starts on the next day.
  const isThemeFinished = learnedWords.length > 0 && lesson.nextTheme !== undefined;
  const remainingIds = isThemeFinished
    ? []
    : lesson.wordIds.slice(0, Math.max(0, dailyNewWordCount - learnedWords.length));
  const words = [...learnedWords, ...(await loadWords(executor, remainingIds))];
  if (words.length === 0) return null;
  const isDone = remainingIds.length === 0;
  return {
    kind: "learn",
    isDone,
    words,
    remainingCount: remainingIds.length,
    newTheme: isDone ? undefined : lesson.nextTheme,
  };
}

async function getCallStep(context: PlanContext, words: Word[], missions: MissionProgress[]): Promise<CallStep | null> {
  const callWords = words.slice(0, MAX_SUGGESTED_WORD_COUNT);
  const wordIds = callWords.map((word) => word.id);
  const call = await findTodaysCall(context);
  if (call) return { kind: "call", isDone: true, scenario: call.scenario, mission: call.mission, wordIds };
  if (!context.canCall) return null;

  const scenes = callWords.map((word) => word.collection.scene);
  const mission = missions.find(
    ({ scenario, isCompleted }) => !isCompleted && (words.length === 0 || scenes.includes(scenario)),
  );
  return { kind: "call", isDone: false, scenario: mission?.scenario ?? "my_words", mission, wordIds };
}

async function findTodaysCall({ executor, scope, now }: PlanContext) {
  const rows = await executor
    .select({ details: calls.details })
    .from(calls)
    .where(and(eq(calls.localDate, formatLocalDate(now)), eq(calls.hasLearnerInput, true)))
    .orderBy(calls.startedAt);
  return rows.find((row) => row.details.lang === scope.targetLang)?.details;
}
