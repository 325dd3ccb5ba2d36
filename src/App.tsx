import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { RuntimeProvider } from '@/components/app/RuntimeProvider';
import { runWhenIdle } from '@/components/app/runWhenIdle';
import { readRegionalFormat } from '@/services/regionalFormat/readRegionalFormat';
import type { Services } from '@/services/services';
import { setRegionalFormat } from '@/text/formatDate';

const routeContext = require.context('../app', true, /\.tsx$/);

// The root layout hides the splash screen once the fonts are loaded.
void preventAutoHideAsync();
setRegionalFormat(readRegionalFormat());

export function App({ services }: { services: Services }): ReactElement {
  // The router evaluates a screen's modules when it first opens, which would delay that tap.
  useEffect(() => runWhenIdle(routeContext.keys().map((key) => () => routeContext(key))), []);

  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
