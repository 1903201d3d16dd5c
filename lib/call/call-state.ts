import type { Call, EndReason, TutorTextEvent } from "@/lib/api/schema.gen";

/** Each entry into a phase creates a new object, so that a repeated phase restarts its audio. */
export type CallPhase =
  | { name: "connecting" }
  | { name: "speaking"; isSlow: boolean }
  /** The learner's manual turn, before they open the microphone. */
  | { name: "waiting" }
  | { name: "listening" }
  | { name: "thinking" }
  | { name: "ended" };

export interface CallControls {
  isManual: boolean;
  isMuted: boolean;
  isTyping: boolean;
  pauseReason: "background" | "microphone_lost" | null;
}

export interface CallTranscript extends Pick<Call, "turns" | "corrections" | "usedWords"> {
  /** The latest tutor turn. */
  tutorLine: TutorTextEvent | null;
  /** The learner turn whose text can still change. */
  partialTurnId: string | null;
}

export interface CallState extends CallControls, CallTranscript {
  phase: CallPhase;
  /** True from a learner turn in which nothing was recognized until the next speech of either side. */
  isRetry: boolean;
  /** Known before the phase is `ended` while the tutor's last line plays. */
  outcome: EndReason | "dropped" | null;
}

export type CallStatus = CallPhase["name"] | "paused" | "typing" | "muted";

export function createCallState(controls: Partial<CallControls>): CallState {
  return {
    phase: { name: "connecting" },
    isRetry: false,
    outcome: null,
    isManual: false,
    isMuted: false,
    isTyping: false,
    pauseReason: null,
    turns: [],
    corrections: [],
    usedWords: [],
    tutorLine: null,
    partialTurnId: null,
    ...controls,
  };
}

/** The microphone is open only for `listening`, and the tutor's audio plays only for `speaking`. */
export function getCallStatus({ phase, pauseReason, isTyping, isMuted }: CallState): CallStatus {
  if (phase.name === "ended") return "ended";
  if (pauseReason) return "paused";
  const isLearnerTurn = phase.name === "waiting" || phase.name === "listening";
  if (isLearnerTurn && isTyping) return "typing";
  if (isLearnerTurn && isMuted) return "muted";
  return phase.name;
}

/** Whether there is a tutor line that the learner can answer or replay. */
export function canRespond({ phase, outcome }: CallState): boolean {
  return outcome === null && phase.name !== "connecting" && phase.name !== "thinking";
}
