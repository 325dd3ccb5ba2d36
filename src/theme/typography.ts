// Imported by its own path: the package root would bundle every weight.
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { StyleSheet, type TextStyle } from 'react-native';

export const ICON_FONT_FAMILY = 'icons';

/** `npm run generate:fonts` writes the files in assets/fonts. */
export const fontAssets = {
  [ICON_FONT_FAMILY]: require('@assets/fonts/icons.ttf'),
  PlayfairDisplay_600SemiBold,
  PlusJakartaSans_400Regular: require('@assets/fonts/PlusJakartaSans_400Regular.ttf'),
  PlusJakartaSans_500Medium: require('@assets/fonts/PlusJakartaSans_500Medium.ttf'),
  PlusJakartaSans_600SemiBold: require('@assets/fonts/PlusJakartaSans_600SemiBold.ttf'),
};

type FontFamily = keyof typeof fontAssets;

const SERIF: FontFamily = 'PlayfairDisplay_600SemiBold';
const REGULAR: FontFamily = 'PlusJakartaSans_400Regular';
const MEDIUM: FontFamily = 'PlusJakartaSans_500Medium';
const SEMIBOLD: FontFamily = 'PlusJakartaSans_600SemiBold';

function createTextStyle(
  fontFamily: FontFamily,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const textStyles = StyleSheet.create({
  display: { ...createTextStyle(SERIF, 36, 42, -0.4), fontVariant: ['lining-nums'] },
  headline: { ...createTextStyle(SERIF, 30, 36, -0.3), fontVariant: ['lining-nums'] },
  barTitle: { ...createTextStyle(SERIF, 26, 33, -0.3), fontVariant: ['lining-nums'] },
  counter: createTextStyle(SEMIBOLD, 208, 263, 0),
  figureLarge: createTextStyle(SEMIBOLD, 44, 52, 0),
  playerLabel: createTextStyle(SEMIBOLD, 28, 34, 0.1),
  figure: createTextStyle(SEMIBOLD, 22, 28, 0.1),
  cue: createTextStyle(MEDIUM, 24, 30, 0),
  title: createTextStyle(SEMIBOLD, 18, 24, 0.1),
  button: createTextStyle(SEMIBOLD, 17, 22, 0.1),
  body: createTextStyle(REGULAR, 16, 24, 0.1),
  label: createTextStyle(SEMIBOLD, 16, 22, 0.1),
  bodySmall: createTextStyle(REGULAR, 14, 20, 0.15),
  labelSmall: createTextStyle(SEMIBOLD, 14, 20, 0.15),
  badge: createTextStyle(SEMIBOLD, 13, 18, 0.1),
  caption: createTextStyle(MEDIUM, 13, 18, 0.15),
  micro: createTextStyle(MEDIUM, 12, 16, 0.15),
  overline: { ...createTextStyle(SEMIBOLD, 12, 16, 1.2), textTransform: 'uppercase' },
});

export type TextVariant = keyof typeof textStyles;
