import { createTestWorkout, EXERCISE_IDS } from '@dev/testing/historyFixtures';

import { summarizeWeeks, updateSummary } from '../historySummary';

function createWeek(...dates) {
  const finished = { status: 'completed', finishedExerciseIds: EXERCISE_IDS, playedSeconds: 440 };
  const workouts = dates.map((date) => createTestWorkout(date, finished));
  return { weekStart: '2027-01-04', workouts, ticks: [], targetDayCount: 2 };
}

describe('updateSummary', () => {
  const before = createWeek('2027-01-05');
  const summary = summarizeWeeks([before]);

  it('equals a recount after a later workout is added', () => {
    const after = createWeek('2027-01-05', '2027-01-06');

    expect(updateSummary(summary, before, after)).toEqual(summarizeWeeks([after]));
  });

  it.each([
    ['an earlier workout is added', createWeek('2027-01-05', '2027-01-04')],
    ['a workout is removed', createWeek()],
  ])('asks for a recount when %s', (_, after) => {
    expect(updateSummary(summary, before, after)).toBeUndefined();
  });
});
