import { createTestWorkout, EXERCISE_IDS as IDS } from '@dev/testing/historyFixtures';

import { hasDayEnded, reduceWorkout } from '../lifeCycle';
import { countMissingExercises, findResumeExercise, listExerciseLogs } from '../workout';

const DATE = '2027-01-13';
const NOW = `${DATE}T23:55:00.000Z`;

function reduceAll(...events) {
  return events.reduce(
    (workout, event) => reduceWorkout(workout, event, NOW),
    createTestWorkout(DATE),
  );
}

function createProgress(finishedCount, values = {}) {
  const finishedExerciseIds = IDS.slice(0, finishedCount);
  return {
    type: 'progressed',
    finishedExerciseIds,
    skippedExerciseIds: [],
    partialSets: {},
    playedSeconds: 0,
    ...values,
  };
}

const createEnd = (reason) => ({ type: 'ended', reason });
const createRating = (rating) => ({ type: 'rated', rating });
const SEVEN_WITH_SKIPS = createProgress(7, { skippedExerciseIds: IDS.slice(7) });

describe('progressed', () => {
  it('case 29: resumes at move 5 after move 2 was skipped and 3 and 4 were played', () => {
    const progress = createProgress(0, {
      finishedExerciseIds: [IDS[0], IDS[2], IDS[3]],
      skippedExerciseIds: [IDS[1]],
    });

    const workout = reduceAll(progress, createEnd('left'), { type: 'resumed' });

    expect(findResumeExercise(workout).exerciseId).toBe(IDS[4]);
  });

  it('case 35: records the seconds that were played', () => {
    expect(reduceAll(createProgress(10, { playedSeconds: 228.2 })).playedSeconds).toBe(228);
  });

  it('logs the finished sets of an exercise that was then skipped', () => {
    const workout = reduceAll(
      createProgress(0, { partialSets: { [IDS[0]]: 1 }, skippedExerciseIds: [IDS[0]] }),
    );

    expect(listExerciseLogs(workout)).toMatchObject([{ exerciseId: IDS[0], setsDone: 1 }]);
  });

  it('never takes back a finished exercise, a finished set or played time', () => {
    const values = { partialSets: { [IDS[2]]: 1 }, playedSeconds: 90 };

    const workout = reduceAll(createProgress(2, values), createProgress(1));

    expect(workout).toMatchObject({ finishedExerciseIds: IDS.slice(0, 2), ...values });
  });

  it('keeps a finished exercise finished when its replay is skipped', () => {
    const workout = reduceAll(
      createProgress(1),
      createProgress(1, { skippedExerciseIds: [IDS[0]] }),
    );

    expect(workout.skippedExerciseIds).toEqual([]);
  });

  it('ignores an exercise that the workout does not have', () => {
    expect(
      reduceAll(createProgress(0, { finishedExerciseIds: ['other'] })).finishedExerciseIds,
    ).toEqual([]);
  });

  it('does not change a workout that has ended', () => {
    const workout = reduceAll(createProgress(8), createEnd('left'));

    expect(reduceWorkout(workout, createProgress(10), NOW)).toBe(workout);
  });
});

