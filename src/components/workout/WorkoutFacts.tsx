import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getWorkoutSeconds } from '@/engines/workout/durations';
import { usePace } from '@/hooks/useUser';
import { formatCount, formatMinutes } from '@/text/format';
import { spacing } from '@/theme';
import type { WorkoutExercise } from '@/types/workout';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text color="textMuted">{text}</Text>
    </View>
  );
}

interface WorkoutFactsProps {
  exercises: WorkoutExercise[];
  stillnessSeconds?: number;
}

/** The duration and exercise count of a workout. */
export function WorkoutFacts({ exercises, stillnessSeconds = 0 }: WorkoutFactsProps): ReactElement {
  const seconds = getWorkoutSeconds(exercises, catalog, usePace()) + stillnessSeconds;
  return (
    <View style={styles.facts}>
      <Fact icon="time-outline" text={formatMinutes(seconds)} />
      <Fact icon="layers-outline" text={formatCount(exercises.length, 'exercise')} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
