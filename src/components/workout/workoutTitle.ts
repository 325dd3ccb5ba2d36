import { catalog } from '@/catalog/catalog';
import { formatClassTitle } from '@/components/classes/classText';
import { formatAreas } from '@/text/format';
import { formatWorkoutName } from '@/text/workoutNames';
import type { WorkoutSource } from '@/types/workout';

/** History can name a challenge that the catalog lacks. */
export function formatChallengeTitle(challengeId: string): string {
  return catalog.findChallenge(challengeId)?.title ?? 'Challenge';
}

export function formatWorkoutTitle(source: WorkoutSource): string {
  switch (source.kind) {
    case 'plan':
      return source.name ? formatWorkoutName(source.name) : formatAreas(source.areas);
    case 'challenge':
      return `${formatChallengeTitle(source.challengeId)}, day ${source.dayNumber}`;
    case 'class':
      return formatClassTitle(source.selection);
  }
}
