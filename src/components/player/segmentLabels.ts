import type { ExerciseSegment } from '@/engines/workout/segments';

/** The video is mirrored for the second side, so neither side is called left or right. */
export function formatSide({ item, sideNumber }: ExerciseSegment): string | undefined {
  if (item.exercise.sides === 1) return undefined;
  return sideNumber === 1 ? 'First side' : 'Second side';
}

export function formatSet({ item, setNumber }: ExerciseSegment): string {
  return `Set ${setNumber} of ${item.sets}`;
}
