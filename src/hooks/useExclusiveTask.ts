import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

interface ResultHandlers<Result> {
  /** Called only if the component is still on the focused screen, so that it may navigate. */
  onResult?(result: Result): void;
  /** Called instead if the user has left. */
  onLateResult?(result: Result): void;
}

interface ExclusiveTask<Name> {
  /** The name of the task in flight. */
  pendingName?: Name;
  /** Does nothing while a task is in flight, so that a double tap sends one request. */
  runTask<Result>(
    name: Name,
    task: () => Promise<Result>,
    handlers?: ResultHandlers<Result>,
  ): Promise<void>;
}

export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [pendingName, setPendingName] = useState<Name>();
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  async function runTask<Result>(
    name: Name,
    task: () => Promise<Result>,
    { onResult, onLateResult }: ResultHandlers<Result> = {},
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingName(name);
    try {
      const result = await task();
      if (isFocusedRef.current) onResult?.(result);
      else onLateResult?.(result);
    } finally {
      isRunningRef.current = false;
      setPendingName(undefined);
    }
  }

  return { pendingName, runTask };
}
