import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { getPlaybackState } from '@/engines/workout/playbackState';
import { buildTimeline } from '@/engines/workout/timeline';
import { BRIDGE, HOLD, TWO_SIDED_HOLD } from '@dev/testing/playerFixtures';

function listSpokenCues(exercises, mode = 'full') {
  return buildTimeline(exercises, catalog, mode).cues.map(
    (cue) => `${cue.startSeconds} ${cue.clipIds.join(' ')}`,
  );
}

test('the segments are contiguous and total getWorkoutSeconds', () => {
  const exercises = catalog.exercises.map(({ id, baseAmount }, index) => ({
    exerciseId: id,
    amount: baseAmount,
    sets: (index % 3) + 1,
  }));

  const { segments } = buildTimeline(exercises, catalog, 'full');

  expect([0, ...segments.map((segment) => segment.endSeconds)]).toEqual([
    ...segments.map((segment) => segment.startSeconds),
    getWorkoutSeconds(exercises, catalog, 'normal'),
  ]);
});

test('case 5: a two-sided 15 s hold is 15 s, a spoken switch and 15 s', () => {
  const { segments } = buildTimeline([TWO_SIDED_HOLD], catalog, 'full');

  expect(segments.slice(1, 4)).toMatchObject([
    { kind: 'work', sideNumber: 1, startSeconds: 20, endSeconds: 35 },
    { kind: 'sideSwitch', startSeconds: 35, endSeconds: 43 },
    { kind: 'work', sideNumber: 2, startSeconds: 43, endSeconds: 58 },
  ]);
  expect(listSpokenCues([TWO_SIDED_HOLD])).toContain('35 switch-sides');
});

test('the coach introduces an exercise, counts each repetition and closes', () => {
  expect(listSpokenCues([{ ...BRIDGE, amount: 3 }])).toEqual([
    '0.25 get-ready bridge.name.wav',
    '3.75 bridge.cue.wav',
    '13.75 3 reps',
    '17 3',
    '18 2',
    '19 1',
    '20 begin 1',
    '23 2',
    '26 3 last-one',
    '29 closing',
  ]);
});

test('the coach speaks through a long hold', () => {
  expect(listSpokenCues([{ ...HOLD, amount: 45 }])).toEqual(
    expect.arrayContaining([
      '13.75 40 5 seconds',
      '31 breathe-in-out',
      '42 halfway',
      '50 keep-breathing',
      '55 ten-seconds-left',
      '64 1',
    ]),
  );
});

test('the coach names each later set', () => {
  const cues = listSpokenCues([{ ...BRIDGE, sets: 3 }]);

  expect(cues.filter((cue) => cue.includes('set'))).toEqual([
    '54.75 set-two',
    '98.75 set-three last-set',
  ]);
});

test('countsOnly keeps the names and counts, and drops the coaching', () => {
  const getClipIds = (mode) => buildTimeline([BRIDGE, HOLD], catalog, mode).clipIds;

  const droppedClipIds = getClipIds('full').filter((id) => !getClipIds('countsOnly').includes(id));

  expect(droppedClipIds).toEqual([
    'bridge.cue.wav',
    'last-one',
    'forearm-plank.cue.wav',
    'breathe-in-out',
  ]);
});

test.each([
  [0, 'introduction', 20, undefined],
  [19.9, 'introduction', 1, undefined],
  [20, 'work', 1, undefined],
  [32, 'work', 5, undefined],
  [43.9, 'work', 8, 'last-one'],
  [64, 'work', 30, undefined],
  [80, 'work', 14, 'halfway'],
  [101, 'closing', 0, undefined],
])('at %d s the state is %s with count %d', (positionSeconds, kind, count, captionClipId) => {
  const timeline = buildTimeline([BRIDGE, HOLD], catalog, 'full');

  expect(getPlaybackState(timeline, positionSeconds)).toMatchObject({
    segment: { kind },
    count,
    captionClipId,
  });
});
