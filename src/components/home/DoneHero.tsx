import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { Column } from '@/components/ui/Column';
import { CompletionBadge } from '@/components/ui/CompletionBadge';
import { Text } from '@/components/ui/Text';
import { formatWorkoutSize } from '@/engines/text/format';
import { formatDate } from '@/engines/text/formatDate';
import { listFinishedExercises } from '@/engines/workout/workout';
import { spacing } from '@/theme';
import type { Workout } from '@/types/workout';

interface DoneHeroProps {
  workout: Workout;
  isAnimated: boolean;
}

/** Stands on the primary colour. */
export function DoneHero({ workout, isAnimated }: DoneHeroProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Column style={styles.hero}>
      {isFocused && <StatusBar style="light" />}
      <CompletionBadge isAnimated={isAnimated} />
      <Text variant="display" role="heading" color="onPrimary" align="center">
        {formatDate(workout.date, 'weekday')}, done
      </Text>
      <Text color="onPrimaryMuted" align="center">
        {workout.title} · {formatWorkoutSize(listFinishedExercises(workout), catalog)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.xxs, paddingBottom: spacing.xxl } });
