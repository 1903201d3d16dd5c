import type { Call, CallTurn } from "@/lib/api/schema.gen";
import { buildCall } from "@/test/builders/history";
import { WRONG_ORDER } from "@/test/builders/missions";

import { rateCall, type CallRating } from "./rate-call";

function buildTurns(count: number, text: string, speaker: CallTurn["speaker"] = "user"): CallTurn[] {
  return Array(count).fill({ id: "turn", speaker, text, translation: null, correction: null, at: "" });
}

const conversation = buildTurns(3, "quiero un café con leche");

test.each<[string, CallRating, Partial<Call>]>([
  ["failed before the greeting", "unconnected", { status: "failed", turns: [] }],
  ["failed during the conversation", "dropped", { status: "failed", turns: conversation }],
  ["has only tutor turns", "silent", { turns: buildTurns(2, "¿Sigue ahí?", "tutor") }],
  ["has one answer with every word", "brief", { turns: conversation.slice(0, 1), usedWordIds: ["a", "b", "c"] }],
  ["has only one-word answers", "brief", { turns: buildTurns(5, "sí") }],
  ["used less than half of its words", "good", { turns: conversation, usedWordIds: ["a"] }],
  ["used most of its words", "great", { turns: conversation, usedWordIds: ["a", "b"] }],
  ["reached every goal", "completed", { mission: WRONG_ORDER, completedGoalIds: ["complain", "eat", "pay"] }],
  ["missed a goal", "good", { turns: conversation, mission: WRONG_ORDER, completedGoalIds: ["complain", "eat"] }],
])("a call that %s is %s", (_description, expected, overrides) => {
  expect(rateCall(buildCall({ suggestedWordIds: ["a", "b", "c"], ...overrides }))).toBe(expected);
});
