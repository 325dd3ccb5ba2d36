import type { ReactElement } from 'react';

import { createThemedStyles, radii, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'card' | 'tonal' | 'primary' | 'overlay' | 'plain';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` stands on `primarySurface`. */
  variant?: IconButtonVariant;
  size?: number;
  isDisabled?: boolean;
}

const ICON_SIZE_RATIO = 0.46;

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  card: 'primary',
  tonal: 'primary',
  primary: 'onPrimary',
  overlay: 'onPrimarySurface',
  plain: 'primary',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  size = sizes.target,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, styles[variant], { width: size, height: size }]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={isDisabled ? 'controlBorder' : ICON_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  card: { backgroundColor: colors.card },
  overlay: { backgroundColor: colors.primarySurfaceOverlay },
  tonal: { backgroundColor: colors.selected },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.button },
  plain: { backgroundColor: colors.transparent },
}));
