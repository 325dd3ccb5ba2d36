import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme';

/** Returns the screen options that every stack navigator shares. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.page },
    animation: isMotionReduced ? 'fade' : 'slide_from_right',
    orientation: 'portrait_up',
  };
}
