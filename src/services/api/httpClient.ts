import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod/v3';

import { ApiError } from './api';
import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

const errorSchema: z.ZodType<Omit<components['schemas']['ApiError'], 'message'>> = z.object({
  code: z.enum([
    'invalid_request',
    'invalid_code',
    'email_locked',
    'rate_limited',
    'unauthorized',
    'not_found',
    'payload_too_large',
    'mail_unavailable',
    'service_unavailable',
    'internal_error',
  ]),
  retryAfterSeconds: z.number().optional(),
});

/**
 * A response counts only in the form that the API documents. Any other, such as the 200 of a
 * captive portal or the 401 of a proxy, rejects with `unreachable`.
 */
export interface HttpClient {
  getUrl(path: string): string;
  /** Sends a request that the server answers with 204. */
  sendRequest(request: AxiosRequestConfig): Promise<void>;
  /** Sends a request that the server answers with a JSON body of `schema`. */
  fetchJson<Body>(request: AxiosRequestConfig, schema: z.ZodType<Body>): Promise<Body>;
}

function createResponseError({ data }: AxiosResponse<unknown>): ApiError {
  const error = errorSchema.safeParse(data).data;
  return new ApiError(error?.code ?? 'unreachable', error?.retryAfterSeconds);
}

export function createHttpClient(baseUrl: string | undefined): HttpClient {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });

  async function getResponse(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    if (!baseUrl) throw new ApiError('unreachable');
    // On iOS the `timeout` option limits idle time only, so a slow body would never end.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request({ ...request, signal: controller.signal });
    } catch {
      throw new ApiError('unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    getUrl: (path) => client.getUri({ url: path }),
    async sendRequest(request) {
      const response = await getResponse(request);
      if (response.status !== 204) throw createResponseError(response);
    },
    async fetchJson(request, schema) {
      const response = await getResponse(request);
      const result = schema.safeParse(response.data);
      if (response.status !== 200 || !result.success) throw createResponseError(response);
      return result.data;
    },
  };
}
