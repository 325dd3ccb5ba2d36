import type { Request } from 'express';

import { createAccessTokenError } from '../auth/tokenService.js';

/** A request whose body has passed validation against openapi.yaml. */
export type BodyRequest<Body> = Request<Request['params'], unknown, Body>;

export function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw createAccessTokenError();
  return token;
}

export function getClientIp(request: Pick<Request, 'ip'>): string {
  // Undefined once the client has disconnected. Such requests share one limit.
  return request.ip ?? 'unknown';
}
