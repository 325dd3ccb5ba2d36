import { catalog } from '@/catalog/catalog';
import { countWeekStreak, getWeeklyTarget } from '@/engines/progress/weekStreak';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { createSnapshot } from '@/stores/backup/backupActions';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout } from '@dev/testing/workoutHelpers';

import { changePlan, dismissRecap, startNextProgramme } from '../planActions';

describe('changePlan', () => {
  it('keeps everything but the profile and the plan', () => {
    const { runtime, services } = createTestRuntime({ scenario: 'history-six-weeks' });
    const { profile, plan, ...otherRecords } = createSnapshot(runtime.records.getState());

    changePlan(runtime, { goal: 'back', areas: ['back'] });

    const snapshot = createSnapshot(readRecords({ services }));
    expect(snapshot).toMatchObject(otherRecords);
    expect(snapshot.profile).toEqual({ ...profile, goal: 'back', areas: ['back'] });
    expect(snapshot.plan.id).not.toBe(plan.id);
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

  it('keeps the programme for other days and another length, and fills the new length', () => {
    const { runtime } = createTestRuntime({ scenario: 'history-six-weeks' });
    const { id, estimatedGoalDate } = runtime.records.getState().plan;

    changePlan(runtime, { weekDays: [1, 3, 5], sessionMinutes: 20 });

    const { plan } = runtime.records.getState();
    expect(plan).toMatchObject({
      id,
      estimatedGoalDate,
      completedWorkoutCount: 18,
      weekDays: [1, 3, 5],
    });
    expect(getWorkoutSeconds(plan.nextWorkout.exercises, catalog, 'normal')).toBeGreaterThan(
      17 * 60,
    );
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

  it('stays met when she adds workout days', () => {
    const environment = completeWorkoutsOn([0, 2, 4]);
    environment.switches.setState({ dayOffset: 5 });

    changePlan(environment.runtime, { weekDays: [1, 3, 5, 6, 0] });

    const records = readRecords(environment);
    expect(countWeekStreak(records, records.plan, '2027-01-18')).toBe(1);
  });

  it('stays at three when three workout days move to the end of the week', () => {
    const environment = completeWorkoutsOn([0, 2]);
    environment.switches.setState({ dayOffset: 3 });

    changePlan(environment.runtime, { weekDays: [4, 6, 0] });

    const { history, plan } = readRecords(environment);
    expect(getWeeklyTarget(history.getWeek('2027-01-11'), plan)).toBe(3);
  });

  it('drops a workout day that became a rest day', () => {
    const environment = completeWorkoutsOn([0, 2]);
    environment.switches.setState({ dayOffset: 3 });

    changePlan(environment.runtime, { weekDays: [1, 2, 3] });

    const { plan } = readRecords(environment);
    expect(countWeekStreak(readRecords(environment), plan, '2027-01-18')).toBe(1);
  });
});

describe('startNextProgramme', () => {
  it('starts one difficulty higher today, with her amounts and points, once for a double tap', () => {
    const { runtime } = createTestRuntime({ scenario: 'programme-finished' });
    const { training } = runtime.records.getState();

    startNextProgramme(runtime);
    startNextProgramme(runtime);

    expect(runtime.records.getState()).toMatchObject({
      training,
      plan: {
        startDate: '2027-01-13',
        startDifficulty: 4,
        completedWorkoutCount: 0,
        learnedExerciseIds: [],
      },
    });
  });

  it('does nothing before the last workout', () => {
    const { runtime } = createTestRuntime({ scenario: 'last-workout' });
    const { plan } = runtime.records.getState();

    startNextProgramme(runtime);

    expect(runtime.records.getState().plan).toBe(plan);
  });
});

it('goes on with strong workouts after the recap is dismissed', () => {
  const { runtime } = createTestRuntime({ scenario: 'programme-finished' });
  dismissRecap(runtime);

  completeWorkout(runtime);

  expect(runtime.records.getState().plan).toMatchObject({
    isRecapDismissed: true,
    nextWorkout: { name: { effort: 'strong' } },
  });
});
