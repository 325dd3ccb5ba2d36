import { catalog } from '@/catalog/catalog';
import { buildCountUpScript } from '@/engines/script/countUp';
import {
  buildTestTimeline,
  createExercise,
  createHistory,
  listCuesIn,
  listSegmentTexts,
  listTexts,
} from '@dev/testing/scriptFixtures';

/** Returns each cue of the first set as "<whole seconds into the set> <text>". */
function listFirstSet(exercise, overrides = {}) {
  const timeline = buildTestTimeline([exercise], overrides);
  const segment = timeline.segments[1];
  return listCuesIn(timeline, segment).map(
    ({ startSeconds, text }) => `${Math.floor(startSeconds - segment.startSeconds)} ${text}`,
  );
}

describe('a counted set', () => {
  test('has phase cues on two repetitions, then a tip, "two more" and "last one"', () => {
    expect(listFirstSet(createExercise('bridge', 6))).toEqual([
      '0 One.',
      '0 Breathe out, lift.',
      '1 In, and lower.',
      '3 Two.',
      '3 Breathe out, lift.',
      '4 In, and lower.',
      '6 Three.',
      '6 Press through your heels.',
      '9 Four.',
      '10 Two more.',
      '12 Five.',
      '15 Six.',
      '15 Last one.',
    ]);
  });

  test('has one tip in brief coaching', () => {
    expect(listFirstSet(createExercise('bridge', 4), { mode: 'brief' })).toEqual([
      '0 One.',
      '3 Two.',
      '6 Three.',
      '6 Press through your heels.',
      '9 Four.',
    ]);
  });

  test('counts each repetition of each side when the sides alternate', () => {
    expect(listFirstSet(createExercise('saw', 2), { mode: 'countsOnly' })).toEqual([
      '0 One.',
      '6 One.',
      '12 Two.',
      '18 Two.',
    ]);
  });

  test('rotates through the tips and some encouragement', () => {
    const timeline = buildTestTimeline([createExercise('bridge', 16)]);

    expect([listTexts(timeline, 'tip'), listTexts(timeline, 'encouragement')]).toEqual([
      catalog.coach.getTexts('bridge').tips,
      ['Nice and steady.'],
    ]);
  });

  test('starts with another tip the next time', () => {
    const exercises = [createExercise('bridge', 6)];

    expect(
      listTexts(buildTestTimeline(exercises, { history: createHistory(exercises, 1) }), 'tip'),
    ).toEqual(['Ribs stay down.']);
  });
});

describe('a timed set', () => {
  test('has its entry, a tip, the breath, halfway, the last seconds and the exit', () => {
    expect(listFirstSet(createExercise('bridge-hold', 20))).toEqual([
      '0 Lift your hips, and hold.',
      '2 Keep your bottom firm.',
      '5 Breathe in.',
      '7 And breathe out.',
      '10 Halfway.',
      '15 Five.',
      '16 Four.',
      '17 Three.',
      '18 And slowly lower.',
    ]);
  });

  test.each(['brief', 'countsOnly'])(
    'keeps only its entry, the time and the exit in %s mode',
    (mode) => {
      expect(listFirstSet(createExercise('bridge-hold', 40), { mode })).toEqual([
        '0 Lift your hips, and hold.',
        '20 Halfway.',
        '30 Ten seconds left.',
        '35 Five.',
        '36 Four.',
        '37 Three.',
        '38 And slowly lower.',
      ]);
    },
  );

  test('cues a flowing movement in step with its video', () => {
    expect(listFirstSet(createExercise('cat-cow', 36)).slice(0, 4)).toEqual([
      '0 Breathe out, and round your back.',
      '4 Breathe in, and gently dip.',
      '9 Breathe out, and round your back.',
      '13 Breathe in, and gently dip.',
    ]);
  });

  test('ends a stretch with a warning and no countdown', () => {
    expect(listFirstSet(createExercise('childs-pose', 30)).slice(-2)).toEqual([
      '25 Five seconds left.',
      '28 And slowly come up.',
    ]);
  });

  test('has no tip between the warning and the exit', () => {
    expect(listFirstSet(createExercise('mermaid', 21)).at(-2)).toBe('16 Five seconds left.');
  });

  test('has an exit on every side, also after its own has been heard five times', () => {
    expect(listTexts(buildTestTimeline([createExercise('side-plank', 15, 3)]), 'exit')).toEqual([
      ...Array(5).fill('And lower your hips.'),
      'And release.',
    ]);
  });
});

test('a side switch says what the second side is', () => {
  expect(listSegmentTexts(buildTestTimeline([createExercise('clam')]), 2)).toEqual([
    'Switch sides.',
    'Lie on your left side, right leg on top.',
    'tone',
    'tone',
    'tone',
  ]);
});

describe('a count-up', () => {
  const listCues = (fromSeconds, toSeconds) =>
    buildCountUpScript('forearm-plank', 'female', catalog)
      .cues.filter(({ startSeconds }) => fromSeconds <= startSeconds && startSeconds <= toSeconds)
      .map(({ text }) => text);

  test('counts every five seconds from the entry', () => {
    expect(listCues(20, 30)).toEqual(['Lift up, and hold.', 'Five.', 'Ten.']);
  });

  test('names each minute', () => {
    expect(listCues(75, 85)).toEqual(['Fifty five.', 'One minute.', 'Five.']);
  });

  test('ends by itself at three minutes', () => {
    expect(listCues(200, Infinity)).toEqual(['Three minutes.', 'Knees down, and rest.']);
  });

  test('is refused for an exercise that is not a static hold', () => {
    expect(() => buildCountUpScript('cat-cow', 'female', catalog)).toThrow('static hold');
  });
});
