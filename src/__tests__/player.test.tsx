import { screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { hasClip } from '@dev/testing/fakeMediaServices';
import {
  BRIDGE,
  EXERCISE_SECONDS,
  HOLD,
  TEN_EXERCISES,
  TWO_SIDED_HOLD,
} from '@dev/testing/playerFixtures';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import { getCounter, PORTRAIT_WINDOW, renderPlayer } from '@dev/testing/renderPlayer';

/** The ascent and descent of Plus Jakarta Sans, relative to its size. */
const FONT_LINE_HEIGHT_RATIO = 1.26;

beforeEach(() => Dimensions.set({ window: PORTRAIT_WINDOW }));

describe('work', () => {
  test('the second side is named and mirrored', async () => {
    await renderPlayer([TWO_SIDED_HOLD]);

    await advanceTime(44_000);

    expect(screen.getByText('Right side')).toBeOnTheScreen();
    expect(screen.getByRole('img')).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  test('it shows the set, the breath and the time left', async () => {
    await renderPlayer([{ ...BRIDGE, sets: 2 }, HOLD]);

    await advanceTime(20_500);

    expect(screen.getByText('Set 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
    expect(screen.getByText('2 min left')).toBeOnTheScreen();
  });

  test("the count has the font's full line height, which iOS needs to centre it", async () => {
    await renderPlayer([BRIDGE]);

    await advanceTime(21_000);

    const { fontSize, lineHeight } = StyleSheet.flatten(screen.getByText('1').props.style);
    expect(lineHeight).toBeGreaterThanOrEqual(fontSize * FONT_LINE_HEIGHT_RATIO);
  });

  test('the paused player opens the exercise', async () => {
    await renderPlayer([BRIDGE]);
    await advanceTime(21_000);

    await pressControl('Pause');
    await pressControl('How to do it');

    expect(screen).toHavePathname('/exercise/bridge');
  });
});

describe('rest', () => {
  test('More time restarts it', async () => {
    await renderPlayer([BRIDGE]);
    await advanceTime(15_000);

    await pressControl('More time');

    expect(getCounter('20 seconds left')).toBeOnTheScreen();
  });

  test('the info button pauses and opens the next exercise', async () => {
    const { services } = await renderPlayer([BRIDGE]);

    await pressControl('How to do it');

    expect(screen).toHavePathname('/exercise/bridge');
    expect(services.coachAudio.track.isPlaying).toBe(false);
  });

  test("the programme's new exercise is marked", async () => {
    await renderPlayer([BRIDGE], { newExerciseId: 'bridge' });

    expect(screen.getByText('Up next · New today')).toBeOnTheScreen();
  });
});

describe('sound sheet', () => {
  test('it pauses the workout', async () => {
    const { services } = await renderPlayer([BRIDGE]);

    await pressControl('Sound');

    expect(services.coachAudio.track.isPlaying).toBe(false);
  });

  test('its changes apply when she carries on, at the same position', async () => {
    const { track } = (await renderPlayer([BRIDGE])).services.coachAudio;
    await advanceTime(27_000);
    await pressControl('Sound');

    await pressControl('Counts only', 'radio');
    await pressControl('Morning light', 'radio');
    await pressControl('Louder');
    await pressControl('Carry on');

    expect(hasClip(track, 'bridge.cue')).toBe(false);
    expect(track).toMatchObject({
      positionSeconds: 27,
      isPlaying: true,
      music: { uri: expect.stringContaining('morning-light'), volume: 0.6 },
    });
  });
});

describe('end', () => {
  async function endAtSevenOfNine() {
    await renderPlayer(TEN_EXERCISES.slice(0, 9));
    await pressControl('Skip');
    await pressControl('Skip');
    await advanceTime((7 * EXERCISE_SECONDS + 10) * 1000);
  }

  test('the end of the track opens the rating', async () => {
    await renderPlayer([HOLD]);

    await advanceTime(56_000);

    expect(screen).toHavePathname('/rate');
  });

  test('case 34: at 7 of 9 the screen says that one more move would do it', async () => {
    await endAtSevenOfNine();

    expect(screen.getByRole('heading', { name: 'One more move would do it' })).toBeOnTheScreen();
    expect(screen.queryByText('Well done')).toBeNull();
  });

  test('case 34: she plays a skipped move, and the workout is complete', async () => {
    await endAtSevenOfNine();

    await pressControl(new RegExp(`^${catalog.getExercise(TEN_EXERCISES[1].exerciseId).name},`));
    await advanceTime((EXERCISE_SECONDS + 10) * 1000);

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
  });

  test('case 34: with nothing finished there is nothing to rate', async () => {
    await renderPlayer([BRIDGE]);
    await pressControl('Skip');

    await pressControl('Stop here');

    expect(screen).toHavePathname('/');
  });
});

test('an unknown workout is not found', async () => {
  await renderApp({ url: '/player/unknown' });

  expect(screen.getByText("We can't find that workout")).toBeOnTheScreen();
});
