import { randomUUID } from "node:crypto";

import type { Call, UsedWord } from "@/lib/api/schema.gen";
import { upsertRows } from "@/lib/database/bulk-queries";
import type { Database } from "@/lib/database/database";
import { reviewLogs } from "@/lib/database/schema";
import { formatLocalDate } from "@/lib/review/local-date";
import { GRADES } from "@/lib/review/schedule-review";

export function buildUsedWord(wordId: string, usedAt = Date.now()): UsedWord {
  return { wordId, reviewLogId: randomUUID(), usedAt: new Date(usedAt).toISOString(), matchedText: "leche" };
}

/** Builds a finished café call with one learner turn. */
export function buildCall(overrides: Partial<Call> = {}): Call {
  const { startedAt = new Date().toISOString(), durationSec = 300, usedWords = [] } = overrides;
  const usedWordIds = usedWords.map((usedWord) => usedWord.wordId);
  return {
    id: randomUUID(),
    scenario: "cafe",
    customScenario: null,
    lang: "es",
    level: "A2",
    inputMode: "voice",
    lengthMinutes: 5,
    isTrial: false,
    status: "ended",
    endReason: "user_ended",
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + durationSec * 1000).toISOString(),
    localDate: formatLocalDate(Date.parse(startedAt)),
    durationSec,
    suggestedWordIds: usedWordIds,
    usedWordIds,
    usedWords,
    turns: [
      {
        id: randomUUID(),
        speaker: "user",
        text: "Un café con leche",
        translation: null,
        correction: null,
        at: startedAt,
      },
    ],
    corrections: [],
    newWords: [],
    ...overrides,
  };
}

/** Stores one review log at each of `times`, all for one word that is in no collection. */
export function seedReviewLogs(database: Database, times: (number | Date)[]): Promise<void> {
  const wordId = randomUUID();
  const rows = times.map((time) => ({
    id: randomUUID(),
    wordId,
    grade: GRADES.good,
    mechanic: "flip" as const,
    at: Number(time),
    localDate: formatLocalDate(time),
  }));
  return database.write((executor) => upsertRows(executor, reviewLogs, rows), "sync");
}
