import { createStore } from "zustand/vanilla";

import type { Account } from "@/lib/account/account";
import type { Database } from "@/lib/database/database";
import { getMetadata, setMetadata } from "@/lib/database/metadata";
import { setLastPlayedCollection } from "@/lib/progress/last-played";
import { recordReview, undoReview } from "@/lib/review/record-review";
import { buildStudyQueue, type QueueOptions } from "@/lib/review/study-queue";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { StudyScope } from "@/lib/words/study-scope";

import { createAudioPreloader } from "./audio-preloader";
import { evaluateResponse, type CardResponse } from "./evaluate-response";
import {
  addAnswer,
  createSessionState,
  getCurrentAnswer,
  listSessionWords,
  removeLastAnswer,
  setAudioEnabled,
  showNextCard,
  type SessionState,
} from "./session-state";
import type { StudyCard } from "./study-card";
import { listOptionCandidates } from "./study-queries";

const PRELOADED_WORD_COUNT = 4;

type Transition = (state: SessionState) => SessionState | Promise<SessionState>;

interface SaveFailure {
  error: unknown;
  retry: () => Promise<void>;
}

/** `state` changes only after the database has, so leaving loses nothing. No action rejects: it sets `saveFailure`. */
export interface StudySession {
  state: ReadableStore<SessionState>;
  saveFailure: ReadableStore<SaveFailure | null>;
  /** Does nothing unless `card` is the current card and has no answer. */
  submitResponse(card: StudyCard, response: CardResponse): Promise<void>;
  flipCard(): Promise<void>;
  dismissFeedback(): Promise<void>;
  undoAnswer(): Promise<void>;
  /** Also applies to later sessions on this device. */
  setAudioEnabled(isEnabled: boolean): Promise<void>;
  /** Disables audio for this session only. */
  muteSession(): Promise<void>;
}

export async function startStudySession(
  { database, audioCache }: Pick<Account, "database" | "audioCache">,
  scope: StudyScope,
  options: QueueOptions = {},
): Promise<StudySession> {
  const queue = await buildStudyQueue(database, scope, options);
  const optionCandidates = await listOptionCandidates(database, scope.targetLang, queue);
  if (queue[0]) await setLastPlayedCollection(database, queue[0].collection.id);

  const audioSetting = await database.read((executor) => getMetadata(executor, "isStudyAudioEnabled"));
  const { preloadWords, hasAudioFile } = createAudioPreloader(audioCache);
  const initialState = createSessionState({ queue, optionCandidates, hasAudioFile }, audioSetting !== "false");
  const session = createStudySession(database, initialState);

  function preloadNextWords(state: SessionState) {
    const nextIndex = state.cardIndex + 1;
    preloadWords(listSessionWords(state).slice(nextIndex, nextIndex + PRELOADED_WORD_COUNT));
  }
  preloadNextWords(session.state.getState());
  session.state.subscribe(preloadNextWords);
  return session;
}

function createStudySession(database: Database, initialState: SessionState): StudySession {
  const store = createStore(() => initialState);
  const saveFailure = createStore<SaveFailure | null>(() => null);
  let isTransitionPending = false;

  // A transition that starts during another one is dropped, not queued, because it is the second half of a double tap.
  async function runTransition(transition: Transition): Promise<void> {
    if (isTransitionPending) return;
    isTransitionPending = true;
    saveFailure.setState(null);
    try {
      store.setState(await transition(store.getState()));
    } catch (error) {
      saveFailure.setState({ error, retry: () => runTransition(transition) });
    } finally {
      isTransitionPending = false;
    }
  }

  return {
    state: store,
    saveFailure,
    submitResponse: (card, response) => runTransition((state) => saveAnswer(database, state, card, response)),
    flipCard: () => runTransition((state) => ({ ...state, isFlipped: true })),
    dismissFeedback: () => runTransition((state) => (getCurrentAnswer(state) ? showNextCard(state) : state)),
    undoAnswer: () => runTransition((state) => revertLastAnswer(database, state)),
    setAudioEnabled: (isEnabled) => runTransition((state) => saveAudioSetting(database, state, isEnabled)),
    muteSession: () => runTransition((state) => setAudioEnabled(state, false)),
  };
}

async function saveAnswer(database: Database, state: SessionState, card: StudyCard, response: CardResponse) {
  if (card !== state.card || getCurrentAnswer(state)) return state;
  const { word, mechanic, isPractice } = card;
  const { grade, feedback } = await evaluateResponse(database, word, response);
  const review = isPractice ? null : await recordReview(database, { wordId: word.id, grade, mechanic });
  return addAnswer(state, { card, grade, feedback, review });
}

async function saveAudioSetting(database: Database, state: SessionState, isEnabled: boolean) {
  await database.write((executor) => setMetadata(executor, "isStudyAudioEnabled", String(isEnabled)));
  return setAudioEnabled(state, isEnabled);
}

async function revertLastAnswer(database: Database, state: SessionState) {
  const review = state.answers.at(-1)?.review;
  if (review) await undoReview(database, review);
  return removeLastAnswer(state);
}
