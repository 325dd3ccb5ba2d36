import type { ReactElement } from 'react';

import { createThemedStyles, radii, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'card' | 'tonal' | 'primary' | 'plain';
  size?: number;
  isDisabled?: boolean;
}

const ICON_SIZE_RATIO = 0.46;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  size = sizes.target,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const enabledColor = variant === 'primary' ? 'onPrimary' : 'primary';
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
        color={isDisabled ? 'controlBorder' : enabledColor}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.selected },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.button },
  plain: { backgroundColor: colors.transparent },
}));
