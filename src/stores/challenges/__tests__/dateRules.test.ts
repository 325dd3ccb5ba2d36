import fc from 'fast-check';

import { getWeekDay, getWeekStart, listDates } from '@/engines/calendar/dates';
import { getMonthStart } from '@/engines/calendar/months';
import { DAY_NUMBERS, getDayStatus } from '@/engines/challenges/enrollment';
import { listCalendarWeeks } from '@/engines/progress/monthCalendar';
import { listWeekStripDays } from '@/engines/progress/weekStrip';
import { createRuntime } from '@/stores/createRuntime';
import { formatDate } from '@/text/formatDate';
import { createActiveEnrollment } from '@dev/testing/challengeHelpers';
import {
  createZonedRuntime,
  getDateInZone,
  HOUR_MS,
  instantArbitrary,
  timeZoneArbitrary,
} from '@dev/testing/timeZones';

import { tickDay } from '../challengeActions';

const SEED = 20270110;

function assertProperty(property, numRuns = 200) {
  fc.assert(property, { seed: SEED, numRuns });
}

describe('dates in a time zone', () => {
  it('case 7: credits Tuesday for a tick at 20:25 on Tuesday in Los Angeles', () => {
    const instantMs = Date.parse('2027-01-12T20:25-08:00');
    const runtime = createZonedRuntime({ instantMs, timeZone: 'America/Los_Angeles' });

    tickDay(runtime, createActiveEnrollment(runtime).id, 1);

    const { history, plan } = runtime.records.getState();
    const days = listWeekStripDays(history.getWeek('2027-01-12'), plan, '2027-01-12');
    expect(days.filter((day) => day.status === 'active')).toEqual([
      { date: '2027-01-12', status: 'active' },
    ]);
  });

  it('case 8: unlocks day 2 at 00:30 after the 23-hour day in Berlin', () => {
    const device = { instantMs: Date.parse('2027-03-28T00:45+01:00'), timeZone: 'Europe/Berlin' };
    const runtime = createZonedRuntime(device);
    const enrollment = createActiveEnrollment(runtime);

    device.instantMs = Date.parse('2027-03-29T00:30+02:00');

    expect(getDayStatus(enrollment, 2, runtime.services.clock.getToday())).toBe('today');
  });

  it("names the same weekday as the zone's own calendar", () => {
    assertProperty(
      fc.property(instantArbitrary, timeZoneArbitrary, (instantMs, timeZone) => {
        const expectedName = new Intl.DateTimeFormat('en-GB', { timeZone, weekday: 'long' }).format(
          instantMs,
        );
        const date = getDateInZone(new Date(instantMs), timeZone);

        expect(formatDate(date, 'weekday')).toBe(expectedName);
        expect(expectedName.slice(0, 2)).toBe(
          ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'][getWeekDay(date)],
        );
      }),
    );
  });

  it('puts every local date in a week that starts on Monday', () => {
    assertProperty(
      fc.property(instantArbitrary, timeZoneArbitrary, (instantMs, timeZone) => {
        const date = getDateInZone(new Date(instantMs), timeZone);

        expect(formatDate(getWeekStart(date), 'weekday')).toBe('Monday');
        expect(listDates(getWeekStart(date), 7)).toContain(date);
      }),
    );
  });

  it('unlocks exactly one day with each change of the local date', () => {
    assertProperty(
      fc.property(instantArbitrary, timeZoneArbitrary, (joinedMs, timeZone) => {
        const dates = Array.from({ length: 20 }, (_, stepIndex) =>
          getDateInZone(new Date(joinedMs + stepIndex * 5 * HOUR_MS), timeZone),
        );
        const enrollment = { startDate: dates[0], ticks: [] };

        [...new Set(dates)].forEach((today, dayIndex) => {
          expect(getDayStatus(enrollment, dayIndex + 1, today)).toBe('today');
          expect(getDayStatus(enrollment, dayIndex + 2, today)).toBe('locked');
        });
      }),
      60,
    );
  });

  it("shows a tick on its local date in that month's calendar", () => {
    assertProperty(
      fc.property(instantArbitrary, timeZoneArbitrary, (instantMs, timeZone) => {
        const runtime = createZonedRuntime({ instantMs, timeZone });
        const today = runtime.services.clock.getToday();

        tickDay(runtime, createActiveEnrollment(runtime).id, 1);

        const days = listCalendarWeeks(
          runtime.records.getState().history,
          getMonthStart(today),
          today,
        );
        expect(days.flat().filter((day) => day.isActive)).toMatchObject([{ date: today }]);
      }),
      30,
    );
  });
});

describe('a change of zone or a clock set back', () => {
  const changeArbitrary = fc.record({
    timeZone: timeZoneArbitrary,
    hourCount: fc.integer({ min: -72, max: 72 }),
  });

  function applyChange(device, { timeZone, hourCount }) {
    device.timeZone = timeZone;
    device.instantMs += hourCount * HOUR_MS;
  }

  it('moves no stored date and loses no tick', () => {
    assertProperty(
      fc.property(
        instantArbitrary,
        timeZoneArbitrary,
        changeArbitrary,
        (instantMs, timeZone, change) => {
          const device = { instantMs, timeZone };
          const runtime = createZonedRuntime(device);
          const date = runtime.services.clock.getToday();
          tickDay(runtime, createActiveEnrollment(runtime).id, 1);

          applyChange(device, change);

          const relaunched = createRuntime(runtime.services);
          const [enrollment] = relaunched.records.getState().activeEnrollments;
          expect(enrollment).toMatchObject({ startDate: date, ticks: [{ dayNumber: 1, date }] });
          expect(getDayStatus(enrollment, 1, runtime.services.clock.getToday())).toBe('ticked');
        },
      ),
      30,
    );
  });

  it('lets day 1 and the days up to the new date be ticked', () => {
    assertProperty(
      fc.property(
        instantArbitrary,
        timeZoneArbitrary,
        changeArbitrary,
        (instantMs, timeZone, change) => {
          const device = { instantMs, timeZone };
          const runtime = createZonedRuntime(device);
          const { id, startDate } = createActiveEnrollment(runtime);

          applyChange(device, change);
          DAY_NUMBERS.forEach((dayNumber) => tickDay(runtime, id, dayNumber));

          const today = runtime.services.clock.getToday();
          const { ticks } = runtime.records.getState().activeEnrollments[0];
          expect(ticks.map((tick) => tick.date)).toEqual(
            startDate > today ? [today] : listDates(startDate, 28).filter((date) => date <= today),
          );
        },
      ),
      30,
    );
  });
});
