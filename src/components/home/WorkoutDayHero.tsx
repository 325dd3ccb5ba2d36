import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { WorkoutFacts } from '@/components/workout/WorkoutFacts';
import { formatWorkoutTitle } from '@/components/workout/workoutTitle';
import { getCoverExerciseId } from '@/engines/workout/coverExercise';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';

import { HeroActions } from './HeroActions';
import { HeroLayout } from './HeroLayout';

export function WorkoutDayHero(): ReactElement {
  const draft = usePlanDraft();
  return (
    <HeroLayout
      overline="Today's workout"
      title={formatWorkoutTitle(draft.source)}
      detail={<WorkoutFacts exercises={draft.exercises} />}
      pictureExerciseId={getCoverExerciseId(draft.exercises, catalog)}
    >
      <HeroActions title="Start" draft={draft} />
    </HeroLayout>
  );
}
