import { catalog } from '@/catalog/catalog';
import type { WorkoutExercise } from '@/types/workout';

import { getPlanWorkout } from '../planWorkout';
import { applySwap, getTargetWorkout, listSwapOptions, type SwapScope } from '../swap';
import { listSwapCandidates } from '../swapCandidates';
import {
  ALL_ANSWERS,
  createContext,
  createProgressionAtLimit,
  createTestPlan,
  listIds,
  TODAY,
} from './planFixtures';

const SCOPES: SwapScope[] = ['day', 'permanent'];
const PLAN_WORKOUT = { target: { kind: 'plan' }, date: TODAY } as const;

function listSlotKeys(workout: WorkoutExercise[]) {
  return workout.map(({ exerciseId, sets }) => `${exerciseId} x${sets}`).sort();
}

/** Returns a plan that no longer fits its time, so that its workouts are shortened. */
function createGrownPlan(answers = {}) {
  const plan = createTestPlan(createContext(answers));
  return { plan, context: createContext(answers, {}, createProgressionAtLimit('maxAmount')) };
}

function swapAndRebuild(workout, swap, plan, context) {
  const result = applySwap(swap, TODAY, plan, context);
  const swappedContext = { ...context, preferences: result.preferences };
  return {
    plan: result.plan,
    context: swappedContext,
    exercises: getTargetWorkout(workout, result.plan, swappedContext),
  };
}

describe('applySwap', () => {
  it.each(SCOPES)('changes only the chosen exercise of a shortened workout, scope %s', (scope) => {
    for (const answers of ALL_ANSWERS.filter((_, index) => index % 97 === 0)) {
      const { plan, context } = createGrownPlan(answers);
      const exercises = getPlanWorkout(plan, TODAY, context);
      const workout = { source: PLAN_WORKOUT.target, exercises };

      for (const exerciseId of listIds(exercises)) {
        for (const candidate of listSwapCandidates(workout, exerciseId, context)) {
          const swap = { exerciseId, replacementId: candidate.exerciseId, scope };
          const expected = exercises.map((item) =>
            item.exerciseId === exerciseId ? candidate : item,
          );

          const swapped = swapAndRebuild(PLAN_WORKOUT, swap, plan, context);

          expect(listSlotKeys(swapped.exercises)).toEqual(listSlotKeys(expected));
        }
      }
    }
  });

  it('pins one workout only', () => {
    const { plan, context } = createGrownPlan();
    const { exerciseId } = getPlanWorkout(plan, TODAY, context)[1];
    const [option] = listSwapOptions(PLAN_WORKOUT, exerciseId, SCOPES, plan, context);
    const swap = { exerciseId, replacementId: option.exerciseId, scope: 'permanent' };

    const swapped = swapAndRebuild(PLAN_WORKOUT, swap, plan, context);

    expect(
      getPlanWorkout({ ...swapped.plan, completedWorkoutCount: 1 }, TODAY, swapped.context),
    ).toEqual(getPlanWorkout({ ...plan, completedWorkoutCount: 1 }, TODAY, swapped.context));
  });
});

describe('listSwapOptions', () => {
  const challengeTarget = { kind: 'challenge', challengeId: 'glute-power', dayNumber: 9 } as const;

  it.each([
    ['plan', PLAN_WORKOUT],
    ['challenge', { target: challengeTarget, date: TODAY }],
  ])('keeps each of a series of swaps to one change in a %s workout', (_, workout) => {
    const grown = createGrownPlan();
    let state = { ...grown, exercises: getTargetWorkout(workout, grown.plan, grown.context) };
    let swapCount = 0;

    for (let step = 0; step < 16; step += 1) {
      const { plan, context, exercises } = state;
      const { exerciseId } = exercises[step % exercises.length];
      const option = listSwapOptions(workout, exerciseId, SCOPES, plan, context).at(-1);
      if (!option) continue;
      const swap = { exerciseId, replacementId: option.exerciseId, scope: SCOPES[swapCount++ % 2] };

      state = swapAndRebuild(workout, swap, plan, context);

      const others = exercises.filter((item) => item.exerciseId !== exerciseId);
      expect(listSlotKeys(state.exercises)).toEqual(listSlotKeys([...others, option]));
    }
    expect(swapCount).toBeGreaterThan(3);
  });

  it('returns no option without a scope', () => {
    const context = createContext();
    const plan = createTestPlan(context);
    const { id } = catalog.getExercise(plan.rotation[0][1].exerciseId);

    expect(listSwapOptions(PLAN_WORKOUT, id, [], plan, context)).toEqual([]);
  });
});
