/** The notation of the music loops. Every bar has four beats. */

const BEATS_PER_BAR = 4;

export interface Part {
  /** The General MIDI program, from 0. */
  program: number;
  /** 1-127. */
  velocity: number;
  /** How long each note rings after its written length, in beats. */
  sustainBeats?: number;
  /**
   * One string a bar, repeated until the loop ends. `C4+E4:2` is a chord of two beats, `G4` a note
   * of one beat and `-:3` a rest of three.
   */
  bars: string[];
}

export interface Score {
  beatsPerMinute: number;
  barCount: number;
  parts: Part[];
}

export interface Note {
  /** The MIDI note number; 60 is C4. */
  pitch: number;
  startBeat: number;
  endBeat: number;
}

const SEMITONES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS: Record<string, number> = { '': 0, '#': 1, b: -1 };

function parsePitch(name: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(name);
  if (!match) throw new Error(`name must be a pitch such as F#4, received "${name}"`);
  return 12 * (Number(match[3]) + 1) + SEMITONES[match[1]] + ACCIDENTALS[match[2]];
}

export function parseBar(bar: string, barIndex: number): Note[] {
  const notes: Note[] = [];
  let startBeat = barIndex * BEATS_PER_BAR;
  for (const token of bar.split(' ')) {
    const [names, beats = '1'] = token.split(':');
    const endBeat = startBeat + Number(beats);
    if (names !== '-')
      notes.push(
        ...names.split('+').map((name) => ({ pitch: parsePitch(name), startBeat, endBeat })),
      );
    startBeat = endBeat;
  }
  if (startBeat !== (barIndex + 1) * BEATS_PER_BAR) {
    throw new Error(`bar must have ${BEATS_PER_BAR} beats, received "${bar}"`);
  }
  return notes;
}

export function listNotes({ bars }: Part, barCount: number): Note[] {
  return Array.from({ length: barCount }, (_, index) =>
    parseBar(bars[index % bars.length], index),
  ).flat();
}

export function getLoopSeconds({ barCount, beatsPerMinute }: Score): number {
  return (barCount * BEATS_PER_BAR * 60) / beatsPerMinute;
}
