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

import { isAudible } from '@/stores/player/playerState';
import { formatCount } from '@/text/format';
import { useTheme } from '@/theme';

import { LargeNumber } from './LargeNumber';
import { usePlayerState } from './usePlayer';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The ring is drawn in a 100-unit square and scaled to `size`. */
const CIRCLE = { cx: 50, cy: 50, r: 46.5, strokeWidth: 7, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const FONT_SIZE_RATIO = 96 / 168;
const TRACK_OPACITY = 0.22;
const SECOND_MS = 1000;

/** The seconds left in a rest, inside a ring that empties. */
export function RestRing({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const count = usePlayerState((state) => state.count);
  const totalSeconds = usePlayerState(({ segment }) => segment.endSeconds - segment.startSeconds);
  const isRunning = usePlayerState(isAudible);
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

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(count, 'second')} left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg viewBox="0 0 100 100" width={size} height={size}>
          <Circle {...CIRCLE} stroke={colors.success} strokeOpacity={TRACK_OPACITY} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <LargeNumber text={String(count)} fontSize={size * FONT_SIZE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
