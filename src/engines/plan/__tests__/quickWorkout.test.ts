import { catalog } from '@/catalog/catalog';
import { getWorkoutSeconds } from '@/engines/workout/durations';

import { getPlanWorkout } from '../planWorkout';
import { getQuickWorkout } from '../quickWorkout';
import {
  ALL_ANSWERS,
  createContext,
  createProgression,
  createProgressionAtLimit,
  createTestPlan,
  getExercises,
  listIds,
  TODAY,
} from './planFixtures';
import { listStructureViolations } from './ruleViolations';

function listSamples(progression = createProgression()) {
  return ALL_ANSWERS.filter((_, index) => index % 23 === 0).map((answers) => {
    const context = createContext(answers, {}, progression);
    const workout = getPlanWorkout(createTestPlan(context), TODAY, context);
    return { context, workout, quickWorkout: getQuickWorkout(workout, context) };
  });
}

function getRoundedMinutes(sample: ReturnType<typeof listSamples>[number]) {
  return Math.round(getWorkoutSeconds(sample.quickWorkout, catalog) / 60);
}

describe('getQuickWorkout', () => {
  const samples = listSamples();

  it('lasts 4 or 5 minutes', () => {
    expect(samples.map(getRoundedMinutes).filter((minutes) => minutes < 4 || minutes > 5)).toEqual(
      [],
    );
  });

  it('lasts at most 5 minutes at the maximum amounts', () => {
    const minutes = listSamples(createProgressionAtLimit('maxAmount')).map(getRoundedMinutes);

    expect(Math.max(...minutes)).toBe(5);
  });

  it('is a warm-up followed by at least three main exercises', () => {
    const roleSequences = samples.map(({ quickWorkout }) =>
      getExercises(quickWorkout)
        .map(({ role }) => role)
        .join(),
    );

    expect(roleSequences.filter((roles) => !/^warmUp(,main){3,}$/.test(roles))).toEqual([]);
  });

  it("has one set of the workout's own exercises, with their order and amounts", () => {
    const expected = samples.map(({ workout, quickWorkout }) =>
      workout
        .filter(({ exerciseId }) => listIds(quickWorkout).includes(exerciseId))
        .map((item) => ({ ...item, sets: 1 })),
    );

    expect(samples.map(({ quickWorkout }) => quickWorkout)).toEqual(expected);
  });

  it('keeps the position and spine rules', () => {
    const violations = samples.flatMap(({ quickWorkout, context }) =>
      listStructureViolations(quickWorkout, context),
    );

    expect(violations).toEqual([]);
  });
});
