import { useShallow } from 'zustand/react/shallow';

import { getVideoKey } from '@/catalog/downloadKeys';
import { useMedia } from '@/hooks/useMedia';
import { useTheme } from '@/theme';
import type { Exercise } from '@/types/catalog';
import type { ThemeName } from '@/types/theme';

interface VideoFile {
  uri?: string;
  themeName?: ThemeName;
}

const PREFERRED_THEMES: Record<ThemeName, ThemeName[]> = {
  light: ['light', 'dark'],
  dark: ['dark', 'light'],
};

/** Returns the downloaded video in the current theme, or else in the other one. */
export function useVideoFile(exercise: Exercise | undefined): VideoFile {
  const themeNames = PREFERRED_THEMES[useTheme().name];
  return useMedia(
    useShallow(({ files }): VideoFile => {
      for (const themeName of themeNames) {
        const file = exercise && files[getVideoKey(exercise, themeName)];
        if (file) return { uri: file.uri, themeName };
      }
      return {};
    }),
  );
}
