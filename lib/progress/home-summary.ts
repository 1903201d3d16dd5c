import { sum } from "es-toolkit";

import type { Database } from "@/lib/database/database";
import type { ReviewState } from "@/lib/review/schedule-review";
import { getStudyCounts, listScheduledWords, type StudyCounts } from "@/lib/review/study-queue";
import type { CollectionSummary } from "@/lib/words/collection-queries";
import type { StudyScope } from "@/lib/words/study-scope";

import { getActivity, type Activity } from "./activity";
import { getLastPlayedCollection } from "./last-played";
import { countWordsByStage } from "./progress-summary";

const DUE_TERM_PREVIEW_COUNT = 3;

export interface HomeSummary extends Activity, StudyCounts {
  /** The terms of the most overdue words. */
  dueTerms: string[];
  nextDueState: ReviewState | null;
  wordCount: number;
  startedCount: number;
  learnedCount: number;
  lastPlayedCollection: CollectionSummary | null;
}

export async function getHomeSummary(database: Database, scope: StudyScope): Promise<HomeSummary> {
  const [activity, studyCounts, scheduledWords, stageCounts, lastPlayedCollection] = await Promise.all([
    getActivity(database),
    getStudyCounts(database, scope),
    listScheduledWords(database, scope, { limit: DUE_TERM_PREVIEW_COUNT }),
    countWordsByStage(database, scope.targetLang),
    getLastPlayedCollection(database, scope),
  ]);
  const wordCount = sum(Object.values(stageCounts));
  return {
    ...activity,
    ...studyCounts,
    dueTerms: scheduledWords.slice(0, studyCounts.dueCount).map((word) => word.term),
    nextDueState: scheduledWords[0]?.state ?? null,
    wordCount,
    startedCount: wordCount - stageCounts.new,
    learnedCount: stageCounts.review + stageCounts.mastered,
    lastPlayedCollection,
  };
}
