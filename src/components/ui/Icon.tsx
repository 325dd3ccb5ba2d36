import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ICON_FONT_FAMILY, useTheme, type ColorName } from '@/theme';
import iconGlyphs from '@/theme/iconGlyphs.json';

/** To use another Ionicons name, write it and run `npm run generate:fonts`. */
export type IconName = keyof typeof iconGlyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The surrounding control or text carries its meaning. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: ICON_FONT_FAMILY, fontSize: size, color: colors[color] }}
    >
      {String.fromCodePoint(iconGlyphs[name])}
    </Text>
  );
}
