import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { StorageNotices } from '@/components/app/StorageNotices';
import { SystemTheme } from '@/components/app/SystemTheme';
import { useStackOptions } from '@/components/app/useStackOptions';
import { ToastHost } from '@/components/ui/Toast';
import { useRecords } from '@/hooks/useRecords';
import { hasPlan } from '@/stores/plan/planSelectors';
import { fontAssets } from '@/theme';

export { ErrorScreen as ErrorBoundary } from '@/components/app/ErrorScreen';

export default function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;
  const isOnboarded = useRecords(hasPlan);
  const stackOptions = useStackOptions();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SystemTheme>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
      <StorageNotices />
    </SystemTheme>
  );
}
