import express, { type Express } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';

import { resolvePackagePath } from '../../src/paths.js';

/** Mounts `app` so that a JSON response which differs from openapi.yaml becomes a 500. */
export function addResponseValidation(app: Express) {
  const validator = createOpenApiValidator({
    apiSpec: resolvePackagePath('openapi.yaml'),
    ignoreUndocumented: true,
    validateRequests: false,
    validateResponses: true,
    validateSecurity: false,
    fileUploader: false,
  });
  return express().disable('x-powered-by').use(validator, app);
}
