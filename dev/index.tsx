import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { DevApp } from './DevApp';
import { createDevEnvironment } from './devEnvironment';

const environment = createDevEnvironment();

function Root(): ReactElement {
  return <DevApp environment={environment} />;
}

registerRootComponent(Root);
