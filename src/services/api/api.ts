import type { components } from './schema';

export type MediaFile = components['schemas']['MediaFile'];

/** A code of the server's error format, or `unreachable` when no such response arrived in time. */
export type ApiErrorCode = components['schemas']['ApiError']['code'] | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code "${code}"`);
    this.name = 'ApiError';
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export interface MediaRequest {
  url: string;
  headers: Record<string, string>;
}

/**
 * Every method rejects with an `ApiError`. The methods that need an access token refresh it when
 * the server refuses it, and reject with `unauthorized` when there is no valid sign-in.
 */
export interface Api {
  requestCode(email: string): Promise<void>;
  /** Stores the tokens on success. After a lost response, it succeeds again with the same code. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Clears the tokens, whether or not the server can be told. */
  signOut(): Promise<void>;
  /** Clears the tokens once the server has confirmed. */
  deleteAccount(): Promise<void>;
  getMediaManifest(): Promise<MediaFile[]>;
  /** Returns a download request with the current access token; `getMediaManifest` renews that. */
  getMediaRequest(key: string): MediaRequest;
}
