import fc from 'fast-check';

import { catalog } from '@/catalog/catalog';
import { AREAS } from '@/types/catalog';
import type { Rating, WorkoutExercise } from '@/types/workout';

import type { PlanContext } from '../planContext';
import { getPlanWorkout } from '../planWorkout';
import { applyRating } from '../rating';
import {
  ALL_ANSWERS,
  CAUTION_SETS,
  createContext,
  createProgression,
  createProgressionAtLimit,
  createTestPlan,
  getExercises,
  listAreaExerciseIds,
  listIds,
  listWorkouts,
  TODAY,
} from './planFixtures';
import {
  listSharingViolations,
  listStructureViolations,
  listWorkoutViolations,
} from './ruleViolations';

function rateWorkout(workout: WorkoutExercise[], rating: Rating, context: PlanContext) {
  const progression = applyRating(context.progression, listIds(workout), rating, catalog);
  return { ...context, progression };
}

function findAmount(workout: WorkoutExercise[], exerciseId: string) {
  return workout.find((item) => item.exerciseId === exerciseId)?.amount;
}

describe('getPlanWorkout', () => {
  const context = createContext();
  const plan = createTestPlan(context);
  const firstWorkout = getPlanWorkout(plan, TODAY, context);

  it('acceptance check 4: raises every matching amount by 15%, rounded up, after tooEasy', () => {
    const rated = rateWorkout(firstWorkout, 'tooEasy', context);

    const nextWorkout = getPlanWorkout({ ...plan, completedWorkoutCount: 1 }, TODAY, rated);

    const matching = firstWorkout.filter((item) => listIds(nextWorkout).includes(item.exerciseId));
    expect(matching.length).toBeGreaterThanOrEqual(firstWorkout.length / 2);
    expect(matching.map((item) => findAmount(nextWorkout, item.exerciseId))).toEqual(
      matching.map((item) => Math.ceil((item.amount * 115) / 100)),
    );
  });

  it('acceptance check 5: keeps an amount at maxAmount after tooEasy', () => {
    const { id, maxAmount } = getExercises(firstWorkout)[0];
    const progression = createProgression({ amounts: { [id]: maxAmount } });

    const rated = rateWorkout(firstWorkout, 'tooEasy', { ...context, progression });

    expect(findAmount(getPlanWorkout(plan, TODAY, rated), id)).toBe(maxAmount);
  });

  it('returns the stored workout of a new plan unchanged', () => {
    const workouts = listWorkouts(plan, context);

    expect(workouts).toMatchObject(plan.rotation);
  });

  it('wraps around after the last workout of the rotation', () => {
    const completedWorkoutCount = plan.rotation.length;

    expect(getPlanWorkout({ ...plan, completedWorkoutCount }, TODAY, context)).toEqual(
      firstWorkout,
    );
  });

  it('drops a main exercise before an extra set when amounts have grown', () => {
    const longContext = createContext({ sessionMinutes: 20 });
    const longPlan = createTestPlan(longContext);
    const before = getPlanWorkout(longPlan, TODAY, longContext);
    const ratedOnce = rateWorkout(before, 'tooEasy', longContext);

    const after = getPlanWorkout(longPlan, TODAY, rateWorkout(before, 'tooEasy', ratedOnce));

    expect(after.length).toBeLessThan(before.length);
    expect(longPlan.rotation[0]).toEqual(
      expect.arrayContaining(after.map(({ exerciseId, sets }) => ({ exerciseId, sets }))),
    );
  });

  it('never lowers an amount to fit the time', () => {
    const progression = createProgressionAtLimit('maxAmount');

    const workout = getPlanWorkout(plan, TODAY, { ...context, progression });

    expect(workout.map((item) => item.amount)).toEqual(
      getExercises(workout).map((exercise) => exercise.maxAmount),
    );
  });

  it('skips a stored id that is not in the catalog', () => {
    const rotation = plan.rotation.map((workout) => [...workout, { exerciseId: 'gone', sets: 1 }]);

    expect(getPlanWorkout({ ...plan, rotation }, TODAY, context)).toEqual(firstWorkout);
  });

  it('applies exclusions that are newer than the stored rotation', () => {
    const violations = AREAS.flatMap((area) => {
      const areaPlan = createTestPlan(createContext({ areas: [area] }));
      const exclusions = [
        { hiddenExerciseIds: listAreaExerciseIds(area) },
        ...CAUTION_SETS.map((cautions) => ({ cautions })),
      ];
      return exclusions.flatMap((preferences) => {
        const restricted = createContext({ areas: [area] }, preferences);
        return listStructureViolations(getPlanWorkout(areaPlan, TODAY, restricted), restricted);
      });
    });

    expect(violations).toEqual([]);
  });

  it('meets the rules after every rating of a long sequence', () => {
    // Runs of one rating take the amounts to both limits.
    const ratingRun = fc
      .tuple(
        fc.constantFrom<Rating>('tooEasy', 'justRight', 'tooHard'),
        fc.integer({ min: 1, max: 9 }),
      )
      .map(([rating, length]) => Array<Rating>(length).fill(rating));
    const ratingRuns = fc.array(ratingRun, { minLength: 10, maxLength: 14 });

    const property = fc.property(fc.constantFrom(...ALL_ANSWERS), ratingRuns, (answers, runs) => {
      let current = createContext(answers);
      const ratedPlan = createTestPlan(current);
      let previousWorkout = getPlanWorkout(ratedPlan, TODAY, current);

      const violations = runs.flat().flatMap((rating, ratingIndex) => {
        current = rateWorkout(previousWorkout, rating, current);
        const completedWorkoutCount = ratingIndex + 1;
        const workout = getPlanWorkout({ ...ratedPlan, completedWorkoutCount }, TODAY, current);
        const sharingViolations = listSharingViolations(previousWorkout, workout);
        previousWorkout = workout;
        return [...listWorkoutViolations(workout, current), ...sharingViolations];
      });

      expect(violations).toEqual([]);
    });

    fc.assert(property, { seed: 20270111, numRuns: 40 });
  });
});
