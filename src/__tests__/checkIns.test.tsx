import { fireEvent, screen } from 'expo-router/testing-library';

import { findOpenCheckIn } from '@/engines/checkIns/results';
import { recordCheckIn } from '@/stores/checkIns/checkInActions';
import { hideExercise } from '@/stores/exercises/preferenceActions';
import { getUser } from '@/stores/plan/planSelectors';
import { serveMedia } from '@dev/testing/fakeMediaServices';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
} from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';

const OFFER = /^(Your first|Week \d+) check-in/;
const STOP = 'Tap anywhere to stop';

async function holdFor(seconds) {
  await pressControl('Start now');
  await advanceTime(seconds * 1000);
}

/** Opens the offered check-in. `history-six-weeks` has results of 15 and 19 seconds. */
async function renderHold(seconds, scenario = 'subscribed') {
  const environment = createTestRuntime({ scenario });
  serveMedia(environment.services);
  await renderApp({ environment });
  await pressControl(OFFER);
  await holdFor(seconds);
  return environment;
}

function listStoredSeconds(environment) {
  return readRecords(environment).checkIns.results.map((result) => result.seconds);
}

describe('the hold', () => {
  test('stops at a tap anywhere, and is compared with the start', async () => {
    await renderHold(24, 'history-six-weeks');

    fireEvent.press(screen.getByText(/^Hold as long as/));
    await advanceTime();

    expect(screen.getByRole('heading', { name: '24 seconds' })).toBeOnTheScreen();
    expect(screen.getByText('Up from 15 seconds at the start.')).toBeOnTheScreen();
  });

  test('ends by itself at three minutes', async () => {
    const environment = await renderHold(185);

    expect(screen).toHavePathname('/check-in-result');
    expect(listStoredSeconds(environment)).toEqual([180]);
  });

  test('ignores a tap in its first second', async () => {
    await renderHold(0.5);

    await pressControl(STOP);

    expect(screen).toHavePathname('/check-in');
  });

  test.each([
    ['closing it', () => pressControl('Close')],
    ['opening Sound', () => pressControl('Sound')],
    ['leaving the app', () => setAppState('background')],
    ['being killed', relaunchApp],
  ])('records nothing after %s', async (_, interrupt) => {
    const environment = await renderHold(10);

    await interrupt(environment);
    await advanceTime(200_000);

    expect(listStoredSeconds(environment)).toEqual([]);
  });

  test('starts from its introduction after an interruption', async () => {
    await renderHold(10);
    await setAppState('background');
    await setAppState('active');

    await pressControl('Start again');

    expect(screen.getByRole('timer', { name: 'Starts in 20 seconds' })).toBeOnTheScreen();
  });
});

describe('a result', () => {
  test('that is lower is worded kindly, with no badge', async () => {
    await renderHold(17, 'history-six-weeks');

    await pressControl(STOP);

    expect(screen.getByText(/^Every day is different/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Up /)).toBeNull();
  });

  test('is replaced by a retry', async () => {
    const environment = await renderHold(2);
    await pressControl(STOP);

    await pressControl('Stopped by mistake? Try again');
    await holdFor(12);
    await pressControl(STOP);

    expect(listStoredSeconds(environment)).toEqual([12]);
  });

  test.each([
    ['can be retried from the list while its hold is allowed', [], 1],
    ['cannot be retried from the list once its hold is hidden', ['bridge-hold'], 0],
  ])('%s', async (_, hiddenIds, expectedButtonCount) => {
    const environment = createTestRuntime();
    const { runtime } = environment;
    const records = runtime.records.getState();
    recordCheckIn(runtime, findOpenCheckIn([], records.plan, getUser(records, undefined)), 20);
    hiddenIds.forEach((id) => hideExercise(runtime, id));

    await renderApp({ environment, url: '/check-ins' });

    expect(screen.queryAllByText('Try the latest again')).toHaveLength(expectedButtonCount);
  });

  test('can be deleted at once, which brings the offer back', async () => {
    await renderHold(2);
    await pressControl(STOP);

    await pressControl('Delete this result');
    await pressControl('Delete');

    expect(screen.getByRole('button', { name: OFFER })).toBeOnTheScreen();
  });

  test('can be deleted from Progress later, also without an entitlement', async () => {
    const environment = await renderApp({ scenario: 'lapsed', url: '/progress' });

    await pressControl(/^Your check-in hold, Bridge hold, 19 seconds/);
    await pressControl(/^Delete the result of 2 Dec/);
    await pressControl('Delete');

    expect(listStoredSeconds(environment)).toEqual([19]);
  });
});

describe('a declined offer', () => {
  beforeEach(async () => {
    await renderApp({ scenario: 'history-six-weeks' });
    await pressControl('No check-in, thanks');
  });

  test('leaves Home', () => {
    expect(screen.queryByRole('button', { name: OFFER })).toBeNull();
  });

  test('stays on Progress', async () => {
    await pressControl(/^Progress/, 'tab');

    expect(screen.getByRole('button', { name: OFFER })).toBeOnTheScreen();
  });
});

test('the last check-in is taken from the recap, which then shows the gain', async () => {
  await renderHold(28, 'programme-finished');

  await pressControl(STOP);
  await pressControl('Done');

  expect(screen).toHavePathname('/recap');
  expect(screen.getByText('Up 13 sec')).toBeOnTheScreen();
});

test("a later programme's opening check-in is not called her first", async () => {
  await renderApp({ scenario: 'programme-finished' });

  await pressControl('Start your next programme');

  expect(screen.getByText('Your starting check-in')).toBeOnTheScreen();
});
