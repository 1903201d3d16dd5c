import { and, count, eq, sql } from "drizzle-orm";

import type { Stage, TargetLanguage } from "@/lib/api/schema.gen";
import type { Database } from "@/lib/database/database";
import { calls, cards } from "@/lib/database/schema";

import { getActivity, type Activity } from "./activity";

export type StageCounts = Record<Stage, number>;

interface CallTotals {
  callMinutes: number;
  usedWordCount: number;
}

export interface ProgressSummary extends Activity, CallTotals {
  stageCounts: StageCounts;
}

export async function getProgressSummary(database: Database, targetLang: TargetLanguage): Promise<ProgressSummary> {
  const [activity, callTotals, stageCounts] = await Promise.all([
    getActivity(database),
    getCallTotals(database),
    countWordsByStage(database, targetLang),
  ]);
  return { ...activity, ...callTotals, stageCounts };
}

/** Ignores a non-subscriber's limits, because progress stays visible after a subscription expires. */
export async function countWordsByStage(database: Database, lang: TargetLanguage): Promise<StageCounts> {
  const rows = await database.read((executor) =>
    executor
      .select({ stage: cards.stage, wordCount: count() })
      .from(cards)
      .where(and(eq(cards.lang, lang), eq(cards.isActive, true)))
      .groupBy(cards.stage),
  );
  const stageCounts = { new: 0, learning: 0, review: 0, mastered: 0 };
  for (const { stage, wordCount } of rows) stageCounts[stage] = wordCount;
  return stageCounts;
}

async function getCallTotals(database: Database): Promise<CallTotals> {
  const totals = await database.read((executor) =>
    executor
      .select({
        durationSec: sql<number>`total(${calls.durationSec})`,
        usedWordCount: sql<number>`total(json_array_length(${calls.usedWordIds}))`,
      })
      .from(calls)
      .where(eq(calls.hasLearnerInput, true))
      .get(),
  );
  return { callMinutes: Math.ceil((totals?.durationSec ?? 0) / 60), usedWordCount: totals?.usedWordCount ?? 0 };
}
