/** Generates the app's map of bundled stills. */
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { type AssetTree, writeAssetMap } from './assetMap';
import exercises from '../../../../src/catalog/exercises.json';
import { REPOSITORY_DIRECTORY, getMediaPaths, getStillAsset } from '../output/paths';
import { THEME_NAMES, type ThemeName } from '../render/palette';

const DECLARATION = `import type { ThemeName } from '@/types/theme';

/** The bundled picture of each exercise, by theme and exercise id. */
export const stillAssets: Record<ThemeName, Record<string, number>>`;

/** Omits a missing file, which would stop the bundler; the app's tests report it. */
function listStills(themeName: ThemeName): AssetTree {
  return Object.fromEntries(
    exercises
      .filter(({ id }) => existsSync(getMediaPaths(id, themeName).still))
      .map(({ id }) => [id, getStillAsset(id, themeName)]),
  );
}

export function writeStillAssets(): void {
  writeAssetMap(join(REPOSITORY_DIRECTORY, 'src/catalog/stillAssets.ts'), {
    scriptName: 'render',
    declaration: DECLARATION,
    assets: Object.fromEntries(THEME_NAMES.map((themeName) => [themeName, listStills(themeName)])),
  });
}
