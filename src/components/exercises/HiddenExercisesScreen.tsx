import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { getExclusion, listHiddenExercises } from '@/engines/exercises/exclusion';
import { useRecords } from '@/hooks/useRecords';

import { formatRemoval } from './exerciseText';
import { useRestoreExercises } from './useRestoreExercises';

export function HiddenExercisesScreen(): ReactElement {
  const preferences = useRecords((records) => records.preferences);
  const restoreExercises = useRestoreExercises();
  const exercises = listHiddenExercises(preferences, catalog);
  const header = <TopBar title="Hidden exercises" />;

  if (exercises.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Nothing hidden"
          text="An exercise that you hide or swap for good waits here, in case you want it back."
        >
          <Button title="Browse exercises" onPress={() => router.navigate('/exercises')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Text color="textMuted">
        These stay out of your plan and challenges. Tap the arrow to bring one back.
      </Text>
      <ListCard>
        {exercises.map((exercise) => (
          <ListRow
            key={exercise.id}
            title={exercise.name}
            description={formatRemoval(getExclusion(exercise, { preferences, catalog }))}
            leading={<ExerciseThumbnail exerciseId={exercise.id} />}
            trailing={
              <IconButton
                icon="arrow-undo"
                variant="tonal"
                label={`Bring back ${exercise.name}`}
                onPress={() => restoreExercises([exercise])}
              />
            }
          />
        ))}
      </ListCard>
      {exercises.length > 1 && (
        <Button
          title="Bring them all back"
          variant="link"
          onPress={() => restoreExercises(exercises)}
        />
      )}
    </Screen>
  );
}
