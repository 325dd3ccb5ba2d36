import type { ErrorReporter } from './errorReporter';

export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  return { reportError() {} }; // TO BE WRITTEN
}
