import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'tonal' | 'link' | 'success' | 'successOutline' | 'destructive';

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `title` for screen readers, where the title alone is ambiguous. */
  label?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  tonal: 'primary',
  link: 'primary',
  success: 'onPrimary',
  successOutline: 'success',
  destructive: 'onPrimary',
};

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  label = title,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];
  const isCompact = variant === 'link' || variant === 'tonal';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      haptic={variant === 'primary' ? 'light' : undefined}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.base,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.button },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  tonal: { minHeight: sizes.target, backgroundColor: colors.selected },
  link: { minHeight: sizes.target, minWidth: sizes.target, paddingHorizontal: spacing.sm },
  success: { backgroundColor: colors.success },
  successOutline: { borderWidth: 1, borderColor: colors.success },
  destructive: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.track, borderWidth: 0, boxShadow: [] },
}));
