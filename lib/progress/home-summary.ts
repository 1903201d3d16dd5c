import { sum } from "es-toolkit";

import type { Database } from "@/lib/database/database";
import { getDailyPlan, type DailyPlan, type PlanSettings } from "@/lib/plan/daily-plan";
import type { ReviewState } from "@/lib/review/schedule-review";
import { getNextDueState } from "@/lib/review/study-queue";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import type { StudyScope } from "@/lib/words/study-scope";

import { getActivity, type Activity } from "./activity";
import { getLastPlayedCollection } from "./last-played";
import { countWordsByStage } from "./progress-summary";

export interface HomeSummary extends Activity {
  plan: DailyPlan;
  /** Null while a word is due, and if none is scheduled. */
  nextDueState: ReviewState | null;
  wordCount: number;
  startedCount: number;
  learnedCount: number;
  lastPlayedCollection: CollectionSummary | null;
}

export async function getHomeSummary(
  database: Database,
  scope: StudyScope,
  settings: PlanSettings,
): Promise<HomeSummary> {
  const [activity, plan, stageCounts, lastPlayedCollection] = await Promise.all([
    getActivity(database),
    getDailyPlan(database, scope, settings),
    countWordsByStage(database, scope.targetLang),
    getLastPlayedCollection(database, scope),
  ]);
  const wordCount = sum(Object.values(stageCounts));
  return {
    ...activity,
    plan,
    nextDueState: plan.dueCount > 0 ? null : await getNextDueState(database, scope),
    wordCount,
    startedCount: wordCount - stageCounts.new,
    learnedCount: stageCounts.review + stageCounts.mastered,
    lastPlayedCollection,
  };
}
