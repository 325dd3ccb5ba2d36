import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/engines/text/format';
import type { TimelineExercise } from '@/engines/workout/segments';
import { usePlayerState } from '@/hooks/usePlayer';
import { durationsMs, spacing } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

const PULSE_SCALE = 1.06;

/** The current repetition, or the seconds left of a timed exercise. */
export function WorkCounter({ item }: { item: TimelineExercise }): ReactElement {
  const count = usePlayerState((state) => state.count);
  const { isCompact } = usePlayerLayout();
  const isRepetitions = item.exercise.mode === 'reps';
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (!isRepetitions) return;
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: 0 }),
        withTiming(1, { duration: durationsMs.repetition }),
      ),
    );
  }, [scale, count, isRepetitions]);

  return (
    <View
      accessible
      role="timer"
      aria-label={
        isRepetitions ? `Rep ${count} of ${item.amount}` : `${formatCount(count, 'second')} left`
      }
      style={styles.counter}
    >
      <Animated.View style={pulseStyle}>
        <Text variant={isCompact ? 'countdown' : 'counter'} color="primary">
          {count}
        </Text>
      </Animated.View>
      <Text variant="figureLarge" color="textMuted" maxFontSizeMultiplier={1}>
        {isRepetitions ? `/${item.amount}` : 'sec'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
