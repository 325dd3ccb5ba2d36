import {
  buildTestTimeline,
  createExercise,
  createHistory,
  listSegmentTexts,
  listTexts,
} from '@dev/testing/scriptFixtures';

/** Six exercises of 44 s each. */
const EXERCISES = ['pelvic-tilts', 'bridge', 'frog-bridge', 'chest-lift', 'dart', 'baby-swan'].map(
  (id) => createExercise(id, 8),
);

function createEntry(firstAmount, bestAmount) {
  return { finishedCount: 4, firstAmount, bestAmount };
}

function listFacts(history, overrides = {}) {
  return buildTestTimeline(EXERCISES, { history, ...overrides })
    .cues.filter(({ kind }) => kind === 'history')
    .map(({ exerciseId, text }) => `${exerciseId}: ${text}`);
}

describe('the opening', () => {
  test('counts a stillness in the length, as the overview does', () => {
    const timeline = buildTestTimeline(EXERCISES, { stillnessSeconds: 120 });

    expect(listTexts(timeline, 'opening')).toEqual(['Seven minutes for your glutes.']);
  });

  test.each([
    [
      { kind: 'plan', areas: ['glutes'], newExerciseId: 'dart' },
      ['Five minutes for your glutes.', 'New today: Dart.'],
    ],
    [{ kind: 'plan', areas: ['glutes'], newExerciseId: 'clam' }, ['Five minutes for your glutes.']],
    [
      { kind: 'class', areas: ['belly', 'arms', 'back'] },
      ['Five minutes for your belly, your arms and your back.'],
    ],
    [
      { kind: 'class', areas: ['belly', 'arms', 'back', 'thighs'] },
      ['Five minutes for your whole body.'],
    ],
    [{ kind: 'challenge', dayNumber: 23 }, ['Challenge day twenty three.', 'Five minutes.']],
    [{ kind: 'resume' }, ['Let’s carry on.']],
  ])('of %j is %j', (opening, expectedTexts) => {
    expect(listTexts(buildTestTimeline(EXERCISES, { opening }), 'opening')).toEqual(expectedTexts);
  });

  test.each([
    ['brief', ['Five minutes.']],
    ['countsOnly', []],
  ])('in %s mode is %j', (mode, expectedTexts) => {
    expect(listTexts(buildTestTimeline(EXERCISES, { mode }), 'opening')).toEqual(expectedTexts);
  });
});

describe('along the way', () => {
  test('the new exercise is named in the second introduction when the first has no time', () => {
    const opening = { kind: 'plan', areas: ['belly', 'arms', 'back'], newExerciseId: 'baby-swan' };
    const { cues } = buildTestTimeline([createExercise('heel-slides'), ...EXERCISES], { opening });

    expect(cues.filter(({ text }) => text.startsWith('New today'))).toMatchObject([
      { exerciseId: 'pelvic-tilts' },
    ]);
  });

  test('the new exercise is announced when it comes', () => {
    const opening = { kind: 'plan', areas: [], newExerciseId: 'bridge' };

    expect(listSegmentTexts(buildTestTimeline(EXERCISES, { opening }), 2)[0]).toBe(
      'Here’s your new move.',
    );
  });

  test('halfway is announced at the introduction nearest the middle', () => {
    expect(listSegmentTexts(buildTestTimeline(EXERCISES), 6)[0]).toBe(
      'You’re about halfway through.',
    );
  });

  test('the middle of a resumed workout is not called halfway', () => {
    const timeline = buildTestTimeline(EXERCISES, { opening: { kind: 'resume' } });

    expect(listTexts(timeline, 'progress')).not.toContain('You’re about halfway through.');
  });

  test.each([
    ['full', 'This is your last move.'],
    ['brief', 'This is your last move.'],
    ['countsOnly', 'Baby swan.'],
  ])('in %s mode the last introduction starts with "%s"', (mode, expectedText) => {
    expect(listSegmentTexts(buildTestTimeline(EXERCISES, { mode }), 10)[0]).toBe(expectedText);
  });
});

describe('history', () => {
  test('she hears the two amounts that have grown the most', () => {
    const history = {
      bridge: createEntry(7, 8),
      'frog-bridge': createEntry(5, 8),
      dart: createEntry(4, 8),
    };

    expect(listFacts(history)).toEqual([
      'frog-bridge: You began with five.',
      'dart: You began with four.',
    ]);
  });

  test('an amount above her best is called her highest', () => {
    const history = {
      bridge: createEntry(7, 7),
      'frog-bridge': createEntry(4, 9),
      dart: createEntry(6, 7),
    };

    expect(listFacts(history)).toEqual([
      'bridge: That’s your highest yet.',
      'dart: You began with six.',
    ]);
  });

  test('nothing is said of an amount that has not grown', () => {
    expect(listFacts({ ...createHistory(EXERCISES, 4), bridge: createEntry(10, 12) })).toEqual([]);
  });

  test.each([{ mode: 'brief' }, { opening: { kind: 'resume' } }])(
    'nothing is said with %j',
    (overrides) => {
      expect(listFacts({ bridge: createEntry(5, 8) }, overrides)).toEqual([]);
    },
  );
});

describe.each(['female', 'male'])('the closing in the %s voice', (voice) => {
  const listClosings = (overrides) =>
    listTexts(buildTestTimeline(EXERCISES, { voice, ...overrides }), 'closing');

  test.each([0, 1])('says that a completed workout is complete, after %i earlier ones', (count) => {
    expect(listClosings({ history: createHistory(EXERCISES, count) })).toEqual([
      expect.stringMatching(/workout complete\./i),
    ]);
  });

  test.each([
    [1, 'That’s the end. One more move would complete this workout.'],
    [2, 'That’s the end. More moves would complete this workout.'],
  ])(
    'case 34: does not imply that a workout %i short counted',
    (missingExerciseCount, expectedText) => {
      expect(listClosings({ missingExerciseCount })).toEqual([expectedText]);
    },
  );

  test('invites her to lie still before a stillness', () => {
    expect(listClosings({ stillnessSeconds: 60 })).toEqual([
      'Now lie still, and rest for as long as you like.',
    ]);
  });
});

test('the shortfall changes only the closing', () => {
  const listEarlierCues = (missingExerciseCount) =>
    buildTestTimeline(EXERCISES, { missingExerciseCount }).cues.slice(0, -1);

  expect(listEarlierCues(2)).toEqual(listEarlierCues(0));
});

test('a stillness is silence after the closing words', () => {
  const { cues, durationSeconds } = buildTestTimeline(EXERCISES, { stillnessSeconds: 60 });

  expect(durationSeconds - cues.at(-1).endSeconds).toBeGreaterThan(60);
});
