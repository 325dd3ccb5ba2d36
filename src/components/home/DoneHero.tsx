import type { ReactElement } from 'react';

import { CompletionHero } from '@/components/ui/CompletionHero';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { formatDoneTitle } from '@/engines/home/homeState';
import { formatPlayedSize } from '@/engines/progress/progressText';
import type { Workout } from '@/types/workout';

interface DoneHeroProps {
  workout: Workout;
  isAnimated: boolean;
}

export function DoneHero({ workout, isAnimated }: DoneHeroProps): ReactElement {
  return (
    <CompletionHero
      title={`${formatDoneTitle(workout)}`}
      text={`${formatWorkoutTitle(workout.source)} · ${formatPlayedSize(workout)}`}
      isAnimated={isAnimated}
    />
  );
}
