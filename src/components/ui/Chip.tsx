import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  role?: 'radio' | 'checkbox';
  /** Draws the chip as tall as its 48-point target, instead of 40 points. */
  isLarge?: boolean;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  title,
  role = 'radio',
  isLarge = false,
  isSelected,
  onPress,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.target, !isLarge && styles.smallTarget, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {isSelected && <Icon name="checkmark" size={18} />}
        <Text variant="labelSmall" color={isSelected ? 'primary' : 'text'} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  smallTarget: { paddingVertical: spacing.xxs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
  title: { flexShrink: 1 },
}));
