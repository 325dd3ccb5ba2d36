import { useState } from 'react';

import { ApiError } from '@/services/api/api';

import { useExclusiveTask } from './useExclusiveTask';
import { useRuntime } from './useRuntime';

interface ApiRequest<Name> {
  pendingName?: Name;
  /** The failure of the latest request. */
  failure?: { name: Name; error: ApiError };
  /** Runs `request` unless one is in flight. Never rejects. */
  send(name: Name, request: () => Promise<void>): Promise<void>;
  clearFailure(): void;
}

/** Tracks the server requests of one screen, which `Name` tells apart. */
export function useApiRequest<Name extends string>(): ApiRequest<Name> {
  const { errorReporter } = useRuntime().services;
  const { pendingName, run } = useExclusiveTask<Name>();
  const [failure, setFailure] = useState<ApiRequest<Name>['failure']>();

  function send(name: Name, request: () => Promise<void>): Promise<void> {
    return run(name, async () => {
      setFailure(undefined);
      try {
        await request();
      } catch (error) {
        // Anything else, such as a failed keychain write, is shown as a general failure.
        if (!(error instanceof ApiError)) errorReporter.reportError(error);
        setFailure({
          name,
          error: error instanceof ApiError ? error : new ApiError('internal_error'),
        });
      }
    });
  }

  return { pendingName, failure, send, clearFailure: () => setFailure(undefined) };
}
