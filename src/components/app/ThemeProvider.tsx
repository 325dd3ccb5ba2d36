import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeNameContext } from '@/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeNameContext value={themeName}>{children}</ThemeNameContext>;
}
