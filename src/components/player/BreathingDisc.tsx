import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { Breath } from '@/engines/workout/breaths';
import { createThemedStyles, radii, spacing, useTheme } from '@/theme';
import type { BreathPhase } from '@/types/coach';

const LABELS: Record<BreathPhase, string> = { in: 'Breathe in', out: 'Breathe out' };
/** The disc's size at the end of each phase, relative to its halo. */
const END_SCALES: Record<BreathPhase, number> = { in: 0.92, out: 0.62 };
const RESTING_SCALE = 0.77;
const HALO_OPACITY = 0.18;
const WIND_SIZE_RATIO = 0.7;
/** Three curling lines in a 24-unit square. */
const WIND_PATH =
  'M3 9h9a2.6 2.6 0 1 0-2.5-3.3M3 12.5h15a2.8 2.8 0 1 0-2.7-3.6M3 16h9.5a2.4 2.4 0 1 1-2.3 3.1';

interface BreathingDiscProps {
  breath: Breath;
  isRunning: boolean;
  size: number;
  isCompact: boolean;
}

/** Grows while she breathes in and shrinks while she breathes out. With Reduce Motion it is still. */
export function BreathingDisc({
  breath,
  isRunning,
  size,
  isCompact,
}: BreathingDiscProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(RESTING_SCALE);
  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { phase, startSeconds, endSeconds } = breath;

  useEffect(() => {
    if (!isRunning || isMotionReduced) return undefined;
    const duration = (endSeconds - startSeconds) * 1000;
    scale.set(withTiming(END_SCALES[phase], { duration, easing: Easing.inOut(Easing.sin) }));
    return () => cancelAnimation(scale);
  }, [scale, phase, startSeconds, endSeconds, isRunning, isMotionReduced]);

  return (
    <View style={styles.indicator}>
      <View aria-hidden style={{ width: size, height: size }}>
        <View style={[styles.disc, styles.halo]} />
        <Animated.View style={[styles.disc, discStyle]}>
          <Svg viewBox="0 0 24 24" width={size * WIND_SIZE_RATIO} height={size * WIND_SIZE_RATIO}>
            <Path
              d={WIND_PATH}
              fill="none"
              stroke={colors.onPrimary}
              strokeWidth={1.3}
              strokeLinecap="round"
            />
          </Svg>
        </Animated.View>
      </View>
      <Text
        variant={isCompact ? 'labelSmall' : 'title'}
        color="success"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {LABELS[phase]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: { alignItems: 'center', gap: spacing.xxs },
  disc: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  halo: { opacity: HALO_OPACITY },
}));
