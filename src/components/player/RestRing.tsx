import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/engines/text/format';
import { usePlayerState } from '@/hooks/usePlayer';
import { useTheme } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The ring is drawn in a 100-unit square and scaled to `size`. */
const CIRCLE = { cx: 50, cy: 50, r: 47, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const FONT_SIZE_RATIO = 0.5;
const MIN_SIZE_WITH_UNIT = 140;
const SECOND_MS = 1000;

/** The seconds left in a rest, inside a ring that empties. */
export function RestRing({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const count = usePlayerState((state) => state.count);
  const totalSeconds = usePlayerState(({ segment }) => segment.endSeconds - segment.startSeconds);
  const isRunning = usePlayerState((state) => state.isPlaying && state.phase === 'ready');
  const remainingFraction = useSharedValue(count / totalSeconds);

  useEffect(() => {
    const fraction = count / totalSeconds;
    if (!isRunning) return remainingFraction.set(fraction);
    remainingFraction.set(
      withSequence(
        withTiming(fraction, { duration: 0 }),
        withTiming((count - 1) / totalSeconds, { duration: SECOND_MS, easing: Easing.linear }),
      ),
    );
  }, [remainingFraction, count, totalSeconds, isRunning]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - remainingFraction.get()),
  }));
  const fontSize = size * FONT_SIZE_RATIO;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(count, 'second')} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg viewBox="0 0 100 100" width={size} height={size}>
          <Circle {...CIRCLE} stroke={colors.card} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text variant="countdown" color="primary" style={{ fontSize, lineHeight: fontSize }}>
        {count}
      </Text>
      {size >= MIN_SIZE_WITH_UNIT && (
        <Text color="textMuted" maxFontSizeMultiplier={1.2}>
          {count === 1 ? 'second' : 'seconds'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
