import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';
import type { Services } from '@/services/services';
import { createRuntime, startRuntime } from '@/stores/createRuntime';

import { ThemeProvider } from './ThemeProvider';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  // A layout effect, so that yesterday's workouts expire before the first frame.
  useLayoutEffect(() => startRuntime(runtime), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider appearance={services.appearance}>{children}</ThemeProvider>
    </RuntimeContext>
  );
}
