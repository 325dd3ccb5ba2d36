import { AREAS, CAUTIONS } from '@/types/catalog';
import { GOALS, type PlanAnswers } from '@/types/profile';

import { generateRotation } from '../generateRotation';
import type { PlanContext } from '../planContext';
import {
  ALL_ANSWERS,
  CAUTION_SETS,
  createContext,
  createProgressionAtLimit,
  createTestPlan,
  getExercises,
  listAreaExerciseIds,
  listWorkouts,
} from './planFixtures';
import {
  listNewPlanViolations,
  listRotationViolations,
  listSharingViolations,
  listStructureViolations,
  listVariationViolations,
  listWorkoutViolations,
} from './ruleViolations';

/** Every area set, level and session length once, with the goals in turn. */
const ANSWERS_WITH_ONE_GOAL = ALL_ANSWERS.filter(
  (_, index) => index % GOALS.length === Math.floor(index / GOALS.length) % GOALS.length,
);

/** Coprime with the sizes of the answer dimensions, so that a sample varies in all of them. */
const SAMPLE_STRIDE = 61;

function listPlanViolations(context: PlanContext, check) {
  return listRotationViolations(listWorkouts(createTestPlan(context), context), context, check);
}

function listUnrestrictedViolations(context: PlanContext) {
  return listPlanViolations(context, (workout, nextWorkout) => [
    ...listWorkoutViolations(workout, context),
    ...listNewPlanViolations(workout, context),
    ...listSharingViolations(workout, nextWorkout),
    ...listVariationViolations(workout, nextWorkout),
  ]);
}

function listMainExercises(answers: Partial<PlanAnswers>) {
  const rotation = generateRotation(createContext(answers));
  return getExercises(rotation.flat()).filter((exercise) => exercise.role === 'main');
}

describe('generateRotation', () => {
  it('returns six workouts', () => {
    expect(generateRotation(createContext())).toHaveLength(6);
  });

  it.each(GOALS)('covers every area with exercises of all six workouts, for goal %s', (goal) => {
    const rotation = generateRotation(createContext({ goal, areas: [...AREAS] })).map(getExercises);

    const coreExercises = rotation[0].filter((exercise) =>
      rotation.every((workout) => workout.includes(exercise)),
    );

    expect(new Set(coreExercises.flatMap((exercise) => exercise.areas))).toEqual(new Set(AREAS));
  });

  it('meets every rule for all 63 area sets, 2 levels and 3 session lengths', () => {
    const violations = ANSWERS_WITH_ONE_GOAL.flatMap((answers) =>
      listUnrestrictedViolations(createContext(answers)),
    );

    expect(violations).toEqual([]);
  });

  it.each(['minAmount', 'maxAmount'] as const)('fills the time with amounts at %s', (limit) => {
    const violations = ANSWERS_WITH_ONE_GOAL.flatMap((answers) => {
      const context = createContext(answers, {}, createProgressionAtLimit(limit));
      return listPlanViolations(context, (workout) => [
        ...listWorkoutViolations(workout, context),
        ...listNewPlanViolations(workout, context).filter((rule) => rule.includes('85%')),
      ]);
    });

    expect(violations).toEqual([]);
  });

  it('meets the rules for all 64 caution sets, each with a different sample of answers', () => {
    const violations = CAUTION_SETS.flatMap((cautions, cautionIndex) =>
      ALL_ANSWERS.filter((_, index) => (index + cautionIndex) % SAMPLE_STRIDE === 0).flatMap(
        (answers) => {
          const context = createContext(answers, { cautions });
          return listPlanViolations(context, (workout, nextWorkout) => [
            ...listWorkoutViolations(workout, context),
            ...listSharingViolations(workout, nextWorkout),
          ]);
        },
      ),
    );

    expect(violations).toEqual([]);
  });

  it.each(AREAS)('gives playable workouts with all cautions and all of %s hidden', (area) => {
    const context = createContext(
      { areas: [area] },
      { cautions: [...CAUTIONS], hiddenExerciseIds: listAreaExerciseIds(area) },
    );

    const violations = listPlanViolations(context, (workout) =>
      listStructureViolations(workout, context),
    );

    expect(violations).toEqual([]);
  });

  it.each([
    ['belly', 'glutes'],
    ['glutes', 'back'],
    ['back', 'belly'],
    ['posture', 'glutes'],
  ] as const)('has more %s exercises with that goal than with the %s goal', (area, otherGoal) => {
    const [count, otherCount] = [area, otherGoal].map(
      (goal) =>
        listMainExercises({ goal, areas: [...AREAS], sessionMinutes: 15 }).filter((exercise) =>
          exercise.areas.includes(area),
        ).length,
    );

    expect(count).toBeGreaterThan(otherCount);
  });

  it('gives a returning user exercises of difficulty 3', () => {
    const exercises = listMainExercises({ level: 'returning' });

    expect(exercises.map((exercise) => exercise.difficulty)).toContain(3);
  });
});
