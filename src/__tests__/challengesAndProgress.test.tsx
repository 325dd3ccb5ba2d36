import { screen } from '@testing-library/react-native';

import { catalog } from '@/catalog/catalog';
import * as exerciseTrends from '@/engines/progress/exerciseTrends';
import { joinChallenge } from '@/stores/challenges/challengeActions';
import { rateWorkout } from '@/stores/workout/ratingActions';
import {
  advanceToLastDay,
  createActiveEnrollment,
  getDayDraft,
} from '@dev/testing/challengeHelpers';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, playExercises } from '@dev/testing/workoutHelpers';

const DETAIL_URL = '/challenge/core-foundations';
const TAP_INTERVAL_MS = 500;

/** Presses and then waits for longer than a double tap. */
async function pressAndWait(name) {
  await pressControl(name);
  await advanceTime(TAP_INTERVAL_MS);
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function renderJoinedChallenge(prepare = () => undefined) {
  const environment = createTestRuntime();
  prepare(environment, createActiveEnrollment(environment.runtime));
  return renderApp({ environment, url: DETAIL_URL });
}

describe('Challenges', () => {
  it('acceptance check 6: shows two challenges at 1/28, also on Home', async () => {
    await renderApp({ url: '/challenges' });

    for (const title of ['Core foundations', 'Easy arms']) {
      await pressAndWait(`Join ${title}`);
      await pressControl(new RegExp(`^${title}, 0 of 28`));
      await pressControl('Day 1, today');
      await pressAndWait('Tick day 1');
      await pressControl('Back');
    }
    expect(screen.getAllByText('1/28')).toHaveLength(2);

    await pressControl('Home', 'tab');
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

    await pressControl('Join');
    await pressControl('Already done? Tick today');

    expect(readRecords(environment).activeEnrollments).toMatchObject([{ ticks: [] }]);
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

  it('leaves only after the confirmation', async () => {
    const environment = await renderJoinedChallenge();

    await pressControl('Leave');
    expect(readRecords(environment).activeEnrollments).toHaveLength(1);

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

    it('shows the completion, and then lists the challenge as finished', async () => {
      await tickLastDay();
      expect(screen.getByRole('heading', { name: 'All 28 days, done' })).toBeOnTheScreen();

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

describe('Progress', () => {
  it('acceptance check 9: ticks Tuesday and adds one active day', async () => {
    const environment = createTestRuntime({ now: '2027-01-11T09:00' });
    const { runtime, switches } = environment;
    rateWorkout(runtime, completeWorkout(runtime).id, undefined);
    switches.setState({ dayOffset: 1 });
    rateWorkout(runtime, completeWorkout(runtime).id, undefined);

    await renderApp({ environment, url: '/progress' });

    expect(screen.getByLabelText('Tuesday, active')).toBeOnTheScreen();
    expect(screen.getByText('2 active days')).toBeOnTheScreen();
  });

  it('invites a first workout while there is no history', async () => {
    await renderApp({ url: '/progress' });

    expect(getButton("Start today's workout")).toBeOnTheScreen();
  });

  it('shows what was done on a tapped day', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/progress' });

    await pressControl('Sunday 10 January, active');

    expect(screen.getByText('Day 8 ticked')).toBeOnTheScreen();
    expect(screen.getByText('Glutes and thighs')).toBeOnTheScreen();
  });

  it('jumps to the first month of the history, and no further back', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/progress' });

    await pressControl(/^January 2027, /);
    await pressControl('2026', 'radio');
    await pressControl('December 2026');

    expect(getButton('Wednesday 2 December 2026, active')).toBeOnTheScreen();
    expect(getButton('Previous month')).toBeDisabled();
  });

  it('reads the history again only when the tab regains focus', async () => {
    await renderApp({ scenario: 'history-six-weeks', url: '/progress' });
    const getProgressData = jest.spyOn(exerciseTrends, 'listExerciseTrends');

    await pressControl('Challenges', 'tab');
    await pressControl(/^Stand taller, 2 of 28/);
    await pressAndWait('Already done? Tick today');
    await pressControl('Back');
    expect(getProgressData).not.toHaveBeenCalled();

    await pressControl('Progress', 'tab');
    expect(getProgressData).toHaveBeenCalledTimes(1);
  });

  it('shows the totals of a long history first, and its exercises once loaded', async () => {
    const environment = createTestRuntime();
    const { runtime, switches } = environment;
    for (let weekIndex = 0; weekIndex < 60; weekIndex++) {
      switches.setState({ dayOffset: weekIndex * 7 });
      rateWorkout(runtime, completeWorkout(runtime).id, undefined);
    }

    await renderApp({ environment, url: '/progress' });
    expect(screen.getByLabelText('60 workouts')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading your exercises')).toBeOnTheScreen();

    await advanceTime(100);
    expect(screen.queryByLabelText('Loading your exercises')).not.toBeOnTheScreen();
    expect(screen.getAllByText(/ · steady$/)).not.toHaveLength(0);
  });

  it('narrows the chart to the chosen range', async () => {
    const environment = createTestRuntime();
    const { runtime, switches } = environment;
    const { id, exercises } = completeWorkout(runtime);
    rateWorkout(runtime, id, undefined);
    switches.setState({ dayOffset: 60 });
    await renderApp({ environment, url: `/exercise-progress/${exercises[0].exerciseId}` });
    expect(screen.getByLabelText(/^Chart of 1 workout/)).toBeOnTheScreen();

    await pressControl('Month', 'radio');

    expect(screen.getByText(/You haven't done this exercise lately/)).toBeOnTheScreen();
  });
});

it.each([
  ['/challenge/no-such-challenge', "We can't find that challenge"],
  ['/exercise-progress/no-such-exercise', "We can't find that exercise"],
])('offers a way back from %s', async (url, expectedTitle) => {
  await renderApp({ url });
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();

  await pressControl('Go back');

  expect(screen).toHavePathname('/');
});
