import type { Call, EndReason, TutorTextEvent } from "@/lib/api/schema.gen";

/** Each entry into a phase creates a new object, so that a repeated phase restarts its audio. */
export type CallPhase =
  | { name: "connecting" }
  | { name: "speaking"; isSlow: boolean }
  /** A hint or a word plays at the learner's request. */
  | { name: "pronouncing"; text: string }
  /** The learner's manual turn, before they open the microphone. */
  | { name: "waiting" }
  | { name: "listening" }
  | { name: "thinking" }
  | { name: "ended" };

export interface CallControls {
  isManual: boolean;
  isMuted: boolean;
  isTyping: boolean;
  /** A word's meaning covers the screen, which suspends the learner's turn. */
  isLookingUp: boolean;
  pauseReason: "background" | "microphone_lost" | null;
}

export interface CallState extends CallControls, Pick<Call, "turns" | "corrections" | "usedWords"> {
  phase: CallPhase;
  /** The latest tutor turn. */
  tutorLine: TutorTextEvent | null;
  /** The learner turn whose text can still change. */
  partialTurnId: string | null;
  /** A typed turn that the server has not acknowledged. */
  unsentText: string | null;
  completedGoalIds: string[];
  isHintOpen: boolean;
  /** The tutor turns whose hint was opened. */
  hintTurnIds: string[];
  /** True from a learner turn in which nothing was recognized until the next speech of either side. */
  isRetry: boolean;
  /** True from a failure of the recognizer until the learner types a turn or returns to speech. */
  isSpeechUnavailable: boolean;
  /** Known before the phase is `ended` while the tutor's last line plays. */
  outcome: EndReason | "dropped" | null;
}

export type CallStatus = CallPhase["name"] | "paused" | "typing" | "muted";

export function createCallState(controls: Partial<CallControls>): CallState {
  return {
    phase: { name: "connecting" },
    isManual: false,
    isMuted: false,
    isTyping: false,
    isLookingUp: false,
    pauseReason: null,
    turns: [],
    corrections: [],
    usedWords: [],
    tutorLine: null,
    partialTurnId: null,
    unsentText: null,
    completedGoalIds: [],
    isHintOpen: false,
    hintTurnIds: [],
    isRetry: false,
    isSpeechUnavailable: false,
    outcome: null,
    ...controls,
  };
}

/** The microphone is open only for `listening`, and audio plays only for `speaking` and `pronouncing`. */
export function getCallStatus({ phase, pauseReason, isLookingUp, isTyping, isMuted }: CallState): CallStatus {
  if (phase.name === "ended") return "ended";
  if (pauseReason) return "paused";
  if (phase.name !== "waiting" && phase.name !== "listening") return phase.name;
  if (isLookingUp) return "paused";
  if (isTyping) return "typing";
  return isMuted ? "muted" : phase.name;
}

/** Whether there is a tutor line that the learner can answer or replay. */
export function canRespond({ phase, outcome }: CallState): boolean {
  return outcome === null && phase.name !== "connecting" && phase.name !== "thinking";
}
