import { desc, eq } from "drizzle-orm";

import type { Call } from "@/lib/api/schema.gen";
import { upsertRows } from "@/lib/database/bulk-queries";
import type { Database, Executor } from "@/lib/database/database";
import { calls } from "@/lib/database/schema";
import { applyCallMistakes } from "@/lib/mistakes/mistakes";
import { applyCallReview } from "@/lib/review/record-review";

/** Stores a finished call with its mistakes, and records a review for each used word that has none yet. Safe to repeat. */
export function saveCall(database: Database, call: Call): Promise<void> {
  return database.write((executor) => applyCalls(executor, [call]));
}

export async function getCall(database: Database, callId: string): Promise<Call | null> {
  const row = await database.read((executor) => executor.select().from(calls).where(eq(calls.id, callId)).get());
  return row?.details ?? null;
}

/** Lists the calls in which the learner spoke or typed, newest first. */
export async function listCalls(database: Database, limit: number): Promise<Call[]> {
  const rows = await database.read((executor) =>
    executor.select().from(calls).where(eq(calls.hasLearnerInput, true)).orderBy(desc(calls.startedAt)).limit(limit),
  );
  return rows.map((row) => row.details);
}

export async function applyCalls(executor: Executor, finishedCalls: Call[]): Promise<void> {
  await upsertRows(executor, calls, finishedCalls.map(toCallRow));
  for (const usedWord of finishedCalls.flatMap((call) => call.usedWords)) await applyCallReview(executor, usedWord);
  for (const call of finishedCalls) await applyCallMistakes(executor, call);
}

function toCallRow(call: Call): typeof calls.$inferInsert {
  return {
    id: call.id,
    startedAt: Date.parse(call.startedAt),
    localDate: call.localDate,
    durationSec: call.durationSec,
    isTrial: call.isTrial,
    hasLearnerInput: call.usedWordIds.length > 0 || call.turns.some((turn) => turn.speaker === "user"),
    usedWordIds: call.usedWordIds,
    details: call,
  };
}
