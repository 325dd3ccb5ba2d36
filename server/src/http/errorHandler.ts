import { STATUS_CODES } from 'node:http';

import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';

import { ApiError } from '../apiError.js';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    // Express closes the connection of a response that has started.
    if (response.headersSent) return next(error);

    const { code, message, retryAfterSeconds } = prepareErrorResponse(response, error, logger);
    response.type('json').json({ code, message, retryAfterSeconds });
  };
}

/** Logs a server fault and sets the status and headers. The caller sends the body. */
export function prepareErrorResponse(response: Response, error: unknown, logger: Logger): ApiError {
  const apiError = toApiError(error);
  if (apiError.status >= 500) logger.error({ error }, 'request failed');

  // A refused Range request arrives here with the file's headers already set.
  response.removeHeader('ETag');
  response.status(apiError.status).set('Cache-Control', 'no-store');
  if (apiError.retryAfterSeconds) response.set('Retry-After', String(apiError.retryAfterSeconds));
  if (apiError.code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
  return apiError;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isClientError(error)) return new ApiError('internal_error', 'Internal server error');

  // The messages of the body parser and the file sender quote the body or a file path.
  const message = describeClientError(error);
  if (error.status === 404) return new ApiError('not_found', message);
  if (error.status === 413) return new ApiError('payload_too_large', message);
  return new ApiError('invalid_request', message, { status: error.status });
}

/** An error that Express or a middleware raised for the request. */
interface ClientError extends Error {
  status: number;
}

function isClientError(error: unknown): error is ClientError {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status >= 400 &&
    error.status < 500
  );
}

function describeClientError(error: ClientError): string {
  if (error instanceof SyntaxError) return 'The body must be a JSON object';
  return STATUS_CODES[error.status] ?? 'Invalid request';
}
