import { invariant } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Account } from "@/lib/account/account";
import type { Database } from "@/lib/database/database";
import { getMetadata, setMetadata } from "@/lib/database/metadata";
import { listDueMistakes } from "@/lib/mistakes/mistakes";
import { setLastPlayedCollection } from "@/lib/progress/last-played";
import { recordReview, recordWordAction, undoReview } from "@/lib/review/record-review";
import { buildStudyQueue, type QueueOptions } from "@/lib/review/study-queue";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { StudyScope } from "@/lib/words/study-scope";
import type { Word } from "@/lib/words/word";

import { canAcceptAnswer, evaluateResponse, gradeQuiz, type CardResponse, type Evaluation } from "./evaluate-response";
import { createAudioPreloader, type Preloader } from "./preloaders";
import {
  addAnswer,
  addCheckpoint,
  advanceStep,
  createSessionState,
  disableSpeaking,
  endSession,
  getCurrentAnswer,
  restoreCheckpoint,
  setAudioEnabled,
  showStep,
  type SessionState,
} from "./session-state";
import { planPracticeSteps, planSteps, replaceWord } from "./session-steps";
import type { StudyCard } from "./study-card";
import { listOptionCandidates, listUntaughtWordIds } from "./study-queries";

const PRELOADED_STEP_COUNT = 4;

interface SessionContext {
  database: Database;
  scope: StudyScope;
  options: QueueOptions;
}

type SkipAction = "known" | "pause";

type Transition = (state: SessionState) => SessionState | Promise<SessionState>;

interface SaveFailure {
  error: unknown;
  retry: () => Promise<void>;
}

/** `state` changes only after the database has, so leaving loses nothing. No action rejects: it sets `saveFailure`. */
export interface StudySession {
  state: ReadableStore<SessionState>;
  saveFailure: ReadableStore<SaveFailure | null>;
  // An action with a `card` does nothing unless that is the current card and has no answer.
  dismissIntroduction(card: StudyCard): Promise<void>;
  /** Records `action` for an introduced word and removes it from the session. Another new word replaces a new one. */
  skipWord(card: StudyCard, action: SkipAction): Promise<void>;
  submitResponse(card: StudyCard, response: CardResponse): Promise<void>;
  /** Replaces the review of a typed answer that was marked wrong with a Good one. */
  acceptAnswer(): Promise<void>;
  flipCard(): Promise<void>;
  dismissFeedback(): Promise<void>;
  undoAnswer(): Promise<void>;
  startNextRound(): Promise<void>;
  endSession(): Promise<void>;
  /** Also applies to later sessions on this device. */
  setAudioEnabled(isEnabled: boolean): Promise<void>;
  /** Disables audio for this session only. */
  muteSession(): Promise<void>;
  /** Applies to this session only. */
  disableSpeaking(): Promise<void>;
}

/** Without `speakingPreloader` the session has no speak cards. */
export async function startStudySession(
  { database, audioCache }: Pick<Account, "database" | "audioCache">,
  scope: StudyScope,
  options: QueueOptions = {},
  speakingPreloader?: Preloader,
): Promise<StudySession> {
  const words = await buildStudyQueue(database, scope, options);
  const queue = includesMistakes(options) ? [...words, ...(await listDueMistakes(database, scope.targetLang))] : words;
  const steps = options.wordIds
    ? planPracticeSteps(queue)
    : planSteps(queue, await listUntaughtWordIds(database, words));
  const optionCandidates = await listOptionCandidates(database, scope, words);
  if (words[0]) await setLastPlayedCollection(database, words[0].collection.id);

  const audioSetting = await database.read((executor) => getMetadata(executor, "isStudyAudioEnabled"));
  const audioPreloader = createAudioPreloader(audioCache);
  const content = {
    queue,
    steps,
    optionCandidates,
    hasAudioFile: audioPreloader.isAvailable,
    canSpeakWord: speakingPreloader?.isAvailable,
  };
  const initialState = createSessionState(content, audioSetting !== "false");
  const session = createStudySession({ database, scope, options }, initialState);

  function preloadNextWords(state: SessionState) {
    const nextIndex = state.stepIndex + 1;
    const nextWords = state.steps.slice(nextIndex, nextIndex + PRELOADED_STEP_COUNT).map((step) => step.word);
    audioPreloader.preloadWords(nextWords);
    if (state.isSpeakingEnabled) speakingPreloader?.preloadWords(nextWords);
  }
  preloadNextWords(session.state.getState());
  session.state.subscribe(preloadNextWords);
  return session;
}

