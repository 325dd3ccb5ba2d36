import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatSets } from '@/text/format';
import type { WorkoutExercise } from '@/types/workout';

interface WorkoutExerciseListProps {
  title?: string;
  exercises: readonly WorkoutExercise[];
  finishedExerciseIds?: readonly string[];
  /** The exercise that the workout announces as new. */
  newExerciseId?: string;
  onPress?: (exerciseId: string) => void;
}

export function WorkoutExerciseList({
  title,
  exercises,
  finishedExerciseIds = [],
  newExerciseId,
  onPress,
}: WorkoutExerciseListProps): ReactElement {
  return (
    <ListCard title={title}>
      {exercises.map((item) => {
        const exercise = catalog.getExercise(item.exerciseId);
        const isFinished = finishedExerciseIds.includes(exercise.id);
        const amount = formatSets(exercise, item);
        const isNew = exercise.id === newExerciseId && !isFinished;
        return (
          <ListRow
            key={exercise.id}
            title={exercise.name}
            description={isFinished ? `Done · ${amount}` : amount}
            badge={isNew ? 'New' : undefined}
            leading={<ExerciseThumbnail exerciseId={exercise.id} />}
            trailing={
              isFinished ? <Icon name="checkmark-circle" size={24} color="success" /> : undefined
            }
            onPress={onPress && (() => onPress(exercise.id))}
          />
        );
      })}
    </ListCard>
  );
}
