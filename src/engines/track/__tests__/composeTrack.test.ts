import { composeTrack } from '@/engines/track/composeTrack';
import { createSilence, FRAME_BYTES, isValidClip } from '@/engines/track/mp3';

function createClip(frameCount, marker) {
  const clip = createSilence(frameCount * 0.024);
  for (let index = 0; index < frameCount; index++) clip[index * FRAME_BYTES + 20] = marker;
  return clip;
}

/** Returns the index and the marker of each frame that is not silent. */
function listMarkedFrames(file) {
  return Array.from({ length: file.length / FRAME_BYTES }, (_, index) => [
    index,
    file[index * FRAME_BYTES + 20],
  ]).filter(([, marker]) => marker);
}

const CLIPS = new Map([
  ['twenty', createClip(2, 20)],
  ['four', createClip(1, 4)],
]);

const createCue = (startSeconds, clipIds) => ({ startSeconds, clipIds });
const composeCues = (cues, durationSeconds = 6) => composeTrack({ cues, durationSeconds }, CLIPS);

describe('composeTrack', () => {
  test('20 minutes are 50,000 valid frames', () => {
    const { file } = composeCues([], 1200);

    expect(file.length).toBe(50_000 * FRAME_BYTES);
    expect(isValidClip(file)).toBe(true);
  });

  test("a cue's clips follow each other from the frame nearest to its start", () => {
    const { file } = composeCues([createCue(3.01, ['twenty', 'four'])]);

    expect(listMarkedFrames(file)).toEqual([
      [125, 20],
      [126, 20],
      [127, 4],
    ]);
  });

  test('a cue that lacks one clip is left out whole', () => {
    const cues = [createCue(0, ['twenty', 'reps']), createCue(3, ['four'])];

    const { file, spokenCues, omittedCues } = composeCues(cues);

    expect(listMarkedFrames(file)).toEqual([[125, 4]]);
    expect({ omittedCues, spokenCues }).toEqual({ omittedCues: [cues[0]], spokenCues: [cues[1]] });
  });

  test('a clip that runs past the end does not lengthen the track', () => {
    const { file } = composeCues([createCue(5.98, ['twenty'])]);

    expect(file.length).toBe(250 * FRAME_BYTES);
  });
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a truncated clip', createClip(3, 1).subarray(0, 400)],
  ['a WAV file', Buffer.from('RIFF'.padEnd(2 * FRAME_BYTES))],
  ['a clip with a tag', Buffer.concat([Buffer.from('ID3'.padEnd(FRAME_BYTES)), createClip(1, 1)])],
  [
    'another bitrate in a later frame',
    createClip(3, 1).fill(0x54, 2 * FRAME_BYTES + 2, 2 * FRAME_BYTES + 3),
  ],
])('isValidClip refuses %s', (_, file) => {
  expect(isValidClip(file)).toBe(false);
});
