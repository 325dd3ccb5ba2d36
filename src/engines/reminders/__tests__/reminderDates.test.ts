import { listReminderDates } from '../reminderDates';

const MONDAY = '2027-01-11';

function listDatesWith(overrides = {}) {
  return listReminderDates({
    plan: { startDate: '2027-01-04', weekDays: [1, 3, 5] },
    reminderTime: '18:00',
    today: MONDAY,
    currentTime: '08:00',
    hasTrainedToday: false,
    ...overrides,
  });
}

describe('listReminderDates', () => {
  it('lists the workout days of four weeks, starting today', () => {
    const dates = listDatesWith();

    expect(dates).toHaveLength(12);
    expect(dates.slice(0, 4)).toEqual([MONDAY, '2027-01-13', '2027-01-15', '2027-01-18']);
    expect(dates.at(-1)).toBe('2027-02-05');
  });

  it('case 11: starts on Wednesday after training on Monday morning', () => {
    expect(listDatesWith({ hasTrainedToday: true })[0]).toBe('2027-01-13');
  });

  it.each([
    ['17:59', MONDAY],
    ['19:00', MONDAY],
    ['19:01', '2027-01-13'],
  ])('at %s starts on %s', (currentTime, expectedDate) => {
    expect(listDatesWith({ currentTime })[0]).toBe(expectedDate);
  });

  it('starts today when a wrong clock has left the start of the plan in the future', () => {
    const plan = { startDate: '2027-01-15', weekDays: [1, 3, 5] };

    expect(listDatesWith({ plan })[0]).toBe(MONDAY);
  });
});
