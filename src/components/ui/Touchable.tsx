import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { playHaptic, type HapticName } from '@/theme';

import { useTapGuard } from './useTapGuard';

interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  /** The accessibility label. It contains the visible text. */
  label: string;
  onPress: () => void;
  haptic?: HapticName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it requires a label, shows that it is pressed and guards double taps. */
export function Touchable({
  label,
  onPress,
  haptic,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  const tapHandlers = useTapGuard(label, () => {
    if (haptic) playHaptic(haptic);
    onPress();
  });

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...tapHandlers}
      style={({ pressed: isPressed }) => [
        style,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.shrunk,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
