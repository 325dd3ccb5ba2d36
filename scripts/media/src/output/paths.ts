import { join } from 'node:path';

import type { ThemeName } from '../render/palette';

export const SOURCE_DIRECTORY = join(import.meta.dirname, '..');
export const PACKAGE_DIRECTORY = join(SOURCE_DIRECTORY, '..');
export const REPOSITORY_DIRECTORY = join(PACKAGE_DIRECTORY, '../..');

const THEME_SUFFIXES: Record<ThemeName, string> = { light: '', dark: '.dark' };

/** Returns the path of a still relative to assets/. */
export function getStillAsset(id: string, themeName: ThemeName): string {
  return `stills/${id}${THEME_SUFFIXES[themeName]}.avif`;
}

export function getMediaPaths(id: string, themeName: ThemeName): Record<'video' | 'still', string> {
  return {
    video: join(REPOSITORY_DIRECTORY, 'server/media', `${id}${THEME_SUFFIXES[themeName]}.mp4`),
    still: join(REPOSITORY_DIRECTORY, 'assets', getStillAsset(id, themeName)),
  };
}

export function getHashPath(id: string): string {
  return join(PACKAGE_DIRECTORY, 'hashes', `${id}.sha256`);
}
