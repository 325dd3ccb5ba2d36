import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { getPlaybackState } from '@/engines/workout/playbackState';
import { PACES } from '@/types/workout';
import { buildTestTimeline, createExercise, listSegmentTexts } from '@dev/testing/scriptFixtures';

const ALL_EXERCISES = catalog.exercises.map(({ id, baseAmount }, index) =>
  createExercise(id, baseAmount, (index % 3) + 1),
);

function getState(exercise, positionSeconds) {
  return getPlaybackState(buildTestTimeline([exercise]), positionSeconds);
}

test.each(PACES)(
  'at the %s pace the segments are contiguous and total getWorkoutSeconds',
  (pace) => {
    const { segments } = buildTestTimeline(ALL_EXERCISES, { pace });

    expect([0, ...segments.map((segment) => segment.endSeconds)]).toEqual([
      ...segments.map((segment) => segment.startSeconds),
      getWorkoutSeconds(ALL_EXERCISES, catalog, pace),
    ]);
  },
);

test('the coaching detail and the voice move no segment', () => {
  const listStarts = (overrides) =>
    buildTestTimeline(ALL_EXERCISES, overrides).segments.map(({ startSeconds }) => startSeconds);

  expect(listStarts({ mode: 'countsOnly', voice: 'male' })).toEqual(listStarts({}));
});

test('case 5: a two-sided 15 s hold is 15 s, a spoken switch and 15 s', () => {
  const timeline = buildTestTimeline([createExercise('hamstring-stretch', 15)]);

  expect(timeline.segments.slice(1, 4)).toMatchObject([
    { kind: 'work', sideNumber: 1, startSeconds: 20, endSeconds: 35 },
    { kind: 'sideSwitch', startSeconds: 35, endSeconds: 43 },
    { kind: 'work', sideNumber: 2, startSeconds: 43, endSeconds: 58 },
  ]);
  expect(listSegmentTexts(timeline, 2)).toContain('Switch sides.');
});

test('a workout with no exercise left is only its closing', () => {
  expect(buildTestTimeline([]).cues.map(({ kind }) => kind)).toEqual(['closing']);
});

describe('the playback state', () => {
  test.each([
    ['bridge', 0, 'introduction', 20],
    ['bridge', 19.9, 'introduction', 1],
    ['bridge', 20, 'work', 1],
    ['bridge', 43.9, 'work', 8],
    ['bridge', 51, 'closing', 0],
    ['teaser', 26, 'work', 2],
    ['forearm-plank', 26, 'work', 14],
  ])('of %s at %d s is %s with count %d', (exerciseId, positionSeconds, kind, count) => {
    expect(getState(createExercise(exerciseId), positionSeconds)).toMatchObject({
      segment: { kind },
      count,
    });
  });

  test.each([
    ['bridge', 21, undefined, false, 1],
    ['clam', 21, 'left', false, 1],
    ['clam', 45, 'right', true, 7],
    ['clam', 52, 'right', true, 1],
    ['heel-slides', 21, 'left', false, 1],
    ['heel-slides', 23, 'right', false, 1],
    ['heel-slides', 55.9, 'right', false, 6],
  ])(
    'of %s at %d s has side %s, mirrored %s',
    (exerciseId, positionSeconds, side, isMirrored, count) => {
      expect(getState(createExercise(exerciseId), positionSeconds)).toMatchObject({
        side,
        isMirrored,
        count,
      });
    },
  );

  test.each([
    ['bridge', 10, undefined],
    ['bridge', 20, { phase: 'out', startSeconds: 20, endSeconds: 21.5 }],
    ['bridge', 22, { phase: 'in', startSeconds: 21.5, endSeconds: 23 }],
    ['roll-up', 44 - 0.1, { phase: 'out', startSeconds: 41.75, endSeconds: 44 }],
  ])('of %s at %d s has the breath %j', (exerciseId, positionSeconds, expectedBreath) => {
    expect(getState(createExercise(exerciseId), positionSeconds).breath).toEqual(expectedBreath);
  });
});
