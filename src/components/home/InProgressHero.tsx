import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StartOverButton } from '@/components/workout/StartOverButton';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { getCoverExerciseId } from '@/engines/workout/coverExercise';
import { findResumeExercise } from '@/engines/workout/workout';
import type { Workout } from '@/types/workout';

import { HeroActions } from './HeroActions';
import { HeroLayout } from './HeroLayout';
import { formatResumePosition } from './workoutText';

export function InProgressHero({ workout }: { workout: Workout }): ReactElement {
  const nextExercise = findResumeExercise(workout);
  return (
    <HeroLayout
      title={formatWorkoutTitle(workout.source)}
      detail={formatResumePosition(workout)}
      badge={<Badge icon="pause" title="In progress" />}
      pictureExerciseId={nextExercise?.exerciseId ?? getCoverExerciseId(workout.exercises, catalog)}
    >
      <ProgressBar
        label="Exercises finished"
        value={workout.finishedExerciseIds.length}
        max={workout.exercises.length}
      />
      <HeroActions title="Resume" draft={workout} />
      <StartOverButton workout={workout} />
    </HeroLayout>
  );
}
