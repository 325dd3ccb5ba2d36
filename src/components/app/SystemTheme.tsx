import { NavigationBar } from 'expo-navigation-bar';
import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '@/theme';

/** Applies the theme to what surrounds the screens: the window, navigators and system bars. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  const { name, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [name, colors],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </NavigationThemeProvider>
  );
}
