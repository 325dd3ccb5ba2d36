import type { ThemeName, ThemePreference } from '@/types/theme';

/** The app's colour scheme, which the keyboard, pickers and system bars follow too. */
export interface Appearance {
  /** Returns the theme in use: the preference, or the phone's own when that is `system`. */
  getThemeName(): ThemeName;
  setPreference(preference: ThemePreference): void;
  /** Calls `listener` when the theme may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
