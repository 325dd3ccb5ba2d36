import type { WorkoutRequest } from '@/engines/builder/request';
import type { RecentWorkout, TrainingState } from '@/types/training';

/** Returns her recent plan workouts, newest first. */
export function listRecentPlanWorkouts(training: TrainingState): RecentWorkout[] {
  return training.recentWorkouts.filter((workout) => workout.isPlanWorkout);
}

/** Returns the sets of each exercise whose latest plan workout was "Too hard", by exercise id. */
export function getSetCaps(training: TrainingState): Map<string, number> {
  const setCaps = new Map<string, number>();
  for (const { rating, setCounts } of listRecentPlanWorkouts(training).reverse()) {
    for (const [exerciseId, sets] of Object.entries(setCounts)) {
      if (rating === 'tooHard') setCaps.set(exerciseId, sets);
      else setCaps.delete(exerciseId);
    }
  }
  return setCaps;
}

/** A capped exercise gains no set, and a repeated one keeps its sets after "Too easy". */
export function getSetRanges(training: TrainingState): WorkoutRequest['setRanges'] {
  const [previous] = listRecentPlanWorkouts(training);
  const keptSetCounts = previous?.rating === 'tooEasy' ? Object.entries(previous.setCounts) : [];
  return Object.fromEntries([
    ...[...getSetCaps(training)].map(([exerciseId, sets]) => [exerciseId, { min: 1, max: sets }]),
    ...keptSetCounts.map(([exerciseId, sets]) => [exerciseId, { min: sets, max: sets }]),
  ]);
}
