import '@expo/metro-runtime';
// Before Expo Router, which reads the URL when it is imported and would put the query back.
import './browser/launchParameters';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { DevApp } from './DevApp';
import { createDevEnvironment } from './devEnvironment';

const environment = createDevEnvironment();

function Root(): ReactElement {
  return <DevApp environment={environment} />;
}

registerRootComponent(Root);
