import { createStore } from "zustand/vanilla";

import type { Call, CallEvent, UsedWord } from "@/lib/api/schema.gen";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { AppServices } from "@/services/app-services";

import { createCallAudio } from "./call-audio";
import { openCallConnection } from "./call-connection";
import { canRespond, createCallState, type CallControls, type CallState } from "./call-state";
import { watchDeviceState, watchServerTimeout } from "./call-watchers";
import { reduceCall, type CallAction } from "./reduce-call";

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
  endCall(): void;
}

interface CallControllerOptions {
  call: Call;
  token: string;
  isManual: boolean;
  onWordUsed(usedWord: UsedWord): void;
  /** Called once. The socket stays open until it settles, because the server fails a call whose socket closes first. */
  onEnd(state: CallState): Promise<void>;
}

/** Connects to `options.call` and runs it until it ends. */
export function startCallController(services: AppServices, options: CallControllerOptions): CallController {
  const { call, token, isManual } = options;
  const state = createStore(() => createCallState({ isManual, isTyping: call.inputMode === "text" }));
  const dispatchAction = (action: CallAction) => state.setState((current) => reduceCall(current, action));
  const setControls = (controls: Partial<CallControls>) => dispatchAction({ type: "setControls", controls });
  const onDisconnect = () => dispatchAction({ type: "loseConnection" });

  const connection = openCallConnection(services, { callId: call.id, token, onEvent: handleEvent, onDisconnect });
  const audio = createCallAudio(services, {
    connection,
    lang: call.lang,
    onPlaybackFinish: () => dispatchAction({ type: "finishPlayback" }),
    onMicrophoneFailure: () => setControls({ pauseReason: "microphone_lost" }),
  });
  const cleanupFunctions = [
    services.keepAwake.acquireLock(),
    watchDeviceState(services, isManual, setControls),
    watchServerTimeout(state, onDisconnect),
  ];

  state.subscribe((current) => {
    audio.applyState(current);
    if (current.phase.name !== "ended") return;
    cleanupFunctions.forEach((cleanUp) => cleanUp());
    void options.onEnd(current).finally(connection.close);
  });

  function handleEvent(event: CallEvent) {
    if (event.type === "tutor_audio") return audio.player.addSentence(event);
    if (event.type === "word_used") options.onWordUsed(event);
    dispatchAction({ type: "receiveEvent", event });
  }

  function dispatchResponse(action: CallAction) {
    if (canRespond(state.getState())) dispatchAction(action);
  }

  return {
    state,
    microphoneLevel: audio.capture.level,
    setControls,
    openTurn: () => dispatchResponse({ type: "openTurn" }),
    replayLineSlowly: () => dispatchResponse({ type: "replayLine" }),
    submitSpokenTurn() {
      // The server does not answer an end_turn that precedes start_turn.
      if (!audio.capture.isStreaming()) return;
      connection.sendCommand({ type: "end_turn" });
      dispatchAction({ type: "submitTurn" });
    },
    submitTypedTurn(text) {
      connection.sendCommand({ type: "text_turn", text });
      dispatchAction({ type: "submitTurn" });
    },
    endCall: () => dispatchAction({ type: "endCall" }),
  };
}
