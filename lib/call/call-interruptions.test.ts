import { startLearnerTurn, startTestCall, startTutorTurn, waitForEchoDelay } from "@/test/call-fixture";
import { createTestServices } from "@/test/test-services";

import { REPLY_TIMEOUT_MS } from "./call-controller";

test("the microphone stays closed after a return from the background", async () => {
  const call = await startLearnerTurn();

  call.lifecycle.isForeground.setState(false);
  call.lifecycle.isForeground.setState(true);
  await waitForEchoDelay();

  expect(call.getStatus()).toBe("paused");
  expect(call.microphone.isCapturing()).toBe(false);
});

test("the background stops a tutor line", async () => {
  const call = await startTutorTurn();

  call.lifecycle.isForeground.setState(false);

  expect(call.tutorPlayback.listOpenQueues()).toEqual([]);
});

test("a tutor line that the background interrupted plays again on resuming", async () => {
  const call = await startTutorTurn();
  call.lifecycle.isForeground.setState(false);

  call.controller.setControls({ pauseReason: null });
  await jest.advanceTimersByTimeAsync(0);

  expect(call.tutorPlayback.listOpenQueues()).toEqual([{ rate: 1, sentences: ["sentence"] }]);
});

test("turns are manual with a screen reader", async () => {
  const services = createTestServices();
  services.screenReader.isEnabled.setState(true);

  const call = await startLearnerTurn({ services });

  expect(call.getStatus()).toBe("waiting");
});

test("enabling a screen reader closes an open microphone", async () => {
  const call = await startLearnerTurn();

  call.screenReader.isEnabled.setState(true);

  expect(call.microphone.isCapturing()).toBe(false);
});

test("a call without a greeting is dropped after the reply timeout", () => {
  const call = startTestCall();

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(call.controller.state.getState().outcome).toBe("dropped");
});

test("a call without a reply is dropped after the reply timeout", async () => {
  const call = await startLearnerTurn();
  call.controller.submitSpokenTurn();

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);

  expect(call.controller.state.getState().outcome).toBe("dropped");
});

test("no server timeout runs while the call waits for the learner", async () => {
  const call = await startLearnerTurn({ isManual: true });

  jest.advanceTimersByTime(170_000);

  expect(call.getStatus()).toBe("waiting");
});

test("the background pauses the server's timeouts while the tutor speaks", async () => {
  const call = await startTutorTurn();

  call.lifecycle.isForeground.setState(false);

  expect(call.listCommandTypes()).toEqual(["pause_turn"]);
});

test("a recognizer failure closes the microphone and continues by typing", async () => {
  const call = await startLearnerTurn();

  await call.receiveEvents({ type: "speech_unavailable" });

  expect(call.getStatus()).toBe("typing");
  expect(call.microphone.isCapturing()).toBe(false);
});

test("a recognizer failure after end_turn returns the turn to the learner", async () => {
  const call = await startLearnerTurn();
  call.controller.submitSpokenTurn();

  await call.receiveEvents({ type: "speech_unavailable" });

  expect(call.getStatus()).toBe("typing");
});
