import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PictureRow } from '@/components/ui/PictureRow';
import { usePlanRecords } from '@/hooks/useRecords';

import { formatPathPosition, formatWeekPosition, formatWorkoutsDone } from './programmeText';
import { useProgrammePosition, useTargetPath } from './useProgramme';
import { WeekBars } from './WeekBars';

/** The first card of Progress. Its picture is her step, or the target before she has one. */
export function ProgrammeCard(): ReactElement {
  const { plan } = usePlanRecords();
  const position = useProgrammePosition();
  const path = useTargetPath();
  const pictureExercise = path?.steps[path.stepNumber - 1]?.exercise ?? path?.target;
  return (
    <PictureRow
      exerciseId={pictureExercise?.id ?? plan.nextWorkout.coverExerciseId}
      overline="Programme"
      title={formatWeekPosition(position)}
      description={path ? formatPathPosition(path) : `${formatWorkoutsDone(position)} workouts`}
      onPress={() => router.navigate('/programme')}
    >
      <WeekBars position={position} hasLabels />
    </PictureRow>
  );
}
