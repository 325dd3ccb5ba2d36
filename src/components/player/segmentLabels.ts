import type { ExerciseSegment } from '@/engines/workout/segments';
import type { Side } from '@/types/coach';

export const SIDE_LABELS: Record<Side, string> = { left: 'Left side', right: 'Right side' };

/** Returns undefined for an exercise of one set. */
export function formatSet({ item, setNumber }: ExerciseSegment): string | undefined {
  return item.sets > 1 ? `Set ${setNumber} of ${item.sets}` : undefined;
}
