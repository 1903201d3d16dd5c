import { invariant, sortBy, takeWhile } from "es-toolkit";
import { writeMidi, type MidiEvent } from "midi-file";

import type { Part, Score } from "./scores";

const TICKS_PER_BEAT = 480;
/** Leaves time for the last notes and the reverb to decay. */
const TAIL_BEAT_COUNT = 12;
const SEMITONE_LETTERS = "C D EF G A B";
const controllers = { pan: 10, reverb: 91 };

/** An event with its absolute time in place of the time since the previous event. */
type TimedEvent<Event = MidiEvent> = Event extends MidiEvent ? Omit<Event, "deltaTime"> & { tick: number } : never;

export function parseBars(text: string): string[][] {
  return text.split("|").map((bar) => bar.trim().split(/\s+/));
}

/** Encodes one pass through `score` as a format 0 Standard MIDI File. */
export function encodeMidi(score: Score, secondsPerBeat: number): Buffer {
  const beatCount = parseBars(score.chords).length * score.beatsPerBar;
  const events: TimedEvent[] = [
    { tick: 0, type: "setTempo", microsecondsPerBeat: Math.round(secondsPerBeat * 1e6) },
    ...score.parts.flatMap((part, channel) => listPartEvents(score, part, channel)),
    { tick: (beatCount + TAIL_BEAT_COUNT) * TICKS_PER_BEAT, type: "endOfTrack" },
  ];
  const track = sortBy(events, ["tick"]).map((event, index, sortedEvents) => ({
    ...event,
    deltaTime: event.tick - (sortedEvents[index - 1]?.tick ?? 0),
  }));
  return Buffer.from(writeMidi({ header: { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT }, tracks: [track] }));
}

function listPartEvents(score: Score, part: Part, channel: number): TimedEvent[] {
  const bars = parseBars(part.pattern);
  const getTick = (barPosition: number) => Math.round(barPosition * score.beatsPerBar * TICKS_PER_BEAT);
  const noteEvents = parseBars(score.chords).flatMap((chord, barIndex) =>
    listNotes(bars[barIndex % bars.length] ?? [], chord).flatMap(({ pitch, start, end }): TimedEvent[] => [
      { tick: getTick(barIndex + start), type: "noteOn", channel, noteNumber: pitch, velocity: part.velocity },
      { tick: getTick(barIndex + end), type: "noteOff", channel, noteNumber: pitch, velocity: 0 },
    ]),
  );
  return [
    { tick: 0, type: "programChange", channel, programNumber: part.program },
    { tick: 0, type: "controller", channel, controllerType: controllers.pan, value: part.pan },
    { tick: 0, type: "controller", channel, controllerType: controllers.reverb, value: 100 },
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
