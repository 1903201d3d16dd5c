import type { RecordedReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import type { Word } from "@/lib/words/word";

import type { Evaluation } from "./evaluate-response";
import { createStudyCard, type StudyCard } from "./study-card";

export interface Answer extends Evaluation {
  card: StudyCard;
  /** Null for a practice card. */
  review: RecordedReview | null;
}

interface SessionContent {
  /** Fixed at the start, so that a sync cannot change it during the session. */
  queue: Word[];
  optionCandidates: Word[];
  hasAudioFile: (word: Word) => boolean;
}

export interface SessionState extends SessionContent {
  answers: Answer[];
  /** The index of `card` in `listSessionWords`. `answers` has this index while a quiz shows its feedback. */
  cardIndex: number;
  /** Null after the last card. */
  card: StudyCard | null;
  isFlipped: boolean;
  isAudioEnabled: boolean;
}

export function createSessionState(content: SessionContent, isAudioEnabled: boolean): SessionState {
  return showNextCard({ ...content, answers: [], cardIndex: 0, card: null, isFlipped: false, isAudioEnabled });
}

/** Creates the card of the first word that has no answer. */
export function showNextCard(state: SessionState): SessionState {
  const { queue, answers, optionCandidates } = state;
  const cardIndex = answers.length;
  const word = listSessionWords(state)[cardIndex];
  if (!word) return { ...state, cardIndex, card: null };

  const isPractice = cardIndex >= queue.length;
  const previousMechanic = answers.at(-1)?.card.mechanic;
  const canListen = state.isAudioEnabled && state.hasAudioFile(word);
  const card = createStudyCard({ word, isPractice, previousMechanic, optionCandidates, canListen });
  return { ...state, cardIndex, card, isFlipped: false };
}

/** A quiz stays on its card to show feedback. A flip card has none. */
export function addAnswer(state: SessionState, answer: Answer): SessionState {
  const nextState = { ...state, answers: [...state.answers, answer] };
  return answer.feedback ? nextState : showNextCard(nextState);
}

export function removeLastAnswer(state: SessionState): SessionState {
  const answers = state.answers.slice(0, -1);
  const card = state.answers.at(-1)?.card ?? state.card;
  return { ...state, answers, cardIndex: answers.length, card, isFlipped: false };
}

/** Disabling audio also replaces an unanswered listen card with another mechanic. */
export function setAudioEnabled(state: SessionState, isAudioEnabled: boolean): SessionState {
  const nextState = { ...state, isAudioEnabled };
  const needsAudio = state.card?.mechanic === "listen" && !getCurrentAnswer(state);
  return needsAudio && !isAudioEnabled ? showNextCard(nextState) : nextState;
}

export function getCurrentAnswer({ answers, cardIndex }: SessionState): Answer | undefined {
  return answers[cardIndex];
}

/** Lists the queue, followed by the words that come back as practice. */
export function listSessionWords(state: SessionState): Word[] {
  return [...state.queue, ...listMissedWords(state)];
}

export function listMissedWords({ answers }: SessionState): Word[] {
  return answers.filter(({ card, grade }) => grade === GRADES.again && !card.isPractice).map(({ card }) => card.word);
}

/** `position` starts at 1, and equals `total` after the last card. */
export function getCardPosition(state: SessionState) {
  const total = listSessionWords(state).length;
  return { position: Math.min(state.cardIndex + 1, total), total };
}
