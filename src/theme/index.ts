export type { ColorName, Colors } from './colors';
export { playHaptic, type HapticName } from './haptics';
export { radii, sizes, spacing } from './layout';
export { durationsMs } from './motion';
export { ICON_FONT_FAMILY, fontAssets, textStyles, type TextVariant } from './typography';
export { ThemeNameContext, createThemedStyles, useTextColors, useTheme } from './useTheme';
