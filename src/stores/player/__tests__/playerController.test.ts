import { listExerciseLogs } from '@/engines/workout/workout';
import { TrackWriteError } from '@/services/coachAudio/coachAudio';
import { startCalendarSync } from '@/stores/calendar/calendarSync';
import { createRuntime } from '@/stores/createRuntime';
import { createPlayerController } from '@/stores/player/playerController';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { findResumableWorkout, findWorkoutToRate } from '@/stores/workout/workoutSelectors';
import {
  BRIDGE,
  EXERCISE_SECONDS,
  HOLD,
  startTestWorkout,
  TEN_EXERCISES,
  TWO_SIDED_HOLD,
} from '@dev/testing/playerFixtures';
import { createTestRuntime } from '@dev/testing/testEnvironment';

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function openPlayer(exercises, options) {
  const { runtime, services, switches } = createTestRuntime(options);
  const workout = startTestWorkout(runtime, exercises);
  const controller = createPlayerController(runtime, workout);
  const close = controller.open();
  await advanceSeconds(0);
  return {
    runtime,
    services,
    switches,
    controller,
    close,
    track: services.coachAudio.track,
    getState: controller.store.getState,
    /** Reads the workout as a relaunch would. */
    loadWorkout: () =>
      createRuntime(services).records.getState().history.getWeek(workout.date).workouts.at(-1),
  };
}

describe('checkpoints', () => {
  test('case 1: one status after 60 s without any catches up and finishes the hold', async () => {
    const { track, getState, loadWorkout } = await openPlayer([HOLD, BRIDGE]);
    await advanceSeconds(25);

    track.positionSeconds += 60;
    track.emitStatus();

    expect(getState()).toMatchObject({
      segment: { kind: 'work', startSeconds: 70, item: { exercise: { id: 'bridge' } } },
      count: 6,
    });
    expect(loadWorkout().finishedExerciseIds).toEqual([HOLD.exerciseId]);
  });

  test('case 3: a kill after 3 of 10 leaves 3 logs in progress and no active day', async () => {
    const { services, loadWorkout } = await openPlayer(TEN_EXERCISES);

    await advanceSeconds(3 * EXERCISE_SECONDS + 5);

    expect(loadWorkout().status).toBe('inProgress');
    expect(listExerciseLogs(loadWorkout())).toHaveLength(3);
    expect(createRuntime(services).records.getState().summary.activeDayCount).toBe(0);
  });

  test('case 5: a two-sided 15 s hold is logged as 15 once both sides are played', async () => {
    const { loadWorkout } = await openPlayer([TWO_SIDED_HOLD, BRIDGE]);

    await advanceSeconds(57);
    expect(listExerciseLogs(loadWorkout())).toEqual([]);
    await advanceSeconds(1);
    expect(listExerciseLogs(loadWorkout())).toMatchObject([{ amountDone: 15, setsDone: 1 }]);
  });

  test('case 9: a workout from Sunday 23:55 to Monday counts for Sunday only', async () => {
    const { runtime, loadWorkout } = await openPlayer(TEN_EXERCISES, { now: '2027-01-17T23:55' });
    startCalendarSync(runtime);

    await advanceSeconds(15 * 60);

    const { history, summary } = runtime.records.getState();
    expect(runtime.calendar.getState().today).toBe('2027-01-18');
    expect(loadWorkout()).toMatchObject({ status: 'completed', date: '2027-01-17' });
    expect(summary.activeDayCount).toBe(1);
    expect(history.getWeek('2027-01-18').workouts).toEqual([]);
  });

  test('case 13: a full disk offers Retry, and the workout plays on', async () => {
    const { runtime, switches, track, loadWorkout } = await openPlayer(TEN_EXERCISES);
    await advanceSeconds(EXERCISE_SECONDS);

    switches.setState({ storageFault: 'diskFull' });
    await advanceSeconds(2 * EXERCISE_SECONDS);
    switches.setState({ storageFault: 'none' });

    expect(track.isPlaying).toBe(true);
    expect(loadWorkout().finishedExerciseIds).toHaveLength(1);
    runtime.records.retryWrite();
    expect(loadWorkout().finishedExerciseIds).toHaveLength(3);
  });

  test('completion is saved when the closing words start', async () => {
    const { track, loadWorkout } = await openPlayer([BRIDGE]);

    await advanceSeconds(EXERCISE_SECONDS);

    expect(track.isPlaying).toBe(true);
    expect(loadWorkout()).toMatchObject({ status: 'completed', isRatingPending: true });
  });

  test('case 14: a kill at any write of a rating applies it once or still offers it', async () => {
    const outcomes = new Set();
    for (let survivingWriteCount = 0; survivingWriteCount < 8; survivingWriteCount++) {
      const { runtime, services, controller } = await openPlayer([BRIDGE]);
      await advanceSeconds(EXERCISE_SECONDS);
      const restoreWrites = dropWritesAfter(services.recordStore, survivingWriteCount);
      rateWorkout(runtime, controller.workout.id, 'tooEasy');
      restoreWrites();

      const records = createRuntime(services).records.getState();
      const isOffered = findWorkoutToRate(records) !== undefined;
      outcomes.add(`offered ${isOffered}, amount ${records.progression.amounts.bridge}`);
    }

    expect([...outcomes]).toEqual(['offered true, amount undefined', 'offered false, amount 10']);
  });
});

