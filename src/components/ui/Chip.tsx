import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FILL_FADE = { transitionProperty: 'backgroundColor', transitionDuration: durationsMs.select };

interface ChipProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ title, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <Animated.View style={[styles.chip, isSelected && styles.selected, FILL_FADE]}>
        {isSelected && <Icon name="checkmark" size={18} color="onPrimary" />}
        <Text variant="labelSmall" color={isSelected ? 'onPrimary' : 'text'}>
          {title}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.target, paddingVertical: spacing.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
