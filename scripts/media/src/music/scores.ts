/** The three loops. Each lasts a whole number of AAC frames, which a test checks. */
import type { Score } from './score';
import type { MusicLoopId } from '../../../../src/types/coach';

const PROGRAMS = {
  piano: 0,
  electricPiano: 4,
  vibraphone: 11,
  marimba: 12,
  guitar: 24,
  bass: 32,
  harp: 46,
  strings: 49,
};

/** Returns the bars of `lines`, in each of which `|` separates them. */
function splitBars(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split(' | '));
}

function createRests(barCount: number): string[] {
  return Array<string>(barCount).fill('-:4');
}

/** Plays the notes of each chord in the order of `noteIndices`, evenly over one bar. */
function createArpeggios(chords: string[], noteIndices: number[]): string[] {
  const beats = 4 / noteIndices.length;
  return chords.map((chord) =>
    noteIndices.map((index) => `${chord.split(' ')[index]}:${beats}`).join(' '),
  );
}

/** Holds the notes of each chord at `noteIndices` for one bar. */
function createHeldChords(chords: string[], noteIndices: number[]): string[] {
  return chords.map(
    (chord) => `${noteIndices.map((index) => chord.split(' ')[index]).join('+')}:4`,
  );
}

const F_MAJOR_CHORDS = splitBars(
  'F2 C3 A3 C4 | A2 E3 A3 C4 | Bb2 F3 Bb3 D4 | F2 C3 A3 C4',
  'D3 F3 A3 D4 | Bb2 F3 Bb3 D4 | G2 D3 Bb3 D4 | C3 G3 C4 E4',
);

const stillWater: Score = {
  beatsPerMinute: 60,
  barCount: 32,
  parts: [
    {
      program: PROGRAMS.piano,
      velocity: 44,
      sustainBeats: 0.9,
      bars: createArpeggios(F_MAJOR_CHORDS, [0, 1, 2, 3]),
    },
    { program: PROGRAMS.strings, velocity: 34, bars: createHeldChords(F_MAJOR_CHORDS, [1, 2, 3]) },
    {
      program: PROGRAMS.piano,
      velocity: 50,
      bars: [
        ...createRests(8),
        ...splitBars(
          'A4:3 G4 | E4:4 | F4:2 Bb4:2 | A4:4 | A4:3 C5 | D5:2 Bb4:2 | Bb4:3 A4 | G4:4',
          'C5:3 A4 | C5:2 E5:2 | D5:4 | C5:2 A4:2 | F5:3 E5 | D5:2 F4:2 | G4:2 Bb4:2 | G4:4',
          'A4:4 | -:4 | F4:4 | -:4 | F4:2 A4:2 | F4:4 | D4:2 G4:2 | E4:4',
        ),
      ],
    },
  ],
};

const G_MAJOR_CHORDS = splitBars(
  'G2 D3 G3 B3 | C3 E3 G3 C4 | G2 D3 G3 B3 | D3 F#3 A3 D4',
  'E3 G3 B3 E4 | C3 E3 G3 C4 | A2 E3 A3 C4 | D3 F#3 A3 D4',
);

const morningLight: Score = {
  beatsPerMinute: 75,
  barCount: 40,
  parts: [
    {
      program: PROGRAMS.guitar,
      velocity: 48,
      sustainBeats: 0.45,
      bars: createArpeggios(G_MAJOR_CHORDS, [0, 1, 2, 3, 1, 2, 3, 2]),
    },
    { program: PROGRAMS.strings, velocity: 30, bars: createHeldChords(G_MAJOR_CHORDS, [0, 2, 3]) },
    {
      program: PROGRAMS.harp,
      velocity: 58,
      bars: [
        ...createRests(8),
        ...splitBars(
          'B4:2 D5:2 | E5:3 D5 | B4:2 G4:2 | A4:4 | G4:2 B4:2 | C5:3 B4 | A4:2 E4:2 | F#4:4',
          'D5:2 G5:2 | E5:2 C5:2 | D5:3 B4 | A4:2 D5:2 | E5:3 D5 | C5:2 G4:2 | A4:2 C5:2 | A4:4',
          'G4:4 | -:2 G4:2 | B4:4 | -:2 A4:2 | B4:4 | -:2 E5:2 | C5:4 | -:4',
          'B4:2 D5:2 | E5:3 D5 | B4:2 G4:2 | A4:4 | G4:2 E4:2 | G4:4 | E4:2 A4:2 | F#4:4',
        ),
      ],
    },
  ],
};

const C_MAJOR_CHORDS = splitBars(
  'A1 A3 C4 E4 | F2 A3 C4 F4 | C2 G3 C4 E4 | G2 G3 B3 D4',
  'A1 A3 C4 E4 | D2 A3 D4 F4 | F2 A3 C4 F4 | G2 G3 B3 D4',
);

/** One bar lasts 3 s, as a repetition does. */
const steadyPulse: Score = {
  beatsPerMinute: 80,
  barCount: 48,
  parts: [
    { program: PROGRAMS.bass, velocity: 62, bars: createArpeggios(C_MAJOR_CHORDS, [0, 0]) },
    {
      program: PROGRAMS.electricPiano,
      velocity: 42,
      bars: createHeldChords(C_MAJOR_CHORDS, [1, 2, 3]),
    },
    {
      program: PROGRAMS.marimba,
      velocity: 44,
      bars: createArpeggios(C_MAJOR_CHORDS, [1, 3, 2, 3, 1, 3, 2, 3]),
    },
    {
      program: PROGRAMS.vibraphone,
      velocity: 48,
      bars: [
        ...createRests(8),
        ...splitBars(
          'E5:3 D5 | C5:4 | G4:2 C5:2 | B4:4 | C5:2 E5:2 | D5:4 | C5:2 A4:2 | B4:4',
          'A4:2 C5:2 | F5:3 E5 | E5:2 C5:2 | D5:4 | E5:2 C5:2 | A4:4 | A4:2 C5:2 | G4:4',
        ),
      ],
    },
  ],
};

export const SCORES: Record<MusicLoopId, Score> = {
  'still-water': stillWater,
  'morning-light': morningLight,
  'steady-pulse': steadyPulse,
};
