import { catalog } from '@/catalog/catalog';
import type { WorkoutSource } from '@/types/workout';

import { getPlanWorkout } from '../planWorkout';
import { swapForDay } from '../preferenceChanges';
import { listSwapCandidates } from '../swapCandidates';
import {
  ALL_ANSWERS,
  createContext,
  createTestPlan,
  getExercises,
  listAreaExerciseIds,
  listIds,
  TODAY,
} from './planFixtures';
import { listStructureViolations } from './ruleViolations';

const PLAN_SOURCE: WorkoutSource = { kind: 'plan', planId: 'plan-1' };

function createWorkout(exerciseIds: string[], source = PLAN_SOURCE, sets = 1) {
  const exercises = exerciseIds.map((exerciseId) => ({
    exerciseId,
    amount: catalog.getExercise(exerciseId).baseAmount,
    sets,
  }));
  return { source, exercises };
}

describe('listSwapCandidates', () => {
  const workout = createWorkout(['glute-squeeze', 'bridge', 'clam', 'figure-four-stretch']);

  it('offers unused main exercises of the same area and level', () => {
    const expected = catalog.exercises.filter(
      ({ id, role, areas, difficulty }) =>
        role === 'main' &&
        areas.includes('glutes') &&
        difficulty <= 2 &&
        id !== 'bridge' &&
        id !== 'clam' &&
        id !== 'pelvic-curl',
    );

    const candidates = listSwapCandidates(workout, 'clam', createContext({ level: 'new' }));

    expect(listIds(candidates).sort()).toEqual(expected.map(({ id }) => id).sort());
  });

  it('offers only warm-ups for a warm-up', () => {
    const candidates = listSwapCandidates(
      createWorkout(['bent-knee-fall-out', 'bridge', 'knee-folds']),
      'bent-knee-fall-out',
      createContext({ areas: ['belly'] }),
    );

    expect(listIds(candidates)).toEqual(['pelvic-tilts']);
  });

  it('omits an exercise that would leave a chosen area uncovered', () => {
    const candidates = listSwapCandidates(workout, 'bridge', createContext());

    expect(new Set(getExercises(candidates).map(({ areas }) => areas.includes('thighs')))).toEqual(
      new Set([true]),
    );
  });

  it('lists an exercise in the same position first', () => {
    const candidates = listSwapCandidates(workout, 'clam', createContext());

    expect(getExercises(candidates)[0].position).toBe('sideLying');
  });

  it('omits cautioned and hidden exercises', () => {
    const context = createContext({}, { cautions: ['wrists'], hiddenExerciseIds: ['frog-bridge'] });

    const candidateIds = listIds(listSwapCandidates(workout, 'clam', context));

    expect(candidateIds.filter((id) => ['donkey-kick', 'frog-bridge'].includes(id))).toEqual([]);
  });

  it('omits an exercise that would exceed the time', () => {
    const fullWorkout = createWorkout(['bridge', 'clam', 'inner-thigh-lift'], PLAN_SOURCE, 3);

    const candidates = listSwapCandidates(fullWorkout, 'bridge', createContext());

    expect(new Set(getExercises(candidates).map(({ sides }) => sides))).toEqual(new Set([1]));
  });

  it('offers only extension for the one extension that balances loaded flexion', () => {
    const flexionWorkout = createWorkout(['pelvic-curl', 'prone-leg-lift']);

    const candidates = listSwapCandidates(flexionWorkout, 'prone-leg-lift', createContext());

    expect(listIds(candidates)).toEqual(['slow-swimming']);
  });

  it('never offers loaded flexion without an extension, even as the last candidate', () => {
    const hiddenExerciseIds = listAreaExerciseIds('glutes').filter((id) => id !== 'pelvic-curl');

    expect(listSwapCandidates(workout, 'clam', createContext({}, { hiddenExerciseIds }))).toEqual(
      [],
    );
  });

  it("uses a challenge's area instead of the plan's", () => {
    const challengeId = catalog.challenges.find(({ area }) => area === 'back')?.id ?? '';
    const source = { kind: 'challenge', enrollmentId: 'e', challengeId, dayNumber: 1 } as const;

    const candidates = listSwapCandidates(
      createWorkout(['bridge', 'dart'], source),
      'bridge',
      createContext(),
    );

    expect(new Set(getExercises(candidates).map(({ areas }) => areas.includes('back')))).toEqual(
      new Set([true]),
    );
  });

  it('returns no candidate when the rest of the area is hidden', () => {
    const context = createContext({}, { hiddenExerciseIds: listAreaExerciseIds('glutes') });

    expect(listSwapCandidates(workout, 'clam', context)).toEqual([]);
  });

  it('offers only candidates that appear in a valid workout after the swap', () => {
    const violations = ALL_ANSWERS.filter((_, index) => index % 97 === 0).flatMap((answers) => {
      const context = createContext(answers);
      const plan = createTestPlan(context);
      const exercises = getPlanWorkout(plan, TODAY, context);
      return listIds(exercises).flatMap((exerciseId) =>
        listIds(
          listSwapCandidates({ source: PLAN_SOURCE, exercises }, exerciseId, context),
        ).flatMap((candidateId) => {
          const preferences = swapForDay(context.preferences, TODAY, exerciseId, candidateId);
          const swapped = getPlanWorkout(plan, TODAY, { ...context, preferences });
          return [
            ...listStructureViolations(swapped, context),
            ...(listIds(swapped).includes(candidateId) ? [] : [`lacks ${candidateId}`]),
          ];
        }),
      );
    });

    expect(violations).toEqual([]);
  });
});
