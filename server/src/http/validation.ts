import express, {
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';

import { ApiError } from '../apiError.js';
import { resolvePackagePath } from '../paths.js';

const MAX_BODY_BYTES = 16 * 1024;

export function createValidation(): RequestHandler[] {
  const parserOptions = { limit: MAX_BODY_BYTES, inflate: false };
  return [
    rejectAmbiguousTarget,
    rejectOversizedBody,
    express.json(parserOptions),
    express.urlencoded(parserOptions),
    ...(createOpenApiValidator({
      apiSpec: resolvePackagePath('openapi.yaml'),
      // Links to the public pages arrive with tracking parameters.
      validateRequests: { allowUnknownQueryParameters: true },
      // Lets Express answer HEAD, which link checkers send, and unknown routes.
      ignoreUndocumented: true,
      validateSecurity: false,
      fileUploader: false,
    }) as RequestHandler[]),
  ];
}

/**
 * Express routes by the parsed path and the validator by the raw one, so a request target with an
 * origin or a fragment would reach its route without validation.
 */
function rejectAmbiguousTarget(request: Request, _response: Response, next: NextFunction): void {
  if (request.originalUrl.split('?')[0] !== request.path) {
    throw new ApiError('invalid_request', 'The request target must be a path without a fragment');
  }
  next();
}

/** The parsers enforce the limit too, but only for their own types and after the upload ends. */
function rejectOversizedBody(request: Request, _response: Response, next: NextFunction): void {
  if (Number(request.get('Content-Length')) > MAX_BODY_BYTES) {
    throw new ApiError('payload_too_large', `The body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  next();
}
