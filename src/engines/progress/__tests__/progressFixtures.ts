import { createHistoryRecords, createTestWorkout } from '@dev/testing/historyFixtures';

/** Mondays and Thursdays, from Monday 4 January. */
export const PLAN = { startDate: '2027-01-04', weekDays: [1, 4] };

export function createWorkout(date, { amount = 8, ...overrides } = {}) {
  const exercises = [
    { exerciseId: 'bridge', amount, sets: 2 },
    { exerciseId: 'clam', amount: 10, sets: 1 },
  ];
  return createTestWorkout(date, {
    status: 'completed',
    exercises,
    finishedExerciseIds: ['bridge'],
    ...overrides,
  });
}

/** An entry is a workout, or the date of a completed one. */
export function createRecords(entries, plan = PLAN) {
  const workouts = entries.map((entry, index) =>
    typeof entry === 'string' ? createWorkout(entry, { id: String(index) }) : entry,
  );
  return createHistoryRecords(workouts, plan);
}

export function createHistory(entries) {
  return createRecords(entries).history;
}
