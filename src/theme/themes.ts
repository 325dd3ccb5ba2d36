import { StyleSheet, type ViewStyle } from 'react-native';

import type { ThemeName } from '@/types/theme';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { radii } from './layout';

type Shadow = NonNullable<ViewStyle['boxShadow']>;

export interface Theme {
  name: ThemeName;
  colors: Colors;
  shadows: {
    card: Shadow;
    button: Shadow;
    /** Fades scrolling content into the page colour above a fixed footer. */
    scrollEdge: Shadow;
  };
  /** The look of a card, for a card that is itself a control. */
  cardSurface: ViewStyle;
}

function createTheme(name: ThemeName, colors: Colors, card: Shadow, button: Shadow): Theme {
  return {
    name,
    colors,
    shadows: { card, button, scrollEdge: `0 -2px 8px 4px ${colors.page}` },
    ...StyleSheet.create({
      cardSurface: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: card },
    }),
  };
}

const LIGHT_CARD_SHADOW = '0 4px 16px rgba(74, 48, 72, 0.06)';
const LIGHT_BUTTON_SHADOW = '0 6px 16px rgba(74, 48, 72, 0.18)';
const NO_SHADOW: Shadow = [];

export const THEMES: Record<ThemeName, Theme> = {
  light: createTheme('light', LIGHT_COLORS, LIGHT_CARD_SHADOW, LIGHT_BUTTON_SHADOW),
  dark: createTheme('dark', DARK_COLORS, NO_SHADOW, NO_SHADOW),
};
