import { createStore } from "zustand/vanilla";

import type { Call, CallCommand, CallEvent, UsedWord } from "@/lib/api/schema.gen";
import { openStreamConnection } from "@/lib/api/stream-connection";
import type { WordPlayer } from "@/lib/audio/word-player";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { AppServices } from "@/services/app-services";

import {
  canRespond,
  createCallState,
  getCallStatus,
  type CallControls,
  type CallPhase,
  type CallState,
  type CallStatus,
} from "./call-state";
import { createLearnerCapture } from "./learner-capture";
import { reduceCall, type CallAction } from "./reduce-call";
import { createTutorPlayer, SLOW_PLAYBACK_RATE } from "./tutor-player";

export const REPLY_TIMEOUT_MS = 25_000;
/** The server closes an open turn after 60 s of speech or of silence. */
export const OPEN_TURN_TIMEOUT_MS = 60_000 + REPLY_TIMEOUT_MS;

const timeoutsByStatus: Partial<Record<CallStatus, number>> = {
  connecting: REPLY_TIMEOUT_MS,
  thinking: REPLY_TIMEOUT_MS,
  listening: OPEN_TURN_TIMEOUT_MS,
};

export interface CallController {
  state: ReadableStore<CallState>;
  /** From 0 to 1. */
  microphoneLevel: ReadableStore<number>;
  setControls(controls: Partial<CallControls>): void;
  /** Opens the microphone, and interrupts the tutor if she is speaking. */
  openTurn(): void;
  submitSpokenTurn(): void;
  submitTypedTurn(text: string): void;
  replayLineSlowly(): void;
  /** Asks the tutor for a simpler, slower wording of her line. */
  simplifyLine(): void;
  toggleHint(): void;
  /** Plays `text` with the microphone closed. The learner's turn follows. */
  pronounceText(text: string): void;
  endCall(): void;
}

interface CallControllerOptions {
  call: Call;
  token: string;
  isManual: boolean;
  wordPlayer: WordPlayer;
  onWordUsed(usedWord: UsedWord): void;
  /** Called once. The socket stays open until it settles, because the server fails a call whose socket closes first. */
  onEnd(state: CallState): Promise<void>;
}

/** Connects to `options.call` and runs it until it ends. */
export function startCallController(services: AppServices, options: CallControllerOptions): CallController {
  const { call, token, isManual, wordPlayer } = options;
  const { haptics, keepAwake, lifecycle, microphone, screenReader } = services;
  const state = createStore(() => createCallState({ isManual, isTyping: call.inputMode === "text" }));
  const dispatchAction = (action: CallAction) => state.setState((current) => reduceCall(current, action));
  const setControls = (controls: Partial<CallControls>) => dispatchAction({ type: "setControls", controls });
  const finishPlayback = () => dispatchAction({ type: "finishPlayback" });
  const onDisconnect = () => dispatchAction({ type: "loseConnection" });

  const path = `/calls/${call.id}/stream`;
  const connection = openStreamConnection(services, { path, token, onEvent: handleEvent, onDisconnect });
  const player = createTutorPlayer({ ...services, wordPlayer }, call.lang);
  const capture = createLearnerCapture({
    microphone,
    connection,
    onFailure: () => setControls({ pauseReason: "microphone_lost" }),
  });
  const cleanupFunctions = [
    keepAwake.acquireLock(),
    watchServerTimeout(state, onDisconnect),
    observeStore(lifecycle.isForeground, (isForeground) => {
      if (!isForeground) pauseInBackground();
    }),
    // A screen reader would speak into a microphone that opens by itself.
    observeStore(screenReader.isEnabled, (isEnabled) => setControls({ isManual: isManual || isEnabled })),
  ];

  // The call is half duplex: the audio of one phase stops before that of the next starts.
  let phaseController = new AbortController();
  state.subscribe((current, previous) => {
    const phase = getActivePhase(current);
    if (phase === getActivePhase(previous)) return;
    phaseController.abort();
    phaseController = new AbortController();
    if (phase) startPhase(current, phaseController.signal);
  });

  function startPhase(current: CallState, signal: AbortSignal) {
    const { phase, tutorLine: line } = current;
    switch (phase.name) {
      case "speaking":
        if (line) player.playLine({ line, rate: phase.isSlow ? SLOW_PLAYBACK_RATE : 1, signal }, finishPlayback);
        break;
      case "pronouncing":
        player.playText(phase.text, signal, finishPlayback);
        break;
      case "waiting":
        connection.sendCommand({ type: "await_turn", hasExtendedTimeout: screenReader.isEnabled.getState() });
        signal.addEventListener("abort", () => connection.sendCommand({ type: "pause_turn" }));
        break;
      case "listening":
        capture.startStreaming(current.isManual, signal);
        break;
      case "ended":
        cleanupFunctions.forEach((cleanUp) => cleanUp());
        void options.onEnd(current).finally(connection.close);
    }
  }

  function handleEvent(event: CallEvent) {
    if (event.type === "tutor_audio") return player.addSentence(event);
    if (event.type === "word_used" || event.type === "goal_completed") haptics.play("success");
    if (event.type === "word_used") options.onWordUsed(event);
    dispatchAction({ type: "receiveEvent", event });
  }

  function pauseInBackground() {
    setControls({ pauseReason: "background" });
    // In every phase, because a suspended app sends no pongs and the server accepts that only after pause_turn.
    connection.sendCommand({ type: "pause_turn" });
  }

  function submitResponse(action: CallAction, command?: CallCommand) {
    if (!canRespond(state.getState())) return;
    dispatchAction(action);
    if (command) connection.sendCommand(command);
  }

  return {
    state,
    microphoneLevel: capture.level,
    setControls,
    openTurn: () => submitResponse({ type: "openTurn" }),
    replayLineSlowly: () => submitResponse({ type: "replayLine" }),
    pronounceText: (text) => submitResponse({ type: "pronounceText", text }),
    simplifyLine: () => submitResponse({ type: "awaitReply" }, { type: "simplify_line" }),
    submitTypedTurn: (text) => submitResponse({ type: "submitTypedTurn", text }, { type: "text_turn", text }),
    submitSpokenTurn() {
      // The server does not answer an end_turn that precedes start_turn.
      if (!capture.isStreaming()) return;
      connection.sendCommand({ type: "end_turn" });
      dispatchAction({ type: "awaitReply" });
    },
    toggleHint() {
      dispatchAction({ type: "toggleHint" });
      if (state.getState().isHintOpen) connection.sendCommand({ type: "use_hint" });
    },
    endCall: () => dispatchAction({ type: "endCall" }),
  };
}

/** Returns null while a control, such as mute, suspends the phase. */
function getActivePhase(state: CallState): CallPhase | null {
  return getCallStatus(state) === state.phase.name ? state.phase : null;
}

/**
 * Detects a dead socket by an overdue event, since JavaScript cannot see the server's pings.
 * Returns the function that stops watching.
 */
function watchServerTimeout(state: ReadableStore<CallState>, onTimeout: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = observeStore(state, (current) => {
    clearTimeout(timer);
    const timeoutMs = timeoutsByStatus[getCallStatus(current)];
    if (timeoutMs) timer = setTimeout(onTimeout, timeoutMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Calls `listener` with the current state and with each later one. */
function observeStore<State>(store: ReadableStore<State>, listener: (state: State) => void) {
  listener(store.getState());
  return store.subscribe(listener);
}
