import { omit, union, unionBy } from "es-toolkit";

import type { CallEvent, CallTurn, TranscriptEvent, TutorTextEvent } from "@/lib/api/schema.gen";

import { getCallStatus, type CallControls, type CallPhase, type CallState } from "./call-state";

export type CallAction =
  | { type: "receiveEvent"; event: CallEvent }
  | { type: "setControls"; controls: Partial<CallControls> }
  | { type: "submitTypedTurn" | "pronounceText"; text: string }
  | { type: "finishPlayback" | "replayLine" | "toggleHint" | "openTurn" | "awaitReply" | "endCall" | "loseConnection" };

/** The turn-taking rules and the transcript. A call that has ended never changes. */
export function reduceCall(state: CallState, action: CallAction): CallState {
  if (state.phase.name === "ended") return state;
  const nextState = { ...state, ...getChanges(state, action) };
  // The server ends the call as soon as it has sent its last line, which still has to play.
  const isOver = nextState.outcome !== null && getCallStatus(nextState) !== "speaking";
  return isOver ? { ...nextState, phase: { name: "ended" } } : nextState;
}

function getChanges(state: CallState, action: CallAction): Partial<CallState> {
  switch (action.type) {
    case "receiveEvent":
      return getEventChanges(state, action.event);
    case "setControls":
      return getControlChanges(state, action.controls);
    case "finishPlayback":
      return { phase: createLearnerPhase(state) };
    case "replayLine":
      return { phase: { name: "speaking", isSlow: true }, pauseReason: null };
    case "pronounceText":
      return { phase: { name: "pronouncing", text: action.text }, pauseReason: null };
    case "toggleHint":
      if (!state.tutorLine) return {};
      return { isHintOpen: !state.isHintOpen, hintTurnIds: union(state.hintTurnIds, [state.tutorLine.turnId]) };
    case "openTurn":
      return { phase: { name: "listening" }, isMuted: false };
    case "awaitReply":
      return { phase: { name: "thinking" }, pauseReason: null };
    case "submitTypedTurn":
      return { phase: { name: "thinking" }, unsentText: action.text, isSpeechUnavailable: false };
    case "endCall":
      return { phase: { name: "ended" }, outcome: state.outcome ?? "user_ended" };
    case "loseConnection":
      return state.outcome ? {} : { phase: { name: "ended" }, outcome: "dropped" };
  }
}

/** With manual turns only `openTurn` opens the microphone; unmuting or resuming does not. */
function getControlChanges(state: CallState, controls: Partial<CallControls>): Partial<CallState> {
  const { isManual, isTyping } = { ...state, ...controls };
  return {
    ...controls,
    phase: isManual && state.phase.name === "listening" ? { name: "waiting" } : state.phase,
    isSpeechUnavailable: state.isSpeechUnavailable && isTyping,
  };
}

function getEventChanges(state: CallState, event: CallEvent): Partial<CallState> {
  const { turns, corrections } = state;
  switch (event.type) {
    case "transcript":
      return getTranscriptChanges(state, event);
    case "tutor_text":
      return getTutorTextChanges(state, event);
    case "tutor_text_update": {
      const { turnId, text } = event;
      return { turns: updateTurn(turns, turnId, { text }), tutorLine: updateTutorLine(state, turnId, { text }) };
    }
    case "tutor_help": {
      const { turnId, translation, hints } = event;
      return {
        turns: updateTurn(turns, turnId, { translation }),
        tutorLine: updateTutorLine(state, turnId, { translation, hints }),
      };
    }
    case "correction": {
      const { correctedText } = corrections.find(({ turnId }) => turnId === event.turnId) ?? event;
      return {
        turns: updateTurn(turns, event.turnId, { correction: correctedText }),
        corrections: [...corrections, omit(event, ["type"])],
      };
    }
    case "word_used":
      return { usedWords: unionBy(state.usedWords, [omit(event, ["type"])], (usedWord) => usedWord.wordId) };
    case "goal_completed":
      return { completedGoalIds: union(state.completedGoalIds, [event.goalId]) };
    case "speech_unavailable":
      return {
        turns: listClosedTurns(state),
        partialTurnId: null,
        phase: state.phase.name === "speaking" ? state.phase : createLearnerPhase(state),
        isTyping: true,
        isSpeechUnavailable: true,
      };
    case "ended":
      return { outcome: event.reason };
    default:
      return {};
  }
}

/** After an empty final transcript the learner's turn begins again. */
function getTranscriptChanges(state: CallState, { turnId, text, isFinal }: TranscriptEvent): Partial<CallState> {
  const turns = state.turns.filter((turn) => turn.id !== turnId);
  if (text !== "") turns.push(createTurn({ id: turnId, speaker: "user", text, translation: null }));

  if (!isFinal) return { turns, partialTurnId: turnId, isRetry: false };
  if (text === "") return { turns, partialTurnId: null, isRetry: true, phase: createLearnerPhase(state) };
  return { turns, partialTurnId: null, isRetry: false, phase: { name: "thinking" }, unsentText: null };
}

function getTutorTextChanges(state: CallState, tutorLine: TutorTextEvent): Partial<CallState> {
  const { turnId, text, translation, isSlow } = tutorLine;
  return {
    turns: [...listClosedTurns(state), createTurn({ id: turnId, speaker: "tutor", text, translation })],
    partialTurnId: null,
    tutorLine,
    phase: { name: "speaking", isSlow },
    isRetry: false,
    isHintOpen: false,
  };
}

/** The server discards a partial turn that it does not close with a final transcript. */
function listClosedTurns({ turns, partialTurnId }: CallState): CallTurn[] {
  return turns.filter((turn) => turn.id !== partialTurnId);
}

function createLearnerPhase({ isManual }: CallState): CallPhase {
  return { name: isManual ? "waiting" : "listening" };
}

function createTurn(fields: Omit<CallTurn, "correction" | "at">): CallTurn {
  return { ...fields, correction: null, at: new Date().toISOString() };
}

function updateTurn(turns: CallTurn[], turnId: string, changes: Partial<CallTurn>): CallTurn[] {
  return turns.map((turn) => (turn.id === turnId ? { ...turn, ...changes } : turn));
}

function updateTutorLine({ tutorLine }: CallState, turnId: string, changes: Partial<TutorTextEvent>) {
  return tutorLine?.turnId === turnId ? { ...tutorLine, ...changes } : tutorLine;
}
