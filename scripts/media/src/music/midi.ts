import { writeMidi, type MidiEvent } from 'midi-file';

import { listNotes, type Part, type Score } from './score';

const TICKS_PER_BEAT = 480;

function listPartEvents(part: Part, channel: number, barCount: number): MidiEvent[] {
  const { program, velocity, sustainBeats = 0 } = part;
  const changes = listNotes(part, barCount).flatMap(({ pitch, startBeat, endBeat }) => [
    { type: 'noteOn' as const, noteNumber: pitch, tick: startBeat * TICKS_PER_BEAT },
    // One tick early, so that it does not end the same pitch's next note.
    {
      type: 'noteOff' as const,
      noteNumber: pitch,
      tick: Math.round((endBeat + sustainBeats) * TICKS_PER_BEAT) - 1,
    },
  ]);
  changes.sort((first, second) => first.tick - second.tick);
  return [
    { type: 'programChange', deltaTime: 0, channel, programNumber: program },
    ...changes.map(({ tick, ...change }, index) => ({
      ...change,
      channel,
      velocity,
      deltaTime: tick - (changes[index - 1]?.tick ?? 0),
    })),
  ];
}

/** Returns a standard MIDI file that plays `score` `passCount` times. */
export function createMidiFile(score: Score, passCount: number): Uint8Array {
  const microsecondsPerBeat = 60_000_000 / score.beatsPerMinute;
  const tracks: MidiEvent[][] = [
    [{ type: 'setTempo', deltaTime: 0, microsecondsPerBeat }],
    ...score.parts.map((part, channel) =>
      listPartEvents(part, channel, passCount * score.barCount),
    ),
  ];
  return Uint8Array.from(
    writeMidi({
      header: { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_BEAT },
      tracks: tracks.map((events) => [...events, { type: 'endOfTrack', deltaTime: 0 }]),
    }),
  );
}
