import { useRef, useState } from 'react';

interface ExclusiveTask<Name> {
  /** The name of the task in flight. */
  pendingName?: Name;
  /** Does nothing while a task is in flight, so that a double tap sends one request. */
  run(name: Name, task: () => Promise<void>): Promise<void>;
}

export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const [pendingName, setPendingName] = useState<Name>();
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function run(name: Name, task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPendingName(name);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setPendingName(undefined);
    }
  }

  return { pendingName, run };
}
