import type { ReactElement } from 'react';

import { formatPlayedSize } from '@/components/progress/progressText';
import { CompletionHero } from '@/components/ui/CompletionHero';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import type { Workout } from '@/types/workout';

import { formatDoneTitle } from './workoutText';

interface DoneHeroProps {
  workout: Workout;
  isAnimated: boolean;
}

export function DoneHero({ workout, isAnimated }: DoneHeroProps): ReactElement {
  return (
    <CompletionHero
      title={formatDoneTitle(workout)}
      text={`${formatWorkoutTitle(workout.source)} · ${formatPlayedSize(workout)}`}
      isAnimated={isAnimated}
    />
  );
}
