import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(): RequestHandler[] {
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          baseUri: ["'none'"],
          fontSrc: ["'self'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
          imgSrc: ["'self'"],
          styleSrc: ["'self'"],
        },
      },
    }),
    disableCaching,
  ];
}

/** The default, because responses hold tokens and addresses. Cacheable routes override it. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
