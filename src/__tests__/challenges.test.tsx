import { screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import { joinChallenge, tickDay } from '@/stores/challenges/challengeActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import {
  advanceToLastDay,
  createActiveEnrollment,
  getDayDraft,
} from '@dev/testing/challengeHelpers';
import { advanceTime, getButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { tapControl } from '@dev/testing/taps';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

const DETAIL_URL = '/challenge/core-foundations';
const TAP_INTERVAL_MS = 500;

/** Presses and then waits for longer than a double tap. */
async function pressAndWait(name) {
  await pressControl(name);
  await advanceTime(TAP_INTERVAL_MS);
}

async function renderJoinedChallenge(prepare = () => undefined) {
  const environment = createTestRuntime();
  prepare(environment, createActiveEnrollment(environment.runtime));
  return renderApp({ environment, url: DETAIL_URL });
}

describe('Challenges', () => {
  it('acceptance check 6: shows two challenges at 1/28', async () => {
    await renderApp({ url: '/challenges' });

    for (const title of ['Core foundations', 'Easy arms']) {
      await pressAndWait(`Join ${title}`);
      await pressControl(new RegExp(`^${title}, 0 of 28`));
      await pressControl('Day 1, today');
      await pressAndWait('Tick day 1');
      await pressControl('Back');
    }

    expect(screen.getAllByText('1/28')).toHaveLength(2);
  });

  it('acceptance check 6: shows both at 1/28 on Home', async () => {
    const environment = createTestRuntime();
    const { runtime } = environment;
    for (const challengeId of ['core-foundations', 'easy-arms']) {
      tickDay(runtime, createActiveEnrollment(runtime, challengeId).id, 1);
    }

    await renderApp({ environment });

    expect(getButton(/^Core foundations, 1 of 28/)).toHaveTextContent(/1\/28/);
    expect(getButton(/^Easy arms, 1 of 28/)).toHaveTextContent(/1\/28/);
  });

  it('acceptance check 7: refuses a sixth challenge with a message', async () => {
    const environment = createTestRuntime();
    catalog.challenges.slice(0, 5).forEach(({ id }) => joinChallenge(environment.runtime, id));
    await renderApp({ environment, url: '/challenges' });

    await pressControl('Join Easy arms');

    expect(screen.getByText('You already have 5 challenges')).toBeOnTheScreen();
    expect(screen.getByText('5 active, up to 5')).toBeOnTheScreen();
  });

  it('says so when a joined challenge is joined again', async () => {
    await renderApp({ url: '/challenges' });
    await pressAndWait('Join Easy arms');

    await pressControl('Joined Easy arms');

    expect(screen.getByText("You've already joined this challenge")).toBeOnTheScreen();
  });

  it('filters the catalogue by area', async () => {
    await renderApp({ url: '/challenges' });

    await pressControl('Arms', 'radio');

    expect(screen.getAllByRole('button', { name: /^Join / })).toHaveLength(2);
  });
});

describe('Challenge Detail', () => {
  it('acceptance check 8: keeps day 2 locked on the first day, and says when it opens', async () => {
    await renderJoinedChallenge();

    await pressControl('Day 2, locked');

    expect(screen.getByText('Day 2 opens tomorrow')).toBeOnTheScreen();
    expect(screen.getByText('0/28')).toBeOnTheScreen();
  });

  it('case 20: ignores the second tap on the button that replaces Join', async () => {
    const environment = await renderApp({ url: DETAIL_URL });

    tapControl('Join');
    tapControl('Already done? Tick today', { delayMs: 150 });

    expect(readRecords(environment).activeEnrollments).toMatchObject([{ ticks: [] }]);
  });

  it('names the week of the next day', async () => {
    await renderJoinedChallenge();

    expect(screen.getByRole('heading', { name: 'Week 1 · Find your centre' })).toBeOnTheScreen();
  });

  it('undoes a tick', async () => {
    await renderJoinedChallenge();
    await pressAndWait('Already done? Tick today');

    await pressControl('Day 1, ticked');
    await pressAndWait('Undo tick');

    expect(getButton('Day 1, today')).toBeOnTheScreen();
  });

  it('offers to resume a started day', async () => {
    await renderJoinedChallenge(({ runtime }, enrollment) =>
      playExercises(runtime, 1, getDayDraft(runtime, enrollment, 1)),
    );

    expect(getButton('Resume day 1')).toBeOnTheScreen();
  });

  it('asks before it leaves', async () => {
    const environment = await renderJoinedChallenge();

    await pressControl('Leave');

    expect(readRecords(environment).activeEnrollments).toHaveLength(1);
  });

  it('leaves once she confirms', async () => {
    const environment = await renderJoinedChallenge();
    await pressControl('Leave');

    await pressControl('Leave challenge');

    expect(readRecords(environment).activeEnrollments).toHaveLength(0);
  });

  describe('on the last day', () => {
    async function tickLastDay() {
      const environment = createTestRuntime();
      advanceToLastDay(environment);
      await renderApp({ environment, url: DETAIL_URL });
      await pressAndWait('Already done? Tick today');
    }

    it('shows the completion', async () => {
      await tickLastDay();

      expect(screen.getByRole('heading', { name: 'All 28 days, done' })).toBeOnTheScreen();
    });

    it('lists the challenge as finished', async () => {
      await tickLastDay();

      await pressControl('Find your next challenge');

      expect(getButton('Core foundations, Finished 9 February')).toBeOnTheScreen();
    });

    it('starts again at 0/28', async () => {
      await tickLastDay();

      await pressAndWait('Join again');

      expect(screen.getByText('0/28')).toBeOnTheScreen();
    });

    it('shows the completion on Home when the day was played', async () => {
      const environment = createTestRuntime();
      const { runtime } = environment;
      const draft = getDayDraft(runtime, advanceToLastDay(environment), 28);
      rateWorkout(runtime, completeWorkout(runtime, draft).id, 'justRight');
      await renderApp({ environment });

      await pressControl(/^You finished Core foundations/);

      expect(screen.getByRole('heading', { name: 'All 28 days, done' })).toBeOnTheScreen();
    });
  });
});

it('offers a way back from an unknown challenge', async () => {
  await renderApp({ url: '/challenge/no-such-challenge' });

  await pressControl('Go back');

  expect(screen).toHavePathname('/');
});

it('case 44: "Already done?" names the date that it credits for a missed day', async () => {
  const environment = createTestRuntime();
  createActiveEnrollment(environment.runtime);
  environment.switches.setState({ dayOffset: 1 });
  await renderApp({ environment, url: DETAIL_URL });

  await pressControl('Already done? Tick today');

  expect(getButton('Already done? Tick day 1 for 13 January')).toBeOnTheScreen();
});

it('offers to resume a ticked day that she is playing again', async () => {
  await renderJoinedChallenge(({ runtime }, enrollment) => {
    tickDay(runtime, enrollment.id, 1);
    playExercises(runtime, 1, getDayDraft(runtime, enrollment, 1));
  });

  await pressControl(/^Day 1,/);

  expect(getButton('Resume day 1')).toBeOnTheScreen();
});
