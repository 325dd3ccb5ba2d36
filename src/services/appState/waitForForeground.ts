import { AppState } from 'react-native';

import { subscribeToForeground } from './subscribeToForeground';

/** Resolves at once unless the app is in the background, and otherwise when it returns. */
export function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}
