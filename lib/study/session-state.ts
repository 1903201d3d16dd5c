import { compact, minBy, uniq } from "es-toolkit";

import { isMistake } from "@/lib/mistakes/mistake";
import type { RecordedReview } from "@/lib/review/record-review";
import { getDueStart, GRADES } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";

import type { Evaluation } from "./evaluate-response";
import { addRetryStep, type SessionStep } from "./session-steps";
import { createStudyCard, type StudyCard } from "./study-card";

export interface Answer extends Evaluation {
  card: StudyCard;
  /** Null for a practice card. */
  review: RecordedReview | null;
}

interface SessionContent {
  /** The words at the start. A sync does not change a running session. */
  queue: Word[];
  steps: SessionStep[];
  optionCandidates: Word[];
  hasAudioFile: (word: Word) => boolean;
  canSpeakWord?: (word: Word) => boolean;
}

export interface SessionState extends SessionContent {
  /** A break separates two rounds. */
  phase: "card" | "break" | "summary";
  /** The step of `card` or, without one, the first step that has not been shown. */
  stepIndex: number;
  /** Null unless `phase` is "card". */
  card: StudyCard | null;
  answers: Answer[];
  /** The number of words that the learner has marked as known. */
  knownCount: number;
  isFlipped: boolean;
  isAudioEnabled: boolean;
  isSpeakingEnabled: boolean;
  /** The state that an undo restores, and the log that it deletes. */
  checkpoint: { state: SessionState; review: RecordedReview | null } | null;
}

export function createSessionState(content: SessionContent, isAudioEnabled: boolean): SessionState {
  return showStep({
    ...content,
    phase: "card",
    stepIndex: 0,
    card: null,
    answers: [],
    knownCount: 0,
    isFlipped: false,
    isAudioEnabled,
    isSpeakingEnabled: true,
    checkpoint: null,
  });
}

/** Creates a card for the step at `stepIndex`, or ends the session if there is none. */
export function showStep(state: SessionState): SessionState {
  const step = state.steps[state.stepIndex];
  if (!step) return endSession(state);
  const card = createStudyCard({
    step,
    previousCards: state.answers.map((answer) => answer.card),
    shownWords: state.steps.slice(0, state.stepIndex).map(({ word }) => word),
    optionCandidates: state.optionCandidates,
    canListen: state.isAudioEnabled && state.hasAudioFile(step.word),
    canSpeak: state.isSpeakingEnabled && Boolean(state.canSpeakWord?.(step.word)),
  });
  return { ...state, phase: "card", card, isFlipped: false };
}

/** Shows the next step, or a break if that step starts a round. */
export function advanceStep(state: SessionState): SessionState {
  const [step, nextStep] = state.steps.slice(state.stepIndex);
  const nextState = { ...state, stepIndex: state.stepIndex + 1 };
  const isRoundOver = nextStep && nextStep.roundIndex !== step?.roundIndex;
  return isRoundOver ? { ...nextState, phase: "break", card: null } : showStep(nextState);
}

export function endSession(state: SessionState): SessionState {
  return { ...state, phase: "summary", card: null };
}

export function addCheckpoint(state: SessionState, review: RecordedReview | null): SessionState {
  return { ...state, checkpoint: { state, review } };
}

export function restoreCheckpoint(state: SessionState): SessionState {
  if (!state.checkpoint) return state;
  const { isAudioEnabled, isSpeakingEnabled } = state;
  return { ...state.checkpoint.state, isFlipped: false, isAudioEnabled, isSpeakingEnabled };
}

/** A quiz stays on its card to show feedback. A flip card has none. */
export function addAnswer(state: SessionState, answer: Answer): SessionState {
  const step = state.steps[state.stepIndex];
  const needsRetry = step && !step.isPractice && answer.grade === GRADES.again;
  const nextState = {
    ...addCheckpoint(state, answer.review),
    steps: needsRetry ? addRetryStep(state.steps, step) : state.steps,
    answers: [...state.answers, answer],
  };
  return answer.feedback ? nextState : advanceStep(nextState);
}

/** Disabling audio also replaces an unanswered listen card with another mechanic. */
export function setAudioEnabled(state: SessionState, isAudioEnabled: boolean): SessionState {
  const nextState = { ...state, isAudioEnabled };
  const needsAudio = state.card?.mechanic === "listen" && !getCurrentAnswer(state);
  return needsAudio && !isAudioEnabled ? showStep(nextState) : nextState;
}

/** Also replaces an unanswered speak card with another mechanic. */
export function disableSpeaking(state: SessionState): SessionState {
  const nextState = { ...state, isSpeakingEnabled: false };
  return state.card?.mechanic === "speak" && !getCurrentAnswer(state) ? showStep(nextState) : nextState;
}

export function getCurrentAnswer({ answers, card }: SessionState): Answer | undefined {
  return answers.find((answer) => answer.card === card);
}

/** Returns the 1-based position of the card in its round. Without a card it describes the last one that was shown. */
export function getCardPosition({ steps, stepIndex, card }: SessionState) {
  const shownSteps = steps.slice(0, card ? stepIndex + 1 : stepIndex);
  const isInRound = (step: SessionStep) => step.roundIndex === shownSteps.at(-1)?.roundIndex;
  return { position: shownSteps.filter(isInRound).length, total: steps.filter(isInRound).length };
}

/** Describes the progress at a break. */
export function getRoundProgress({ steps, stepIndex }: SessionState) {
  const countRounds = (roundSteps: SessionStep[]) => uniq(roundSteps.map((step) => step.roundIndex)).length;
  return {
    finishedCount: countRounds(steps.slice(0, stepIndex)),
    roundCount: countRounds(steps),
    remainingWordCount: uniq(steps.slice(stepIndex).map((step) => step.word)).length,
  };
}

/** A word is missed if any of its answers, including practice, was wrong or skipped. */
export function getSessionResult({ answers }: SessionState) {
  const words = uniq(answers.map(({ card }) => card.word));
  const missedWords = uniq(answers.filter(({ grade }) => grade === GRADES.again).map(({ card }) => card.word));
  // A mistake is asked at most once a day, whatever its state's dueAt.
  const wordAnswers = answers.filter(({ card }) => !isMistake(card.word));
  const nextDueState = minBy(compact(wordAnswers.map(({ review }) => review?.state)), getDueStart);
  return { words, missedWords, correctCount: words.length - missedWords.length, nextDueState };
}
