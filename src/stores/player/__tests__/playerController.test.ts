import { findWorkoutToRate } from '@/engines/workout/openWorkouts';
import { listExerciseLogs } from '@/engines/workout/workout';
import { startCalendarSync } from '@/stores/calendar/calendarSync';
import { createRuntime } from '@/stores/createRuntime';
import { rateWorkout } from '@/stores/workout/ratingActions';
import {
  BRIDGE,
  EXERCISE_SECONDS,
  HOLD,
  TEN_EXERCISES,
  TWO_SIDED_HOLD,
} from '@dev/testing/playerFixtures';

import { advanceSeconds, openPlayer } from './openPlayer';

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

  test.each([
    [57, []],
    [58, [{ amountDone: 15, setsDone: 1 }]],
  ])('case 5: after %d s a two-sided 15 s hold is logged as %j', async (seconds, expectedLogs) => {
    const { loadWorkout } = await openPlayer([TWO_SIDED_HOLD, BRIDGE]);

    await advanceSeconds(seconds);

    expect(listExerciseLogs(loadWorkout())).toMatchObject(expectedLogs);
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

  test('case 13: the workout plays on with a full disk, and Retry stores its checkpoints', async () => {
    const { runtime, switches, track, loadWorkout } = await openPlayer(TEN_EXERCISES);
    await advanceSeconds(EXERCISE_SECONDS);
    switches.setState({ storageFault: 'diskFull' });
    await advanceSeconds(2 * EXERCISE_SECONDS);

    switches.setState({ storageFault: 'none' });
    runtime.records.retryWrite();

    expect(track.isPlaying).toBe(true);
    expect(loadWorkout().finishedExerciseIds).toHaveLength(3);
  });

  test('case 35: with Start now on every rest, only the 228 s that were played are recorded', async () => {
    const exercises = TEN_EXERCISES.slice(0, 4).map((item) => ({ ...item, amount: 19 }));
    const { controller, loadWorkout } = await openPlayer(exercises);

    for (const { amount } of exercises) {
      controller.endRest();
      await advanceSeconds(amount * 3);
    }

    expect(loadWorkout()).toMatchObject({ status: 'completed', playedSeconds: 228 });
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
      const { runtime, services, workout } = await openPlayer([BRIDGE]);
      await advanceSeconds(EXERCISE_SECONDS);
      const restoreWrites = dropWritesAfter(services.recordStore, survivingWriteCount);
      rateWorkout(runtime, workout.id, 'tooEasy');
      restoreWrites();

      const records = createRuntime(services).records.getState();
      const isOffered = findWorkoutToRate(records) !== undefined;
      outcomes.add(`offered ${isOffered}, amount ${records.training.amounts.bridge}`);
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
