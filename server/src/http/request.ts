import type { Request } from 'express';

import { createAccessTokenError } from '../auth/tokenService.js';

/** A request whose body has passed `validateBody`. */
export type BodyRequest<Body> = Request<Request['params'], unknown, Body>;

export function getBearerToken(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw createAccessTokenError();
  return token;
}

/** `192.0.2.1:4711` and `[2001:db8::1]:4711`, as some load balancers write X-Forwarded-For. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

export function getClientIp(request: Pick<Request, 'ip'>): string {
  // Undefined once the client has disconnected. Such requests share one limit.
  return request.ip?.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2') ?? 'unknown';
}
