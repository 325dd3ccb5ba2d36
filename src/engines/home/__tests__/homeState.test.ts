import { createTestWorkout } from '@dev/testing/historyFixtures';

import { getDueDate, getHomeState } from '../homeState';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const THURSDAY = '2027-01-14';
const PLAN = { startDate: MONDAY, weekDays: [1, 4] };

function createWeek(...workouts) {
  return { weekStart: MONDAY, workouts, ticks: [] };
}

function createWorkout(kind, status) {
  return createTestWorkout(MONDAY, { status, source: { kind } });
}

describe('getHomeState', () => {
  it('is a rest day between workout days, also after a missed one', () => {
    expect(getHomeState(PLAN, createWeek(), TUESDAY)).toEqual({ kind: 'restDay' });
  });

  it.each(['inProgress', 'completed'])('ignores a challenge workout that is %s', (status) => {
    const week = createWeek(createWorkout('challenge', status));

    expect(getHomeState(PLAN, week, MONDAY)).toEqual({ kind: 'workoutDay' });
  });
});

describe('getDueDate', () => {
  it("is today until today's plan workout is completed", () => {
    expect(getDueDate(PLAN, createWeek(createWorkout('plan', 'inProgress')), MONDAY)).toBe(MONDAY);
  });

  it("is the next workout day once today's plan workout is completed", () => {
    expect(getDueDate(PLAN, createWeek(createWorkout('plan', 'completed')), MONDAY)).toBe(THURSDAY);
  });
});
