import { shouldAddLateCues } from '@/engines/track/lateCues';

const LATE_CUES = {
  arrivedCues: [{ startSeconds: 30, endSeconds: 32 }],
  spokenCues: [{ startSeconds: 10, endSeconds: 12 }],
  expectsMoreCues: false,
  isPlaying: true,
};

test.each([
  ['in a silence', { positionSeconds: 5 }, true],
  ['during speech', { positionSeconds: 11 }, false],
  ['just before speech', { positionSeconds: 9.75 }, false],
  ['during speech that is paused', { positionSeconds: 11, isPlaying: false }, true],
  ['while more are on their way', { positionSeconds: 5, expectsMoreCues: true }, false],
  ['when one is about to be due', { positionSeconds: 29, expectsMoreCues: true }, true],
  ['when none has arrived', { positionSeconds: 5, arrivedCues: [] }, false],
])('whether late cues join %s', (_, changes, expected) => {
  expect(shouldAddLateCues({ ...LATE_CUES, ...changes })).toBe(expected);
});
