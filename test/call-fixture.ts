import { delay } from "es-toolkit";

import type { Call } from "@/lib/api/schema.gen";
import { startCallController } from "@/lib/call/call-controller";
import { getCallStatus, type CallState } from "@/lib/call/call-state";
import { ECHO_DELAY_MS } from "@/lib/call/learner-capture";

import { buildNewCall, buildTutorTurn } from "./builders/call-events";
import { TEST_TOKEN } from "./fakes/fake-server";
import { createTestServices, type TestServices } from "./test-services";

export const PRONUNCIATION_DURATION_MS = 2000;

interface TestCallOptions {
  services?: TestServices;
  call?: Call;
  isManual?: boolean;
}

export type TestCall = ReturnType<typeof startTestCall>;

/** Starts a controller whose socket is open. It requires fake timers. */
export function startTestCall(options: TestCallOptions = {}) {
  const { services = createTestServices(), call = buildNewCall(), isManual = false } = options;
  const callbacks = { onWordUsed: jest.fn(), onEnd: jest.fn(async (_state: CallState) => {}) };
  const wordPlayer = { play: jest.fn(() => delay(PRONUNCIATION_DURATION_MS)), stop: jest.fn(), getVoiceId: jest.fn() };
  const controller = startCallController(services, { call, token: TEST_TOKEN, isManual, wordPlayer, ...callbacks });
  services.socket.acceptConnection();

  return {
    ...services,
    ...callbacks,
    controller,
    wordPlayer,
    getStatus: () => getCallStatus(controller.state.getState()),
    /** Lists the commands after `authenticate`. */
    listCommandTypes: () =>
      services.socket
        .listCommands()
        .slice(1)
        .map((command) => command.type),
    async receiveEvents(...events: Parameters<typeof services.socket.emitEvents>) {
      services.socket.emitEvents(...events);
      await jest.advanceTimersByTimeAsync(0);
    },
    async finishPlayback() {
      services.tutorPlayback.finishQueuedSentences();
      await waitForEchoDelay();
    },
  };
}

/** Starts a call in which the tutor's greeting is playing. */
export async function startTutorTurn(options?: TestCallOptions) {
  const testCall = startTestCall(options);
  await testCall.receiveEvents(...buildTutorTurn());
  return testCall;
}

/** Starts a call in which the tutor's greeting has been played. */
export async function startLearnerTurn(options?: TestCallOptions) {
  const testCall = await startTutorTurn(options);
  await testCall.finishPlayback();
  return testCall;
}

export function waitForEchoDelay() {
  return jest.advanceTimersByTimeAsync(ECHO_DELAY_MS);
}
