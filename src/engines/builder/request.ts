import type { Area, Exercise } from '@/types/catalog';
import type { Effort } from '@/types/programme';
import type { RecentWorkout } from '@/types/training';
import type { Pace } from '@/types/workout';

export interface WorkoutRequest {
  areas: readonly Area[];
  /** 5-30. The workout never lasts longer. */
  minutes: number;
  effort: Effort;
  pace: Pace;
  /** The workouts to differ from, newest first. By default, all her recent workouts. */
  recentWorkouts?: readonly RecentWorkout[];
  /** Added first. Each entry lists alternatives by preference, and the first that fits is added. */
  requiredChoices?: readonly (readonly Exercise[])[];
  /** The number of main exercises to take from the newest of `recentWorkouts`. By default 0. */
  repeatCount?: number;
  /** An unknown exercise that is harder enters only as a required one, or at the relaxed limits. */
  maxUnknownDifficulty?: number;
  /** Replaces the limit on loaded flexion that the length gives. */
  maxFlexionCount?: number;
  /** Bounds on the number of sets, by exercise id. */
  setRanges?: Record<string, { min: number; max: number }>;
  /** The exercises to choose from, in place of those that are available to the user. */
  candidates?: readonly Exercise[];
}

interface EffortRules {
  /** 0 admits no main exercise. */
  maxDifficulty: number;
  /** The share of the time that warm-ups and cool-downs may take. */
  mobilityShare: number;
  mobilitySetCount: number;
  /** The moving time of all the sets of one exercise. */
  maxWorkSeconds: number;
  /** Added to a known exercise's score for each difficulty above 1. */
  difficultyScore: number;
}

// prettier-ignore
export const EFFORT_RULES: Record<Effort, EffortRules> = {
  stretch: { maxDifficulty: 0, mobilityShare: 1,    mobilitySetCount: 2, maxWorkSeconds: 100, difficultyScore: 0 },
  light:   { maxDifficulty: 2, mobilityShare: 0.45, mobilitySetCount: 2, maxWorkSeconds: 80,  difficultyScore: -1 },
  normal:  { maxDifficulty: 5, mobilityShare: 0.25, mobilitySetCount: 1, maxWorkSeconds: 130, difficultyScore: 0.5 },
  strong:  { maxDifficulty: 5, mobilityShare: 0.25, mobilitySetCount: 1, maxWorkSeconds: 130, difficultyScore: 1 },
};

/** Up to this length, a workout has the tighter limits and fewer repeats. */
export const SHORT_WORKOUT_MINUTES = 10;

/** A workout that fills less of its time than this share counts as short. */
export const MIN_FILLED_SHARE = 0.85;
