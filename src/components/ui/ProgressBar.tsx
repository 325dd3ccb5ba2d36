import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, radii, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  value,
  max,
  color = 'primary',
  trackColor = 'track',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${(100 * value) / max}%`,
            backgroundColor: colors[color],
            transitionProperty: 'width',
            transitionDuration: isMotionReduced ? 0 : durationsMs.page,
            transitionTimingFunction: 'ease-out',
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%' },
});
