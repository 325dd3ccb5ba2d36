import { SECOND_MS } from './clock.js';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  email_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
};

type ApiErrorCode = keyof typeof STATUS_BY_CODE;

interface ApiErrorOptions extends ErrorOptions {
  retryAfterMs?: number;
  /** Overrides the code's usual HTTP status. */
  status?: number;
}

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = options.status ?? STATUS_BY_CODE[code];
    this.retryAfterSeconds =
      options.retryAfterMs === undefined
        ? undefined
        : Math.max(1, Math.ceil(options.retryAfterMs / SECOND_MS));
  }
}
