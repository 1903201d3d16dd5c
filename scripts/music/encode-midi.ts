import { invariant, sortBy, takeWhile } from "es-toolkit";

import type { Part, Score } from "./scores";

const TICKS_PER_BEAT = 480;
/** Leaves time for the last notes and the reverb to decay. */
const TAIL_BEAT_COUNT = 12;
const SEMITONE_LETTERS = "C D EF G A B";
const statusBytes = { noteOff: 0x80, noteOn: 0x90, controlChange: 0xb0, programChange: 0xc0 };
const controllers = { pan: 10, reverb: 91 };

interface MidiEvent {
  tick: number;
  bytes: number[];
}

export function parseBars(text: string): string[][] {
  return text.split("|").map((bar) => bar.trim().split(/\s+/));
}

/** Encodes one pass through `score` as a format 0 Standard MIDI File. */
export function encodeMidi(score: Score, secondsPerBeat: number): Buffer {
  const beatCount = parseBars(score.chords).length * score.beatsPerBar;
  const tempoEvent = { tick: 0, bytes: [0xff, 0x51, 3, ...encodeInteger(Math.round(secondsPerBeat * 1e6), 3)] };
  const endEvent = { tick: (beatCount + TAIL_BEAT_COUNT) * TICKS_PER_BEAT, bytes: [0xff, 0x2f, 0] };
  const partEvents = score.parts.flatMap((part, channel) => listPartEvents(score, part, channel));
  const track = sortBy([tempoEvent, ...partEvents, endEvent], ["tick"]).flatMap(({ tick, bytes }, index, events) => [
    ...encodeVariableLength(tick - (events[index - 1]?.tick ?? 0)),
    ...bytes,
  ]);
  const header = [0, 1, TICKS_PER_BEAT].flatMap((value) => encodeInteger(value, 2));
  return Buffer.concat([encodeChunk("MThd", header), encodeChunk("MTrk", track)]);
}

function listPartEvents(score: Score, part: Part, channel: number): MidiEvent[] {
  const bars = parseBars(part.pattern);
  const barTicks = score.beatsPerBar * TICKS_PER_BEAT;
  const noteEvents = parseBars(score.chords).flatMap((chord, barIndex) =>
    listNotes(bars[barIndex % bars.length] ?? [], chord).flatMap(({ pitch, start, end }) => [
      { tick: Math.round((barIndex + start) * barTicks), bytes: [statusBytes.noteOn + channel, pitch, part.velocity] },
      { tick: Math.round((barIndex + end) * barTicks), bytes: [statusBytes.noteOff + channel, pitch, 0] },
    ]),
  );
  return [
    { tick: 0, bytes: [statusBytes.programChange + channel, part.program] },
    { tick: 0, bytes: [statusBytes.controlChange + channel, controllers.pan, part.pan] },
    { tick: 0, bytes: [statusBytes.controlChange + channel, controllers.reverb, 100] },
    ...noteEvents,
  ];
}

/** `start` and `end` are fractions of the bar. */
function listNotes(steps: string[], chord: string[]) {
  return steps.flatMap((step, index) => {
    if (step === "-" || step === ".") return [];
    const stepCount = 1 + takeWhile(steps.slice(index + 1), (nextStep) => nextStep === "-").length;
    return step.split("+").map((note) => ({
      pitch: parsePitch(chord[Number(note)] ?? note),
      start: index / steps.length,
      end: (index + stepCount) / steps.length,
    }));
  });
}

function parsePitch(noteName: string): number {
  const [, letter, sharp, flat, octave] = /^([A-G])(#)?(b)?(\d)$/.exec(noteName) ?? [];
  invariant(letter, `noteName "${noteName}" is not in scientific pitch notation`);
  return (Number(octave) + 1) * 12 + SEMITONE_LETTERS.indexOf(letter) + (sharp ? 1 : 0) - (flat ? 1 : 0);
}

function encodeChunk(type: string, bytes: number[]): Buffer {
  return Buffer.from([...Buffer.from(type), ...encodeInteger(bytes.length, 4), ...bytes]);
}

function encodeInteger(value: number, byteCount: number): number[] {
  const buffer = Buffer.alloc(byteCount);
  buffer.writeUIntBE(value, 0, byteCount);
  return [...buffer];
}

function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let remainder = value >> 7; remainder > 0; remainder >>= 7) bytes.unshift((remainder & 0x7f) | 0x80);
  return bytes;
}
