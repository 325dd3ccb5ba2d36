import { findLastActiveDate } from '../activeDays';
import { createHistory, createWorkout } from './progressFixtures';

it('finds the last active day before a week without one, and none after today', () => {
  const history = createHistory([
    '2027-01-05',
    createWorkout('2027-01-12', { status: 'skipped' }),
    '2027-01-15',
  ]);

  expect(findLastActiveDate(history, '2027-01-13')).toBe('2027-01-05');
});
