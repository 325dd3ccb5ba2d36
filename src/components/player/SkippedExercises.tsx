import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { Column } from '@/components/ui/Column';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { omitFinishedSets } from '@/engines/workout/playerProgress';
import { countMissingExercises, listSkippedExercises } from '@/engines/workout/workout';
import { formatSets } from '@/text/format';
import { spacing } from '@/theme';

import { usePlayerController, usePlayerState } from './usePlayer';

/** The closing of a workout that does not count yet: the moves with which it would. */
export function SkippedExercises(): ReactElement {
  const { playSkippedExercise } = usePlayerController();
  const workout = usePlayerState((state) => state.workout);
  const missingCount = countMissingExercises(workout);
  return (
    <Column style={styles.offer}>
      <Text variant="barTitle" role="heading">
        {missingCount === 1
          ? 'One more move would do it'
          : `${missingCount} more moves would do it`}
      </Text>
      <Text color="textMuted">
        This doesn't count as a workout yet. Play a move you skipped, or stop here.
      </Text>
      <ListCard>
        {listSkippedExercises(workout).map((item) => {
          const { exerciseId } = item;
          const exercise = catalog.getExercise(exerciseId);
          return (
            <ListRow
              key={exerciseId}
              title={exercise.name}
              description={formatSets(exercise, omitFinishedSets(workout, item))}
              leading={<ExerciseThumbnail exerciseId={exerciseId} />}
              trailing={<Icon name="play-circle" size={36} />}
              onPress={() => playSkippedExercise(exerciseId)}
            />
          );
        })}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({ offer: { paddingVertical: spacing.md } });
