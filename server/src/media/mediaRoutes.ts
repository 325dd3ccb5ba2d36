import { Router } from 'express';

import type { MediaService } from './mediaService.js';
import type { TokenService } from '../auth/tokenService.js';
import { getBearerToken } from '../http/request.js';

export function createMediaRoutes(mediaService: MediaService, tokenService: TokenService): Router {
  const router = Router();

  router.get('/media/manifest', async (request, response) => {
    await tokenService.authenticateToken(getBearerToken(request));
    const acceptsGzip = request.acceptsEncodings('gzip') === 'gzip';
    const { body, md5 } = mediaService.manifest[acceptsGzip ? 'gzip' : 'identity'];
    if (acceptsGzip) response.set('Content-Encoding', 'gzip');
    response.set(createCacheHeaders(md5)).vary('Accept-Encoding').type('json').send(body);
  });

  router.get('/media/:key', async (request, response) => {
    await tokenService.authenticateToken(getBearerToken(request));
    const { key, md5 } = mediaService.getFile(request.params.key);
    response.sendFile(key, {
      root: mediaService.directory,
      // Modification times differ between instances; the content hash does not.
      lastModified: false,
      headers: createCacheHeaders(md5),
    });
  });

  return router;
}

/** Shared caches must not answer without a token, and a key's content can change in a release. */
function createCacheHeaders(md5: string): Record<string, string> {
  return { ETag: `"${md5}"`, 'Cache-Control': 'private, no-cache' };
}
