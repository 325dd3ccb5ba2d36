import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import type { ThemeName } from '@/types/theme';

import type { ColorName } from './colors';
import { THEMES, type Theme } from './themes';

export const ThemeNameContext = createContext<ThemeName>('light');

export function useTheme(): Theme {
  return THEMES[use(ThemeNameContext)];
}

/** Returns a hook for the style sheet of `getStyles`, which is created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<ThemeName, Styles>> = {};

  function getSheet(theme: Theme): Styles {
    return (sheets[theme.name] ??= StyleSheet.create(getStyles(theme)));
  }

  return function useStyles() {
    return getSheet(useTheme());
  };
}

/** Returns one text style for each colour of the theme. */
export const useTextColors = createThemedStyles(({ colors }) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, TextStyle>;
});
