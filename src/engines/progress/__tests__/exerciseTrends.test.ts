import { listExerciseTrends } from '../exerciseTrends';
import { createRecords, createWorkout } from './progressFixtures';

describe('listExerciseTrends', () => {
  function getTrends(entries) {
    return listExerciseTrends(createRecords(entries).summary.exercises);
  }

  it('lists finished exercises only, also those of a skipped workout', () => {
    expect(getTrends([createWorkout('2027-01-04', { status: 'skipped' })])).toMatchObject([
      { exerciseId: 'bridge', finishedCount: 1 },
    ]);
  });

  it('measures the change by date after a clock set back', () => {
    const workouts = [
      createWorkout('2027-01-07', { amount: 11 }),
      createWorkout('2027-01-04', { amount: 8 }),
    ];

    expect(getTrends(workouts)).toMatchObject([{ firstAmount: 8, latestAmount: 11 }]);
  });

  it('dates the best amount by its first workout', () => {
    const workouts = [8, 12, 12, 9].map((amount, index) =>
      createWorkout(`2027-01-0${index + 4}`, { amount }),
    );

    expect(getTrends(workouts)).toMatchObject([
      { bestAmount: 12, bestDate: '2027-01-05', recentAmounts: [8, 12, 12, 9] },
    ]);
  });

  it('lists the most often done exercise first', () => {
    const clamWorkouts = ['2027-01-05', '2027-01-06'].map((date) =>
      createWorkout(date, { finishedExerciseIds: ['clam'] }),
    );

    expect(getTrends(['2027-01-04', ...clamWorkouts])).toMatchObject([
      { exerciseId: 'clam' },
      { exerciseId: 'bridge' },
    ]);
  });
});
