import { createContext, use } from 'react';

import type { Runtime } from '@/stores/runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider ancestor');
  return runtime;
}
