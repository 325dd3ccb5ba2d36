export type { ColorName, Colors } from './colors';
export { playHaptic, type HapticName } from './haptics';
export { LOW_POSE_ASPECT_RATIO, PICTURE_ASPECT_RATIO, radii, sizes, spacing } from './layout';
export { durationsMs } from './motion';
export { fontAssets, textStyles, type TextVariant } from './typography';
export { ThemeNameContext, createThemedStyles, useTheme } from './useTheme';
