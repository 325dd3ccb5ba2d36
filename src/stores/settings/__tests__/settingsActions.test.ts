import { getHomeState } from '@/engines/home/homeState';
import { countWeekStreak, getWeeklyTarget } from '@/engines/progress/weekStreak';
import { createSnapshot } from '@/stores/backup/backupActions';
import { createRuntime } from '@/stores/createRuntime';
import { setCaution } from '@/stores/exercises/preferenceActions';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

import { changePlan, setReminderTime } from '../settingsActions';

describe('changePlan', () => {
  it('keeps everything but the profile and the plan', () => {
    const { runtime, services } = createTestRuntime({ scenario: 'history-six-weeks' });
    const { profile, plan, ...otherRecords } = createSnapshot(runtime.records.getState());

    changePlan(runtime, { goal: 'back', areas: ['back'] });

    const snapshot = createSnapshot(createRuntime(services).records.getState());
    expect(snapshot).toMatchObject(otherRecords);
    expect(snapshot.profile).toEqual({ ...profile, goal: 'back', areas: ['back'] });
    expect(snapshot.plan.rotation).not.toEqual(plan.rotation);
  });

  it('starts today on the same week days', () => {
    const { runtime } = createTestRuntime({ scenario: 'history-six-weeks' });
    const { weekDays } = runtime.records.getState().plan;

    changePlan(runtime, { level: 'new' });

    expect(runtime.records.getState().plan).toMatchObject({
      startDate: '2027-01-13',
      estimatedGoalDate: '2027-03-24',
      weekDays,
    });
  });

  it('takes the workouts a week from the chosen days', () => {
    const { runtime } = createTestRuntime();

    changePlan(runtime, { weekDays: [1, 2, 4, 6] });

    const { profile, plan } = runtime.records.getState();
    expect(profile.sessionsPerWeek).toBe(4);
    expect(plan).toMatchObject({ weekDays: [1, 2, 4, 6], estimatedGoalDate: '2027-03-03' });
  });
});

describe('the weekly target after a plan change', () => {
  /** The plan starts on Monday 11 January, with workouts on Monday, Wednesday and Friday. */
  function completeWorkoutsOn(dayOffsets) {
    const environment = createTestRuntime({ now: '2027-01-11T09:00' });
    for (const dayOffset of dayOffsets) {
      environment.switches.setState({ dayOffset });
      completeWorkout(environment.runtime);
    }
    return environment;
  }

  it('stays when the week days do', () => {
    const environment = completeWorkoutsOn([0, 2]);
    environment.switches.setState({ dayOffset: 4 });

    changePlan(environment.runtime, { goal: 'back' });

    const { history, plan } = readRecords(environment);
    expect(getWeeklyTarget(history.getWeek('2027-01-11'), plan)).toBe(3);
  });

  it('drops a workout day that became a rest day', () => {
    const environment = completeWorkoutsOn([0, 2]);
    environment.switches.setState({ dayOffset: 3 });

    changePlan(environment.runtime, { weekDays: [1, 2, 3] });

    const { history, plan } = readRecords(environment);
    expect(countWeekStreak(history, plan, '2027-01-18')).toBe(1);
  });
});

describe.each([
  ['a plan change', (runtime) => changePlan(runtime, { areas: ['arms'] })],
  ['a caution', (runtime) => setCaution(runtime, 'knees', true)],
])('%s', (_, applyChange) => {
  function getHomeKind({ records }) {
    const { plan, history } = records.getState();
    return getHomeState(plan, history.getWeek('2027-01-13'), '2027-01-13').kind;
  }

  it('replaces a workout that was left before any exercise was finished', () => {
    const { runtime } = createTestRuntime();
    playExercises(runtime, 0);

    applyChange(runtime);

    expect(getHomeKind(runtime)).toBe('workoutDay');
  });

  it('keeps a workout with a finished exercise', () => {
    const { runtime } = createTestRuntime();
    playExercises(runtime, 1);

    applyChange(runtime);

    expect(getHomeKind(runtime)).toBe('inProgress');
  });

  it('keeps a workout that is playing', () => {
    const { runtime } = createTestRuntime();
    runtime.workoutSession.setState({ playingWorkoutId: playExercises(runtime, 0).id });

    applyChange(runtime);

    expect(getHomeKind(runtime)).toBe('inProgress');
  });
});

describe('setReminderTime', () => {
  it('leaves the plan as it is', () => {
    const { runtime } = createTestRuntime();
    const { plan } = runtime.records.getState();

    setReminderTime(runtime, '07:30');

    expect(runtime.records.getState().profile.reminderTime).toBe('07:30');
    expect(runtime.records.getState().plan).toBe(plan);
  });
});
