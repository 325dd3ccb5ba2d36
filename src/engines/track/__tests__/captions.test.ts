import { findCaption } from '@/engines/track/captions';
import { buildTestTimeline, createExercise } from '@dev/testing/scriptFixtures';

test.each([
  [19.1, undefined],
  [21, 'Breathe out, lift.'],
  [41.1, undefined],
  [42, 'Last one.'],
])('at %d s the caption of a bridge is %s', (positionSeconds, expectedText) => {
  const { cues } = buildTestTimeline([createExercise('bridge')]);

  expect(findCaption(cues, positionSeconds)).toBe(expectedText);
});

test.each([
  [9, undefined],
  [11, 'Lie on your back, knees bent.'],
  [15, 'Rest your arms by your sides.'],
  [17, 'Rest your arms by your sides.'],
  [19, undefined],
])('at %d s the caption of a long cue from 10 s to 16 s is %s', (positionSeconds, expected) => {
  const text = 'Lie on your back, knees bent. Rest your arms by your sides.';

  expect(
    findCaption([{ kind: 'setUp', startSeconds: 10, endSeconds: 16, text }], positionSeconds),
  ).toBe(expected);
});
