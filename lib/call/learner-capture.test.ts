import { buildTranscript, buildTutorTurn } from "@/test/builders/call-events";
import { startLearnerTurn, startTutorTurn, waitForEchoDelay } from "@/test/call-fixture";

import { ECHO_DELAY_MS } from "./learner-capture";

test("opens the microphone only after the echo delay", async () => {
  const { microphone, tutorPlayback } = await startTutorTurn();
  tutorPlayback.finishQueuedSentences();

  await jest.advanceTimersByTimeAsync(ECHO_DELAY_MS - 1);
  expect(microphone.isCapturing()).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(microphone.isCapturing()).toBe(true);
});

test("sends the audio of an open turn", async () => {
  const { microphone, socket } = await startLearnerTurn();
  const pcm = Int16Array.of(1, 2, 3).buffer;

  microphone.emitAudio(pcm);

  expect(socket.listAudioFrames()).toEqual([pcm]);
});

test("does not send the tutor's own voice back to the server", async () => {
  const call = await startLearnerTurn();
  await call.receiveEvents(buildTranscript("un café"), ...buildTutorTurn({ text: "¿Con leche?" }));

  call.microphone.emitAudio();
  call.tutorPlayback.finishQueuedSentences();
  await jest.advanceTimersByTimeAsync(ECHO_DELAY_MS - 1);
  call.microphone.emitAudio();

  expect(call.socket.listAudioFrames()).toEqual([]);
});

test("starts the turn with the sample rate that the microphone granted", async () => {
  const call = await startTutorTurn();
  call.microphone.startCapture.mockResolvedValue(44_100);

  await call.finishPlayback();

  expect(call.socket.listCommands().at(-1)).toEqual({ type: "start_turn", sampleRate: 44_100, isManual: false });
});

test("starts no turn when the learner mutes while the microphone is opening", async () => {
  const call = await startTutorTurn();
  call.microphone.startCapture.mockImplementation(async () => {
    call.controller.setControls({ isMuted: true });
    return 16_000;
  });

  await call.finishPlayback();

  expect(call.listCommandTypes()).toEqual([]);
});

test.each([
  { amplitude: 0, expectedLevel: 0 },
  { amplitude: 437, expectedLevel: 0.5 },
  { amplitude: 30_000, expectedLevel: 1 },
])("reports the level $expectedLevel for the amplitude $amplitude", async ({ amplitude, expectedLevel }) => {
  const { controller, microphone } = await startLearnerTurn();

  microphone.emitAudio(Int16Array.of(amplitude, -amplitude).buffer);

  expect(controller.microphoneLevel.getState()).toBeCloseTo(expectedLevel);
});

test("pauses the call when the microphone cannot be opened", async () => {
  const call = await startTutorTurn();
  call.microphone.startCapture.mockRejectedValue(new Error("microphone is in use"));

  await call.finishPlayback();

  expect(call.controller.state.getState().pauseReason).toBe("microphone_lost");
});

test("pauses an interrupted turn", async () => {
  const call = await startLearnerTurn();

  call.microphone.emitInterruption();

  expect(call.getStatus()).toBe("paused");
});

test("restarts an interrupted turn when the learner resumes", async () => {
  const call = await startLearnerTurn();
  call.microphone.emitInterruption();

  call.controller.setControls({ pauseReason: null });
  await waitForEchoDelay();

  expect(call.listCommandTypes()).toEqual(["start_turn", "pause_turn", "start_turn"]);
});
