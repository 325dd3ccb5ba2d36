import { advancePlan } from '@/engines/programme/lifeCycle';
import { countProgrammeWorkouts } from '@/engines/programme/position';
import { refreshPlan, type PlanState } from '@/engines/programme/refreshPlan';
import { applyRating } from '@/engines/training/rating';
import { recordWorkout } from '@/engines/training/recordWorkout';
import type { User } from '@/engines/training/user';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import type { Rating } from '@/types/workout';

import { createTestPlan, listIds, START_DATE } from './programmeFixtures';

/** Completes and rates the next workout with the pure rules, which is far quicker than the store. */
export function playNextWorkout(before: PlanState, rating: Rating | undefined): PlanState {
  const { plan, user } = before;
  const { exercises } = plan.nextWorkout;
  const workout = {
    id: `${plan.id}-${plan.completedWorkoutCount}`,
    source: { kind: 'plan', planId: plan.id, areas: user.answers.areas },
    date: START_DATE,
    status: 'completed',
    exercises,
    finishedExerciseIds: listIds(exercises),
    playedSeconds: getWorkoutSeconds(exercises, user.catalog, user.pace),
  } as const;
  const recorded = recordWorkout(user.training, workout);
  const training = rating ? applyRating(recorded, workout, rating, user.catalog) : recorded;
  const after = {
    plan: advancePlan(plan, workout, user.training),
    user: { ...user, training },
  };
  return { ...after, plan: refreshPlan(before, after) };
}

/** Returns the state before each workout, cycling `ratings`, and then the state after the last. */
export function playProgramme(
  user: User,
  ratings: readonly (Rating | undefined)[],
  workoutCount = countProgrammeWorkouts(user.answers),
): { states: PlanState[]; end: PlanState } {
  const states: PlanState[] = [];
  let state = { plan: createTestPlan(user), user };
  for (let index = 0; index < workoutCount; index += 1) {
    states.push(state);
    state = playNextWorkout(state, ratings[index % ratings.length]);
  }
  return { states, end: state };
}
