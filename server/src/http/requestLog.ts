import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL, headers, body or IP address, which identify users. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      logger.info(
        {
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        response.writableEnded ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
