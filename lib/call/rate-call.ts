import { sumBy } from "es-toolkit";

import type { Call } from "@/lib/api/schema.gen";

export type CallRating = "unconnected" | "dropped" | "silent" | "brief" | "good" | "great";

const MIN_CONVERSATION_TURN_COUNT = 3;
const MIN_CONVERSATION_WORD_COUNT = 10;

/** Selects the summary's headline. Only a real conversation that used at least half of its words is `great`. */
export function rateCall({ status, turns, usedWordIds, suggestedWordIds }: Call): CallRating {
  if (status === "failed") return turns.length === 0 ? "unconnected" : "dropped";

  const learnerTurns = turns.filter((turn) => turn.speaker === "user");
  const wordCount = sumBy(learnerTurns, (turn) => turn.text.split(/\s+/).length);
  if (learnerTurns.length === 0 && usedWordIds.length === 0) return "silent";
  if (learnerTurns.length < MIN_CONVERSATION_TURN_COUNT || wordCount < MIN_CONVERSATION_WORD_COUNT) return "brief";
  return usedWordIds.length * 2 >= suggestedWordIds.length ? "great" : "good";
}
