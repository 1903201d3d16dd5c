import { randomUUID } from "node:crypto";

import type { Call, TranscriptEvent, TutorAudioEvent, TutorTextEvent, WordUsedEvent } from "@/lib/api/schema.gen";

import { buildCall, buildUsedWord } from "./history";

/** Builds a call as POST /calls returns it. */
export function buildNewCall(overrides: Partial<Call> = {}): Call {
  return buildCall({
    status: "connecting",
    endReason: undefined,
    endedAt: null,
    durationSec: 0,
    turns: [],
    ...overrides,
  });
}

export function buildTutorText(overrides: Partial<TutorTextEvent> = {}): TutorTextEvent {
  return {
    type: "tutor_text",
    turnId: randomUUID(),
    text: "¡Hola, buenos días! ¿Qué le pongo?",
    translation: "Hello, good morning! What can I get you?",
    hints: [{ text: "Un café, por favor.", translation: "A coffee, please." }],
    promptedWordId: null,
    hasAudio: true,
    isSlow: false,
    ...overrides,
  };
}

export function buildTutorAudio({ turnId }: TutorTextEvent, overrides: Partial<TutorAudioEvent> = {}): TutorAudioEvent {
  return { type: "tutor_audio", turnId, sentenceIndex: 0, isLast: true, wavBase64: "sentence", ...overrides };
}

/** Builds the events of a tutor line with one sentence. */
export function buildTutorTurn(overrides: Partial<TutorTextEvent> = {}) {
  const line = buildTutorText(overrides);
  return [line, buildTutorAudio(line)] as const;
}

export function buildTranscript(text: string, overrides: Partial<TranscriptEvent> = {}): TranscriptEvent {
  return { type: "transcript", turnId: "learner-turn", text, isFinal: true, ...overrides };
}

export function buildWordUsed(wordId: string, matchedText = "leche"): WordUsedEvent {
  return { type: "word_used", ...buildUsedWord(wordId), matchedText };
}

export const CORRECTION = {
  turnId: "learner-turn",
  originalText: "Quiero un otro café",
  correctedText: "Quiero otro café",
  explanation: "“Otro” never takes “un” before it.",
};

export const SECOND_CORRECTION = {
  turnId: "learner-turn",
  originalText: "¿Puedo pago con tarjeta?",
  correctedText: "¿Puedo pagar con tarjeta?",
  explanation: "After “puedo”, use the infinitive.",
};
