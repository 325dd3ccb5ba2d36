import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { TimelineExercise } from '@/engines/workout/segments';
import { formatCount } from '@/text/format';
import { durationsMs, spacing } from '@/theme';

import { LargeNumber } from './LargeNumber';
import { usePlayerState } from './usePlayer';
import { usePlayerLayout } from './usePlayerLayout';

const PULSE_SCALE = 1.06;
const MAX_ONE_DIGIT_TOTAL = 9;
const FONT_SIZES = {
  portrait: { oneDigit: 208, twoDigits: 168, total: 48 },
  landscape: { oneDigit: 168, twoDigits: 112, total: 40 },
};

/** The current repetition, or the seconds left of a timed exercise. */
export function WorkCounter({ item }: { item: TimelineExercise }): ReactElement {
  const count = usePlayerState((state) => state.count);
  const layout = usePlayerLayout();
  const fontSizes = FONT_SIZES[layout.isLandscape ? 'landscape' : 'portrait'];
  const isRepetitions = item.exercise.mode === 'reps';
  const hasOneDigit = isRepetitions && item.amount <= MAX_ONE_DIGIT_TOTAL;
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
      style={hasOneDigit ? styles.row : styles.column}
    >
      <Animated.View style={pulseStyle}>
        <LargeNumber
          text={String(count)}
          fontSize={layout.scale * (hasOneDigit ? fontSizes.oneDigit : fontSizes.twoDigits)}
        />
      </Animated.View>
      {hasOneDigit ? (
        <LargeNumber
          text={`/${item.amount}`}
          fontSize={layout.scale * fontSizes.total}
          color="textMuted"
        />
      ) : (
        <Text
          variant={layout.isCompact ? 'label' : 'cue'}
          color="textMuted"
          maxFontSizeMultiplier={1.3}
        >
          {isRepetitions ? `of ${item.amount}` : count === 1 ? 'second' : 'seconds'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  column: { alignItems: 'center', gap: spacing.xxs },
});
