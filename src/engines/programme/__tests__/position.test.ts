import { createTestPlan, createUser } from '@dev/testing/programmeFixtures';

import { getProgrammePosition } from '../position';

/** Returning, 3 a week: 27 workouts in 9 weeks, with the goal date 15 March. */
const user = createUser();

function getPosition(completedCount, today = '2027-02-01') {
  return getProgrammePosition(createTestPlan(user, completedCount), user.answers, today);
}

it('acceptance check 1: estimates 9 weeks for a returning user with 3 sessions a week', () => {
  expect(createTestPlan(user)).toMatchObject({
    startDate: '2027-01-11',
    estimatedGoalDate: '2027-03-15',
  });
});

describe('getProgrammePosition', () => {
  it.each([
    [0, 1, 'foundations'],
    [8, 3, 'foundations'],
    [9, 4, 'build'],
    [18, 7, 'flow'],
    [40, 9, 'flow'],
  ])('after %i workouts is week %i, in the phase %s', (completedCount, weekNumber, phase) => {
    expect(getPosition(completedCount)).toMatchObject({ weekNumber, phase });
  });

  it("counts each week's workouts", () => {
    expect(getPosition(4).weeks.slice(0, 3)).toMatchObject([
      { completedCount: 3, status: 'done' },
      { completedCount: 1, status: 'current' },
      { completedCount: 0, status: 'upcoming' },
    ]);
  });

  it.each([
    [26, '2027-03-14', { isFinished: false, isPastGoalDate: false }],
    [26, '2027-03-15', { isFinished: false, isPastGoalDate: true }],
    [27, '2027-03-15', { isFinished: true, isPastGoalDate: false }],
    [30, '2027-03-01', { isFinished: true, completedCount: 27 }],
  ])('after %i workouts on %s is %j', (completedCount, today, expected) => {
    expect(getPosition(completedCount, today)).toMatchObject(expected);
  });
});
