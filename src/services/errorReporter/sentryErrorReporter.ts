import type * as SentryModule from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { ErrorReporter } from './errorReporter';
import { scrubEvent } from './scrubEvent';

/** Also reports uncaught errors and unhandled rejections. Without a `dsn` it reports nothing. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  if (!dsn) return { reportError: () => undefined };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require evaluates the SDK only when it is used.
  const Sentry: typeof SentryModule = require('@sentry/react-native');
  // The tracing and replay sample rates are omitted, because even 0 installs those integrations.
  Sentry.init({
    dsn,
    release: `matwell@${Constants.expoConfig?.version}`,
    initialScope: { tags: { os: Platform.OS } },
    // The native transport would store events while offline; the fetch transport drops them.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
