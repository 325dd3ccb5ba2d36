import { useEffect } from 'react';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useNotice } from '@/hooks/useNotice';
import { useRuntime } from '@/hooks/useRuntime';
import { ApiError } from '@/services/api/api';

const SECOND_MS = 1000;

export interface ApiFailure<Name = string> {
  name: Name;
  error: ApiError;
  /** The rest of the wait that the server asked for. The failure is cleared when it ends. */
  waitSeconds?: number;
  failedAtMs: number;
}

/** `onSuccess` may navigate: it is not called once the user has left. The late handlers must not. */
interface OutcomeHandlers<Result> {
  onSuccess?(result: Result): void;
  onLateSuccess?(result: Result): void;
  onLateFailure?(): void;
}

interface ApiRequest<Name> {
  pendingName?: Name;
  /** The failure of the latest request. */
  failure?: ApiFailure<Name>;
  /** Runs `request` unless one is in flight. */
  sendRequest<Result>(
    name: Name,
    request: () => Promise<Result>,
    handlers: OutcomeHandlers<Result>,
  ): void;
  clearFailure(): void;
}

/** Tracks the server requests of one screen, which `Name` tells apart. */
export function useApiRequest<Name extends string>(): ApiRequest<Name> {
  const { clock, errorReporter } = useRuntime().services;
  const { pendingName, runTask } = useExclusiveTask<Name>();
  const [failure, setFailure] = useNotice<ApiFailure<Name>>();

  useEffect(() => {
    const retryAfterSeconds = failure?.error.retryAfterSeconds;
    if (!failure || retryAfterSeconds === undefined) return;
    // Read from the clock, because timers stop while she is in her mail app.
    const timer = setInterval(() => {
      const elapsedSeconds = Math.floor(
        (clock.getNow().getTime() - failure.failedAtMs) / SECOND_MS,
      );
      const waitSeconds = retryAfterSeconds - elapsedSeconds;
      setFailure(waitSeconds > 0 ? { ...failure, waitSeconds } : undefined);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, failure, setFailure]);

  /** Anything but an `ApiError`, such as a failed keychain write, becomes a general failure. */
  function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    errorReporter.reportError(error);
    return new ApiError('internal_error');
  }

  function showFailure(name: Name, error: ApiError): void {
    const failedAtMs = clock.getNow().getTime();
    setFailure({ name, error, waitSeconds: error.retryAfterSeconds, failedAtMs });
  }

  function sendRequest<Result>(
    name: Name,
    request: () => Promise<Result>,
    { onSuccess, onLateSuccess, onLateFailure }: OutcomeHandlers<Result>,
  ): void {
    setFailure(undefined);
    void runTask<Result | ApiError>(name, () => request().catch(toApiError), {
      onResult: (outcome) =>
        outcome instanceof ApiError ? showFailure(name, outcome) : onSuccess?.(outcome),
      onLateResult: (outcome) =>
        outcome instanceof ApiError ? onLateFailure?.() : onLateSuccess?.(outcome),
    });
  }

  return { pendingName, failure, sendRequest, clearFailure: () => setFailure(undefined) };
}
