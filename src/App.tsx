import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { RuntimeProvider } from '@/components/app/RuntimeProvider';
import { readRegionalFormat } from '@/services/regionalFormat/readRegionalFormat';
import type { Services } from '@/services/services';
import { setRegionalFormat } from '@/text/formatDate';

const routeContext = require.context('../app', true, /\.tsx$/);

// The root layout hides the splash screen once the fonts are loaded.
void preventAutoHideAsync();
setRegionalFormat(readRegionalFormat());

export function App({ services }: { services: Services }): ReactElement {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
