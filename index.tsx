import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { createSentryErrorReporter } from '@/services/errorReporter/sentryErrorReporter';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL, {
  errorReporter: createSentryErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
});

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
