import { catalog } from '@/catalog/catalog';
import { CAUTIONS } from '@/types/catalog';
import type { ExercisePreferences } from '@/types/plan';

import { getChallengeWorkout } from '../challengeWorkout';
import { getPlanWorkout } from '../planWorkout';
import {
  hideExercise,
  type HideResult,
  restoreExercise,
  swapForDay,
  swapPermanently,
} from '../preferenceChanges';
import { listSwapCandidates } from '../swapCandidates';
import {
  createContext,
  createPreferences,
  createProgressionAtLimit,
  createTestPlan,
  listIds,
  listWorkouts,
  TODAY,
  TOMORROW,
} from './planFixtures';
import { listSafetyViolations } from './ruleViolations';

const context = createContext();
const plan = createTestPlan(context);
const exercises = getPlanWorkout(plan, TODAY, context);
const originalId = exercises[1].exerciseId;
const [firstId, secondId] = listIds(
  listSwapCandidates({ source: { kind: 'plan', planId: plan.id }, exercises }, originalId, context),
);

function getPreferences(result: HideResult) {
  if (result.status !== 'hidden') {
    throw new Error(`result.status must be "hidden", received "${result.status}"`);
  }
  return result.preferences;
}

function listSortedIds(preferences: ExercisePreferences, date = TODAY) {
  return listIds(getPlanWorkout(plan, date, { ...context, preferences })).sort();
}

function listExpectedIds(replacementId: string) {
  return listIds(exercises)
    .map((id) => (id === originalId ? replacementId : id))
    .sort();
}

function hideAllExercises() {
  return catalog.exercises.reduce((preferences: ExercisePreferences, { id }) => {
    const result = hideExercise(preferences, id, catalog);
    return result.status === 'hidden' ? result.preferences : preferences;
  }, createPreferences());
}

describe('swapForDay', () => {
  const swapped = swapForDay(createPreferences(), TODAY, originalId, firstId);

  it("changes only that exercise of the date's workout", () => {
    expect(listSortedIds(swapped)).toEqual(listExpectedIds(firstId));
  });

  it('has no effect on the next date', () => {
    expect(listSortedIds(swapped, TOMORROW)).toEqual(listExpectedIds(originalId));
  });

  it('swaps the result of an earlier swap', () => {
    const preferences = swapForDay(swapped, TODAY, firstId, secondId);

    expect(listSortedIds(preferences)).toEqual(listExpectedIds(secondId));
  });

  it('restores the original when it is swapped back', () => {
    const preferences = swapForDay(swapped, TODAY, firstId, originalId);

    expect(listSortedIds(preferences)).toEqual(listExpectedIds(originalId));
  });

  it('discards the swaps of an earlier date', () => {
    expect(swapForDay(swapped, TOMORROW, 'clam', 'bridge').daySwaps).toEqual({
      date: TOMORROW,
      replacements: { clam: 'bridge' },
    });
  });
});

describe('swapPermanently', () => {
  const swapped = getPreferences(
    swapPermanently(createPreferences(), originalId, firstId, catalog),
  );

  it("changes only that exercise of today's workout", () => {
    expect(listSortedIds(swapped)).toEqual(listExpectedIds(firstId));
  });

  it('keeps a replacement whose own slot was dropped to fit the time', () => {
    const grown = { ...context, progression: createProgressionAtLimit('maxAmount') };
    const fittedIds = listIds(getPlanWorkout(plan, TODAY, grown));
    const droppedId = listIds(exercises).find((id) => !fittedIds.includes(id)) ?? '';
    const preferences = getPreferences(
      swapPermanently(createPreferences(), fittedIds[1], droppedId, catalog),
    );

    expect(listIds(getPlanWorkout(plan, TODAY, { ...grown, preferences }))).toContain(droppedId);
  });

  it('hides the exercise', () => {
    expect(swapped.hiddenExerciseIds).toEqual([originalId]);
  });

  it('removes the exercise from every workout of the rotation', () => {
    const workouts = listWorkouts(plan, { ...context, preferences: swapped });

    expect(listIds(workouts.flat())).not.toContain(originalId);
  });

  it('puts the replacement in a new plan', () => {
    const newPlan = createTestPlan({ ...context, preferences: swapped });

    expect(listIds(newPlan.rotation[0])).toContain(firstId);
  });

  it('replaces the result of a day swap', () => {
    const daySwapped = swapForDay(createPreferences(), TODAY, originalId, firstId);

    const preferences = getPreferences(swapPermanently(daySwapped, firstId, secondId, catalog));

    expect(listSortedIds(preferences)).toEqual(listExpectedIds(secondId));
  });

  it('is undone by restoreExercise', () => {
    expect(restoreExercise(swapped, originalId)).toEqual(createPreferences());
  });
});

describe('hideExercise', () => {
  it('lists an exercise once when it is hidden twice', () => {
    const preferences = createPreferences({ hiddenExerciseIds: ['clam'] });

    expect(getPreferences(hideExercise(preferences, 'clam', catalog))).toEqual(preferences);
  });

  it('refuses the last three exercises', () => {
    const preferences = hideAllExercises();

    const results = catalog.exercises
      .filter(({ id }) => !preferences.hiddenExerciseIds.includes(id))
      .map(({ id }) => hideExercise(preferences, id, catalog));

    expect(results).toEqual(Array(3).fill({ status: 'tooFewExercises' }));
  });

  it('leaves playable workouts with everything else hidden and all cautions', () => {
    const restricted = createContext(
      { areas: ['belly'], level: 'new' },
      { ...hideAllExercises(), cautions: [...CAUTIONS] },
    );

    const workouts = [
      ...listWorkouts(plan, restricted),
      ...listWorkouts(createTestPlan(restricted), restricted),
      ...catalog.challenges.map((listed) => getChallengeWorkout(listed, 1, TODAY, restricted)),
    ];

    expect(workouts.flatMap((workout) => listSafetyViolations(workout, restricted))).toEqual([]);
  });
});
