import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRuntime } from '@/hooks/useRuntime';

import { SystemTheme } from './SystemTheme';

/** Replaces the whole app after a render error, and reports that error. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorReporter } = useRuntime().services;

  useEffect(() => {
    // After an error in the first render, the root layout has not hidden the splash screen.
    hideSplashScreen();
    errorReporter.reportError(error);
  }, [error, errorReporter]);

  return (
    <SystemTheme>
      <Screen>
        <EmptyState
          title="Something went wrong"
          text="It's nothing you did. Your plan and your progress are safe on this phone."
        >
          <Button title="Retry" onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </SystemTheme>
  );
}
