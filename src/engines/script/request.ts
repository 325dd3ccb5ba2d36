import type { Area } from '@/types/catalog';
import type { CoachVoice } from '@/types/coach';
import type { CoachMode } from '@/types/profile';
import type { Pace, WorkoutExercise } from '@/types/workout';

/** What the user has done of one exercise in earlier workouts. */
export interface ExerciseHistory {
  finishedCount: number;
  firstAmount: number;
  bestAmount: number;
}

export type Opening =
  | { kind: 'plan'; areas: readonly Area[]; newExerciseId?: string }
  | { kind: 'class'; areas: readonly Area[] }
  | { kind: 'challenge'; dayNumber: number }
  | { kind: 'resume' };

export interface TimelineRequest {
  exercises: readonly WorkoutExercise[];
  pace: Pace;
  mode: CoachMode;
  voice: CoachVoice;
  /** By exercise id. An exercise that she has never finished has no entry. */
  history: Readonly<Partial<Record<string, ExerciseHistory>>>;
  opening: Opening;
  /**
   * How many more exercises she would have to finish to complete the workout when the track ends.
   * It changes only the cues of the closing segment.
   */
  missingExerciseCount: number;
  /** Silence after the closing words, which then invite her to lie still. */
  stillnessSeconds?: number;
}
