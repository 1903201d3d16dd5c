import type { CallEvent, TranscriptEvent } from "@/lib/api/schema.gen";

import { getCallStatus, type CallControls, type CallPhase, type CallState } from "./call-state";
import { reduceTranscript } from "./reduce-transcript";

export type CallAction =
  | { type: "receiveEvent"; event: CallEvent }
  | { type: "setControls"; controls: Partial<CallControls> }
  | { type: "finishPlayback" | "replayLine" | "openTurn" | "submitTurn" | "endCall" | "loseConnection" };

/** The turn-taking rules. A call that has ended never changes. */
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
      return { ...reduceTranscript(state, action.event), ...getEventChanges(state, action.event) };
    case "setControls":
      return getControlChanges(state, action.controls);
    case "finishPlayback":
      return { phase: createLearnerPhase(state) };
    case "replayLine":
      return { phase: { name: "speaking", isSlow: true }, pauseReason: null };
    case "openTurn":
      return { phase: { name: "listening" }, isMuted: false };
    case "submitTurn":
      return { phase: { name: "thinking" } };
    case "endCall":
      return { phase: { name: "ended" }, outcome: state.outcome ?? "user_ended" };
    case "loseConnection":
      return state.outcome ? {} : { phase: { name: "ended" }, outcome: "dropped" };
  }
}

function getEventChanges(state: CallState, event: CallEvent): Partial<CallState> {
  switch (event.type) {
    case "transcript":
      return getTranscriptChanges(state, event);
    case "tutor_text":
      return { phase: { name: "speaking", isSlow: event.isSlow }, isRetry: false };
    case "ended":
      return { outcome: event.reason };
    default:
      return {};
  }
}

/** An empty final transcript gets no reply, so the learner's turn begins again. */
function getTranscriptChanges(state: CallState, { text, isFinal }: TranscriptEvent): Partial<CallState> {
  if (!isFinal) return { isRetry: false };
  if (text === "") return { phase: createLearnerPhase(state), isRetry: true };
  return { phase: { name: "thinking" }, isRetry: false };
}

/** With manual turns only `openTurn` opens the microphone; unmuting or resuming does not. */
function getControlChanges(state: CallState, controls: Partial<CallControls>): Partial<CallState> {
  const isManualTurnOpen = (controls.isManual ?? state.isManual) && state.phase.name === "listening";
  return isManualTurnOpen ? { ...controls, phase: { name: "waiting" } } : controls;
}

function createLearnerPhase({ isManual }: CallState): CallPhase {
  return { name: isManual ? "waiting" : "listening" };
}
