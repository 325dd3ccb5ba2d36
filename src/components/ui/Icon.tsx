import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ICON_FONT_FAMILY, useTextColors, type ColorName } from '@/theme';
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
  const textColors = useTextColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, textColors[color], { fontSize: size }]}
    >
      {String.fromCodePoint(iconGlyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: ICON_FONT_FAMILY } });