/** Mistakes belong to the review of all collections. */
function includesMistakes({ collectionId, wordIds, dueLimit, newLimit }: QueueOptions): boolean {
  const hasOnlyNewWords = dueLimit === 0 && newLimit !== 0;
  return !collectionId && !wordIds && !hasOnlyNewWords;
}

function createStudySession(context: SessionContext, initialState: SessionState): StudySession {
  const { database } = context;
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

  function runCardTransition(card: StudyCard, transition: Transition): Promise<void> {
    return runTransition((state) => (card === state.card && !getCurrentAnswer(state) ? transition(state) : state));
  }

  return {
    state: store,
    saveFailure,
    dismissIntroduction: (card) => runCardTransition(card, (state) => advanceStep(addCheckpoint(state, null))),
    skipWord: (card, action) => runCardTransition(card, (state) => skipWord(context, state, card.word, action)),
    submitResponse: (card, response) =>
      runCardTransition(card, async (state) =>
        saveAnswer(database, state, card, await evaluateResponse(database, card, response)),
      ),
    acceptAnswer: () => runTransition((state) => acceptAnswer(database, state)),
    flipCard: () => runTransition((state) => ({ ...state, isFlipped: true })),
    dismissFeedback: () => runTransition((state) => (getCurrentAnswer(state) ? advanceStep(state) : state)),
    undoAnswer: () => runTransition((state) => undoAnswer(database, state)),
    startNextRound: () => runTransition((state) => (state.phase === "break" ? showStep(state) : state)),
    endSession: () => runTransition(endSession),
    setAudioEnabled: (isEnabled) => runTransition((state) => saveAudioSetting(database, state, isEnabled)),
    disableSpeaking: () => runTransition(disableSpeaking),
    muteSession: () => runTransition((state) => setAudioEnabled(state, false)),
  };
}

async function saveAnswer(database: Database, state: SessionState, card: StudyCard, { grade, feedback }: Evaluation) {
  const { word, mechanic, isPractice } = card;
  invariant(mechanic !== "teach", "an introduction takes no answer");
  const review = isPractice ? null : await recordReview(database, { wordId: word.id, grade, mechanic });
  return addAnswer(state, { card, grade, feedback, review });
}

async function acceptAnswer(database: Database, state: SessionState) {
  const answer = getCurrentAnswer(state);
  if (!answer?.feedback || !canAcceptAnswer(answer.feedback)) return state;
  const evaluation = gradeQuiz({ verdict: "accepted", typedText: answer.feedback.typedText });
  return saveAnswer(database, await undoAnswer(database, state), answer.card, evaluation);
}

async function undoAnswer(database: Database, state: SessionState) {
  if (state.checkpoint?.review) await undoReview(database, state.checkpoint.review);
  return restoreCheckpoint(state);
}

async function skipWord(context: SessionContext, state: SessionState, word: Word, action: SkipAction) {
  const review = await recordWordAction(context.database, word.id, action);
  const replacement = word.state.stage === "new" ? await findNextNewWord(context, state) : undefined;
  return showStep({
    ...addCheckpoint(state, review),
    steps: replaceWord(state.steps, word, replacement),
    knownCount: state.knownCount + (action === "known" ? 1 : 0),
  });
}

async function findNextNewWord({ database, scope, options }: SessionContext, { steps }: SessionState) {
  const newWords = await buildStudyQueue(database, scope, { collectionId: options.collectionId, dueLimit: 0 });
  return newWords.find(({ id }) => steps.every((step) => step.word.id !== id));
}

async function saveAudioSetting(database: Database, state: SessionState, isEnabled: boolean) {
  await database.write((executor) => setMetadata(executor, "isStudyAudioEnabled", String(isEnabled)));
  return setAudioEnabled(state, isEnabled);
}
