import type { BreathPhase } from '@/types/coach';
import type { CoachCatalog, MovementPhase } from '@/types/coaching';

import type { Interval, Segment } from './segments';

/** One breath in or out. The breaths of a work segment are contiguous and fill it. */
export interface Breath extends Interval {
  phase: BreathPhase;
}

/** Returns the time after which `phases` repeat. */
export function getCycleSeconds(phases: readonly MovementPhase[]): number {
  return phases.reduce((sum, { seconds }) => sum + seconds, 0);
}

export function listBreaths(segment: Segment, coach: CoachCatalog): Breath[] {
  if (segment.kind !== 'work') return [];
  const { phases } = coach.getTexts(segment.item.exercise.id);
  const breaths: Breath[] = [];
  let startSeconds = segment.startSeconds;
  while (startSeconds < segment.endSeconds) {
    for (const { breath, seconds } of phases) {
      const endSeconds = Math.min(startSeconds + seconds, segment.endSeconds);
      if (endSeconds > startSeconds) breaths.push({ phase: breath, startSeconds, endSeconds });
      startSeconds = endSeconds;
    }
  }
  return breaths;
}
