import { catalog } from '@/catalog/catalog';
import {
  buildTestTimeline,
  createExercise,
  createHistory,
  listSegmentTexts,
  listTexts,
} from '@dev/testing/scriptFixtures';

const TONES = ['tone', 'tone', 'tone'];
const BRIDGE = createExercise('bridge');
const { setUp, briefSetUp, refinement, tips } = catalog.coach.getTexts('bridge');

function listIntroduction(exercise, overrides = {}) {
  return listSegmentTexts(buildTestTimeline([exercise], overrides), 0);
}

test.each([0, 1])('after %i times she hears the full set-up and the easier option', (count) => {
  expect(listIntroduction(BRIDGE, { history: createHistory([BRIDGE], count) })).toEqual([
    'Bridge.',
    setUp,
    'Or lift only halfway.',
    'Eight reps.',
    ...TONES,
  ]);
});

test('the third time she hears the brief set-up and a refinement', () => {
  expect(listIntroduction(BRIDGE, { history: createHistory([BRIDGE], 2) })).toEqual([
    'Bridge.',
    briefSetUp,
    refinement,
    'Eight reps.',
    ...TONES,
  ]);
});

test('the fourth time a tip stands in for the refinement', () => {
  const timeline = buildTestTimeline([BRIDGE], { history: createHistory([BRIDGE], 3) });

  expect(tips).toContain(listTexts(timeline, 'refinement')[0]);
});

test('brief coaching gives the name, the brief set-up and the amount', () => {
  expect(listIntroduction(BRIDGE, { mode: 'brief' })).toEqual([
    'Bridge.',
    briefSetUp,
    'Eight reps.',
    ...TONES,
  ]);
});

test('counts only gives the name, the side and the amount', () => {
  expect(listIntroduction(createExercise('hamstring-stretch', 24), { mode: 'countsOnly' })).toEqual(
    ['Hamstring stretch.', 'Left leg up.', 'Twenty four seconds each side.', ...TONES],
  );
});

test('she hears which side to lie on before the rest of the position', () => {
  expect(listIntroduction(createExercise('clam'), { mode: 'brief' }).slice(1, 3)).toEqual([
    'Lie on your right side, left leg on top.',
    'Up on your forearm, knees bent and stacked.',
  ]);
});

test('she hears that the sides alternate, and which one starts', () => {
  expect(listIntroduction(createExercise('heel-slides'), { mode: 'countsOnly' })).toEqual([
    'Heel slides.',
    'Six reps each side, taking turns.',
    'Left leg first.',
    ...TONES,
  ]);
});

test('the tones mark the last three seconds', () => {
  const tones = buildTestTimeline([BRIDGE]).cues.filter(({ kind }) => kind === 'tone');

  expect(tones.map(({ startSeconds }) => startSeconds)).toEqual([17, 18, 19]);
});

test('an easier option that does not fit beside the opening moves into the first set', () => {
  const exercises = [createExercise('heel-slides', 6, 2), createExercise('side-plank-on-knees')];
  const timeline = buildTestTimeline(exercises, {
    opening: { kind: 'plan', areas: ['belly', 'back'] },
  });

  const segmentIndices = [0, 1, 2, 3].filter((index) =>
    listSegmentTexts(timeline, index).includes('Or slide only halfway.'),
  );

  expect(segmentIndices).toEqual([1]);
});

test('the rest between sets names the set, the side and the amount', () => {
  const timeline = buildTestTimeline([createExercise('donkey-kick', 8, 3)]);

  expect([4, 8].map((index) => listSegmentTexts(timeline, index).slice(1))).toEqual([
    ['Second set.', 'Left leg.', 'Eight reps each side.', ...TONES],
    ['Last set.', 'Left leg.', 'Eight reps each side.', ...TONES],
  ]);
});
