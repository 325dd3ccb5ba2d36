import type { PlanState } from '@/engines/programme/refreshPlan';
import type { TimelineRequest } from '@/engines/script/request';
import type { WorkoutExercise } from '@/types/workout';

import { playProgramme } from './playProgramme';
import { SWEEP_CASES } from './sweep/sweepCases';

/** A prime, so that the sample meets every level, length, rating pattern and caution. */
const CASE_STRIDE = 1193;

export type SampleWorkout = Pick<TimelineRequest, 'exercises' | 'history' | 'opening'>;

export function addToHistory(
  history: TimelineRequest['history'],
  exercises: readonly WorkoutExercise[],
) {
  const entries = exercises.map(({ exerciseId, amount }) => {
    const { finishedCount = 0, firstAmount = amount, bestAmount = 0 } = history[exerciseId] ?? {};
    return [
      exerciseId,
      { finishedCount: finishedCount + 1, firstAmount, bestAmount: Math.max(bestAmount, amount) },
    ];
  });
  return { ...history, ...Object.fromEntries(entries) };
}

/** Returns the workout of each of `states`, with the history that she has when it starts. */
export function listSampleWorkouts(states: readonly PlanState[]): SampleWorkout[] {
  let history = {};
  return states.map(({ plan, user }) => {
    const { exercises, newExerciseId } = plan.nextWorkout;
    const opening = { kind: 'plan' as const, areas: user.answers.areas, newExerciseId };
    const workout = { exercises, history, opening };
    history = addToHistory(history, exercises);
    return workout;
  });
}

/** Returns every workout of the same few whole programmes on each call. */
export function createScriptSample(): SampleWorkout[] {
  return SWEEP_CASES.filter((_, index) => index % CASE_STRIDE === 0).flatMap(({ user, ratings }) =>
    listSampleWorkouts(playProgramme(user, ratings).states),
  );
}
