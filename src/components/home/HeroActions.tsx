import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { sizes, spacing } from '@/theme';
import type { WorkoutDraft } from '@/types/workout';

/** The button that plays `draft`, and the one that opens its overview. */
export function HeroActions({
  title,
  draft,
}: {
  title: string;
  draft: WorkoutDraft;
}): ReactElement {
  const startWorkout = useStartWorkout();
  return (
    <View style={styles.actions}>
      <Button title={title} icon="play" onPress={() => startWorkout(draft)} style={styles.start} />
      <IconButton
        icon="list-outline"
        label="See the exercises"
        size={sizes.button}
        onPress={() => router.navigate('/workout')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  start: { flex: 1 },
});
