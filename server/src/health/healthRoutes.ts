import { Router } from 'express';

import { ApiError } from '../apiError.js';
import type { Queryable } from '../database/database.js';

export function createHealthRoutes(database: Queryable): Router {
  const router = Router();

  router.get('/health/live', (_request, response) => {
    response.sendStatus(204);
  });

  router.get('/health/ready', async (_request, response) => {
    // The latest migration creates this table.
    await database.query({ text: 'SELECT FROM code_attempts LIMIT 0' }).catch((error: unknown) => {
      throw new ApiError('service_unavailable', 'The database is unavailable or not migrated', {
        cause: error,
      });
    });
    response.sendStatus(204);
  });

  return router;
}
