import type { Area, Caution } from '@/types/catalog';
import type { Goal, Level } from '@/types/profile';
import type { Rating } from '@/types/workout';

export const AREA_LABELS: Record<Area, string> = {
  belly: 'Belly',
  glutes: 'Glutes',
  thighs: 'Thighs',
  arms: 'Arms',
  back: 'Back',
  posture: 'Posture',
};

export const GOAL_LABELS: Record<Goal, string> = {
  belly: 'A flatter belly',
  glutes: 'Toned glutes',
  back: 'A stronger back',
  posture: 'Better posture',
};

export const LEVEL_LABELS: Record<Level, string> = {
  new: 'New to Pilates',
  returning: 'Returning to exercise',
};

export const CAUTION_LABELS: Record<Caution, string> = {
  neck: 'Neck',
  wrists: 'Wrists',
  lowerBack: 'Lower back',
  knees: 'Knees',
  shoulders: 'Shoulders',
  bones: 'Bones',
};

export const RATING_LABELS: Record<Rating, string> = {
  tooEasy: 'Too easy',
  justRight: 'Just right',
  tooHard: 'Too hard',
};
