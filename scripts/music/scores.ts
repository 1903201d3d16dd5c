// The three model-written loops of Listen mode.

export interface Part {
  /** A General MIDI program, counted from 0. */
  program: number;
  velocity: number;
  /** From 0 (left) to 127 (right). */
  pan: number;
  /**
   * Bars separated by "|", repeated to the length of the score. A bar's steps are equally long. A step is a note name,
   * an index into the bar's chord, several of those joined by "+", "-" to sustain the previous step or "." for a rest.
   */
  pattern: string;
}

export interface Score {
  beatsPerMinute: number;
  beatsPerBar: number;
  /** The notes of each bar from the bass upwards, with bars separated by "|". */
  chords: string;
  parts: Part[];
}

const programs = { piano: 0, electricPiano: 4, celesta: 8, vibraphone: 11, guitar: 24, bass: 32, harp: 46, pad: 89 };

const morning: Score = {
  beatsPerMinute: 74,
  beatsPerBar: 4,
  chords: `G2 D3 A3 B3 D4 | F#2 D3 A3 D4 E4 | E2 B2 G3 B3 D4 | C3 G3 B3 D4 E4 |
           B2 G3 A3 B3 D4 | A2 E3 G3 C4 E4 | C3 G3 B3 D4 E4 | D3 A3 C4 D4 G4 |
           C3 G3 B3 D4 E4 | D3 A3 B3 D4 F#4 | B2 F#3 A3 D4 F#4 | E2 B2 G3 B3 D4 |
           A2 E3 G3 C4 E4 | B2 G3 A3 B3 D4 | C3 G3 B3 D4 E4 | D3 A3 C4 D4 G4`,
  parts: [
    { program: programs.piano, velocity: 54, pan: 54, pattern: "0 - - -" },
    { program: programs.piano, velocity: 48, pan: 54, pattern: ". 1 - - - - - -" },
    { program: programs.piano, velocity: 48, pan: 60, pattern: ". . 2 - 4 - 2 -" },
    { program: programs.piano, velocity: 43, pan: 60, pattern: ". . . 3 - 3 - -" },
    { program: programs.pad, velocity: 28, pan: 70, pattern: "1+3" },
    {
      program: programs.celesta,
      velocity: 40,
      pan: 84,
      pattern: `B4 - D5 - | A5 - - - | G5 - D5 - | E5 - - - | D5 - B4 - | C5 - E5 - | D5 - - - | . |
                E5 - G5 - | F#5 - A5 - | F#5 - D5 - | B4 - - - | C5 - E5 - | D5 - G5 - | E5 - - - | .`,
    },
  ],
};

const stroll: Score = {
  beatsPerMinute: 100,
  beatsPerBar: 4,
  chords: `D2 A2 F#3 A3 C#4 | B1 F#2 F#3 A3 D4 | E2 B2 G3 B3 D4 | A1 E2 G3 B3 E4 |
           D2 A2 F#3 A3 C#4 | B1 F#2 F#3 A3 D4 | E2 B2 G3 B3 D4 | A1 E2 G3 A3 C#4 |
           G2 D2 F#3 B3 D4 | F#2 C#2 E3 A3 C#4 | E2 B2 G3 B3 D4 | D2 A2 F#3 A3 C#4 |
           G2 D2 F#3 B3 D4 | F#2 C#2 E3 A3 C#4 | B1 F#2 F#3 A3 D4 | E2 B2 G#3 B3 D4 |
           E2 B2 G3 B3 D4 | F#2 C#2 E3 A3 C#4 | G2 D2 F#3 B3 D4 | A1 E2 G3 B3 E4`,
  parts: [
    { program: programs.bass, velocity: 54, pan: 64, pattern: "0 - - 1 1 - - ." },
    { program: programs.guitar, velocity: 48, pan: 46, pattern: "2+3+4 - 2 3+4 - 2 3+4 - | 2 3+4 - 2 3+4 - 2 3" },
    {
      program: programs.vibraphone,
      velocity: 62,
      pan: 86,
      pattern: `. F#4 A4 B4 | A4 - - . | . G4 B4 D5 | B4 - - . | . A4 C#5 E5 | D5 - B4 - | G4 - - . | . |
                B4 - D5 - | C#5 - A4 - | G4 - B4 - | A4 - - . | B4 - F#5 - | E5 - C#5 - | D5 - - . | B4 - - . |
                . G4 B4 D5 | C#5 - A4 - | B4 - - . | .`,
    },
  ],
};

const night: Score = {
  beatsPerMinute: 48,
  beatsPerBar: 6,
  chords: `C3 G3 Bb3 D4 Eb4 | Ab2 Eb3 G3 C4 Eb4 | Eb3 G3 Bb3 D4 G4 | Bb2 F3 Bb3 C4 D4 |
           F2 F3 Ab3 C4 Eb4 | C3 G3 Bb3 D4 Eb4 | Ab2 Eb3 G3 C4 Eb4 | G2 F3 Bb3 D4 F4`,
  parts: [
    { program: programs.pad, velocity: 36, pan: 64, pattern: "0+1+2+4" },
    { program: programs.harp, velocity: 48, pan: 42, pattern: "0 1 3 - - - | 0 1 4 - - -" },
    {
      program: programs.electricPiano,
      velocity: 42,
      pan: 82,
      pattern: `. . . G4 - - | . . . C5 - Bb4 | . . . Bb4 - - | . . . F4 - - |
                . . . Ab4 - C5 | . . . G4 - - | . . . Eb5 - C5 | . . . D5 - -`,
    },
  ],
};

export const scores = { morning, stroll, night };
