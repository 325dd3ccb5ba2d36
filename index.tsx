import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
