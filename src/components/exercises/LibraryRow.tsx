import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getExclusion } from '@/engines/exercises/exclusion';
import { useRecords } from '@/hooks/useRecords';
import { radii, spacing, useTheme } from '@/theme';
import type { Exercise } from '@/types/catalog';

import { formatCautionExclusion, formatExerciseAreas, formatRemoval } from './exerciseText';

function Mark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={16} color="accent" />
      <Text variant="micro" color="accent" style={styles.texts}>
        {text}
      </Text>
    </View>
  );
}

/** Memoized, because the list renders again with each typed character. */
export const LibraryRow = memo(function LibraryRow({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { cardSurface } = useTheme();
  const preferences = useRecords((records) => records.preferences);
  const exclusion = getExclusion(exercise, { preferences, catalog });
  const areasText = formatExerciseAreas(exercise);
  const removalText = formatRemoval(exclusion);
  const cautionText = formatCautionExclusion(exclusion);

  return (
    <Touchable
      label={[exercise.name, areasText, removalText, cautionText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/exercise/${exercise.id}`)}
      style={[cardSurface, styles.row]}
    >
      <ExerciseThumbnail exerciseId={exercise.id} width={96} />
      <View style={styles.texts}>
        <Text variant="label">{exercise.name}</Text>
        <Text variant="caption" color="textMuted">
          {areasText}
        </Text>
        {removalText && <Mark icon="eye-off-outline" text={removalText} />}
        {cautionText && <Mark icon="shield-checkmark-outline" text={cautionText} />}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.option,
  },

  texts: { flex: 1 },
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xxs },
});
