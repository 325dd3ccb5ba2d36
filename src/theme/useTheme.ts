import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeName } from '@/types/theme';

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
