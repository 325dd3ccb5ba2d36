import { z } from 'zod/v3';

export type ThemeName = 'light' | 'dark';

export const appearanceSettingsSchema = z.object({ theme: z.enum(['system', 'light', 'dark']) });

type AppearanceSettings = z.infer<typeof appearanceSettingsSchema>;
export type ThemePreference = AppearanceSettings['theme'];

export const DEFAULT_APPEARANCE_SETTINGS: AppearanceSettings = { theme: 'system' };
