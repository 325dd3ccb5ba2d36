import type { ReactElement } from 'react';
import { Easing, View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
  trackColor?: ColorName;
}

const BAR_HEIGHT = 6;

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
    >
      <Bar
        progress={value / max}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
        animated={!isMotionReduced}
        useNativeDriver
        animationType="timing"
        animationConfig={{ duration: durationsMs.page, easing: Easing.out(Easing.ease) }}
      />
    </View>
  );
}
