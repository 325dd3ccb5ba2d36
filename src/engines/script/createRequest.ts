import { getClassAreas, getStillnessSeconds } from '@/engines/classes/classWorkout';
import { countMissingAtEnd, listRemainingSets } from '@/engines/workout/playerProgress';
import { hasProgress } from '@/engines/workout/workout';
import type { Records } from '@/types/records';
import type { Workout, WorkoutDraft, WorkoutSource } from '@/types/workout';

import type { Opening, TimelineRequest } from './request';

function getOpening(source: WorkoutSource): Opening {
  switch (source.kind) {
    case 'plan':
      return { kind: 'plan', areas: source.areas, newExerciseId: source.newExerciseId };
    case 'class':
      return { kind: 'class', areas: getClassAreas(source.selection) };
    case 'challenge':
      return { kind: 'challenge', dayNumber: source.dayNumber };
  }
}

/** Returns what the coach would say if `draft` started now. */
export function createDraftRequest(records: Records, draft: WorkoutDraft): TimelineRequest {
  const { mode, voice, pace } = records.coach;
  return {
    exercises: draft.exercises,
    pace,
    mode,
    voice,
    history: records.summary.exercises,
    opening: getOpening(draft.source),
    missingExerciseCount: 0,
    stillnessSeconds: getStillnessSeconds(draft.source),
  };
}

/** Returns what the coach says for the rest of `workout`. */
export function createWorkoutRequest(records: Records, workout: Workout): TimelineRequest {
  const isResumed = hasProgress(workout) || workout.skippedExerciseIds.length > 0;
  return {
    ...createDraftRequest(records, workout),
    exercises: listRemainingSets(workout),
    pace: workout.pace,
    missingExerciseCount: countMissingAtEnd(workout),
    ...(isResumed && { opening: { kind: 'resume' } }),
  };
}
