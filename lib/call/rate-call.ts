import { sumBy } from "es-toolkit";

import type { Call, CallTurn } from "@/lib/api/schema.gen";
import { isMissionCompleted } from "@/lib/missions/missions";

export type CallRating = "unconnected" | "dropped" | "silent" | "brief" | "good" | "great" | "completed";

const MIN_CONVERSATION_TURN_COUNT = 3;
const MIN_CONVERSATION_WORD_COUNT = 10;

/** Selects the summary's headline. Only a real conversation that used at least half of its words is `great`. */
export function rateCall(call: Call): CallRating {
  const { status, turns, usedWordIds, suggestedWordIds } = call;
  if (isMissionCompleted(call)) return "completed";
  if (status === "failed") return turns.length === 0 ? "unconnected" : "dropped";

  const turnCount = turns.filter((turn) => turn.speaker === "user").length;
  if (turnCount === 0 && usedWordIds.length === 0) return "silent";
  if (turnCount < MIN_CONVERSATION_TURN_COUNT || countLearnerWords(turns) < MIN_CONVERSATION_WORD_COUNT) return "brief";
  return usedWordIds.length * 2 >= suggestedWordIds.length ? "great" : "good";
}

export function countLearnerWords(turns: CallTurn[]): number {
  return sumBy(turns, (turn) => (turn.speaker === "user" ? turn.text.split(/\s+/).length : 0));
}
