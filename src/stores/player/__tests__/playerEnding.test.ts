import { startCalendarSync } from '@/stores/calendar/calendarSync';
import { dispatchWorkoutEvent } from '@/stores/workout/workoutActions';
import { hasClip } from '@dev/testing/fakeMediaServices';
import { BRIDGE, EXERCISE_SECONDS, HOLD, TEN_EXERCISES } from '@dev/testing/playerFixtures';
import { listIds } from '@dev/testing/programmeFixtures';

import { advanceSeconds, openController, openPlayer } from './openPlayer';

const NINE_EXERCISES = TEN_EXERCISES.slice(0, 9);
const CLOSING_SECONDS = 6;

const listItemIds = ({ timeline }) => timeline.items.map(({ exercise }) => exercise.id);
const listClosingCues = ({ spokenCues }) => spokenCues.filter(({ kind }) => kind === 'closing');

/** Skips the first two of nine exercises and plays the track to its end. */
async function endAtSevenOfNine() {
  const player = await openPlayer(NINE_EXERCISES);
  const completeClosingCues = listClosingCues(player.getState());
  player.controller.skip();
  player.controller.skip();
  await advanceSeconds(7 * EXERCISE_SECONDS + CLOSING_SECONDS);
  return { ...player, completeClosingCues };
}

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

  test('closing the player releases the track and the playing workout', async () => {
    const { runtime, track, close } = await openPlayer([BRIDGE]);

    close();

    expect(track.isReleased).toBe(true);
    expect(runtime.workoutSession.getState().playingWorkoutId).toBeUndefined();
  });

  test('case 30: a workout that is paused from Monday to Wednesday closes its player', async () => {
    const { runtime, controller, track, getState } = await openPlayer(TEN_EXERCISES, {
      now: '2027-01-11T18:00',
    });
    startCalendarSync(runtime);
    await advanceSeconds(EXERCISE_SECONDS);
    controller.pause();

    jest.setSystemTime(new Date('2027-01-13T09:00'));
    controller.play();

    expect(getState().hasEnded).toBe(true);
    expect(track.isReleased).toBe(true);
  });
});

describe('resuming', () => {
  test('case 29: after skipping move 2 and leaving in move 5, Resume plays from move 5', async () => {
    const { runtime, controller, close, loadWorkout } = await openPlayer(NINE_EXERCISES);
    await advanceSeconds(EXERCISE_SECONDS);
    controller.skip();
    await advanceSeconds(2 * EXERCISE_SECONDS + 25);
    controller.leave();
    close();

    const { getState } = await openController(runtime, loadWorkout());

    expect(listItemIds(getState())).toEqual(listIds(NINE_EXERCISES.slice(4)));
  });

  test('an exercise that was left after one of three sets is finished by the other two', async () => {
    const { runtime, close, loadWorkout } = await openPlayer([{ ...BRIDGE, sets: 3 }, HOLD]);
    await advanceSeconds(EXERCISE_SECONDS + 2);
    close();

    await openController(runtime, loadWorkout());
    await advanceSeconds(EXERCISE_SECONDS + 10 + 24);

    expect(loadWorkout().finishedExerciseIds).toEqual(['bridge']);
  });

  test('case 28: the running track follows a change of the unplayed exercises', async () => {
    const { runtime, workout, getState } = await openPlayer(NINE_EXERCISES);
    await advanceSeconds(EXERCISE_SECONDS + 5);

    dispatchWorkoutEvent(runtime, workout.id, { type: 'exercisesReplaced', exercises: [HOLD] });
    await advanceSeconds(0);

    expect(listItemIds(getState())).toEqual([HOLD.exerciseId]);
    expect(getState().positionSeconds).toBe(0);
  });
});

describe('under 80%', () => {
  test('case 34: at 7 of 9 the voice says that one more move would do it', async () => {
    const { track, getState, completeClosingCues } = await endAtSevenOfNine();

    const closingCues = listClosingCues(getState());
    expect(closingCues.map(({ text }) => text).join(' ')).toMatch(/one more/i);
    expect(hasClip(track, closingCues[0].clipIds[0])).toBe(true);
    expect(hasClip(track, completeClosingCues[0].clipIds[0])).toBe(false);
  });

  test('case 34: the end of the track releases the audio and leaves the player open', async () => {
    const { track, getState, loadWorkout } = await endAtSevenOfNine();

    expect(track.isReleased).toBe(true);
    expect(getState().hasEnded).toBe(false);
    expect(loadWorkout().status).toBe('inProgress');
  });

  test('case 34: playing one skipped move completes the workout', async () => {
    const { controller, getState, loadWorkout } = await endAtSevenOfNine();

    controller.playSkippedExercise(NINE_EXERCISES[1].exerciseId);
    await advanceSeconds(EXERCISE_SECONDS + CLOSING_SECONDS);

    expect(loadWorkout()).toMatchObject({ status: 'completed', isRatingPending: true });
    expect(getState().hasEnded).toBe(true);
  });
});
