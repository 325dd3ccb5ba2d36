import '@expo/metro-runtime';
// Before Expo Router, which reads the URL when it is imported and would put the query back.
import './browser/launchParameters';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { BrowserControls } from './browser/BrowserControls';
import { DevApp } from './DevApp';
import { createDevEnvironment, IS_BROWSER } from './devEnvironment';

// Already on for a phone. Without it, the browser lays out and focuses the hidden tabs too.
enableScreens();

const environment = createDevEnvironment();

function Root(): ReactElement {
  const app = <DevApp environment={environment} />;
  return IS_BROWSER ? <BrowserControls>{app}</BrowserControls> : app;
}

registerRootComponent(Root);
