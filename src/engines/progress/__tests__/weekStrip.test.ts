import { listWeekStripDays } from '../weekStrip';

const MONDAY = '2027-01-11';
const PLAN = { startDate: MONDAY, weekDays: [1, 4] };

function getMondayStatus(workouts, today) {
  return listWeekStripDays({ weekStart: MONDAY, workouts, ticks: [] }, PLAN, today)[0].status;
}

describe('listWeekStripDays', () => {
  it("shows today's workout as planned", () => {
    expect(getMondayStatus([], MONDAY)).toBe('planned');
  });

  it('shows an earlier workout day without a workout as inactive', () => {
    expect(getMondayStatus([], '2027-01-12')).toBe('inactive');
  });

  it.each(['inProgress', 'skipped'])('is not active with only a workout that is %s', (status) => {
    expect(getMondayStatus([{ date: MONDAY, status }], '2027-01-12')).toBe('inactive');
  });
});
