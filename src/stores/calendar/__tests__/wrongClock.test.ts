import { getDayStatus } from '@/engines/challenges/enrollment';
import { getHomeState } from '@/engines/home/homeState';
import { countActiveDays } from '@/engines/progress/activeDays';
import { getMonthRange } from '@/engines/progress/monthCalendar';
import { listWeekStripDays } from '@/engines/progress/weekStrip';
import { listReminderDates } from '@/engines/reminders/reminderDates';
import { createSnapshot } from '@/stores/backup/backupActions';
import { joinChallenge, tickDay } from '@/stores/challenges/challengeActions';
import { createRuntime } from '@/stores/createRuntime';
import { swapExercise } from '@/stores/exercises/preferenceActions';
import { changePlan } from '@/stores/plan/planActions';
import { answerWelcomeBack, isWelcomeBackDue } from '@/stores/plan/welcomeBackActions';
import { createActiveEnrollment } from '@dev/testing/challengeHelpers';
import { createTestRuntime } from '@dev/testing/testEnvironment';
import { completeWorkout, listNextIds } from '@dev/testing/workoutHelpers';

import { startCalendarSync } from '../calendarSync';

const TODAY = '2027-01-13';

function startSixWeeks() {
  const environment = createTestRuntime({ scenario: 'history-six-weeks' });
  return { ...environment, stopSync: startCalendarSync(environment.runtime) };
}

function actWithClockAhead({ runtime, switches }, dayOffset) {
  switches.setState({ dayOffset });
  answerWelcomeBack(runtime, false);
  changePlan(runtime, { goal: 'back', areas: ['back'] });
  createActiveEnrollment(runtime, 'easy-arms');
  completeWorkout(runtime);
}

function getCorrectedRuntime(dayOffset) {
  const environment = startSixWeeks();
  actWithClockAhead(environment, dayOffset);
  environment.switches.setState({ dayOffset: 0 });
  return environment.runtime;
}

describe.each([365, 30, 3])('after the clock was %i days ahead', (dayOffset) => {
  let runtime;
  let records;

  beforeEach(() => {
    runtime = getCorrectedRuntime(dayOffset);
    records = runtime.records.getState();
  });

  it('case 40: today has its workout', () => {
    expect(getHomeState(records.plan, records.history.getWeek(TODAY), TODAY).kind).toBe(
      'workoutDay',
    );
  });

  it('case 40: today has its reminder', () => {
    const request = {
      reminderTime: '18:00',
      today: TODAY,
      currentTime: '09:00',
      hasTrainedToday: false,
    };

    expect(listReminderDates({ ...request, plan: records.plan })[0]).toBe(TODAY);
  });

  it('case 40: the challenge can be ticked for today', () => {
    tickDay(runtime, records.activeEnrollments.at(-1).id, 1);

    expect(runtime.records.getState().activeEnrollments.at(-1).ticks).toEqual([
      { dayNumber: 1, date: TODAY },
    ]);
  });

  it('case 40: a swap for today changes the workout', () => {
    const [exerciseId] = listNextIds(runtime);

    swapExercise(runtime, { exerciseId, replacementId: 'knee-stirs', date: TODAY });

    expect(listNextIds(runtime)).not.toContain(exerciseId);
  });

  it('case 40: the workout is counted', () => {
    expect(records.summary.completedWorkoutCount).toBe(19);
  });

  it('case 40: no day that has not come is shown as active', () => {
    const days = listWeekStripDays(records.history.getWeek(TODAY), records.plan, TODAY);

    expect(days.filter(({ date, status }) => date > TODAY && status === 'active')).toEqual([]);
    expect(getMonthRange(records.history, TODAY).last).toBe('2027-01-01');
  });

  it('case 40: a real break still brings the easier restart', () => {
    expect(isWelcomeBackDue(records, '2027-02-13')).toBe(true);
  });
});

describe('records from a clock that was a year ahead', () => {
  it('case 40: move to today, with the goal date and the challenge', () => {
    const { plan, history, activeEnrollments } = getCorrectedRuntime(365).records.getState();

    expect(plan).toMatchObject({ startDate: TODAY, estimatedGoalDate: '2027-03-17' });
    expect(history.listWeekStarts().at(-1)).toBe('2027-01-11');
    expect(getDayStatus(activeEnrollments.at(-1), 2, '2027-01-14')).toBe('today');
  });

  it('case 40: move at launch when the clock was corrected while the app was closed', () => {
    const environment = startSixWeeks();
    actWithClockAhead(environment, 365);
    environment.stopSync();
    environment.switches.setState({ dayOffset: 0 });
    const runtime = createRuntime(environment.services);

    startCalendarSync(runtime);

    expect(runtime.records.getState().plan.startDate).toBe(TODAY);
  });
});

describe.each([
  ['two days in the future', [365, 366], 0],
  ['two distant days in the future', [30, 365], 0],
  ['three days ahead', [3], 0],
  ['today, with the clock then set back a year', [0], -365],
])('a challenge that was joined and ticked %s', (_, tickDayOffsets, finalDayOffset) => {
  it('case 40: goes on at one day a day', () => {
    const { runtime, switches } = startSixWeeks();
    const getEnrollment = () => runtime.records.getState().activeEnrollments.at(-1);
    const tickNextDay = () =>
      tickDay(runtime, getEnrollment().id, getEnrollment().ticks.length + 1);
    for (const dayOffset of tickDayOffsets) {
      switches.setState({ dayOffset });
      joinChallenge(runtime, 'easy-arms');
      completeWorkout(runtime);
      tickNextDay();
    }

    for (let dayCount = 1; dayCount <= 10; dayCount++) {
      switches.setState({ dayOffset: finalDayOffset + dayCount });
      tickNextDay();
      tickNextDay();
    }

    expect(getEnrollment().ticks.length).toBeGreaterThanOrEqual(10);
    expect(getEnrollment().ticks.length).toBeLessThanOrEqual(12);
  });
});

it('counts a day from a clock that was three days ahead only once it has come', () => {
  const records = getCorrectedRuntime(3).records.getState();

  expect(countActiveDays(records, '2027-01-16') - countActiveDays(records, TODAY)).toBe(1);
});

it.each([-3, -30, -45, -3650])(
  'a clock that is wrong by %i days changes no record',
  (dayOffset) => {
    const { runtime, switches } = startSixWeeks();
    const expected = createSnapshot(runtime.records.getState());

    switches.setState({ dayOffset });

    expect(createSnapshot(runtime.records.getState())).toEqual(expected);
  },
);

it("a clock that is set back a year moves none of a new user's records", () => {
  const { runtime, switches } = createTestRuntime();
  startCalendarSync(runtime);
  completeWorkout(runtime);

  switches.setState({ dayOffset: -365 });

  expect(runtime.records.getState().history.listWeekStarts()).toEqual(['2027-01-11']);
});
