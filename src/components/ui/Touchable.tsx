import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, playHaptic, type HapticName } from '@/theme';

import { useTapGuard } from './useTapGuard';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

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
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  const tapHandlers = useTapGuard(label, () => {
    if (haptic) playHaptic(haptic);
    onPress();
  });

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={tapHandlers.onPress}
      onPressIn={(event) => {
        tapHandlers.onPressIn(event);
        setIsPressed(true);
      }}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? 0.85 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
          transitionProperty: ['opacity', 'transform', 'backgroundColor', 'borderColor'],
          transitionDuration: [
            durationsMs.press,
            durationsMs.press,
            durationsMs.select,
            durationsMs.select,
          ],
        },
      ]}
      {...props}
    />
  );
}
