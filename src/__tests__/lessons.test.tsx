import { screen } from 'expo-router/testing-library';

import { hasClip, serveMedia } from '@dev/testing/fakeMediaServices';
import { advanceTime, pressControl, renderApp, setAppState } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';

const OFFER = /^Learn the breath/;
const SECOND_LINE = 'Close your eyes. There is nothing to watch.';
const SECOND_CLIP_ID = 'close-your-eyes-there-is-nothing-to-watch';

async function renderLesson(options) {
  const environment = createTestRuntime(options);
  serveMedia(environment.services);
  await renderApp({ environment, url: '/classes' });
  await pressControl('Breathing');
  return environment;
}

describe("Home's offer", () => {
  test.each([
    ['opened', [OFFER, 'Close']],
    ['declined', ['No lesson, thanks']],
  ])('is gone once she has %s it', async (_, controlNames) => {
    await renderApp();

    for (const name of controlNames) await pressControl(name);

    expect(screen).toHavePathname('/');
    expect(screen.queryByRole('button', { name: OFFER })).toBeNull();
  });

  test('is not made after weeks of workouts', async () => {
    await renderApp({ scenario: 'history-six-weeks' });

    expect(screen.queryByRole('button', { name: OFFER })).toBeNull();
  });
});

test('a lesson is spoken and captioned', async () => {
  const { services } = await renderLesson();

  await advanceTime(9000);

  expect(screen.getByText(SECOND_LINE)).toBeOnTheScreen();
  expect(hasClip(services.coachAudio.track, SECOND_CLIP_ID)).toBe(true);
});

test('a lesson that ends on a locked phone gets its tick', async () => {
  await renderLesson();

  await setAppState('background');
  await advanceTime(181_000);
  await setAppState('active');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Breathing, finished' })).toBeOnTheScreen();
});

test('a lesson that she leaves gets no tick', async () => {
  const environment = await renderLesson();
  await advanceTime(30_000);

  await pressControl('Close');

  expect(readRecords(environment).lessons.finishedIds).toEqual([]);
});

test('a lesson that was opened once is spoken offline', async () => {
  const { services, switches } = await renderLesson();
  await advanceTime(1000);
  await pressControl('Close');
  switches.setState({ networkType: 'none' });

  await pressControl('Breathing');

  expect(services.coachAudio.track.isPlaying).toBe(true);
  expect(hasClip(services.coachAudio.track, SECOND_CLIP_ID)).toBe(true);
});

test('without its clips a lesson says so, and can be read', async () => {
  await renderLesson({ switches: { networkType: 'none' } });

  await advanceTime(9000);

  expect(screen.getByText('Media unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText(SECOND_LINE)).toBeOnTheScreen();
});
