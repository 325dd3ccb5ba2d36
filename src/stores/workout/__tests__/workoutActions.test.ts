import { catalog } from '@/catalog/catalog';
import { getHomeState } from '@/engines/home/homeState';
import { getWorkoutOverview } from '@/engines/workout/workoutOverview';
import { startCalendarSync } from '@/stores/calendar/calendarSync';
import { createRuntime } from '@/stores/createRuntime';
import { setCaution } from '@/stores/exercises/preferenceActions';
import { endTrack, finishExercises } from '@dev/scenarios/simulation';
import { TEN_EXERCISES } from '@dev/testing/playerFixtures';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, getNextPlanDraft, playExercises } from '@dev/testing/workoutHelpers';

import { dispatchWorkoutEvent, restartWorkout, startWorkout } from '../workoutActions';

/** The plan starts on this day, so its workout days are Monday, Wednesday and Friday. */
const MONDAY = '2027-01-11';

/** Starts Monday's plan workout and finishes the first `finishedCount` of `exerciseCount`. */
function playWorkout(finishedCount, exerciseCount = 10) {
  const environment = createTestRuntime({ now: `${MONDAY}T09:00` });
  const draft = {
    ...getNextPlanDraft(environment.runtime),
    exercises: TEN_EXERCISES.slice(0, exerciseCount),
  };
  return {
    ...environment,
    draft,
    workout: playExercises(environment.runtime, finishedCount, draft),
  };
}

function leaveWorkout(runtime, { id }) {
  dispatchWorkoutEvent(runtime, id, { type: 'ended', reason: 'left' });
}

function listWorkouts(runtime) {
  return runtime.records.getState().history.getWeek(MONDAY).workouts;
}

function getHomeKind({ records, services }) {
  const { plan, history } = records.getState();
  const today = services.clock.getToday();
  return getHomeState(plan, history.getWeek(today), today).kind;
}

function relaunchOn(date, services) {
  jest.setSystemTime(new Date(`${date}T10:00`));
  const runtime = createRuntime(services);
  const stopSync = startCalendarSync(runtime);
  stopSync();
  return runtime;
}

describe('starting', () => {
  it("resumes today's workout instead of starting a second", () => {
    const { runtime, workout, draft } = playWorkout(3);

    expect(startWorkout(runtime, draft)).toMatchObject({
      id: workout.id,
      finishedExerciseIds: { length: 3 },
    });
  });

  it('replaces a workout that was never played with the new draft', () => {
    const { runtime, draft } = playWorkout(0);
    const exercises = TEN_EXERCISES.slice(0, 2);

    startWorkout(runtime, { ...draft, exercises });

    expect(listWorkouts(runtime)).toMatchObject([{ exercises }]);
  });

  it('keeps the exercises of the workout in the player, although none is finished', () => {
    const { runtime, workout, draft } = playWorkout(0);
    runtime.workoutSession.setState({ playingWorkoutId: workout.id });

    startWorkout(runtime, { ...draft, exercises: TEN_EXERCISES.slice(0, 2) });

    expect(listWorkouts(runtime)).toMatchObject([{ exercises: workout.exercises }]);
  });

  it('keeps the pace that the workout started with', () => {
    const { runtime } = createTestRuntime();
    runtime.records.save({ coach: { ...runtime.records.getState().coach, pace: 'relaxed' } });

    expect(startWorkout(runtime, getNextPlanDraft(runtime)).pace).toBe('relaxed');
  });

  it('case 32: starts a part-done workout over, and keeps what was done', () => {
    const { runtime, workout } = playWorkout(3);

    restartWorkout(runtime, workout);

    expect(listWorkouts(runtime)).toMatchObject([
      { status: 'skipped', finishedExerciseIds: { length: 3 } },
      { status: 'inProgress', finishedExerciseIds: [], exercises: workout.exercises },
    ]);
  });
});

