import { debounce } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Account } from "@/lib/account/account";
import type { Expectation, SpeakingEvent, SpeakingVerdict } from "@/lib/api/schema.gen";
import { openStreamConnection } from "@/lib/api/stream-connection";
import { createLearnerCapture } from "@/lib/call/learner-capture";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { AppServices } from "@/services/app-services";

/** Limits the wait for the connection and for the verdict. */
export const RESPONSE_TIMEOUT_MS = 8000;

type SpeakingFailure = "denied" | "unavailable";

export type SpeakingStatus = "idle" | "connecting" | "listening" | "checking" | SpeakingVerdict | SpeakingFailure;

interface SpeakingState {
  status: SpeakingStatus;
  /** The recognized words of the expected sentence. */
  wordIndexes: number[];
}

/** Runs one attempt at a time. */
export interface SpeakingController {
  state: ReadableStore<SpeakingState>;
  microphoneLevel: ReadableStore<number>;
  startAttempt(expectation: Expectation): Promise<void>;
  /** Closes the microphone and waits for the verdict. */
  finishAttempt(): void;
  /** Discards a running attempt, or the result of the last one. */
  resetAttempt(): void;
}

export function isAttemptRunning(status: SpeakingStatus): boolean {
  return status === "connecting" || status === "listening" || status === "checking";
}

type SpeakingServices = Pick<AppServices, "lifecycle" | "microphone" | "network" | "screenReader" | "socket">;

export function createSpeakingController(
  { getToken, wordPlayer }: Pick<Account, "getToken" | "wordPlayer">,
  services: SpeakingServices,
): SpeakingController {
  const { lifecycle, microphone, screenReader } = services;
  const state = createStore<SpeakingState>(() => ({ status: "idle", wordIndexes: [] }));
  const microphoneLevel = createStore(() => 0);
  const startResponseTimeout = debounce(() => endAttempt("unavailable"), RESPONSE_TIMEOUT_MS);
  let attemptController: AbortController | undefined;
  let captureController = new AbortController();

  function endAttempt(status: SpeakingStatus) {
    if (!attemptController || attemptController.signal.aborted) return;
    attemptController.abort();
    captureController.abort();
    startResponseTimeout.cancel();
    state.setState({ status });
  }

  function connectAttempt(expectation: Expectation, signal: AbortSignal) {
    function handleFailure() {
      if (!signal.aborted) endAttempt("unavailable");
    }
    const connection = openStreamConnection<SpeakingEvent>(services, {
      path: "/speaking/stream",
      token: getToken() ?? "",
      onOpen() {
        connection.sendCommand({ type: "expect", expectation });
        // The microphone also records the screen reader, and the silence after that must not end the attempt.
        capture.startStreaming(screenReader.isEnabled.getState(), captureController.signal);
      },
      onEvent(event) {
        if (signal.aborted) return;
        state.setState({ wordIndexes: event.wordIndexes });
        if (event.type === "verdict") endAttempt(event.verdict);
      },
      onDisconnect: handleFailure,
    });
    const capture = createLearnerCapture({
      microphone,
      connection,
      onStart() {
        startResponseTimeout.cancel();
        state.setState({ status: "listening" });
      },
      onFailure: handleFailure,
    });
    capture.level.subscribe((level) => microphoneLevel.setState(level));
    const unsubscribe = lifecycle.isForeground.subscribe((isForeground) => {
      if (!isForeground) endAttempt("idle");
    });
    signal.addEventListener("abort", () => {
      unsubscribe();
      connection.close();
    });
    startResponseTimeout();
  }

  async function startAttempt(expectation: Expectation) {
    endAttempt("idle");
    attemptController = new AbortController();
    captureController = new AbortController();
    const { signal } = attemptController;
    wordPlayer.stop();
    state.setState({ status: "connecting", wordIndexes: [] });
    const isGranted = await microphone.requestPermission().catch(() => false);
    if (signal.aborted) return;
    if (isGranted) connectAttempt(expectation, signal);
    else endAttempt("denied");
  }

  function finishAttempt() {
    if (state.getState().status !== "listening") return;
    captureController.abort();
    startResponseTimeout();
    state.setState({ status: "checking" });
  }

  function resetAttempt() {
    endAttempt("idle");
    state.setState(state.getInitialState());
  }

  return { state, microphoneLevel, startAttempt, finishAttempt, resetAttempt };
}
