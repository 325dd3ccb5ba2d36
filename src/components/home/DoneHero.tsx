import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { CompletionHero } from '@/components/ui/CompletionHero';
import { formatDoneTitle } from '@/engines/home/homeState';
import { formatWorkoutSize } from '@/engines/text/format';
import { listFinishedExercises } from '@/engines/workout/workout';
import type { Workout } from '@/types/workout';

interface DoneHeroProps {
  workout: Workout;
  isAnimated: boolean;
}

export function DoneHero({ workout, isAnimated }: DoneHeroProps): ReactElement {
  return (
    <CompletionHero
      title={`${formatDoneTitle(workout)}`}
      text={`${workout.title} · ${formatWorkoutSize(listFinishedExercises(workout), catalog, 'normal')}`}
      isAnimated={isAnimated}
    />
  );
}
