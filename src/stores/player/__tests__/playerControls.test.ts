import { listExerciseLogs } from '@/engines/workout/workout';
import { TrackWriteError } from '@/services/coachAudio/coachAudio';
import { hideExercise } from '@/stores/exercises/preferenceActions';
import { canGoToPrevious } from '@/stores/player/playerState';
import { BRIDGE, EXERCISE_SECONDS, HOLD, TEN_EXERCISES } from '@dev/testing/playerFixtures';

import { advanceSeconds, openController, openPlayer } from './openPlayer';

describe('Skip', () => {
  test('three fast taps skip three exercises and finish none', async () => {
    const { controller, track, loadWorkout } = await openPlayer(TEN_EXERCISES);

    controller.skip();
    controller.skip();
    controller.skip();
    await advanceSeconds(0);

    expect(track).toMatchObject({ positionSeconds: 3 * EXERCISE_SECONDS, isPlaying: true });
    expect(loadWorkout().finishedExerciseIds).toEqual([]);
  });

  test('case 39: in the rest between sets it keeps the finished set in the log', async () => {
    const { controller, loadWorkout } = await openPlayer([{ ...BRIDGE, sets: 2 }, HOLD]);
    await advanceSeconds(EXERCISE_SECONDS + 2);

    controller.skip();

    expect(listExerciseLogs(loadWorkout())).toMatchObject([
      { exerciseId: 'bridge', amountDone: 8, setsDone: 1 },
    ]);
  });

  test('an exercise that is skipped on its replay stays finished', async () => {
    const { controller, loadWorkout } = await openPlayer([BRIDGE, HOLD]);
    await advanceSeconds(EXERCISE_SECONDS);
    controller.goToPrevious();

    controller.skip();

    expect(loadWorkout()).toMatchObject({
      finishedExerciseIds: ['bridge'],
      skippedExerciseIds: [],
    });
  });
});

describe('Previous', () => {
  test.each([
    [1, 2 * EXERCISE_SECONDS],
    [2, EXERCISE_SECONDS],
  ])('%d taps during the third exercise go to %d s', async (tapCount, expectedSeconds) => {
    const { controller, track } = await openPlayer(TEN_EXERCISES);
    await advanceSeconds(2 * EXERCISE_SECONDS + 30);

    for (let index = 0; index < tapCount; index++) controller.goToPrevious();

    expect(track.positionSeconds).toBe(expectedSeconds);
  });

  test('it clears a skip', async () => {
    const { controller, loadWorkout } = await openPlayer([BRIDGE, HOLD]);

    controller.skip();
    controller.goToPrevious();
    await advanceSeconds(EXERCISE_SECONDS);

    expect(loadWorkout().finishedExerciseIds).toEqual(['bridge']);
  });

  test.each([
    [5, false],
    [25, true],
  ])('case 39: %d s after a Resume, whether it is enabled is %s', async (seconds, expected) => {
    const { runtime, close, loadWorkout } = await openPlayer(TEN_EXERCISES);
    await advanceSeconds(EXERCISE_SECONDS + 5);
    close();

    const { getState } = await openController(runtime, loadWorkout());
    await advanceSeconds(seconds);

    expect(canGoToPrevious(getState())).toBe(expected);
  });

  test('a status from before its pending seek is ignored', async () => {
    const { controller, track, getState } = await openPlayer(TEN_EXERCISES);
    controller.skip();
    await advanceSeconds(1);
    track.seek.mockReturnValue(new Promise(() => {}));

    controller.goToPrevious();
    track.emitStatus();

    expect(getState()).toMatchObject({
      segment: { startSeconds: 0 },
      workout: { finishedExerciseIds: [] },
    });
  });
});

describe('rests', () => {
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

  test('More time restarts the rest', async () => {
    const { controller, getState } = await openPlayer(TEN_EXERCISES);
    await advanceSeconds(EXERCISE_SECONDS + 15);

    controller.restartRest();
    await advanceSeconds(1);

    expect(getState()).toMatchObject({ segment: { startSeconds: EXERCISE_SECONDS }, count: 19 });
  });
});

describe('failures', () => {
  test('Play stays paused when the system refuses audio', async () => {
    const { controller, track, getState } = await openPlayer([BRIDGE]);
    controller.pause();
    track.play = () => {
      throw new Error('session activation failed');
    };

    controller.play();

    expect(getState().isPlaying).toBe(false);
  });

  test('a playback error pauses the workout', async () => {
    const { track, getState } = await openPlayer([BRIDGE]);

    track.options.onError(new Error('decoder failed'));

    expect(getState()).toMatchObject({ phase: 'failed', isPlaying: false });
  });

  test('after a playback error, Play goes on from the same position', async () => {
    const { services, controller, track } = await openPlayer([BRIDGE]);
    await advanceSeconds(30);
    track.options.onError(new Error('decoder failed'));

    controller.play();
    await advanceSeconds(0);

    expect(services.coachAudio.track).toMatchObject({ positionSeconds: 30, isPlaying: true });
  });

  test('a track that cannot be written reports a full disk', async () => {
    const { getState } = await openPlayer([BRIDGE], {
      prepare: ({ services }) =>
        services.coachAudio.openTrack.mockRejectedValueOnce(new TrackWriteError()),
    });

    expect(getState().phase).toBe('diskFull');
  });
});

test('a finished exercise that she goes back to and hides is not played again', async () => {
  const { runtime, controller, getState } = await openPlayer([BRIDGE, HOLD]);
  await advanceSeconds(EXERCISE_SECONDS + 1);
  controller.goToPrevious();
  controller.pause();

  hideExercise(runtime, BRIDGE.exerciseId);
  await advanceSeconds(0);

  expect(getState().segment.item.exercise.id).toBe(HOLD.exerciseId);
  expect(getState().workout.finishedExerciseIds).toEqual([BRIDGE.exerciseId]);
});
