import type { NativeStackNavigationOptions } from 'expo-router';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme';

/** The shorter side of the smallest tablet, in points. */
const MIN_TABLET_SIDE = 600;

/** Returns the screen options that every stack navigator shares. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { width, height } = Dimensions.get('screen');
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.page },
    animation: isMotionReduced ? 'fade' : 'slide_from_right',
    orientation: Math.min(width, height) >= MIN_TABLET_SIDE ? 'default' : 'portrait_up',
  };
}
