import { createRequire } from 'node:module';
import { basename, dirname } from 'node:path';

import { Router } from 'express';

import { ApiError } from '../apiError.js';
import { resolvePackagePath } from '../paths.js';

const require = createRequire(import.meta.url);

const ASSET_PATHS = [
  resolvePackagePath('public/icon.png'),
  resolvePackagePath('public/page.css'),
  require.resolve('@fontsource/playfair-display/files/playfair-display-latin-600-normal.woff2'),
  require.resolve('@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-400-normal.woff2'),
  require.resolve('@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-600-normal.woff2'),
];

export function createAssetRoutes(): Router {
  return Router().get('/assets/:name', (request, response) => {
    const { name } = request.params;
    const assetPath = ASSET_PATHS.find((path) => basename(path) === name);
    if (!assetPath) throw new ApiError('not_found', 'name is not a page asset');

    response.sendFile(name, {
      root: dirname(assetPath),
      headers: { 'Cache-Control': 'public, max-age=3600' },
    });
  });
}