describe('leaving', () => {
  it('case 32: with nothing finished is as if she had not started', () => {
    const { runtime, workout, services } = playWorkout(0);

    leaveWorkout(runtime, workout);

    const overview = getWorkoutOverview(
      runtime.records.getState(),
      { kind: 'plan' },
      MONDAY,
      catalog,
    );
    expect(overview.availability.kind).toBe('due');
    expect(services.recordStore.listKeys()).not.toContain(`week/${MONDAY}`);
  });

  it('case 32: with nothing finished on a rest day brings the rest day back', () => {
    const runtime = relaunchOn('2027-01-12', playWorkout(0).services);

    leaveWorkout(runtime, playExercises(runtime, 0));

    expect(getHomeKind(runtime)).toBe('restDay');
  });

  it('advances the plan once, however often the end is reported', () => {
    const { runtime, workout } = playWorkout(10);

    endTrack(runtime, workout.id);
    leaveWorkout(runtime, workout);

    expect(runtime.records.getState().plan.completedWorkoutCount).toBe(1);
  });

  it('credits the finished exercises once, when the workout ends', () => {
    const { runtime, workout } = playWorkout(3);

    finishExercises(runtime, workout, 10);
    endTrack(runtime, workout.id);

    expect(runtime.records.getState().training.points[TEN_EXERCISES[0].exerciseId]).toBe(1);
  });
});

describe('a relaunch', () => {
  it('case 33: completes a workout that was killed at 8 of 9, and offers its rating', () => {
    const runtime = relaunchOn(MONDAY, playWorkout(8, 9).services);

    expect(listWorkouts(runtime)).toMatchObject([{ status: 'completed', isRatingPending: true }]);
    expect(runtime.records.getState().summary.activeDayCount).toBe(1);
  });

  it.each([
    [3, 'inProgress'],
    [0, 'workoutDay'],
  ])('on the same day with %i finished shows Home as %s', (finishedCount, expected) => {
    expect(getHomeKind(relaunchOn(MONDAY, playWorkout(finishedCount).services))).toBe(expected);
  });

  it.each([
    ['2027-01-12', 8, 'completed'],
    ['2027-01-12', 7, 'skipped'],
    ['2027-03-01', 3, 'skipped'],
  ])('on %s makes %i of 10 %s, and keeps the logs', (date, count, status) => {
    const [workout] = listWorkouts(relaunchOn(date, playWorkout(count).services));

    expect([workout.status, workout.finishedExerciseIds.length]).toEqual([status, count]);
  });
});

describe('a workout that is paused in the player from Monday to Wednesday', () => {
  function pauseOnMonday() {
    const environment = playWorkout(3);
    environment.runtime.workoutSession.setState({ playingWorkoutId: environment.workout.id });
    startCalendarSync(environment.runtime);
    return environment;
  }

  it("case 30: ends, and Wednesday's workout ticks Wednesday", () => {
    const { runtime, switches } = pauseOnMonday();

    switches.setState({ dayOffset: 2 });

    expect(listWorkouts(runtime)).toMatchObject([{ date: MONDAY, status: 'skipped' }]);
    expect(completeWorkout(runtime).date).toBe('2027-01-13');
  });

  it('case 30: ends at its next event, when it is played from the lock screen', () => {
    const { runtime, workout } = pauseOnMonday();
    jest.setSystemTime(new Date('2027-01-13T09:00'));

    finishExercises(runtime, workout, 4);

    expect(listWorkouts(runtime)).toMatchObject([
      { status: 'skipped', finishedExerciseIds: { length: 4 } },
    ]);
  });
});

it('case 49: a workout that ends on a full disk is completed after Retry', () => {
  const environment = playWorkout(0);
  const { runtime, switches, workout } = environment;
  switches.setState({ storageFault: 'diskFull' });
  finishExercises(runtime, workout);
  endTrack(runtime, workout.id);
  setCaution(runtime, 'neck', true);
  switches.setState({ storageFault: 'none' });

  runtime.records.retryWrite();

  expect(readRecords(environment)).toMatchObject({
    summary: {
      completedWorkoutCount: 1,
      exercises: { [TEN_EXERCISES[9].exerciseId]: { finishedCount: 1 } },
    },
    preferences: { cautions: ['neck'] },
  });
});