/** Simulates a killed process: every write after the first `writeCount` is lost. */
function dropWritesAfter(recordStore, writeCount) {
  const { set, remove } = recordStore;
  let remainingCount = writeCount;
  recordStore.set = (key, value) => remainingCount-- > 0 && set(key, value);
  recordStore.remove = (key) => remainingCount-- > 0 && remove(key);
  return () => Object.assign(recordStore, { set, remove });
}

describe('controls', () => {
  test('three fast taps on Skip skip three exercises and finish none', async () => {
    const { controller, track, getState } = await openPlayer(TEN_EXERCISES);

    controller.skip();
    controller.skip();
    controller.skip();
    await advanceSeconds(0);

    expect(track.positionSeconds).toBe(3 * EXERCISE_SECONDS);
    expect(getState().finishedExerciseIds).toEqual([]);
  });

  test('a status from before a pending seek is ignored', async () => {
    const { controller, track, getState } = await openPlayer(TEN_EXERCISES);
    controller.skip();
    await advanceSeconds(1);
    track.seek.mockReturnValue(new Promise(() => {}));

    controller.goToPrevious();
    track.emitStatus();

    expect(getState()).toMatchObject({ segment: { startSeconds: 0 }, finishedExerciseIds: [] });
  });

  test('a seek that the player rounds down stays in its segment', async () => {
    const { controller, track, getState } = await openPlayer([BRIDGE]);
    track.seek.mockImplementation(async (seconds) => (track.positionSeconds = seconds - 0.001));

    controller.endRest();
    await advanceSeconds(0);

    expect(getState()).toMatchObject({ segment: { kind: 'work' }, count: 1 });
  });

  test('a double tap on Start now ends one rest', async () => {
    const { controller, track } = await openPlayer(TEN_EXERCISES);

    controller.endRest();
    controller.endRest();

    expect(track.positionSeconds).toBe(20);
  });

  test('Previous restarts the exercise, and a second tap the one before', async () => {
    const { controller, track } = await openPlayer(TEN_EXERCISES);
    await advanceSeconds(2 * EXERCISE_SECONDS + 30);

    controller.goToPrevious();
    expect(track.positionSeconds).toBe(2 * EXERCISE_SECONDS);
    controller.goToPrevious();
    expect(track.positionSeconds).toBe(EXERCISE_SECONDS);
  });

  test('Previous clears a skip', async () => {
    const { controller, loadWorkout } = await openPlayer([BRIDGE, HOLD]);

    controller.skip();
    controller.goToPrevious();
    await advanceSeconds(EXERCISE_SECONDS);

    expect(loadWorkout().finishedExerciseIds).toEqual(['bridge']);
  });

  test('the end of the track offers the rating although everything was skipped', async () => {
    const { controller, getState, loadWorkout } = await openPlayer([BRIDGE]);

    controller.pause();
    controller.skip();
    await advanceSeconds(6);

    expect(getState().phase).toBe('ended');
    expect(loadWorkout()).toMatchObject({ status: 'inProgress', isRatingPending: true });
  });

  test('Play stays paused when the system refuses audio', async () => {
    const { controller, track, getState } = await openPlayer([BRIDGE]);
    controller.pause();
    track.play = () => {
      throw new Error('session activation failed');
    };

    controller.play();

    expect(getState().isPlaying).toBe(false);
  });
});

describe('leaving', () => {
  test.each([
    [7, 'inProgress'],
    [8, 'completed'],
  ])('after %d of 10 exercises the workout is %s', async (finishedCount, status) => {
    const { controller, loadWorkout } = await openPlayer(TEN_EXERCISES);
    await advanceSeconds(finishedCount * EXERCISE_SECONDS);

    controller.leave();

    expect(loadWorkout()).toMatchObject({ status, isRatingPending: status === 'completed' });
  });

  test('a resumed workout plays the unfinished exercises, skipped ones included', async () => {
    const { runtime, controller } = await openPlayer([HOLD, BRIDGE, TWO_SIDED_HOLD]);
    controller.skip();
    await advanceSeconds(EXERCISE_SECONDS);
    controller.leave();

    const { source, date } = controller.workout;
    const workout = findResumableWorkout(runtime.records.getState(), source, date);
    const { items } = createPlayerController(runtime, workout).timeline;

    expect(items.map((item) => item.exercise.id)).toEqual(['forearm-plank', 'hamstring-stretch']);
  });

  test('closing the player releases the track and the playing workout', async () => {
    const { runtime, controller, track, close } = await openPlayer([BRIDGE]);
    expect(runtime.workoutSession.getState().playingWorkoutId).toBe(controller.workout.id);

    close();

    expect(track.isReleased).toBe(true);
    expect(runtime.workoutSession.getState().playingWorkoutId).toBeUndefined();
  });
});

describe('failures', () => {
  test('after a playback error, Play goes on from the same position', async () => {
    const { services, controller, track, getState } = await openPlayer([BRIDGE]);
    await advanceSeconds(30);

    track.options.onError(new Error('decoder failed'));
    expect(getState()).toMatchObject({ phase: 'failed', isPlaying: false });
    controller.play();
    await advanceSeconds(0);

    expect(services.coachAudio.track).toMatchObject({ positionSeconds: 30, isPlaying: true });
  });

  test('a track that cannot be written reports a full disk', async () => {
    const { runtime, services } = createTestRuntime();
    services.coachAudio.openTrack.mockRejectedValueOnce(new TrackWriteError());
    const controller = createPlayerController(runtime, startTestWorkout(runtime, [BRIDGE]));

    controller.open();
    await advanceSeconds(0);

    expect(controller.store.getState().phase).toBe('diskFull');
  });
});
