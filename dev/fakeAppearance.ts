import { createStore } from 'zustand/vanilla';

import type { Appearance } from '@/services/appearance/appearance';
import { createDeviceAppearance } from '@/services/appearance/deviceAppearance';
import type { ThemePreference } from '@/types/theme';

/** Keeps the preference itself, since a browser's colour scheme cannot be overridden. */
export function createFakeAppearance(): Appearance {
  const system = createDeviceAppearance();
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
