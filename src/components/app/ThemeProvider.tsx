import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import type { Appearance } from '@/services/appearance/appearance';
import { ThemeNameContext } from '@/theme';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const themeName = useSyncExternalStore(appearance.subscribe, appearance.getThemeName);
  return <ThemeNameContext value={themeName}>{children}</ThemeNameContext>;
}
