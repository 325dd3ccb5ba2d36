import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from './appearance';

export function createDeviceAppearance(): Appearance {
  return {
    getThemeName: () => (NativeAppearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
    setPreference(preference) {
      NativeAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    },
    subscribe(listener) {
      const subscription = NativeAppearance.addChangeListener(listener);
      return () => subscription.remove();
    },
  };
}
