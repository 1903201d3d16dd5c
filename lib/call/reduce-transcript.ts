import { omit, unionBy } from "es-toolkit";

import type { CallEvent, CallTurn, TranscriptEvent } from "@/lib/api/schema.gen";

import type { CallTranscript } from "./call-state";

/** Returns the fields of `transcript` that `event` changes. */
export function reduceTranscript(transcript: CallTranscript, event: CallEvent): Partial<CallTranscript> {
  const { turns, tutorLine, corrections, usedWords } = transcript;
  switch (event.type) {
    case "transcript":
      return { turns: applyLearnerText(turns, event), partialTurnId: event.isFinal ? null : event.turnId };
    case "tutor_text": {
      // The server discards a partial turn that it does not close before the tutor speaks.
      const closedTurns = turns.filter((turn) => turn.id !== transcript.partialTurnId);
      const turn = createTurn({ id: event.turnId, speaker: "tutor", text: event.text, translation: event.translation });
      return { turns: [...closedTurns, turn], tutorLine: event, partialTurnId: null };
    }
    case "tutor_help": {
      const { turnId, translation, hints } = event;
      return {
        turns: updateTurn(turns, turnId, { translation }),
        tutorLine: tutorLine?.turnId === turnId ? { ...tutorLine, translation, hints } : tutorLine,
      };
    }
    case "correction":
      return {
        turns: updateTurn(turns, event.turnId, { correction: event.correctedText }),
        corrections: [...corrections, omit(event, ["type"])],
      };
    case "word_used":
      return { usedWords: unionBy(usedWords, [omit(event, ["type"])], (usedWord) => usedWord.wordId) };
    default:
      return {};
  }
}

function applyLearnerText(turns: CallTurn[], { turnId, text }: TranscriptEvent): CallTurn[] {
  const earlierTurns = turns.filter((turn) => turn.id !== turnId);
  if (text === "") return earlierTurns;
  return [...earlierTurns, createTurn({ id: turnId, speaker: "user", text, translation: null })];
}

function createTurn(fields: Omit<CallTurn, "correction" | "at">): CallTurn {
  return { ...fields, correction: null, at: new Date().toISOString() };
}

function updateTurn(turns: CallTurn[], turnId: string, changes: Partial<CallTurn>): CallTurn[] {
  return turns.map((turn) => (turn.id === turnId ? { ...turn, ...changes } : turn));
}
