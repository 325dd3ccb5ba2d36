import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii } from '@/theme';

import { Touchable } from './Touchable';

const AnimatedTouchable = Animated.createAnimatedComponent(Touchable);
const COLOR_FADE: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'borderColor'],
  transitionDuration: durationsMs.select,
};

interface ChoiceProps {
  label: string;
  accessibilityHint?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  /** Includes a tick while `isSelected`, so that colour is not the only sign. */
  children: ReactNode;
}

/** A radio button or checkbox of any shape: its state, haptic, border and fill. */
export function Choice({ isSelected, style, ...props }: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <AnimatedTouchable
      aria-checked={isSelected}
      haptic="selection"
      style={[styles.surface, isSelected && styles.selected, style, COLOR_FADE]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    borderRadius: radii.option,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
}));
