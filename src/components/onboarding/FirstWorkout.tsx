import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { formatCount, formatSets } from '@/text/format';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import type { WorkoutExercise } from '@/types/workout';

export function FirstWorkout({ exercises }: { exercises: WorkoutExercise[] }): ReactElement {
  const styles = useStyles();
  const tileWidth = useHasLargeText() ? 240 : 152;
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Your first workout"
        detail={formatCount(exercises.length, 'exercise')}
      />
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.tiles}
      >
        {exercises.map((item) => {
          const exercise = catalog.getExercise(item.exerciseId);
          return (
            <View key={exercise.id} accessible style={[styles.tile, { width: tileWidth }]}>
              <ExercisePicture exerciseId={exercise.id} variant="panel" />
              <View style={styles.texts}>
                <Text variant="labelSmall">{exercise.name}</Text>
                <Text variant="micro" color="textMuted">
                  {formatSets(exercise, item)}
                </Text>
              </View>
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  scroll: { marginHorizontal: -sizes.gutter },
  tiles: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  tile: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.option,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
