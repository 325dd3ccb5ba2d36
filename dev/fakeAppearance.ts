import { createStore } from 'zustand/vanilla';

import type { Appearance } from '@/services/appearance/appearance';
import type { ThemePreference } from '@/types/theme';

export type SystemColorScheme = Omit<Appearance, 'setPreference'>;

/** Keeps the preference itself, since a browser's colour scheme cannot be overridden. */
export function createFakeAppearance(system: SystemColorScheme): Appearance {
  const preferenceStore = createStore<ThemePreference>(() => 'system');
  return {
    getThemeName() {
      const preference = preferenceStore.getState();
      return preference === 'system' ? system.getThemeName() : preference;
    },
    setPreference: (preference) => preferenceStore.setState(preference),
    subscribe(listener) {
      const stopFunctions = [system.subscribe(listener), preferenceStore.subscribe(listener)];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
