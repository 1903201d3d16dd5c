import type { CallEvent } from "@/lib/api/schema.gen";
import { buildTranscript, buildTutorText, buildWordUsed, CORRECTION } from "@/test/builders/call-events";

import { createCallState } from "./call-state";
import { reduceCall } from "./reduce-call";

function applyEvents(...events: CallEvent[]) {
  return events.reduce((state, event) => reduceCall(state, { type: "receiveEvent", event }), createCallState({}));
}

test("a later transcript replaces the text of its turn", () => {
  const transcript = applyEvents(buildTranscript("un", { isFinal: false }), buildTranscript("un café"));

  expect(transcript).toMatchObject({ turns: [{ speaker: "user", text: "un café" }], partialTurnId: null });
});

test("an empty transcript removes its turn", () => {
  expect(applyEvents(buildTranscript("eh", { isFinal: false }), buildTranscript("")).turns).toEqual([]);
});

test("a tutor line removes a partial turn that was never closed", () => {
  const { turns } = applyEvents(buildTranscript("eh", { isFinal: false }), buildTutorText());

  expect(turns).toMatchObject([{ speaker: "tutor" }]);
});

test("tutor_help completes the current tutor line", () => {
  const line = buildTutorText({ translation: null, hints: [] });
  const help = { translation: "Hello", hints: [{ text: "Hola", translation: null }] };

  const transcript = applyEvents(line, { type: "tutor_help", turnId: line.turnId, ...help });

  expect(transcript).toMatchObject({ tutorLine: help, turns: [{ translation: "Hello" }] });
});

test("tutor_help for an earlier line leaves the current one unchanged", () => {
  const [earlierLine, currentLine] = [buildTutorText(), buildTutorText()];
  const help: CallEvent = { type: "tutor_help", turnId: earlierLine.turnId, translation: "Hello", hints: [] };

  expect(applyEvents(earlierLine, currentLine, help).tutorLine).toEqual(currentLine);
});

test("a correction that arrives after the reply is attached to its turn", () => {
  const transcript = applyEvents(buildTranscript(CORRECTION.originalText), buildTutorText(), {
    type: "correction",
    ...CORRECTION,
  });

  expect(transcript.turns.map((turn) => turn.correction)).toEqual([CORRECTION.correctedText, null]);
  expect(transcript.corrections).toEqual([CORRECTION]);
});

test("a repeated word_used counts once", () => {
  expect(applyEvents(buildWordUsed("milk"), buildWordUsed("milk")).usedWords).toHaveLength(1);
});

test("a turn keeps the first of its corrections as its own", () => {
  const { turns, corrections } = applyEvents(
    buildTranscript(CORRECTION.originalText),
    { type: "correction", ...CORRECTION },
    { type: "correction", ...CORRECTION, correctedText: "puedo pagar" },
  );

  expect(turns[0]?.correction).toBe(CORRECTION.correctedText);
  expect(corrections).toHaveLength(2);
});

test("tutor_text_update extends a line without restarting its playback", () => {
  const line = buildTutorText({ text: "Hola." });
  const state = applyEvents(line);
  const text = "Hola. ¿Qué tal?";

  const nextState = reduceCall(state, {
    type: "receiveEvent",
    event: { type: "tutor_text_update", turnId: line.turnId, text },
  });

  expect(nextState).toMatchObject({ tutorLine: { text }, turns: [{ text }] });
  expect(nextState.phase).toBe(state.phase);
});
