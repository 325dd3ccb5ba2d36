import { catalog } from '@/catalog/catalog';
import { listSwapOptions } from '@/engines/swaps/swap';
import { findStepBack } from '@/engines/training/steps';
import { startCalendarSync } from '@/stores/calendar/calendarSync';
import { getUser } from '@/stores/plan/planSelectors';
import { rateWorkout } from '@/stores/workout/ratingActions';
import { createActiveEnrollment, getDayDraft } from '@dev/testing/challengeHelpers';
import { listIds } from '@dev/testing/programmeFixtures';
import { createTestRuntime, readRecords } from '@dev/testing/testEnvironment';
import { completeWorkout, createPlanRuntime, listNextIds } from '@dev/testing/workoutHelpers';

import {
  hideExercise,
  restoreExercises,
  setCaution,
  stepBack,
  swapExercise,
} from '../preferenceActions';

const TODAY = '2027-01-13';

function listOptionIds(runtime, exerciseId) {
  const records = runtime.records.getState();
  const exercise = catalog.getExercise(exerciseId);
  return listIds(
    listSwapOptions({ kind: 'plan' }, exercise, records.plan, getUser(records, TODAY)),
  );
}

/** Swaps in the first option, and returns its id. */
function swapFirstOption(runtime, exerciseId, date?: string) {
  const [replacementId] = listOptionIds(runtime, exerciseId);
  swapExercise(runtime, { exerciseId, replacementId, date });
  return replacementId;
}

describe('a swap for today', () => {
  function swapHeelSlides() {
    const environment = createPlanRuntime({ goal: 'belly', areas: ['belly'], level: 'new' });
    const originalIds = listNextIds(environment.runtime);
    const replacementId = swapFirstOption(environment.runtime, 'heel-slides', TODAY);
    return { ...environment, originalIds, replacementId };
  }

  it.each([
    ['hiding another move', (runtime) => hideExercise(runtime, 'chest-lift')],
    ['a caution', (runtime) => setCaution(runtime, 'neck', true)],
    ['hiding the replacement', hideExercise],
  ])('case 22: keeps Heel slides out of workouts, challenges and swaps after %s', (_, change) => {
    const { runtime, originalIds, replacementId } = swapHeelSlides();
    const enrollment = createActiveEnrollment(runtime);
    const { dailyExerciseIds } = catalog.getChallenge(enrollment.challengeId);
    const dayNumber = dailyExerciseIds.findIndex((ids) => ids.includes('heel-slides')) + 1;

    change(runtime, replacementId);

    expect(originalIds).toContain('heel-slides');
    expect([
      ...listNextIds(runtime),
      ...listIds(getDayDraft(runtime, enrollment, dayNumber).exercises),
      ...listNextIds(runtime).flatMap((id) => listOptionIds(runtime, id)),
    ]).not.toContain('heel-slides');
  });

  it('ends on the next day', () => {
    const { runtime, switches, originalIds } = swapHeelSlides();
    const stopSync = startCalendarSync(runtime);

    switches.setState({ dayOffset: 1 });
    stopSync();

    expect(listNextIds(runtime)).toEqual(originalIds);
  });

  it("does not shape the workout that follows today's", () => {
    const { runtime, switches } = swapHeelSlides();
    completeWorkout(runtime);
    const shownIds = listNextIds(runtime);
    const stopSync = startCalendarSync(runtime);

    switches.setState({ dayOffset: 2 });
    stopSync();

    expect(listNextIds(runtime)).toEqual(shownIds);
  });

  it('is undone by bringing the exercise back', () => {
    const { runtime, originalIds } = swapHeelSlides();

    restoreExercises(runtime, ['heel-slides']);

    expect(listNextIds(runtime)).toEqual(originalIds);
  });
});

describe('a swap for good', () => {
  it('changes one exercise of the stored workout', () => {
    const environment = createTestRuntime();
    const ids = listNextIds(environment.runtime);

    const replacementId = swapFirstOption(environment.runtime, 'bridge');

    expect(listIds(readRecords(environment).plan.nextWorkout.exercises).sort()).toEqual(
      ids.map((id) => (id === 'bridge' ? replacementId : id)).sort(),
    );
  });

  it('keeps its replacement when a rated challenge day rebuilds the workout', () => {
    const { runtime } = createTestRuntime();
    const replacementId = listOptionIds(runtime, 'bridge').at(-1);
    swapExercise(runtime, { exerciseId: 'bridge', replacementId });

    const workout = completeWorkout(
      runtime,
      getDayDraft(runtime, createActiveEnrollment(runtime), 1),
    );
    rateWorkout(runtime, workout.id, 'tooEasy');

    expect(listNextIds(runtime)).toContain(replacementId);
  });
});

describe('an easier or a harder move', () => {
  it('case 25: a step back puts the named step in place of each exercise that offers one', () => {
    const { runtime } = createTestRuntime({ scenario: 'last-workout' });
    const records = runtime.records.getState();
    const offers = listNextIds(runtime).flatMap((id) => {
      const step = findStepBack(catalog.getExercise(id), getUser(records, TODAY));
      return step ? { id, stepId: step.id } : [];
    });

    const failedOffers = offers.filter(({ id, stepId }) => {
      runtime.records.setState(records);
      stepBack(runtime, id);
      return listNextIds(runtime).includes(id) || !listNextIds(runtime).includes(stepId);
    });

    expect(offers.length).toBeGreaterThan(2);
    expect(failedOffers).toEqual([]);
  });

  it('case 25: the harder step that she swaps in is the one that enters, as the new exercise', () => {
    const { runtime } = createTestRuntime();
    completeWorkout(runtime);
    const exerciseId = listNextIds(runtime).find((id) =>
      listOptionIds(runtime, id).includes('marching-bridge'),
    );

    swapExercise(runtime, { exerciseId, replacementId: 'marching-bridge' });

    expect(listNextIds(runtime)).toContain('marching-bridge');
    expect(runtime.records.getState().plan.nextWorkout.newExerciseId).toBe('marching-bridge');
  });
});
