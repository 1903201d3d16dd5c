import { addDays, startOfDay } from "date-fns";
import { and, desc, eq, gte, lt, sql } from "drizzle-orm";
import { range } from "es-toolkit";

import type { Stage, TargetLanguage } from "@/lib/api/schema.gen";
import { countLearnerWords } from "@/lib/call/rate-call";
import type { Database } from "@/lib/database/database";
import { calls, cards } from "@/lib/database/schema";
import { formatLocalDate } from "@/lib/review/local-date";
import { isStudyable, type StudyScope } from "@/lib/words/study-scope";

import { getActivity, type Activity } from "./activity";

const FORECAST_DAY_COUNT = 7;
const SPOKEN_CALL_COUNT = 7;

export type StageCounts = Record<Stage, number>;

export interface DueForecastDay {
  localDate: string;
  dueCount: number;
}

export interface SpokenCall {
  localDate: string;
  spokenWordCount: number;
}

interface CallTotals {
  callMinutes: number;
  usedWordCount: number;
}

export interface ProgressSummary extends Activity, CallTotals {
  stageCounts: StageCounts;
  dueForecast: DueForecastDay[];
  spokenCalls: SpokenCall[];
}

export async function getProgressSummary(database: Database, scope: StudyScope): Promise<ProgressSummary> {
  const [activity, callTotals, stageCounts, dueForecast, spokenCalls] = await Promise.all([
    getActivity(database),
    getCallTotals(database),
    countWordsByStage(database, scope.targetLang),
    getDueForecast(database, scope),
    listSpokenCalls(database, scope.targetLang),
  ]);
  return { ...activity, ...callTotals, stageCounts, dueForecast, spokenCalls };
}

/** Ignores a non-subscriber's limits, because progress stays visible after a subscription expires. */
export function countWordsByStage(database: Database, lang: TargetLanguage): Promise<StageCounts> {
  return database.read(async (executor) => {
    // Counting four index ranges is faster than GROUP BY, which compares the stage of every row.
    const countWords = (stage: Stage) =>
      executor.$count(cards, and(eq(cards.lang, lang), eq(cards.isActive, true), eq(cards.stage, stage)));
    return {
      new: await countWords("new"),
      learning: await countWords("learning"),
      review: await countWords("review"),
      mastered: await countWords("mastered"),
    };
  });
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

/** Counts the words that become due on each local date, starting with today, which includes the overdue ones. */
function getDueForecast(database: Database, scope: StudyScope): Promise<DueForecastDay[]> {
  const getDayStart = (dayIndex: number) => startOfDay(addDays(database.getTime(), dayIndex)).getTime();
  return database.read((executor) =>
    Promise.all(
      range(FORECAST_DAY_COUNT).map(async (dayIndex) => {
        const startTime = getDayStart(dayIndex);
        const isOnDate = and(
          gte(cards.dueAt, dayIndex === 0 ? 0 : startTime),
          lt(cards.dueAt, getDayStart(dayIndex + 1)),
        );
        return {
          localDate: formatLocalDate(startTime),
          dueCount: await executor.$count(cards, and(isStudyable(scope), isOnDate)),
        };
      }),
    ),
  );
}

/** Lists the latest voice calls in `lang`, oldest first. */
async function listSpokenCalls(database: Database, lang: TargetLanguage): Promise<SpokenCall[]> {
  const isVoiceCall = sql`${calls.details} ->> '$.inputMode' = 'voice' and ${calls.details} ->> '$.lang' = ${lang}`;
  const rows = await database.read((executor) =>
    executor
      .select({ call: calls.details })
      .from(calls)
      .where(and(eq(calls.hasLearnerInput, true), isVoiceCall))
      .orderBy(desc(calls.startedAt))
      .limit(SPOKEN_CALL_COUNT),
  );
  return rows.reverse().map(({ call }) => ({
    localDate: call.localDate,
    spokenWordCount: call.spokenWordCount ?? countLearnerWords(call.turns),
  }));
}
