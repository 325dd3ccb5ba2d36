import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
