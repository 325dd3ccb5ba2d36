import { readFileSync } from 'node:fs';

import { Ajv } from 'ajv';
import express, {
  type NextFunction,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { load as parseYaml } from 'js-yaml';

import { ApiError } from '../apiError.js';
import { resolvePackagePath } from '../paths.js';

const MAX_BODY_BYTES = 16 * 1024;
const PARSER_OPTIONS = { limit: MAX_BODY_BYTES, inflate: false };

const BODY_PARSERS = {
  'application/json': express.json(PARSER_OPTIONS),
  'application/x-www-form-urlencoded': express.urlencoded(PARSER_OPTIONS),
};

const openApiDocument = parseYaml(readFileSync(resolvePackagePath('openapi.yaml'), 'utf8'));
// The document is no JSON Schema itself; only the schemas inside it are compiled.
const ajv = new Ajv({ strictSchema: false, meta: false, validateSchema: false }).addSchema(
  openApiDocument as object,
  'openapi',
);

/** Parses the body and checks it against the schema `schemaName` of openapi.yaml. */
export function validateBody(
  schemaName: string,
  contentType: keyof typeof BODY_PARSERS = 'application/json',
): RequestHandler[] {
  const isValidBody = ajv.compile({ $ref: `openapi#/components/schemas/${schemaName}` });

  function checkHeaders(request: Request, _response: Response, next: NextFunction): void {
    // The parser enforces the limit too, but only after the upload ends.
    if (Number(request.get('Content-Length')) > MAX_BODY_BYTES) {
      throw new ApiError('payload_too_large', `The body must be at most ${MAX_BODY_BYTES} bytes`);
    }
    if (request.is(contentType) === false) {
      throw new ApiError('invalid_request', `Content-Type must be ${contentType}`, { status: 415 });
    }
    next();
  }

  function checkBody(request: Request, _response: Response, next: NextFunction): void {
    if (!isValidBody(request.body)) {
      throw new ApiError(
        'invalid_request',
        ajv.errorsText(isValidBody.errors, { dataVar: 'body' }),
      );
    }
    next();
  }

  return [checkHeaders, BODY_PARSERS[contentType], checkBody];
}
