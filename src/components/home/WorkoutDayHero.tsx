import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Badge } from '@/components/ui/Badge';
import { usePlanRecords } from '@/hooks/useRecords';
import { usePlanDraft } from '@/hooks/useWorkoutDraft';
import { formatAreas, formatWorkoutSize } from '@/text/format';
import { formatWorkoutName } from '@/text/workoutNames';
import type { PlannedWorkout } from '@/types/programme';

import { HeroActions } from './HeroActions';
import { HeroLayout } from './HeroLayout';

function WorkoutBadge({ workout }: { workout: PlannedWorkout }): ReactElement | null {
  if (workout.newExerciseId) {
    const { name } = catalog.getExercise(workout.newExerciseId);
    return <Badge icon="sparkles" title={`New today: ${name}`} />;
  }
  return workout.name.effort === 'light' ? <Badge icon="leaf-outline" title="Light day" /> : null;
}

export function WorkoutDayHero(): ReactElement {
  const { plan, profile, coach } = usePlanRecords();
  const draft = usePlanDraft();
  const workout = plan.nextWorkout;
  return (
    <HeroLayout
      title={formatWorkoutName(workout.name)}
      detail={`${formatAreas(profile.areas)} · ${formatWorkoutSize(workout.exercises, catalog, coach.pace)}`}
      badge={<WorkoutBadge workout={workout} />}
      pictureExerciseId={workout.coverExerciseId}
    >
      <HeroActions title="Start" draft={draft} />
    </HeroLayout>
  );
}