describe('ended', () => {
  it.each(['trackEnded', 'left', 'interrupted', 'dayEnded', 'abandoned'])(
    'completes 8 of 10 and offers the rating for %s',
    (reason) => {
      expect(reduceAll(createProgress(8), createEnd(reason))).toMatchObject({
        status: 'completed',
        completedAt: NOW,
        isRatingPending: true,
      });
    },
  );

  it.each([
    ['trackEnded', 'inProgress', true],
    ['left', 'inProgress', false],
    ['interrupted', 'inProgress', false],
    ['dayEnded', 'skipped', false],
    ['abandoned', 'skipped', false],
  ])('at 7 of 10 for %s gives %s, rating offered: %s', (reason, status, isRatingPending) => {
    expect(reduceAll(createProgress(7), createEnd(reason))).toMatchObject({
      status,
      isRatingPending,
    });
  });

  it.each(['trackEnded', 'left', 'dayEnded', 'abandoned'])(
    'leaves no record with nothing finished for %s',
    (reason) => {
      expect(
        reduceAll(createProgress(0, { playedSeconds: 15 }), createEnd(reason)),
      ).toBeUndefined();
    },
  );

  it('case 34: offers no rating when no exercise is finished', () => {
    const workout = reduceAll(
      createProgress(0, { partialSets: { [IDS[0]]: 1 } }),
      createEnd('trackEnded'),
    );

    expect(workout).toMatchObject({ status: 'inProgress', isRatingPending: false });
  });

  it('case 34: is one exercise short at 7 of 9', () => {
    const workout = reduceAll(createProgress(7));

    expect(countMissingExercises({ ...workout, exercises: workout.exercises.slice(0, 9) })).toBe(1);
  });

  it.each([
    ['dayEnded', true],
    ['abandoned', false],
  ])('for %s leaves a pending rating pending: %s', (reason, expected) => {
    expect(
      reduceAll(SEVEN_WITH_SKIPS, createEnd('trackEnded'), createEnd(reason)).isRatingPending,
    ).toBe(expected);
  });

  it('offers no second rating when a rated workout is resumed and completed', () => {
    const workout = reduceAll(
      SEVEN_WITH_SKIPS,
      createEnd('trackEnded'),
      createRating('tooHard'),
      createProgress(8),
      createEnd('left'),
    );

    expect(workout).toMatchObject({ status: 'completed', isRatingPending: false });
  });
});

describe('resumed', () => {
  it('reopens the skipped exercises when nothing else remains, and withdraws the rating offer', () => {
    expect(reduceAll(SEVEN_WITH_SKIPS, createEnd('trackEnded'), { type: 'resumed' })).toMatchObject(
      { skippedExerciseIds: [], isRatingPending: false },
    );
  });
});

describe('exercisesReplaced', () => {
  const replacement = { exerciseId: 'other', amount: 8, sets: 1 };

  it('keeps the exercises with a finished set, once, and replaces the rest', () => {
    const exercises = [{ ...replacement, exerciseId: IDS[0] }, replacement];
    const progress = createProgress(1, {
      partialSets: { [IDS[1]]: 1 },
      skippedExerciseIds: [IDS[2]],
    });

    expect(reduceAll(progress, { type: 'exercisesReplaced', exercises })).toMatchObject({
      exercises: [{ exerciseId: IDS[0] }, { exerciseId: IDS[1] }, replacement],
      skippedExerciseIds: [],
    });
  });

  it('leaves no record when no exercise is left', () => {
    expect(reduceAll({ type: 'exercisesReplaced', exercises: [] })).toBeUndefined();
  });
});

describe('rated', () => {
  it.each([
    [['tooEasy'], 'tooEasy'],
    [['tooEasy', 'tooHard'], 'tooHard'],
    [['tooEasy', undefined], 'tooEasy'],
    [[undefined, 'tooEasy'], undefined],
  ])('with the answers %j is %s', (answers, expected) => {
    const workout = reduceAll(createProgress(8), createEnd('left'), ...answers.map(createRating));

    expect([workout.rating, workout.isRatingPending]).toEqual([expected, false]);
  });
});

describe('hasDayEnded, for a workout last played at 23:55', () => {
  it.each([
    [DATE, '23:59', false, false],
    ['2027-01-14', '00:24', true, false],
    ['2027-01-14', '00:25', true, true],
    ['2027-01-14', '00:01', false, true],
    ['2027-01-12', '23:55', true, true],
  ])('on %s at %s, in the player: %s, is %s', (today, time, isInPlayer, expected) => {
    const workout = reduceAll(createProgress(1));

    expect(hasDayEnded(workout, { today, now: `${today}T${time}:00.000Z`, isInPlayer })).toBe(
      expected,
    );
  });

  it('counts the pause from a resume', () => {
    const workout = reduceAll({ type: 'resumed' });

    expect(
      hasDayEnded(workout, {
        today: '2027-01-14',
        now: '2027-01-14T00:01:00.000Z',
        isInPlayer: true,
      }),
    ).toBe(false);
  });
});
