import { buildTutorAudio, buildTutorText, buildTutorTurn } from "@/test/builders/call-events";
import { startLearnerTurn, startTestCall, startTutorTurn } from "@/test/call-fixture";

import { SLOW_PLAYBACK_RATE } from "./tutor-player";

const line = buildTutorText();
const firstSentence = buildTutorAudio(line, { wavBase64: "first", isLast: false });
const lastSentence = buildTutorAudio(line, { wavBase64: "last", sentenceIndex: 1 });

test("starts the learner's turn, and so the silence timer, only when a long line has been played", async () => {
  const call = startTestCall();
  await call.receiveEvents(...buildTutorTurn({ text: "Tenemos café, té y zumo de naranja natural. ".repeat(4) }));

  await jest.advanceTimersByTimeAsync(15_000);
  expect(call.listCommandTypes()).toEqual([]);

  await call.finishPlayback();
  expect(call.listCommandTypes()).toEqual(["start_turn"]);
});

test("waits for a sentence that arrives after the earlier ones have been played", async () => {
  const call = startTestCall();
  await call.receiveEvents(line, firstSentence);

  await call.finishPlayback();
  await call.receiveEvents(lastSentence);

  expect(call.tutorPlayback.listOpenQueues()).toEqual([{ rate: 1, sentences: ["first", "last"] }]);
});

test("gives the turn to the learner when the player never finishes", async () => {
  const call = await startTutorTurn();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(call.getStatus()).toBe("listening");
  expect(call.tutorPlayback.listOpenQueues()).toEqual([]);
});

test("plays a line with isSlow at the slow rate", async () => {
  const call = startTestCall();

  await call.receiveEvents(...buildTutorTurn({ isSlow: true }));

  expect(call.tutorPlayback.listOpenQueues()).toMatchObject([{ rate: SLOW_PLAYBACK_RATE }]);
});

test("replays only the latest line, slowly, with the sentences that arrived after an interruption", async () => {
  const call = await startLearnerTurn();
  await call.receiveEvents(line, firstSentence);
  call.controller.openTurn();
  await call.receiveEvents(lastSentence);

  call.controller.replayLineSlowly();
  await jest.advanceTimersByTimeAsync(0);

  expect(call.tutorPlayback.listOpenQueues()).toEqual([{ rate: SLOW_PLAYBACK_RATE, sentences: ["first", "last"] }]);
});

test("pauses the learner's turn for a replay", async () => {
  const call = await startLearnerTurn();

  call.controller.replayLineSlowly();
  await jest.advanceTimersByTimeAsync(0);
  await call.finishPlayback();

  expect(call.listCommandTypes()).toEqual(["start_turn", "pause_turn", "start_turn"]);
});

test("speaks a line with the selected voice instead of its audio", async () => {
  const call = startTestCall();
  call.wordPlayer.getVoiceId.mockReturnValue("monica");

  await call.receiveEvents(...buildTutorTurn());

  expect(call.speech.speak.mock.lastCall?.[0]).toMatchObject({ voiceId: "monica" });
  expect(call.tutorPlayback.listOpenQueues()).toEqual([]);
});

test("uses the phone's voice for a line without audio", async () => {
  const call = startTestCall();

  await call.receiveEvents(buildTutorText({ text: "Hola", hasAudio: false }));

  expect(call.speech.speak.mock.lastCall?.[0]).toEqual({ text: "Hola", lang: "es", rate: 1 });
  expect(call.getStatus()).toBe("listening");
});

test("uses the phone's voice when a sentence cannot be queued", async () => {
  const call = startTestCall();
  const addSentence = () => {
    throw new Error("disk is full");
  };
  jest.spyOn(call.tutorPlayback, "createQueue").mockReturnValue({ addSentence, release: jest.fn() });

  await call.receiveEvents(line, firstSentence);

  expect(call.speech.speak.mock.lastCall?.[0].text).toBe(line.text);
});
